import { describe, expect, it } from 'vitest';

import {
  createPdfBytes,
  getSha256,
  OTHER_EMAIL,
  RECIPIENT_EMAIL,
  SENDER_EMAIL,
} from './support/test-data.js';
import { expireTrials, startSystemWithUpload } from './support/test-system.js';

describe('GET /packages/{id}/file', () => {
  it('returns the requested version with its type, length and digest', async () => {
    const { sender, sha256 } = await startSystemWithUpload();
    await sender.uploadFile();

    const response = await sender.downloadFile(sha256);

    expect(getSha256(response.body)).toBe(sha256);
    expect(response.headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': '600000',
      etag: `"${sha256}"`,
    });
  });

  it('defaults to the newest version that the caller uploaded or was sent', async () => {
    const { system, sender } = await startSystemWithUpload();
    const recipient = await system.signIn(RECIPIENT_EMAIL);
    const returnedBytes = createPdfBytes();
    await recipient.uploadFile(returnedBytes);
    await recipient.sendPackage({ recipients: [SENDER_EMAIL] });

    const response = await sender.downloadFile();

    expect(getSha256(response.body)).toBe(getSha256(returnedBytes));
  });

  it('serves a recipient whose account is created after the send', async () => {
    const { system, sender, sha256 } = await startSystemWithUpload();
    await sender.sendPackage();
    await system.waitUntilQueueEmpty();

    const recipient = await system.signIn(RECIPIENT_EMAIL);

    expect(getSha256((await recipient.downloadFile(sha256)).body)).toBe(sha256);
  });

  it('hides from a recipient the later versions that were not sent to them', async () => {
    const { system, sender, sha256 } = await startSystemWithUpload();
    const recipient = await system.signIn(RECIPIENT_EMAIL);
    await sender.sendPackage();
    const laterBytes = createPdfBytes();

    await sender.uploadFile(laterBytes).expect(200);

    expect(getSha256((await recipient.downloadFile()).body)).toBe(sha256);
    await recipient.downloadFile(getSha256(laterBytes)).expect(404);
  });

  it('answers 404 to any other user, even one who knows the digest', async () => {
    const { system, sender, sha256 } = await startSystemWithUpload();
    await sender.sendPackage();
    const otherUser = await system.signIn(OTHER_EMAIL);

    await otherUser.downloadFile().expect(404);
    await otherUser.downloadFile(sha256).expect(404);
  });

  it('works after the trial has ended', async () => {
    const { system, sender } = await startSystemWithUpload();
    await expireTrials(system);

    await sender.downloadFile().expect(200);
  });
});
