import { formatDuration } from 'date-fns/formatDuration';

import { APP_NAME } from '../brand.js';
import type { Config } from '../config.js';
import { normalizeEmail } from '../email-address.js';
import type { ApiSchemas } from '../http/api-schemas.js';
import { getDownloadPageUrl } from '../links/link-urls.js';
import type { MailContent } from '../mail/mail.type.js';
import { splitLines, toSingleLine } from '../text.js';
import type { User } from '../users/user.repository.js';
import { describeUser } from '../users/user.service.js';
import type { StoredFile } from './file.repository.js';
import type { Delivery } from './send.repository.js';

type SendRequest = ApiSchemas['SendRequest'];

interface PackageMailInput {
  sender: User;
  recipient: string;
  request: SendRequest;
  file: StoredFile;
  delivery: Delivery;
}

const DEFAULT_TITLE = 'Document';
/** File systems allow 255 bytes, and mail apps append a counter to a repeated name. */
const MAX_FILE_NAME_STEM_BYTES = 200;

const WORDING_BY_PURPOSE = {
  sign: { label: 'Signature requested', tone: 'warning', predicate: 'sent you this document to sign.' },
  review: { label: 'For your review', tone: 'info', predicate: 'sent you this document to review.' },
  completed: { label: 'Completed', tone: 'success', predicate: 'sent you the completed document to keep.' },
  declined: {
    label: 'Declined',
    tone: 'error',
    predicate: 'sent you this document, which a signer declined. Open it to see why.',
  },
} as const;

function getPurpose(
  { status, nextSignerEmail = '' }: SendRequest,
  recipient: string,
): keyof typeof WORDING_BY_PURPOSE {
  if (status === 'completed' || status === 'declined') return status;
  return normalizeEmail(nextSignerEmail) === recipient ? 'sign' : 'review';
}

function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function getAttachmentName({ title = '' }: SendRequest): string {
  const stem = toSingleLine(title.replace(/[\\/:*?"<>|]/g, ' ')).replace(/^[. ]+|\.pdf$/gi, '');
  const { read: fittingLength } = new TextEncoder().encodeInto(
    stem,
    new Uint8Array(MAX_FILE_NAME_STEM_BYTES),
  );
  return `${stem.slice(0, fittingLength) || DEFAULT_TITLE}.pdf`;
}

export function createPackageMail(config: Config, input: PackageMailInput): MailContent {
  const { sender, recipient, request, file, delivery } = input;
  const { label, tone, predicate } = WORDING_BY_PURPOSE[getPurpose(request, recipient)];
  const title = toSingleLine(request.title ?? '') || DEFAULT_TITLE;
  const message = request.message?.trim();
  const isAttached = delivery === 'attachment';
  const retentionPeriod = formatDuration({ days: config.FILE_RETENTION_DAYS });

  return {
    subject: `${label}: ${title}`,
    badge: { label, tone },
    heading: title,
    summary: `${sender.displayName || sender.email} ${predicate}`,
    quotedLines: message ? splitLines(message) : undefined,
    details: [
      { label: 'From', value: describeUser(sender) },
      {
        label: 'File',
        value: `PDF, ${formatFileSize(file.sizeBytes)}, ${isAttached ? 'attached' : 'too large to attach'}`,
      },
    ],
    // Present beside an attachment too, because some mail gateways remove attachments.
    action: { label: `Open in ${APP_NAME}`, url: getDownloadPageUrl(config.PUBLIC_URL, file) },
    footnotes: [
      isAttached
        ? `On your phone or tablet, you can also open the attached PDF and share it to ${APP_NAME}. The app checks every signature, even offline.`
        : `Open the link on your phone or tablet. ${APP_NAME} downloads the document and checks every signature.`,
      `The link works for ${retentionPeriod}, when you’re signed in as ${recipient}. Replies go to the sender.`,
    ],
  };
}
