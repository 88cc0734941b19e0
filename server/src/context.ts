import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Config } from './config.js';
import type { Mailer } from './mail/mailer.js';

export interface ServerContext {
  config: Config;
  pool: Pool;
  mailer: Mailer;
  logger: Logger;
}
