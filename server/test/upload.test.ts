import { once } from 'node:events';
import type { ClientRequest, IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { MAX_FILE_SIZE_BYTES } from '../src/packages/upload.service.js';
import { createPdfBytes, getSha256, OTHER_EMAIL } from './support/test-data.js';
import { startSystemWithUpload, startTestSystem } from './support/test-system.js';

async function finishUpload(upload: ClientRequest, remainingBytes: Buffer) {
  const response = await new Promise<IncomingMessage>((resolve) =>
    upload.on('response', resolve).end(remainingBytes),
  );
  return { status: response.statusCode, body: await json(response) };
}

/** Starts an upload and resolves once the server has stored a part of it. */
async function startPartialUpload(environment?: NodeJS.ProcessEnv) {
  const system = await startTestSystem(environment);
  const user = await system.signIn();
  const upload = user.openUploadStream();
  upload.write(createPdfBytes(1_000_000));
  await expect.poll(() => system.countRows('file_chunks')).toBeGreaterThan(0);
  return { system, user, upload };
}

describe('PUT /packages/{id}/file', () => {
  it.each([9, 256 * 1024, 256 * 1024 + 1, MAX_FILE_SIZE_BYTES])(
    'stores %i bytes unchanged',
    async (sizeBytes) => {
      const user = await (await startTestSystem()).signIn();
      const pdfBytes = createPdfBytes(sizeBytes);
      const sha256 = getSha256(pdfBytes);

      await user.uploadFile(pdfBytes).query({ sha256 }).expect(200, { sha256, sizeBytes });

      expect(getSha256((await user.downloadFile()).body)).toBe(sha256);
    },
  );

  it('accepts a PDF with bytes before its header', async () => {
    const user = await (await startTestSystem()).signIn();

    await user.uploadFile(Buffer.concat([Buffer.alloc(3000), createPdfBytes()])).expect(200);
  });

  it('stores a version once when it is uploaded concurrently', async () => {
    const system = await startTestSystem();
    const user = await system.signIn();
    const pdfBytes = createPdfBytes();

    await Promise.all([1, 2, 3].map(() => user.uploadFile(pdfBytes).expect(200)));

    expect(await system.countRows('files')).toBe(1);
  });

  it("does not overwrite another user's upload of the same package", async () => {
    const { system, sender, sha256 } = await startSystemWithUpload();
    const otherUser = await system.signIn(OTHER_EMAIL);

    await otherUser.uploadFile().expect(200);

    expect(getSha256((await sender.downloadFile()).body)).toBe(sha256);
  });

  it.each([
    { code: 'unsupportedFileType', status: 415, bytes: Buffer.from('<html>'), sha256: undefined },
    { code: 'invalidRequest', status: 400, bytes: Buffer.alloc(0), sha256: undefined },
    { code: 'checksumMismatch', status: 400, bytes: createPdfBytes(), sha256: '0'.repeat(64) },
    {
      code: 'fileSizeExceeded',
      status: 413,
      bytes: createPdfBytes(MAX_FILE_SIZE_BYTES + 1),
      sha256: undefined,
    },
  ])('stores nothing when it refuses with $code', async ({ code, status, bytes, sha256 }) => {
    const system = await startTestSystem();
    const user = await system.signIn();

    const response = await user.uploadFile(bytes).query({ sha256 });

    expect(response).toMatchObject({ status, body: { code } });
    expect(await system.countRows('files')).toBe(0);
  });

  it('enforces the size limit while streaming a body of undeclared length', async () => {
    const { system, upload } = await startPartialUpload();

    const response = await finishUpload(upload, Buffer.alloc(MAX_FILE_SIZE_BYTES));

    expect(response).toMatchObject({ status: 413, body: { code: 'fileSizeExceeded' } });
    expect(await system.countRows('file_chunks')).toBe(0);
  });

  it('leaves nothing behind when the client disconnects', async () => {
    const { system, upload } = await startPartialUpload();

    await once(upload.destroy(), 'error');

    await expect.poll(() => system.countRows('files')).toBe(0);
    expect(await system.countRows('file_chunks')).toBe(0);
  });

  it('does not serve an upload in progress', async () => {
    const { user, upload } = await startPartialUpload();

    const response = await user.downloadFile();
    await finishUpload(upload, Buffer.alloc(0));

    expect(response.status).toBe(404);
  });

  it('completes during a graceful shutdown', async () => {
    const { system, upload } = await startPartialUpload();

    const [, response] = await Promise.all([system.instance.stop(), finishUpload(upload, Buffer.alloc(5))]);

    expect(response).toMatchObject({ status: 200, body: { sizeBytes: 1_000_005 } });
  });
});

describe('storage quota', () => {
  const quotaExceeded = { status: 413, body: { code: 'storageQuotaExceeded' } };
  const fullQuotaEnvironment = { STORAGE_QUOTA_BYTES: '600000' };

  it('refuses a file that does not fit', async () => {
    const { sender } = await startSystemWithUpload(fullQuotaEnvironment);

    expect(await sender.uploadFile()).toMatchObject(quotaExceeded);
  });

  it('accepts a stored version again when the quota is full', async () => {
    const { sender, pdfBytes, sha256 } = await startSystemWithUpload(fullQuotaEnvironment);

    await sender.uploadFile(pdfBytes).query({ sha256 }).expect(200);
  });

  it("does not count another user's files", async () => {
    const { system } = await startSystemWithUpload(fullQuotaEnvironment);
    const otherUser = await system.signIn(OTHER_EMAIL);

    await otherUser.uploadFile().expect(200);
  });

  it('counts an upload in progress', async () => {
    const { user, upload } = await startPartialUpload({ STORAGE_QUOTA_BYTES: '1000000' });

    const response = await user.uploadFile();
    await finishUpload(upload, Buffer.alloc(0));

    expect(response).toMatchObject(quotaExceeded);
  });
});
