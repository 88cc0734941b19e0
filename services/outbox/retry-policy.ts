import { addMilliseconds } from 'date-fns/addMilliseconds';

import { isCodedError } from '@/core/coded-error';
import { ApiError } from '@/services/api/api-error';
import type { OutboxItem } from '@/types/outbox.type';

export const MAX_ATTEMPT_COUNT = 5;

const FIRST_BACKOFF_DELAY_MS = 5_000;
const BACKOFF_FACTOR = 3;

/** True when the attempt failed for a reason that ends only with a connection or a sign-in. */
function isUncountedError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.code === 'offline' || error.code === 'unauthorized' || error.httpStatus === 401;
}

/** A 4xx response and a local error, such as a missing file, would recur. */
function isPermanentError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return isCodedError(error);
  return error.httpStatus !== null && error.httpStatus >= 400 && error.httpStatus < 500;
}

/** Returns how `item` changes when an attempt ends with `error` at `time`. */
export function getFailureChanges(item: OutboxItem, error: unknown, time: Date): Partial<OutboxItem> {
  if (isUncountedError(error)) return { state: 'queued' };

  const attempts = item.attempts + 1;
  const lastError = isCodedError(error) ? error.code : 'unexpected';
  if (isPermanentError(error) || attempts >= MAX_ATTEMPT_COUNT)
    return { state: 'failed', attempts, lastError };

  const delayMs = FIRST_BACKOFF_DELAY_MS * BACKOFF_FACTOR ** item.attempts;
  return {
    state: 'queued',
    attempts,
    lastError,
    nextAttemptAt: addMilliseconds(time, delayMs).toISOString(),
  };
}
