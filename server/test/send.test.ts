import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { getListeningPort } from '../src/server.js';
import { createTestClient } from './support/test-client.js';
import { getSha256, OTHER_EMAIL, RECIPIENT_EMAIL } from './support/test-data.js';
import { expireTrials, startSystemWithUpload } from './support/test-system.js';

const IDEMPOTENCY_HEADER = { 'Idempotency-Key': 'outbox-item-1' };

/** Starts a proxy that forwards a request and closes the connection instead of relaying the response. */
async function startResponseDroppingProxy(serverPort: number): Promise<string> {
  const proxy = createServer((clientSocket) => {
    const serverSocket = clientSocket.pipe(connect(serverPort, '127.0.0.1'));
    serverSocket.once('data', () => {
      clientSocket.destroy();
      serverSocket.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${getListeningPort(proxy)}`;
}

describe('POST /packages/{id}/send', () => {
  it('mails each distinct recipient separately', async () => {
    const { system, sender } = await startSystemWithUpload();

    await sender
      .sendPackage({ recipients: [RECIPIENT_EMAIL, OTHER_EMAIL, ' Marcus@Example.MIL'] })
      .expect(202);

    await system.waitUntilQueueEmpty();
    const envelopes = system.smtp.mails.map(({ envelopeRecipients }) => envelopeRecipients);
    expect(envelopes.sort()).toEqual([[RECIPIENT_EMAIL], [OTHER_EMAIL]]);
  });

  it('attaches the requested version, not a later upload', async () => {
    const { system, sender, sha256 } = await startSystemWithUpload();
    await sender.uploadFile();

    await sender.sendPackage({ sha256 });

    await system.waitUntilQueueEmpty();
    expect(getSha256(system.smtp.takeMailTo(RECIPIENT_EMAIL).attachments[0]?.content)).toBe(sha256);
  });

  it("refuses to send another user's upload", async () => {
    const { system, sha256 } = await startSystemWithUpload();
    const otherUser = await system.signIn(OTHER_EMAIL);

    const response = await otherUser.sendPackage({ sha256, recipients: [OTHER_EMAIL] });

    expect(response).toMatchObject({ status: 404, body: { code: 'notFound' } });
  });

  it('refuses an expired account', async () => {
    const { system, sender } = await startSystemWithUpload();
    await expireTrials(system);

    expect(await sender.sendPackage()).toMatchObject({ status: 402, body: { code: 'subscriptionExpired' } });
  });

  it('mails nobody when one address is invalid', async () => {
    const { system, sender } = await startSystemWithUpload();
    await system.smtp.stop();

    const response = await sender.sendPackage({ recipients: [RECIPIENT_EMAIL, 'priya'] });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalidEmail' } });
    expect(await system.countRows('mail_queue')).toBe(0);
  });

  it('queues no mail when recording the send fails', async () => {
    const { system, sender } = await startSystemWithUpload();
    await system.smtp.stop();
    await system.pool.query('ALTER TABLE sends ADD CHECK (false)');

    const response = await sender.sendPackage();

    expect(response).toMatchObject({ status: 500, body: { code: 'internalError' } });
    expect(await system.countRows('mail_queue')).toBe(0);
  });

  it('limits the recipients of one send', async () => {
    const { sender } = await startSystemWithUpload({ MAX_RECIPIENT_COUNT: '1' });

    const response = await sender.sendPackage({ recipients: [RECIPIENT_EMAIL, OTHER_EMAIL] });

    expect(response).toMatchObject({ status: 422, body: { code: 'recipientLimitExceeded' } });
  });

  it('limits the mails per hour', async () => {
    const { sender } = await startSystemWithUpload({ MAILS_PER_USER_PER_HOUR: '2' });
    await sender.sendPackage({ recipients: [RECIPIENT_EMAIL, OTHER_EMAIL] }).expect(202);

    expect(await sender.sendPackage()).toMatchObject({ status: 429, body: { code: 'rateLimited' } });
  });

  it('does not count a refused send against the hourly limit', async () => {
    const { sender } = await startSystemWithUpload({ MAILS_PER_USER_PER_HOUR: '1' });
    await sender.sendPackage({ recipients: [RECIPIENT_EMAIL, OTHER_EMAIL] }).expect(429);

    await sender.sendPackage().expect(202);
  });
});

describe('idempotency', () => {
  it('mails once when the response to a successful send is dropped and the client retries', async () => {
    const { system, sender } = await startSystemWithUpload();
    const proxiedSender = createTestClient(
      await startResponseDroppingProxy(system.instance.port),
      sender.sessionToken,
    );
    await expect(proxiedSender.sendPackage().set(IDEMPOTENCY_HEADER)).rejects.toThrow('socket hang up');
    expect(await system.countRows('sends')).toBe(1);

    await sender.sendPackage().set(IDEMPOTENCY_HEADER).expect(202);

    await system.waitUntilQueueEmpty();
    expect(system.smtp.mails).toHaveLength(1);
  });

  it('returns the first receipt after the trial and the file have expired', async () => {
    const { system, sender, sha256 } = await startSystemWithUpload();
    const firstResponse = await sender.sendPackage({ sha256 }).set(IDEMPOTENCY_HEADER).expect(202);
    await expireTrials(system);
    await system.pool.query('DELETE FROM files');

    const secondResponse = await sender.sendPackage({ sha256 }).set(IDEMPOTENCY_HEADER);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('records a repeated request without a key once', async () => {
    const { system, sender } = await startSystemWithUpload();

    await sender.sendPackage().expect(202);
    await sender.sendPackage().expect(202);

    expect(await system.countRows('sends')).toBe(1);
  });

  it('mails again for a new key', async () => {
    const { system, sender } = await startSystemWithUpload();
    await sender.sendPackage().set(IDEMPOTENCY_HEADER);

    await sender.sendPackage().set('Idempotency-Key', 'outbox-item-2');

    await system.waitUntilQueueEmpty();
    expect(system.smtp.mails).toHaveLength(2);
  });

  it.each([{ recipients: [OTHER_EMAIL] }, { sha256: '0'.repeat(64) }])(
    'refuses a used key with %j',
    async (change) => {
      const { sender } = await startSystemWithUpload();
      await sender.sendPackage().set(IDEMPOTENCY_HEADER);

      const response = await sender.sendPackage(change).set(IDEMPOTENCY_HEADER);

      expect(response).toMatchObject({ status: 409, body: { code: 'idempotencyKeyReused' } });
    },
  );

  it("keeps each user's keys separate", async () => {
    const { system, sender } = await startSystemWithUpload();
    await sender.sendPackage().set(IDEMPOTENCY_HEADER);
    const otherUser = await system.signIn(OTHER_EMAIL);
    await otherUser.uploadFile();

    await otherUser.sendPackage().set(IDEMPOTENCY_HEADER).expect(202);

    expect(await system.countRows('sends')).toBe(2);
  });
});
