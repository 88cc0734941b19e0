import { Pool } from 'pg';

import { runOrdersCommand, UsageError } from './billing/orders-command.js';
import { parseDatabaseUrl } from './config.js';

const pool = new Pool({ connectionString: parseDatabaseUrl(process.env) });
try {
  console.log(await runOrdersCommand(pool, process.argv.slice(2)));
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await pool.end();
}
