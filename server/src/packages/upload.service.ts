import { createHash } from 'node:crypto';

import type { ServerContext } from '../context.js';
import { runInTransaction, type Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { lockUser } from '../users/user.repository.js';
import { insertFileChunk } from './file-chunk.repository.js';
import {
  deleteIncompleteFile,
  getStorageUsageBytes,
  insertIncompleteFile,
  lockUploadedFile,
  markFileComplete,
  type FileVersion,
} from './file.repository.js';
import { readFixedSizeChunks } from './fixed-size-chunks.js';

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
/** Enough for the largest file at 120 kbit/s. */
export const MAX_UPLOAD_DURATION_SECONDS = 60 * 60;

const CHUNK_SIZE_BYTES = 256 * 1024;
const PDF_HEADER = '%PDF-';

interface Upload {
  packageId: string;
  uploaderId: string;
  body: AsyncIterable<Buffer>;
  declaredSizeBytes: number | undefined;
  expectedSha256: string | undefined;
}

interface Reservation {
  fileId: string;
  availableBytes: number;
}

function assertSizeAllowed(sizeBytes: number, availableBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError('fileSizeExceeded', `The file exceeds ${MAX_FILE_SIZE_BYTES} bytes`);
  }
  if (sizeBytes > availableBytes) {
    throw new ApiError(
      'storageQuotaExceeded',
      `The file exceeds the remaining quota of ${availableBytes} bytes`,
    );
  }
}

/** Reserves quota before any byte is stored, so that concurrent uploads cannot exceed it together. */
async function reserveStorage({ config, pool }: ServerContext, upload: Upload): Promise<Reservation> {
  const { packageId, uploaderId, declaredSizeBytes, expectedSha256 } = upload;
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, uploaderId);
    const usageBytes = await getStorageUsageBytes(transaction, uploaderId, {
      packageId,
      sha256: expectedSha256,
    });
    const availableBytes = Math.max(config.STORAGE_QUOTA_BYTES - usageBytes, 0);
    const reservedBytes = declaredSizeBytes ?? Math.min(availableBytes, MAX_FILE_SIZE_BYTES);
    assertSizeAllowed(reservedBytes, availableBytes);
    const fileId = await insertIncompleteFile(transaction, { packageId, uploaderId, reservedBytes });
    return { fileId, availableBytes };
  });
}

/** Runs outside a transaction, so that a slow client holds no database connection. */
async function storeChunks(
  database: Database,
  upload: Upload,
  reservation: Reservation,
): Promise<FileVersion> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const content of readFixedSizeChunks(upload.body, CHUNK_SIZE_BYTES)) {
    // Real PDFs can have other bytes before the header.
    if (sizeBytes === 0 && !content.includes(PDF_HEADER)) {
      throw new ApiError('unsupportedFileType', `The body has no ${PDF_HEADER} header`);
    }
    assertSizeAllowed(sizeBytes + content.length, reservation.availableBytes);
    hash.update(content);
    await insertFileChunk(database, { fileId: reservation.fileId, byteOffset: sizeBytes, content });
    sizeBytes += content.length;
  }
  if (sizeBytes === 0) throw new ApiError('invalidRequest', 'The body is empty');

  const sha256 = hash.digest('hex');
  if (upload.expectedSha256 !== undefined && sha256 !== upload.expectedSha256) {
    throw new ApiError(
      'checksumMismatch',
      `The body's SHA-256 is ${sha256}, expected ${upload.expectedSha256}`,
    );
  }
  return { sha256, sizeBytes };
}

export async function uploadFile(context: ServerContext, upload: Upload): Promise<FileVersion> {
  const { packageId, uploaderId } = upload;
  const reservation = await reserveStorage(context, upload);
  try {
    const version = await storeChunks(context.pool, upload, reservation);
    await runInTransaction(context.pool, async (transaction) => {
      await lockUser(transaction, uploaderId);
      const identicalFile = await lockUploadedFile(transaction, uploaderId, {
        packageId,
        sha256: version.sha256,
      });
      await markFileComplete(transaction, identicalFile?.id ?? reservation.fileId, version);
    });
    return version;
  } finally {
    // The reserved file is still incomplete if the upload failed or repeated a stored version.
    await deleteIncompleteFile(context.pool, reservation.fileId);
  }
}
