import { describe, expect, it } from 'vitest';

import type { ApiSchemas } from '../src/http/api-schemas.js';
import { getAttachmentName } from '../src/packages/package-mail.js';
import {
  OTHER_EMAIL,
  PACKAGE_ID,
  RECIPIENT_EMAIL,
  REQUIRED_ENVIRONMENT,
  SENDER_EMAIL,
} from './support/test-data.js';
import { startSystemWithUpload } from './support/test-system.js';

interface MailOptions extends Partial<ApiSchemas['SendRequest']> {
  displayName?: string;
  environment?: NodeJS.ProcessEnv;
}

async function receivePackageMail({ displayName = 'Dana Whitfield', environment, ...request }: MailOptions) {
  const { system, sender } = await startSystemWithUpload(environment);
  await sender.http.patch('/me').send({ displayName }).expect(200);
  await sender.sendPackage({ title: 'Travel voucher', ...request }).expect(202);
  await system.waitUntilQueueEmpty();
  return system.smtp.takeMailTo(RECIPIENT_EMAIL);
}

describe('package mail', () => {
  it('comes from our address and directs replies to the sender', async () => {
    expect(await receivePackageMail({})).toMatchObject({
      from: { name: 'Dana Whitfield via Cachet Sign', address: REQUIRED_ENVIRONMENT.MAIL_FROM_EMAIL },
      replyTo: [{ name: 'Dana Whitfield', address: SENDER_EMAIL }],
    });
  });

  it('attaches a file at the attachment limit, named after its title', async () => {
    const mail = await receivePackageMail({
      title: 'Đơn nghỉ phép',
      environment: { MAX_ATTACHMENT_BYTES: '600000' },
    });

    expect(mail.attachments).toMatchObject([{ filename: 'Đơn nghỉ phép.pdf', mimeType: 'application/pdf' }]);
  });

  it('carries only a link to a file above the attachment limit', async () => {
    const mail = await receivePackageMail({ environment: { MAX_ATTACHMENT_BYTES: '599999' } });

    expect(mail.attachments).toEqual([]);
    expect(mail.text).toContain(`https://sign.example/links/download?packageId=${PACKAGE_ID}&sha256=`);
  });

  it.each<[MailOptions, string]>([
    [{ status: 'inProgress', nextSignerEmail: RECIPIENT_EMAIL.toUpperCase() }, 'Signature requested'],
    [{ status: 'inProgress', nextSignerEmail: OTHER_EMAIL }, 'For your review'],
    [{ status: 'completed' }, 'Completed'],
    [{ status: 'declined' }, 'Declined'],
  ])('words %j as "%s"', async (request, expectedLabel) => {
    const mail = await receivePackageMail(request);

    expect(mail.subject).toBe(`${expectedLabel}: Travel voucher`);
  });

  it.each(['title', 'displayName', 'message'])('keeps HTML in %s as text', async (property) => {
    const mail = await receivePackageMail({ [property]: '<img src="x"> & more' });

    expect(mail.text).toContain('<img src="x"> & more');
    expect(mail.html).toContain('&lt;img src=&quot;x&quot;&gt; &amp; more');
    expect(mail.html).not.toContain('<img');
  });

  it.each(['title', 'displayName'])('keeps a line break in %s out of the headers', async (property) => {
    const mail = await receivePackageMail({ [property]: `Leave\r\nBcc: ${OTHER_EMAIL}` });

    expect(mail.text).toContain(`Leave Bcc: ${OTHER_EMAIL}`);
    expect(mail.bcc).toBeUndefined();
    expect(mail.envelopeRecipients).toEqual([RECIPIENT_EMAIL]);
  });

  it('keeps an RFC 2047 encoded word as text', async () => {
    const text = '=?utf-8?Q?A=0D=0AB?=';

    const mail = await receivePackageMail({ title: text, displayName: text });

    expect(mail).toMatchObject({ subject: `For your review: ${text}`, replyTo: [{ name: text }] });
  });

  it("keeps the lines of the sender's message", async () => {
    const mail = await receivePackageMail({ message: 'Block 14, please.\r\nThanks' });

    expect(mail.text).toContain('> Block 14, please.\n> Thanks');
  });
});

describe('getAttachmentName', () => {
  it.each([
    ['Leave request.PDF', 'Leave request.pdf'],
    ['../FY27: Q1/Q2', 'FY27 Q1 Q2.pdf'],
    ['???', 'Document.pdf'],
    ['Я'.repeat(200), `${'Я'.repeat(100)}.pdf`],
  ])('converts the title %j', (title, expectedName) => {
    expect(getAttachmentName({ recipients: [], title })).toBe(expectedName);
  });
});
