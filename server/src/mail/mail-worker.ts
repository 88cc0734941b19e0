import type { ServerContext } from '../context.js';
import { disableIdleTimeout, runInTransaction, type Database } from '../database/database.js';
import { createFileReadStream } from '../packages/file-chunk.repository.js';
import { startPollingTask, type BackgroundTask } from '../polling-task.js';
import { createFailureMail } from './failure-mail.js';
import {
  deleteQueuedMail,
  enqueueMail,
  lockNextDueMail,
  scheduleMailRetry,
  type QueuedMail,
} from './mail-queue.repository.js';
import type { PdfAttachment } from './mailer.js';
import { renderMail } from './render-mail.js';
import { getPermanentRejection } from './smtp-rejection.js';

const WORKER_COUNT = 4;
const POLL_INTERVAL_MS = 1000;
const MAX_BACKOFF_FACTOR = 60;

function openAttachment(database: Database, { file, attachmentName }: QueuedMail): PdfAttachment | undefined {
  if (!file || !attachmentName) return undefined;
  return { filename: attachmentName, content: createFileReadStream(database, file) };
}

async function handleDeliveryFailure(
  { config, logger }: ServerContext,
  transaction: Database,
  mail: QueuedMail,
  error: unknown,
): Promise<void> {
  const rejection = getPermanentRejection(error);
  const attemptCount = mail.attemptCount + 1;
  if (rejection === null && attemptCount < config.MAIL_MAX_ATTEMPT_COUNT) {
    const delaySeconds =
      config.MAIL_RETRY_DELAY_SECONDS * Math.min(2 ** mail.attemptCount, MAX_BACKOFF_FACTOR);
    logger.warn({ err: error, mailId: mail.id, attemptCount, delaySeconds }, 'mail deferred');
    await scheduleMailRetry(transaction, mail.id, delaySeconds);
    return;
  }

  logger.error({ err: error, mailId: mail.id, attemptCount }, 'mail failed permanently');
  await deleteQueuedMail(transaction, mail.id);
  // A failure notice has no sender, so its own failure produces no further notice.
  if (mail.sender) {
    const notice = renderMail(createFailureMail(mail, rejection));
    await enqueueMail(transaction, { ...notice, userId: mail.userId, recipient: mail.sender.address });
  }
}

/** Returns false when no mail is due. */
async function deliverNextMail(context: ServerContext): Promise<boolean> {
  return runInTransaction(context.pool, async (transaction) => {
    const mail = await lockNextDueMail(transaction);
    if (!mail) return false;
    // A timeout during a slow delivery would release the lock, and the mail would be delivered endlessly.
    await disableIdleTimeout(transaction);
    try {
      await context.mailer.sendMail(mail, openAttachment(context.pool, mail));
    } catch (error) {
      await handleDeliveryFailure(context, transaction, mail, error);
      return true;
    }
    await deleteQueuedMail(transaction, mail.id);
    context.logger.info({ mailId: mail.id }, 'mail delivered');
    return true;
  });
}

export function startMailWorkers(context: ServerContext): BackgroundTask[] {
  async function drainQueue(stopSignal: AbortSignal): Promise<void> {
    let hasDueMail = true;
    while (hasDueMail && !stopSignal.aborted) {
      hasDueMail = await deliverNextMail(context);
    }
  }

  return Array.from({ length: WORKER_COUNT }, () =>
    startPollingTask(context.logger, { name: 'mail', intervalMs: POLL_INTERVAL_MS, run: drainQueue }),
  );
}
