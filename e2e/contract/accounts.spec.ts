import { expect, test } from '@playwright/test';

import { getSignInCode, waitForMail } from '@/dev/mail-inbox/inbox-client';
import { userSchema } from '@/types/user.type';

import {
  createApiClient,
  createRefusal,
  createUniqueEmail,
  createUser,
  describeEachBackend,
} from './contract-fixtures';

describeEachBackend((urls) => {
  async function requestToken(email = createUniqueEmail()): Promise<string> {
    await createApiClient(urls).POST('/auth/link', { body: { email } });
    return getSignInCode(await waitForMail(urls.inboxUrl, email));
  }

  function verifyToken(token: string, email?: string) {
    return createApiClient(urls).POST('/auth/verify', { body: { token, email } });
  }

  test('reports its health', async () => {
    const { data } = await createApiClient(urls).GET('/health');

    expect(data).toEqual({ status: 'ok' });
  });

  test('exchanges a token alone for a user record that the app can store', async () => {
    const email = createUniqueEmail();
    const token = await requestToken(` ${email.toUpperCase()} `);

    const { data } = await verifyToken(token);

    expect(userSchema.parse(data?.user)).toMatchObject({ email, displayName: '', entitlement: 'trial' });
  });

  test('ignores case, spaces and hyphens in a token', async () => {
    const token = await requestToken();

    const { response } = await verifyToken(token.toLowerCase().replace('-', ' '));

    expect(response.status).toBe(200);
  });

  test('refuses a used token', async () => {
    const token = await requestToken();
    await verifyToken(token);

    expect(await verifyToken(token)).toMatchObject(createRefusal(400, 'invalidToken'));
  });

  test('refuses a token for another address', async () => {
    const token = await requestToken();

    expect(await verifyToken(token, createUniqueEmail())).toMatchObject(createRefusal(400, 'invalidToken'));
  });

  test('refuses an invalid address', async () => {
    const result = await createApiClient(urls).POST('/auth/link', { body: { email: 'dana' } });

    expect(result).toMatchObject(createRefusal(400, 'invalidEmail'));
  });

  test('refuses a request without a session', async () => {
    expect(await createApiClient(urls).GET('/me')).toMatchObject(createRefusal(401, 'unauthorized'));
  });

  test('changes the display name', async () => {
    const { client, user } = await createUser(urls);

    await client.PATCH('/me', { body: { displayName: ' Dana\nWhitfield ' } });

    expect((await client.GET('/me')).data).toEqual({ ...user, displayName: 'Dana Whitfield' });
  });

  test('refuses a blank display name', async () => {
    const { client } = await createUser(urls);

    const result = await client.PATCH('/me', { body: { displayName: ' ' } });

    expect(result).toMatchObject(createRefusal(400, 'invalidRequest'));
  });

  for (const path of ['/auth/session', '/me'] as const) {
    test(`revokes the session on DELETE ${path}`, async () => {
      const { client } = await createUser(urls);

      await client.DELETE(path);

      expect(await client.GET('/me')).toMatchObject(createRefusal(401, 'unauthorized'));
    });
  }

  test('keeps an order for a listed plan as pending', async () => {
    const { client } = await createUser(urls);
    const planId = (await client.GET('/billing/plans')).data?.plans[0]?.id ?? '';

    await client.POST('/billing/orders', { body: { planId } });

    const { data } = await client.GET('/billing/entitlement');
    expect(data).toMatchObject({ entitlement: 'trial', pendingOrder: { planId } });
  });

  test('refuses an order for an unknown plan', async () => {
    const { client } = await createUser(urls);

    const result = await client.POST('/billing/orders', { body: { planId: 'lifetime' } });

    expect(result).toMatchObject(createRefusal(404, 'notFound'));
  });
});
