import { APP_NAME } from '../brand.js';
import { toSingleLine } from '../text.js';
import type { QueuedMail } from './mail-queue.repository.js';
import type { MailContent } from './mail.type.js';

/** `rejection` is the SMTP reply, or null when every attempt failed for a temporary reason. */
export function createFailureMail(
  { recipient, subject }: Pick<QueuedMail, 'recipient' | 'subject'>,
  rejection: string | null,
): MailContent {
  return {
    subject: `Not delivered: ${subject}`,
    badge: { label: 'Not delivered', tone: 'error' },
    heading: 'Your email didn’t arrive',
    summary:
      rejection === null
        ? `We tried many times, but couldn’t deliver it. Send it again from ${APP_NAME}.`
        : `The mail server refused it. Check the address, then send it again from ${APP_NAME}.`,
    details: [
      { label: 'To', value: recipient },
      { label: 'Subject', value: subject },
      { label: 'Reason', value: toSingleLine(rejection ?? 'The mail server was unavailable.') },
    ],
    footnotes: [
      'This concerns only the address above. Your documents and signatures are safe on your device.',
      'You can also send a document from your own mail app, or export it.',
    ],
  };
}
