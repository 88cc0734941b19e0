import { randomBytes } from 'node:crypto';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/cachet_sign';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const CONNECTION_TIMEOUT_MS = 10_000;

function getDatabaseUrl(databaseName?: string): URL {
  const configuredUrl: unknown = process.env.DATABASE_URL;
  const urlText = typeof configuredUrl === 'string' && configuredUrl ? configuredUrl : DEFAULT_DATABASE_URL;
  if (!URL.canParse(urlText)) throw new Error(`DATABASE_URL is not a URL such as ${DEFAULT_DATABASE_URL}`);
  const url = new URL(urlText);
  if (databaseName) url.pathname = databaseName;
  return url;
}

function createConnectionError(url: URL, cause: unknown): Error {
  const problem =
    cause instanceof DatabaseError ? `refused the connection (${cause.message})` : 'is unreachable';
  return new Error(
    `PostgreSQL at ${url.host} ${problem}.\nStart it, or set DATABASE_URL (default: ${DEFAULT_DATABASE_URL}).`,
    { cause },
  );
}

export async function executeStatement(url: URL, statement: string, values?: unknown[]): Promise<void> {
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(url, error);
  });
  try {
    await client.query(statement, values);
  } finally {
    await client.end();
  }
}

function executeMaintenanceStatement(statement: string): Promise<void> {
  return executeStatement(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), statement);
}

function isUnknownDatabaseError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof DatabaseError &&
    error.cause.code === UNKNOWN_DATABASE_SQLSTATE
  );
}

/** Returns DATABASE_URL or its default, after creating that database if it is missing. */
export async function ensureDevelopmentDatabase(): Promise<string> {
  const url = getDatabaseUrl();
  try {
    await executeStatement(url, 'SELECT 1');
  } catch (error) {
    if (!isUnknownDatabaseError(error)) throw error;
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    await executeMaintenanceStatement(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
  return url.href;
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop: () => Promise<void> }> {
  const databaseName = `cachet_sign_e2e_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceStatement(`CREATE DATABASE ${databaseName}`);
  return {
    url: getDatabaseUrl(databaseName).href,
    drop: () => executeMaintenanceStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
