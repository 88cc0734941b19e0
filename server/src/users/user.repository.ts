import { getFirstRow, type Database } from '../database/database.js';
import { hashText } from '../hash.js';

export interface User {
  id: string;
  email: string;
  displayName: string;
  createdAt: Date;
  trialStartedAt: Date;
  subscriptionExpiresAt: Date | null;
}

export const USER_COLUMNS = `
  users.id, users.email, users.display_name AS "displayName", users.created_at AS "createdAt",
  users.trial_started_at AS "trialStartedAt",
  (SELECT max(orders.expires_at) FROM orders WHERE orders.user_id = users.id) AS "subscriptionExpiresAt"`;

export async function findOrCreateUser(database: Database, email: string): Promise<User> {
  // DO UPDATE makes RETURNING yield the existing row, which DO NOTHING would not.
  const result = await database.query<User>(
    `INSERT INTO users (email, trial_started_at)
     VALUES ($1, coalesce((SELECT trial_started_at FROM used_trials WHERE email_hash = $2), now()))
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [email, hashText(email)],
  );
  return getFirstRow(result);
}

/** Serializes the user's transactions across server instances, until `transaction` ends. */
export async function lockUser(transaction: Database, userId: string): Promise<User> {
  const result = await transaction.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  return getFirstRow(result);
}

export async function updateDisplayName(
  database: Database,
  userId: string,
  displayName: string,
): Promise<void> {
  await database.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

/** Foreign keys cascade to the user's sessions, files, sends, queued mail and orders. */
export async function deleteUser(database: Database, user: User): Promise<void> {
  await database.query(
    `WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING trial_started_at)
     INSERT INTO used_trials (email_hash, trial_started_at) SELECT $2, trial_started_at FROM deleted_user
     ON CONFLICT DO NOTHING`,
    [user.id, hashText(user.email)],
  );
}
