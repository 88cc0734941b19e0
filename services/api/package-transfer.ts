import { z } from 'zod';

import { PDF_MIME_TYPE } from '@/constants/mime-types';
import type { AppContext } from '@/services/app-context';
import { markTokenRejected } from '@/services/session/session-token';
import type { ApiErrorCode, ApiSchemas, PackageVersion } from '@/types/api.type';
import type { TransferRequest } from '@/types/file-transfer.type';

import { formatAuthorization } from './api-client';
import { ApiError } from './api-error';
import { assertApiSuccess } from './api-response';
import { runRequest } from './run-request';

export type TransferDependencies = Pick<
  AppContext,
  'apiBaseUrl' | 'deviceStores' | 'fileTransfer' | 'network' | 'secureStore'
>;

export interface TransferControls {
  signal: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress: (progress: number) => void;
}

interface PackageTransfer extends TransferControls {
  version: PackageVersion;
  path: string;
  sessionToken: string;
}

const HTTP_OK = 200;

/** A code that only a newer server knows is accepted, and shown as an unexpected error. */
const errorBodySchema = z.object({
  code: z.custom<ApiSchemas['ErrorCode']>((code) => typeof code === 'string'),
});

/** A refused download has no body to read a code from. */
const DOWNLOAD_ERROR_CODES: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  404: 'notFound',
  429: 'rateLimited',
  500: 'internalError',
  503: 'serviceUnavailable',
};

async function runTransfer<Result extends { status: number }>(
  context: TransferDependencies,
  { version, path, sessionToken, signal: cancelSignal, onProgress }: PackageTransfer,
  transferFile: (request: TransferRequest) => Promise<Result>,
): Promise<Result> {
  const result = await runRequest(context.network, cancelSignal, (signal, restartTimeout) =>
    transferFile({
      url: `${context.apiBaseUrl.replace(/\/$/, '')}/packages/${version.packageId}/file?sha256=${version.sha256}`,
      headers: { Authorization: formatAuthorization(sessionToken) },
      path,
      signal,
      onProgress(transferredBytes, totalBytes) {
        restartTimeout();
        if (totalBytes > 0) onProgress(transferredBytes / totalBytes);
      },
    }),
  );
  if (result.status === 401) await markTokenRejected(context, sessionToken);
  return result;
}

/** A proxy answers with text instead of the API's error body. */
function parseErrorBody(body: string): Partial<ApiSchemas['ErrorBody']> | string {
  try {
    return errorBodySchema.parse(JSON.parse(body));
  } catch {
    return body;
  }
}

export async function uploadPackageFile(
  context: TransferDependencies,
  transfer: PackageTransfer,
): Promise<void> {
  const { status, body } = await runTransfer(context, transfer, (request) =>
    context.fileTransfer.uploadFile({
      ...request,
      headers: { ...request.headers, 'Content-Type': PDF_MIME_TYPE },
    }),
  );
  assertApiSuccess({ error: parseErrorBody(body), response: { status, ok: status === HTTP_OK } });
}

export async function downloadPackageFile(
  context: TransferDependencies,
  transfer: PackageTransfer,
): Promise<void> {
  const { status } = await runTransfer(context, transfer, (request) =>
    context.fileTransfer.downloadFile(request),
  );
  if (status === HTTP_OK) return;
  const code = DOWNLOAD_ERROR_CODES[status] ?? 'unexpectedResponse';
  throw new ApiError(code, `The download was refused with status ${status}`, { httpStatus: status });
}
