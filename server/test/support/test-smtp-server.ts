import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { getListeningPort } from '../../src/server.js';

export type ReceivedMail = Email & { envelopeRecipients: string[] };

function toRejection(responseCode: number | undefined): Error | undefined {
  return responseCode ? Object.assign(new Error('Mailbox unavailable'), { responseCode }) : undefined;
}

/** A real SMTP server on loopback. After `stop`, `start` listens on the same port again. */
export class TestSmtpServer {
  readonly mails: ReceivedMail[] = [];
  /** The reply code with which MAIL FROM or RCPT TO rejects an address. */
  readonly rejectionCodesByAddress = new Map<string, number>();
  /** Runs after a mail's content has arrived. The mail is accepted once it resolves. */
  beforeAccept: () => Promise<void> = () => Promise.resolve();
  port = 0;
  private server: SMTPServer | undefined;

  async start(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onMailFrom: ({ address }, _session, callback) =>
        callback(toRejection(this.rejectionCodesByAddress.get(address))),
      onRcptTo: ({ address }, _session, callback) =>
        callback(toRejection(this.rejectionCodesByAddress.get(address))),
      onData: (stream, { envelope }, callback) => {
        const envelopeRecipients = envelope.rcptTo.map(({ address }) => address);
        this.acceptMail(stream, envelopeRecipients).then(() => callback(), callback);
      },
    });
    this.server.on('error', (error) => console.warn(`Test SMTP server: ${error.message}`));
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = getListeningPort(this.server.server);
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
  }

  getMailsTo(address: string): ReceivedMail[] {
    return this.mails.filter(({ envelopeRecipients }) => envelopeRecipients.includes(address));
  }

  /** Removes and returns the newest mail to `address`. */
  takeMailTo(address: string): ReceivedMail {
    const mail = this.getMailsTo(address).at(-1);
    if (!mail) throw new Error(`No mail to ${address} was received`);
    this.mails.splice(this.mails.indexOf(mail), 1);
    return mail;
  }

  private async acceptMail(stream: NodeJS.ReadableStream, envelopeRecipients: string[]): Promise<void> {
    const mail = await PostalMime.parse(await buffer(stream));
    await this.beforeAccept();
    this.mails.push({ ...mail, envelopeRecipients });
  }
}
