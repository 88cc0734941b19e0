import { getFirstRow, type Database } from '../database/database.js';
import type { User } from '../users/user.repository.js';

export interface FileVersion {
  sha256: string;
  sizeBytes: number;
}

export interface StoredFile extends FileVersion {
  id: string;
  packageId: string;
}

export interface FileQuery {
  packageId: string;
  /** Defaults to the newest version. */
  sha256: string | undefined;
}

const FILE_COLUMNS = 'id, package_id AS "packageId", sha256, size_bytes AS "sizeBytes"';

/** Locks the row, so that the retention task cannot delete the file before `transaction` ends. */
export async function lockUploadedFile(
  transaction: Database,
  uploaderId: string,
  { packageId, sha256 }: FileQuery,
): Promise<StoredFile | undefined> {
  const { rows } = await transaction.query<StoredFile>(
    `SELECT ${FILE_COLUMNS} FROM files
     WHERE package_id = $1 AND sha256 = coalesce($2, sha256) AND uploader_id = $3
     ORDER BY uploaded_at DESC
     LIMIT 1
     FOR KEY SHARE`,
    [packageId, sha256, uploaderId],
  );
  return rows[0];
}

/** Finds a version that `user` uploaded or was sent. */
export async function findReadableFile(
  database: Database,
  user: User,
  { packageId, sha256 }: FileQuery,
): Promise<StoredFile | undefined> {
  const { rows } = await database.query<StoredFile>(
    `SELECT ${FILE_COLUMNS} FROM files
     WHERE package_id = $1 AND sha256 = coalesce($2, sha256)
       AND (uploader_id = $3 OR EXISTS (SELECT FROM sends WHERE file_id = files.id AND $4 = ANY (recipients)))
     ORDER BY uploaded_at DESC
     LIMIT 1`,
    [packageId, sha256, user.id, user.email],
  );
  return rows[0];
}

/** Counts uploads in progress, and omits `replacedFile`: uploading a version again stores nothing more. */
export async function getStorageUsageBytes(
  database: Database,
  uploaderId: string,
  replacedFile: FileQuery,
): Promise<number> {
  const result = await database.query<{ usageBytes: string }>(
    `SELECT coalesce(sum(size_bytes), 0) AS "usageBytes" FROM files
     WHERE uploader_id = $1 AND (package_id = $2 AND sha256 = $3) IS NOT TRUE`,
    [uploaderId, replacedFile.packageId, replacedFile.sha256],
  );
  return Number(getFirstRow(result).usageBytes);
}

/** Returns the file's id. Its null sha256 hides it from every lookup until `markFileComplete`. */
export async function insertIncompleteFile(
  database: Database,
  { packageId, uploaderId, reservedBytes }: { packageId: string; uploaderId: string; reservedBytes: number },
): Promise<string> {
  const result = await database.query<{ id: string }>(
    'INSERT INTO files (package_id, uploader_id, size_bytes) VALUES ($1, $2, $3) RETURNING id',
    [packageId, uploaderId, reservedBytes],
  );
  return getFirstRow(result).id;
}

/** Makes the file the newest version and restarts its retention period. */
export async function markFileComplete(
  database: Database,
  fileId: string,
  version: FileVersion,
): Promise<void> {
  await database.query(
    `UPDATE files SET sha256 = $2, size_bytes = $3, uploaded_at = now(), retention_started_at = now()
     WHERE id = $1`,
    [fileId, version.sha256, version.sizeBytes],
  );
}

export async function restartFileRetention(database: Database, fileId: string): Promise<void> {
  await database.query('UPDATE files SET retention_started_at = now() WHERE id = $1', [fileId]);
}

export async function deleteIncompleteFile(database: Database, fileId: string): Promise<void> {
  await database.query('DELETE FROM files WHERE id = $1 AND sha256 IS NULL', [fileId]);
}

/** Removes the uploads that were in progress when an instance crashed. */
export async function deleteAbandonedUploads(database: Database, minAgeSeconds: number): Promise<void> {
  await database.query(
    'DELETE FROM files WHERE sha256 IS NULL AND uploaded_at < now() - make_interval(secs => $1)',
    [minAgeSeconds],
  );
}

export async function deleteExpiredFiles(database: Database, retentionDays: number): Promise<void> {
  await database.query(
    `DELETE FROM files
     WHERE retention_started_at < now() - make_interval(days => $1)
       AND NOT EXISTS (SELECT FROM mail_queue WHERE file_id = files.id)`,
    [retentionDays],
  );
}
