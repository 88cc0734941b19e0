import { deleteExpiredCredentials } from './auth/auth.repository.js';
import type { ServerContext } from './context.js';
import { deleteExpiredRateLimits } from './http/rate-limit.js';
import { deleteAbandonedUploads, deleteExpiredFiles } from './packages/file.repository.js';
import { MAX_UPLOAD_DURATION_SECONDS } from './packages/upload.service.js';
import { startPollingTask, type BackgroundTask } from './polling-task.js';

const RETENTION_INTERVAL_MS = 10 * 60 * 1000;

export function startRetentionTask({ config, pool, logger }: ServerContext): BackgroundTask {
  return startPollingTask(logger, {
    name: 'retention',
    intervalMs: RETENTION_INTERVAL_MS,
    async run() {
      await deleteExpiredCredentials(pool);
      await deleteExpiredRateLimits(pool);
      await deleteAbandonedUploads(pool, 2 * MAX_UPLOAD_DURATION_SECONDS);
      await deleteExpiredFiles(pool, config.FILE_RETENTION_DAYS);
    },
  });
}
