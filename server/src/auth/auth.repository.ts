import type { Database } from '../database/database.js';
import { hashText } from '../hash.js';
import { USER_COLUMNS, type User } from '../users/user.repository.js';

export async function insertSignInToken(
  database: Database,
  { token, email, lifetimeMinutes }: { token: string; email: string; lifetimeMinutes: number },
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_tokens (token_hash, email, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))`,
    [hashText(token), email, lifetimeMinutes],
  );
}

/** Deletes a valid token together with every other token for its address, and returns that address. */
export async function consumeSignInToken(
  database: Database,
  token: string,
  expectedEmail: string | undefined,
): Promise<string | undefined> {
  const { rows } = await database.query<{ email: string }>(
    `DELETE FROM sign_in_tokens
     WHERE email = (
       SELECT email FROM sign_in_tokens
       WHERE token_hash = $1 AND expires_at > now() AND email = coalesce($2, email)
     )
     RETURNING email`,
    [hashText(token), expectedEmail],
  );
  return rows[0]?.email;
}

export async function insertSession(
  database: Database,
  { sessionToken, userId, lifetimeDays }: { sessionToken: string; userId: string; lifetimeDays: number },
): Promise<void> {
  await database.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [hashText(sessionToken), userId, lifetimeDays],
  );
}

export async function findSessionUser(database: Database, sessionToken: string): Promise<User | undefined> {
  const { rows } = await database.query<User>({
    // A named statement is planned once per connection. This one runs on every authenticated request.
    name: 'find-session-user',
    text: `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.token_hash = $1 AND sessions.expires_at > now()`,
    values: [hashText(sessionToken)],
  });
  return rows[0];
}

export async function deleteSession(database: Database, sessionToken: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashText(sessionToken)]);
}

export async function deleteExpiredCredentials(database: Database): Promise<void> {
  await database.query('DELETE FROM sign_in_tokens WHERE expires_at <= now()');
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}
