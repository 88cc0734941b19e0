import { createHash, randomUUID } from 'node:crypto';

import { Router, type Request } from 'express';
import { z } from 'zod';

import { MAX_FILE_SIZE_BYTES } from '@/core/package/limits';
import type { ReceivedMail } from '@/dev/mail-inbox/mail-store';

import {
  authenticateAccount,
  parseEmail,
  type ApiSchemas,
  type FakeApiContext,
  type FakeFile,
} from './accounts';
import { Refusal } from './refusal';

/** The defaults in server/.env.example. */
const MAX_RECIPIENT_COUNT = 25;
const MAX_ATTACHMENT_BYTES = 7 * 1024 * 1024;

const sha256Schema = z.hash('sha256').optional();
const sendRequestSchema = z.object({
  recipients: z.array(z.string()).min(1),
  sha256: sha256Schema,
  title: z.string().max(1000).default('Document'),
  message: z.string().max(2000).default(''),
});

function parsePackageId(request: Request): string {
  return z.guid().parse(request.params.id);
}

function getNewestFile(files: FakeFile[], packageId: string, sha256: string | undefined): FakeFile {
  const [newestFile] = files
    .filter((file) => file.packageId === packageId && (sha256 === undefined || file.sha256 === sha256))
    .sort((first, second) => second.uploadSequenceNumber - first.uploadSequenceNumber);
  if (!newestFile) throw new Refusal('notFound');
  return newestFile;
}

function parseUpload(request: Request): Pick<FakeFile, 'packageId' | 'sha256' | 'content'> {
  const packageId = parsePackageId(request);
  const content: unknown = request.body;
  if (!Buffer.isBuffer(content) || !content.includes('%PDF-')) throw new Refusal('unsupportedFileType');
  if (content.length > MAX_FILE_SIZE_BYTES) throw new Refusal('fileSizeExceeded');
  const sha256 = createHash('sha256').update(content).digest('hex');
  if ((sha256Schema.parse(request.query.sha256) ?? sha256) !== sha256) throw new Refusal('checksumMismatch');
  return { packageId, sha256, content };
}

function sendPackage(context: FakeApiContext, request: Request): ApiSchemas['SendReceipt'] {
  const account = authenticateAccount(context, request);
  const body = sendRequestSchema.parse(request.body);
  const recipients = [...new Set(body.recipients.map(parseEmail))].sort();
  if (recipients.length > MAX_RECIPIENT_COUNT) throw new Refusal('recipientLimitExceeded');
  const file = getNewestFile(account.files, parsePackageId(request), body.sha256);
  const { packageId, sha256, content } = file;

  const requestFingerprint = JSON.stringify([packageId, sha256, recipients]);
  const idempotencyKey = request.get('Idempotency-Key') ?? requestFingerprint;
  const earlierSend = account.sendsByIdempotencyKey.get(idempotencyKey);
  if (earlierSend?.requestFingerprint === requestFingerprint) return earlierSend.receipt;
  if (earlierSend) throw new Refusal('idempotencyKeyReused');

  const delivery = content.length > MAX_ATTACHMENT_BYTES ? 'link' : 'attachment';
  const mail: Omit<ReceivedMail, 'to'> = {
    replyTo: account.user.email,
    subject: body.title,
    text: `${body.message}\n\ncachetsign://download?packageId=${packageId}&sha256=${sha256}\n`,
    attachments:
      delivery === 'link' ? [] : [{ filename: `${body.title}.pdf`, contentType: 'application/pdf', content }],
  };
  for (const to of recipients) context.deliverMail({ ...mail, to });
  file.recipients.push(...recipients);

  const receipt = {
    id: randomUUID(),
    sha256,
    recipients,
    delivery,
    queuedAt: new Date().toISOString(),
  } as const;
  account.sendsByIdempotencyKey.set(idempotencyKey, { requestFingerprint, receipt });
  return receipt;
}

export function createPackageRouter(context: FakeApiContext): Router {
  let uploadCount = 0;
  const router = Router();

  router.put('/:id/file', (request, response) => {
    const account = authenticateAccount(context, request);
    const upload = parseUpload(request);
    uploadCount += 1;
    account.files.push({ ...upload, uploadSequenceNumber: uploadCount, recipients: [] });
    response.json({ sha256: upload.sha256, sizeBytes: upload.content.length });
  });

  router.get('/:id/file', (request, response) => {
    const { user, files: uploadedFiles } = authenticateAccount(context, request);
    const receivedFiles = [...context.accountsByEmail.values()]
      .flatMap(({ files }) => files)
      .filter(({ recipients }) => recipients.includes(user.email));
    const sha256 = sha256Schema.parse(request.query.sha256);
    const file = getNewestFile([...uploadedFiles, ...receivedFiles], parsePackageId(request), sha256);
    response.type('application/pdf').set('ETag', `"${file.sha256}"`).send(file.content);
  });

  router.post('/:id/send', (request, response) => {
    response.status(202).json(sendPackage(context, request));
  });

  return router;
}
