import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import cors, { type CorsOptions } from 'cors';
import express, { type Request } from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import {
  getListeningPort,
  LOOPBACK_HOST,
  startHttpListener,
  type ListenAddress,
} from '@/dev/backend/http-listener';

import { createMailStore, type MailListener, type ReceivedMail } from './mail-store';

interface MailInbox {
  url: string;
  smtpUrl: string;
  /** Delivers a mail without SMTP. */
  addMail: (mail: ReceivedMail) => void;
  stop: () => Promise<void>;
}

async function parseMail(stream: Readable): Promise<Omit<ReceivedMail, 'to'>> {
  const {
    replyTo,
    subject = '',
    text = '',
    html,
    attachments,
  } = await PostalMime.parse(await buffer(stream));
  return {
    replyTo: replyTo?.[0]?.address ?? null,
    subject,
    text,
    html,
    attachments: attachments.map(({ filename, mimeType, content }) => ({
      filename: filename ?? 'attachment',
      contentType: mimeType,
      content: Buffer.from(typeof content === 'string' ? content : new Uint8Array(content)),
    })),
  };
}

/** Admits the preview, and no other web site that the developer's browser has open. */
function getCorsOptions(request: Request, callback: (error: null, options: CorsOptions) => void): void {
  const origin = request.get('Origin') ?? '';
  const previewHostnames = ['localhost', LOOPBACK_HOST, request.hostname];
  callback(null, { origin: URL.canParse(origin) && previewHostnames.includes(new URL(origin).hostname) });
}

/** Starts an SMTP server on loopback that relays nothing, and an HTTP API at `address` for what it receives. */
export async function startMailInbox({
  address,
  onMail,
}: { address?: ListenAddress; onMail?: MailListener } = {}): Promise<MailInbox> {
  const mailStore = createMailStore(onMail);
  const httpListener = await startHttpListener(
    express().use(cors(getCorsOptions), mailStore.router),
    address,
  );
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      parseMail(stream).then((mail) => {
        for (const recipient of envelope.rcptTo) mailStore.addMail({ ...mail, to: recipient.address });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: httpListener.url,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${getListeningPort(smtpServer.server)}`,
    addMail: mailStore.addMail,
    async stop() {
      await new Promise<void>((resolve) => smtpServer.close(resolve));
      await httpListener.stop();
    },
  };
}
