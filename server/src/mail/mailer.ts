import type { Readable } from 'node:stream';

import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

import { APP_NAME } from '../brand.js';
import type { Config } from '../config.js';
import type { MailSender, RenderedMail } from './mail.type.js';

interface OutgoingMail extends RenderedMail {
  /** Becomes the Message-ID, by which mail systems discard a repeated delivery. */
  id?: string;
  recipient: string;
  sender?: MailSender | null;
}

export interface PdfAttachment {
  filename: string;
  content: Readable;
}

export interface Mailer {
  sendMail(mail: OutgoingMail, attachment?: PdfAttachment): Promise<void>;
}

/** Connection and greeting together stay below the app's 15 s request timeout, for the sign-in mail. */
const SMTP_TIMEOUTS_MS = { connectionTimeout: 5000, greetingTimeout: 8000, socketTimeout: 120_000 };

const MAX_ENCODED_WORD_LENGTH = 52;

/** nodemailer leaves ASCII text unencoded, and a mail reader would decode an RFC 2047 encoded word in it. */
function escapeHeaderText(text: string): string {
  return text.includes('=?') ? encodeWord(text, 'B', MAX_ENCODED_WORD_LENGTH) : text;
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport({ url: config.SMTP_URL, ...SMTP_TIMEOUTS_MS });
  const { hostname } = new URL(config.PUBLIC_URL);

  return {
    async sendMail({ id, recipient, sender, subject, textBody, htmlBody }, attachment) {
      await transport.sendMail({
        messageId: id && `<${id}@${hostname}>`,
        from: {
          name: sender?.name ? escapeHeaderText(`${sender.name} via ${APP_NAME}`) : APP_NAME,
          address: config.MAIL_FROM_EMAIL,
        },
        to: recipient,
        replyTo: sender ? { name: escapeHeaderText(sender.name), address: sender.address } : undefined,
        subject: escapeHeaderText(subject),
        text: textBody,
        html: htmlBody,
        // RFC 3834: suppresses out-of-office replies.
        headers: { 'Auto-Submitted': 'auto-generated' },
        attachments: attachment ? [{ ...attachment, contentType: 'application/pdf' }] : [],
      });
    },
  };
}
