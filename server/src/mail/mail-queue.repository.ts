import type { Database } from '../database/database.js';
import type { MailSender, RenderedMail } from './mail.type.js';

interface NewMail extends RenderedMail {
  /** Deleting this account also deletes the mail. */
  userId: string;
  recipient: string;
  sender?: MailSender;
  /** The file is retained for as long as the mail is queued. */
  fileId?: string;
  /** When present, the file is attached under this name. */
  attachmentName?: string;
}

export interface QueuedMail extends RenderedMail {
  id: string;
  userId: string;
  recipient: string;
  sender: MailSender | null;
  file: { id: string; sizeBytes: number } | null;
  attachmentName: string | null;
  attemptCount: number;
}

export async function enqueueMail(database: Database, mail: NewMail): Promise<void> {
  const { userId, recipient, sender, subject, textBody, htmlBody, fileId, attachmentName } = mail;
  await database.query(
    `INSERT INTO mail_queue (user_id, recipient, sender, subject, text_body, html_body, file_id, attachment_name)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [userId, recipient, sender, subject, textBody, htmlBody, fileId, attachmentName],
  );
}

/** The row lock hides the mail from other workers, and PostgreSQL releases it if this process dies. */
export async function lockNextDueMail(transaction: Database): Promise<QueuedMail | undefined> {
  const { rows } = await transaction.query<QueuedMail>(
    `SELECT id, user_id AS "userId", recipient, sender, subject, text_body AS "textBody",
       html_body AS "htmlBody", attachment_name AS "attachmentName", attempt_count AS "attemptCount",
       (SELECT json_build_object('id', id, 'sizeBytes', size_bytes) FROM files WHERE id = file_id) AS file
     FROM mail_queue
     WHERE next_attempt_at <= now()
     ORDER BY next_attempt_at
     LIMIT 1
     FOR UPDATE SKIP LOCKED`,
  );
  return rows[0];
}

export async function scheduleMailRetry(
  database: Database,
  mailId: string,
  delaySeconds: number,
): Promise<void> {
  await database.query(
    `UPDATE mail_queue
     SET attempt_count = attempt_count + 1, next_attempt_at = clock_timestamp() + make_interval(secs => $2)
     WHERE id = $1`,
    [mailId, delaySeconds],
  );
}

export async function deleteQueuedMail(database: Database, mailId: string): Promise<void> {
  await database.query('DELETE FROM mail_queue WHERE id = $1', [mailId]);
}
