import { describe, expect, it } from 'vitest';

import { OTHER_EMAIL } from './support/test-data.js';
import { expireTrials, startSystemWithUpload, startTestSystem } from './support/test-system.js';

describe('GET /me', () => {
  it("returns the caller's account and no other", async () => {
    const system = await startTestSystem();
    await system.signIn();
    const otherUser = await system.signIn(OTHER_EMAIL);

    expect(await otherUser.http.get('/me')).toMatchObject({ body: { email: OTHER_EMAIL } });
  });
});

describe('PATCH /me', () => {
  it('stores the name as one trimmed line', async () => {
    const { http } = await (await startTestSystem()).signIn();

    await http.patch('/me').send({ displayName: ' Nguyễn\r\n\0O’Brien ' }).expect(200);

    expect(await http.get('/me')).toMatchObject({ body: { displayName: 'Nguyễn O’Brien' } });
  });

  it.each([' \n ', 'a'.repeat(101)])('refuses the name %j', async (displayName) => {
    const { http } = await (await startTestSystem()).signIn();

    const response = await http.patch('/me').send({ displayName });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalidRequest' } });
  });

  it("leaves another user's name unchanged", async () => {
    const system = await startTestSystem();
    const user = await system.signIn();
    const otherUser = await system.signIn(OTHER_EMAIL);

    await user.http.patch('/me').send({ displayName: 'Dana Whitfield' }).expect(200);

    expect(await otherUser.http.get('/me')).toMatchObject({ body: { displayName: '' } });
  });
});

describe('DELETE /auth/session', () => {
  it("revokes the caller's session", async () => {
    const { http } = await (await startTestSystem()).signIn();

    await http.delete('/auth/session').expect(204);

    await http.get('/me').expect(401);
  });

  it('keeps the sessions of other devices and other users', async () => {
    const system = await startTestSystem();
    const phone = await system.signIn();
    const tablet = await system.signIn();
    const otherUser = await system.signIn(OTHER_EMAIL);

    await phone.http.delete('/auth/session').expect(204);

    await tablet.http.get('/me').expect(200);
    await otherUser.http.get('/me').expect(200);
  });
});

describe('DELETE /me', () => {
  it('deletes everything that belongs to the account', async () => {
    const { system, sender } = await startSystemWithUpload();
    await system.smtp.stop();
    await sender.sendPackage().expect(202);
    await sender.orderPlan('annual').expect(200);

    await sender.http.delete('/me').expect(204);

    for (const table of ['users', 'sessions', 'files', 'file_chunks', 'sends', 'mail_queue', 'orders']) {
      expect(await system.countRows(table), table).toBe(0);
    }
  });

  it("keeps another user's version of the same package", async () => {
    const { system, sender } = await startSystemWithUpload();
    const otherUser = await system.signIn(OTHER_EMAIL);
    await otherUser.uploadFile();

    await sender.http.delete('/me').expect(204);

    await otherUser.downloadFile().expect(200);
  });

  it('grants the address no second trial', async () => {
    const system = await startTestSystem();
    const user = await system.signIn();
    await expireTrials(system);
    await user.http.delete('/me').expect(204);

    const recreatedUser = await system.signIn();

    expect(await recreatedUser.http.get('/me')).toMatchObject({ body: { entitlement: 'expired' } });
  });
});
