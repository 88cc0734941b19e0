import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createApp } from './app.js';
import type { Config } from './config.js';
import { createPool } from './database/database.js';
import { startMailWorkers } from './mail/mail-worker.js';
import { createMailer } from './mail/mailer.js';
import { MAX_UPLOAD_DURATION_SECONDS } from './packages/upload.service.js';
import { startRetentionTask } from './retention.js';

const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000;
/** Longer than the 60 s idle timeout of common proxies, so that they never reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, and resolves once requests and mail deliveries in progress have finished. */
  stop(): Promise<void>;
}

async function assertDatabaseReady(pool: Pool): Promise<void> {
  try {
    await pool.query('SELECT FROM users LIMIT 0');
  } catch (error) {
    throw new Error('The database at DATABASE_URL is unreachable, or "npm run migrate" has not run on it', {
      cause: error,
    });
  }
}

export function getListeningPort(server: Pick<Server, 'address'>): number {
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server has no TCP address');
  return address.port;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(timer);
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const pool = createPool(config, logger);
  await assertDatabaseReady(pool);
  const context = { config, pool, logger, mailer: createMailer(config) };

  const httpServer = createServer(
    { requestTimeout: MAX_UPLOAD_DURATION_SECONDS * 1000, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context),
  );
  httpServer.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const backgroundTasks = [...startMailWorkers(context), startRetentionTask(context)];

  return {
    port: getListeningPort(httpServer),
    async stop() {
      await Promise.all([closeHttpServer(httpServer), ...backgroundTasks.map((task) => task.stop())]);
      await pool.end();
    },
  };
}
