import { isCodedError } from '@/core/coded-error';
import type { NetworkMonitor } from '@/types/adapters.type';

import { ApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

type SendRequest<Result> = (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>;

/**
 * Runs `sendRequest` until it settles, `cancelSignal` aborts, or `REQUEST_TIMEOUT_MS` pass without a call of
 * `restartTimeout`. A failure without a code becomes an `ApiError`.
 */
export async function runRequest<Result>(
  network: NetworkMonitor,
  cancelSignal: AbortSignal,
  sendRequest: SendRequest<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const abortRequest = () => abortController.abort();
  let timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  function restartTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  }

  try {
    return await new Promise<Result>((resolve, reject) => {
      // An aborted download may never settle on Android.
      signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
      cancelSignal.addEventListener('abort', abortRequest);
      if (cancelSignal.aborted) abortRequest();
      else sendRequest(signal, restartTimeout).then(resolve, reject);
    });
  } catch (cause) {
    if (isCodedError(cause)) throw cause;
    if (signal.aborted && !cancelSignal.aborted) {
      throw new ApiError('requestTimeout', `The request was inactive for ${REQUEST_TIMEOUT_MS} ms`, {
        cause,
      });
    }
    throw new ApiError(network.isOnline() ? 'serverUnreachable' : 'offline', 'The request failed', { cause });
  } finally {
    clearTimeout(timeoutId);
    cancelSignal.removeEventListener('abort', abortRequest);
  }
}
