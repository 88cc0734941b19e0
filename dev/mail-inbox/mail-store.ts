import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import { isSameEmail } from '@/core/email-address';

import type { InboxMail } from './inbox-client';

export interface ReceivedMail extends Pick<InboxMail, 'to' | 'replyTo' | 'subject' | 'text'> {
  html?: string;
  attachments: { filename: string; contentType: string; content: Buffer }[];
}

type StoredMail = ReceivedMail & Pick<InboxMail, 'id' | 'receivedAt'>;

export type MailListener = (mail: InboxMail) => void;

interface MailStore {
  addMail: (mail: ReceivedMail) => void;
  /** Serves the stored mails to inbox-client.ts, and each mail's body at /mails/{id}. */
  router: Router;
}

function toInboxMail({ id, receivedAt, to, replyTo, subject, text, attachments }: StoredMail): InboxMail {
  const attachmentSummaries = attachments.map(({ filename, contentType, content }, index) => ({
    filename,
    contentType,
    sizeBytes: content.length,
    path: `/mails/${id}/attachments/${index}`,
  }));
  return { id, receivedAt, to, replyTo, subject, text, attachments: attachmentSummaries };
}

export function createMailStore(onMail?: MailListener): MailStore {
  const mails: StoredMail[] = [];
  const findMail = (mailId: string) => mails.find(({ id }) => id === mailId);
  const router = Router();

  router.get('/mails', (request, response) => {
    const { to } = request.query;
    const matchingMails = mails.filter((mail) => typeof to !== 'string' || isSameEmail(mail.to, to));
    response.set('Cache-Control', 'no-store').json(matchingMails.map(toInboxMail));
  });

  router.get('/mails/:id', (request, response) => {
    const mail = findMail(request.params.id);
    if (mail) response.type(mail.html ? 'html' : 'text').send(mail.html ?? mail.text);
    else response.sendStatus(404);
  });

  router.get('/mails/:id/attachments/:index', (request, response) => {
    const attachment = findMail(request.params.id)?.attachments[Number(request.params.index)];
    if (attachment) response.attachment(attachment.filename).send(attachment.content);
    else response.sendStatus(404);
  });

  return {
    router,
    addMail(mail) {
      const storedMail = { ...mail, id: randomUUID(), receivedAt: new Date().toISOString() };
      mails.unshift(storedMail);
      onMail?.(toInboxMail(storedMail));
    },
  };
}
