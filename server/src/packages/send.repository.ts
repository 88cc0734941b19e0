import { getFirstRow, type Database } from '../database/database.js';
import type { ApiSchemas } from '../http/api-schemas.js';
import type { StoredFile } from './file.repository.js';

export type Delivery = ApiSchemas['SendReceipt']['delivery'];

export interface SendRecord {
  id: string;
  packageId: string;
  sha256: string;
  recipients: string[];
  delivery: Delivery;
  queuedAt: Date;
}

interface NewSend {
  senderId: string;
  idempotencyKey: string;
  file: StoredFile;
  recipients: string[];
  delivery: Delivery;
}

const SEND_COLUMNS = 'id, package_id AS "packageId", sha256, recipients, delivery, queued_at AS "queuedAt"';

export async function findSend(
  database: Database,
  senderId: string,
  idempotencyKey: string,
): Promise<SendRecord | undefined> {
  const { rows } = await database.query<SendRecord>(
    `SELECT ${SEND_COLUMNS} FROM sends WHERE sender_id = $1 AND idempotency_key = $2`,
    [senderId, idempotencyKey],
  );
  return rows[0];
}

export async function insertSend(database: Database, send: NewSend): Promise<SendRecord> {
  const { senderId, idempotencyKey, file, recipients, delivery } = send;
  const result = await database.query<SendRecord>(
    `INSERT INTO sends (sender_id, idempotency_key, package_id, file_id, sha256, recipients, delivery)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${SEND_COLUMNS}`,
    [senderId, idempotencyKey, file.packageId, file.id, file.sha256, recipients, delivery],
  );
  return getFirstRow(result);
}
