import { randomBytes } from 'node:crypto';

import { Pool } from 'pg';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    testDatabaseUrl: string;
  }
}

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Creates a temporary database on the PostgreSQL server of DATABASE_URL, and returns its teardown. */
export default async function createTestDatabase(project: TestProject): Promise<() => Promise<void>> {
  const databaseName = `cachet_sign_test_${randomBytes(6).toString('hex')}`;
  const pool = new Pool({ connectionString: getDatabaseUrl('postgres') });
  await pool.query(`CREATE DATABASE ${databaseName}`).catch((cause: unknown) => {
    throw new Error('Cannot create a test database. Start PostgreSQL, or set DATABASE_URL.', { cause });
  });
  project.provide('testDatabaseUrl', getDatabaseUrl(databaseName));

  return async () => {
    await pool.query(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    await pool.end();
  };
}
