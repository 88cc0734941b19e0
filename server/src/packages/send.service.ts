import { isDeepStrictEqual } from 'node:util';

import { getEntitlement } from '../billing/entitlement.js';
import type { Config } from '../config.js';
import type { ServerContext } from '../context.js';
import { runInTransaction, type Database } from '../database/database.js';
import { parseEmail } from '../email-address.js';
import { hashText } from '../hash.js';
import { ApiError } from '../http/api-error.js';
import type { ApiSchemas } from '../http/api-schemas.js';
import { consumeRateLimit } from '../http/rate-limit.js';
import { enqueueMail } from '../mail/mail-queue.repository.js';
import { renderMail } from '../mail/render-mail.js';
import { lockUser, type User } from '../users/user.repository.js';
import { toMailSender } from '../users/user.service.js';
import { lockUploadedFile, restartFileRetention, type StoredFile } from './file.repository.js';
import { createPackageMail, getAttachmentName } from './package-mail.js';
import { findSend, insertSend, type SendRecord } from './send.repository.js';

interface SendCommand {
  sender: User;
  packageId: string;
  idempotencyKey: string | undefined;
  request: ApiSchemas['SendRequest'];
}

interface ResolvedSendCommand extends SendCommand {
  idempotencyKey: string;
  recipients: string[];
  file: StoredFile;
}

function parseRecipients(inputs: string[], maxRecipientCount: number): string[] {
  const recipients = [...new Set(inputs.map(parseEmail))].sort();
  if (recipients.length > maxRecipientCount) {
    const message = `recipients has ${recipients.length} addresses; the limit is ${maxRecipientCount}`;
    throw new ApiError('recipientLimitExceeded', message);
  }
  return recipients;
}

function assertSameRequest(
  earlierSend: SendRecord,
  { packageId, request }: SendCommand,
  recipients: string[],
): void {
  const isSameRequest =
    earlierSend.packageId === packageId.toLowerCase() &&
    (request.sha256 === undefined || earlierSend.sha256 === request.sha256) &&
    isDeepStrictEqual(earlierSend.recipients, recipients);
  if (!isSameRequest) {
    throw new ApiError(
      'idempotencyKeyReused',
      'Idempotency-Key was used with another package, sha256 or recipients',
    );
  }
}

async function createSend(
  config: Config,
  transaction: Database,
  command: ResolvedSendCommand,
): Promise<SendRecord> {
  const { sender, idempotencyKey, request, recipients, file } = command;
  await consumeRateLimit(
    transaction,
    { name: 'mails-per-user', key: sender.id, limit: config.MAILS_PER_USER_PER_HOUR, windowSeconds: 60 * 60 },
    recipients.length,
  );

  const delivery = file.sizeBytes > config.MAX_ATTACHMENT_BYTES ? 'link' : 'attachment';
  for (const recipient of recipients) {
    await enqueueMail(transaction, {
      ...renderMail(createPackageMail(config, { sender, recipient, request, file, delivery })),
      userId: sender.id,
      recipient,
      sender: toMailSender(sender),
      fileId: file.id,
      attachmentName: delivery === 'attachment' ? getAttachmentName(request) : undefined,
    });
  }
  await restartFileRetention(transaction, file.id);
  return insertSend(transaction, { senderId: sender.id, idempotencyKey, file, recipients, delivery });
}

/** Records the send and queues its mails in one transaction. A repeated request returns the first record. */
export async function sendPackage(
  { config, pool }: ServerContext,
  command: SendCommand,
): Promise<SendRecord> {
  const { sender, packageId, request } = command;
  const recipients = parseRecipients(request.recipients, config.MAX_RECIPIENT_COUNT);

  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, sender.id);
    const file = await lockUploadedFile(transaction, sender.id, { packageId, sha256: request.sha256 });
    const idempotencyKey =
      command.idempotencyKey ??
      hashText(JSON.stringify([packageId, file?.sha256, recipients])).toString('hex');

    // Precedes the other checks: a retry succeeds even if the trial or the file has expired since.
    const earlierSend = await findSend(transaction, sender.id, idempotencyKey);
    if (earlierSend) {
      assertSameRequest(earlierSend, command, recipients);
      return earlierSend;
    }

    if (getEntitlement(sender, new Date()) === 'expired') {
      throw new ApiError('subscriptionExpired', 'The trial has ended and no subscription is active');
    }
    if (!file) throw new ApiError('notFound', `The caller uploaded no such version of package ${packageId}`);
    return createSend(config, transaction, { ...command, idempotencyKey, recipients, file });
  });
}
