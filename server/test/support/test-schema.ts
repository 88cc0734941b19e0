import { randomBytes } from 'node:crypto';

import { runner as runMigrations } from 'node-pg-migrate';
import { Pool } from 'pg';
import { inject, onTestFinished } from 'vitest';

export async function migrateSchema(
  databaseUrl: string,
  schemaName: string,
  direction: 'up' | 'down',
): Promise<void> {
  await runMigrations({
    databaseUrl,
    direction,
    schema: schemaName,
    createSchema: true,
    dir: 'migrations',
    migrationsTable: 'pgmigrations',
    count: Infinity,
    noLock: true,
    log: () => undefined,
  });
}

/** Gives the current test its own migrated schema. Connections to `databaseUrl` see only that schema. */
export async function createTestSchema() {
  const schemaName = `test_${randomBytes(6).toString('hex')}`;
  const url = new URL(inject('testDatabaseUrl'));
  url.searchParams.set('options', `--search_path=${schemaName}`);
  url.searchParams.set('application_name', schemaName);
  await migrateSchema(url.href, schemaName, 'up');

  const pool = new Pool({ connectionString: url.href, max: 1 });
  onTestFinished(() => pool.end());
  return { schemaName, databaseUrl: url.href, pool };
}
