import { setTimeout } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { getPermanentRejection } from '../src/mail/smtp-rejection.js';
import { createTestClient } from './support/test-client.js';
import {
  getSha256,
  OTHER_EMAIL,
  RECIPIENT_EMAIL,
  REQUIRED_ENVIRONMENT,
  SENDER_EMAIL,
} from './support/test-data.js';
import { startSystemWithUpload, type TestSystem } from './support/test-system.js';

async function waitUntilDeferred(system: TestSystem): Promise<void> {
  await expect.poll(() => system.countRows('mail_queue WHERE attempt_count > 0')).toBe(1);
}

describe('temporary failures', () => {
  it('delivers once, with the whole attachment, after SMTP was down', async () => {
    const { system, sender, sha256 } = await startSystemWithUpload();
    await system.smtp.stop();
    await sender.sendPackage().expect(202);
    await waitUntilDeferred(system);

    await system.smtp.start();

    await system.waitUntilQueueEmpty();
    expect(system.smtp.mails.map(({ attachments }) => getSha256(attachments[0]?.content))).toEqual([sha256]);
  });

  it.each([
    { address: RECIPIENT_EMAIL, replyCode: 451 },
    { address: REQUIRED_ENVIRONMENT.MAIL_FROM_EMAIL, replyCode: 550 },
  ])('retries after reply $replyCode to $address', async ({ address, replyCode }) => {
    const { system, sender } = await startSystemWithUpload();
    system.smtp.rejectionCodesByAddress.set(address, replyCode);
    await sender.sendPackage();
    await waitUntilDeferred(system);

    system.smtp.rejectionCodesByAddress.clear();

    await system.waitUntilQueueEmpty();
    expect(system.smtp.getMailsTo(RECIPIENT_EMAIL)).toHaveLength(1);
  });

  it('sends no truncated attachment when reading the file fails midway', async () => {
    const { system, sender } = await startSystemWithUpload();
    await system.pool.query('DELETE FROM file_chunks WHERE byte_offset > 0');

    await sender.sendPackage();

    await waitUntilDeferred(system);
    expect(system.smtp.mails).toEqual([]);
  });

  it('schedules the retry after the configured delay', async () => {
    const { system, sender } = await startSystemWithUpload({ MAIL_RETRY_DELAY_SECONDS: '3600' });
    await system.smtp.stop();

    await sender.sendPackage();

    await waitUntilDeferred(system);
    expect(await system.countRows(`mail_queue WHERE next_attempt_at > now() + interval '55 minutes'`)).toBe(
      1,
    );
  });

  it("delivers once when SMTP is slower than the database's idle transaction timeout", async () => {
    const { system, sender } = await startSystemWithUpload();
    await system.smtp.stop();
    await sender.sendPackage().expect(202);
    await system.instance.stop();
    system.smtp.beforeAccept = () => setTimeout(1000);
    await system.smtp.start();
    system.environment.DATABASE_URL += '&idle_in_transaction_session_timeout=500';

    await system.startInstance();

    await system.waitUntilQueueEmpty();
    expect(system.smtp.getMailsTo(RECIPIENT_EMAIL)).toHaveLength(1);
  });

  it('delivers once after the server restarts with mail queued', async () => {
    const { system, sender } = await startSystemWithUpload();
    await system.smtp.stop();
    await sender.sendPackage().expect(202);
    await system.instance.stop();
    await system.smtp.start();

    await system.startInstance();

    await system.waitUntilQueueEmpty();
    expect(system.smtp.getMailsTo(RECIPIENT_EMAIL)).toHaveLength(1);
  });
});

describe('getPermanentRejection', () => {
  function createRecipientError(response: string) {
    return { command: 'RCPT TO', responseCode: parseInt(response, 10), response };
  }

  it.each([
    '530 5.7.0 Authentication required',
    '550 relay not permitted',
    '550 5.7.54 SMTP; Unable to relay recipient in non-accepted domain',
    '553 5.7.1 <no-reply@example.gov>: Sender address rejected: not owned by user',
    '554 5.7.1 <lee@example.gov>: Relay access denied',
  ])('allows a retry after the configuration fault %j', (response) => {
    expect(getPermanentRejection(createRecipientError(response))).toBeNull();
  });

  it('returns the reply for an unknown address that mentions a relay', () => {
    const response = '550 5.1.1 Recipient address rejected: User unknown in relay recipient table';

    expect(getPermanentRejection(createRecipientError(response))).toBe(response);
  });
});

describe('permanent failures', () => {
  it('tells the sender which address was rejected, and why', async () => {
    const { system, sender } = await startSystemWithUpload();
    system.smtp.rejectionCodesByAddress.set(RECIPIENT_EMAIL, 550);

    await sender.sendPackage();

    await system.waitUntilQueueEmpty();
    const { text } = system.smtp.takeMailTo(SENDER_EMAIL);
    expect(text).toContain(`To: ${RECIPIENT_EMAIL}`);
    expect(text).toContain('Mailbox unavailable');
  });

  it('still delivers to the other recipients', async () => {
    const { system, sender } = await startSystemWithUpload();
    system.smtp.rejectionCodesByAddress.set(RECIPIENT_EMAIL, 550);

    await sender.sendPackage({ recipients: [RECIPIENT_EMAIL, OTHER_EMAIL] });

    await system.waitUntilQueueEmpty();
    expect(system.smtp.getMailsTo(OTHER_EMAIL)).toHaveLength(1);
  });

  it('tells the sender when the last attempt fails', async () => {
    const { system, sender } = await startSystemWithUpload({ MAIL_MAX_ATTEMPT_COUNT: '2' });
    system.smtp.rejectionCodesByAddress.set(RECIPIENT_EMAIL, 451);

    await sender.sendPackage();

    await system.waitUntilQueueEmpty();
    expect(system.smtp.takeMailTo(SENDER_EMAIL).subject).toMatch(/^Not delivered/);
  });

  it('sends no notice about a rejected notice', async () => {
    const { system, sender } = await startSystemWithUpload();
    system.smtp.rejectionCodesByAddress.set(RECIPIENT_EMAIL, 550).set(SENDER_EMAIL, 550);

    await sender.sendPackage();

    await system.waitUntilQueueEmpty();
    expect(system.instance.logLines.filter((line) => line.includes('mail failed permanently'))).toHaveLength(
      2,
    );
  });
});

describe('two instances on one database', () => {
  async function startTwoInstances(environment?: NodeJS.ProcessEnv) {
    const { system, sender } = await startSystemWithUpload(environment);
    const { url } = await system.startInstance();
    return { system, firstClient: sender, secondClient: createTestClient(url, sender.sessionToken) };
  }

  it('mail each recipient once when both receive the same send concurrently', async () => {
    const { system, firstClient, secondClient } = await startTwoInstances();
    const recipients = Array.from({ length: 20 }, (_, index) => `signer${index}@example.gov`).sort();

    await Promise.all(
      [firstClient, secondClient, firstClient, secondClient].map((client) =>
        client.sendPackage({ recipients }).set('Idempotency-Key', 'outbox-item-1').expect(202),
      ),
    );

    await system.waitUntilQueueEmpty();
    expect(system.smtp.mails.flatMap(({ envelopeRecipients }) => envelopeRecipients).sort()).toEqual(
      recipients,
    );
  });

  it('share rate limits', async () => {
    const { firstClient, secondClient } = await startTwoInstances({ MAILS_PER_USER_PER_HOUR: '1' });
    await firstClient.sendPackage().expect(202);

    await secondClient.sendPackage({ recipients: [OTHER_EMAIL] }).expect(429);
  });
});
