import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

/** Shorter than the 30 s that process supervisors commonly allow before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const server = await startServer(config, logger);
logger.info({ host: config.HOST, port: server.port }, 'server listening');

logger.info({ signal: await shutdownSignal }, 'shutdown started');
setTimeout(() => {
  logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS).unref();
await server.stop();
logger.info('shutdown finished');
