import { Pool, type ClientBase, type QueryResult, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config.js';

/** The pool, or the connection of an open transaction. */
export type Database = Pick<ClientBase, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(config: Config, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool listens only to its idle connections.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

export async function runInTransaction<Result>(
  pool: Pool,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/** Lets `transaction` wait between statements, whatever timeout the database is configured with. */
export async function disableIdleTimeout(transaction: Database): Promise<void> {
  await transaction.query('SET LOCAL idle_in_transaction_session_timeout = 0');
}

/** For statements that always return a row, such as an aggregate or INSERT … RETURNING. */
export function getFirstRow<Row extends QueryResultRow>({ rows, command }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row) throw new Error(`${command} returned no row`);
  return row;
}
