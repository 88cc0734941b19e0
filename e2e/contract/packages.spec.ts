import { expect, test } from '@playwright/test';

import { MAX_FILE_SIZE_BYTES } from '@/core/package/limits';
import { fetchAttachment, findDownloadTarget, waitForMail } from '@/dev/mail-inbox/inbox-client';

import {
  createPdfBytes,
  createRefusal,
  createSender,
  createUniqueEmail,
  createUser,
  describeEachBackend,
  getSha256,
} from './contract-fixtures';

describeEachBackend((urls) => {
  test('stores the largest file that the app accepts, under its digest', async () => {
    const { uploadFile } = await createUser(urls);
    const pdfBytes = createPdfBytes(MAX_FILE_SIZE_BYTES);

    const { data } = await uploadFile(pdfBytes);

    expect(data).toEqual({ sha256: getSha256(pdfBytes), sizeBytes: MAX_FILE_SIZE_BYTES });
  });

  test('refuses a larger file', async () => {
    const { uploadFile } = await createUser(urls);

    const result = await uploadFile(createPdfBytes(MAX_FILE_SIZE_BYTES + 1));

    expect(result).toMatchObject(createRefusal(413, 'fileSizeExceeded'));
  });

  test('refuses a file that is not a PDF', async () => {
    const { uploadFile } = await createUser(urls);

    expect(await uploadFile(new Uint8Array(100))).toMatchObject(createRefusal(415, 'unsupportedFileType'));
  });

  test('refuses a file that does not match its stated digest', async () => {
    const { uploadFile } = await createUser(urls);

    const result = await uploadFile(createPdfBytes(), '0'.repeat(64));

    expect(result).toMatchObject(createRefusal(400, 'checksumMismatch'));
  });

  test('serves the newest version by default', async () => {
    const sender = await createSender(urls);
    const newestBytes = createPdfBytes();
    await sender.uploadFile(newestBytes);

    const { response } = await sender.downloadFile();

    expect(response.headers.get('ETag')).toBe(`"${getSha256(newestBytes)}"`);
  });

  test('serves a recipient the version that was sent', async () => {
    const { sha256, pdfBytes, ...sender } = await createSender(urls);
    const recipient = await createUser(urls, sender.packageId);
    await sender.uploadFile();
    await sender.sendPackage({ recipients: [recipient.user.email], sha256 });

    const { data } = await recipient.downloadFile(sha256);

    expect(data && new Uint8Array(data)).toEqual(pdfBytes);
  });

  test('hides a package from any other user', async () => {
    const { packageId } = await createSender(urls);
    const otherUser = await createUser(urls, packageId);

    expect(await otherUser.downloadFile()).toMatchObject(createRefusal(404, 'notFound'));
  });

  test('mails the PDF when given only recipients', async () => {
    const sender = await createSender(urls);
    const recipient = createUniqueEmail();

    await sender.sendPackage({ recipients: [recipient] });

    const { attachments } = await waitForMail(urls.inboxUrl, recipient);
    const contents = await Promise.all(
      attachments.map((attachment) => fetchAttachment(urls.inboxUrl, attachment)),
    );
    expect(contents).toEqual([sender.pdfBytes]);
  });

  test('mails a large file as a download link', async () => {
    const sender = await createUser(urls);
    const pdfBytes = createPdfBytes(11 * 1024 * 1024);
    await sender.uploadFile(pdfBytes);
    const recipient = createUniqueEmail();

    await sender.sendPackage({ recipients: [recipient] });

    const mail = await waitForMail(urls.inboxUrl, recipient);
    expect(mail.attachments).toEqual([]);
    expect(findDownloadTarget(mail)).toEqual({ packageId: sender.packageId, sha256: getSha256(pdfBytes) });
  });

  test('returns the first receipt for a repeated idempotency key', async () => {
    const { sendPackage } = await createSender(urls);
    const request = { recipients: [createUniqueEmail()] };
    const { data: firstReceipt } = await sendPackage(request, 'outbox-item-1');

    const result = await sendPackage(request, 'outbox-item-1');

    expect(result).toMatchObject({ response: { status: 202 }, data: firstReceipt });
  });

  test('refuses an idempotency key that was used for other recipients', async () => {
    const { sendPackage } = await createSender(urls);
    await sendPackage({ recipients: [createUniqueEmail()] }, 'outbox-item-1');

    const result = await sendPackage({ recipients: [createUniqueEmail()] }, 'outbox-item-1');

    expect(result).toMatchObject(createRefusal(409, 'idempotencyKeyReused'));
  });

  test('refuses to send a package that was not uploaded', async () => {
    const { sendPackage } = await createUser(urls);

    const result = await sendPackage({ recipients: [createUniqueEmail()] });

    expect(result).toMatchObject(createRefusal(404, 'notFound'));
  });

  test('refuses more than 25 recipients', async () => {
    const { sendPackage } = await createSender(urls);

    const result = await sendPackage({ recipients: Array.from({ length: 26 }, createUniqueEmail) });

    expect(result).toMatchObject(createRefusal(422, 'recipientLimitExceeded'));
  });
});
