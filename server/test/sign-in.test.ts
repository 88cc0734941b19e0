import { describe, expect, it } from 'vitest';

import { formatSignInToken, parseSignInToken } from '../src/auth/sign-in-token.js';
import { hashText } from '../src/hash.js';
import { OTHER_EMAIL, SENDER_EMAIL } from './support/test-data.js';
import { startTestSystem } from './support/test-system.js';

const INVALID_TOKEN = { status: 400, body: { code: 'invalidToken' } };

describe('POST /auth/link', () => {
  it('mails the same token as a code and as a link', async () => {
    const { http, smtp } = await startTestSystem();

    await http.post('/auth/link').send({ email: SENDER_EMAIL }).expect(204);

    const { text = '' } = smtp.takeMailTo(SENDER_EMAIL);
    const [, token = 'missing'] = /https:\/\/sign\.example\/links\/sign-in\?token=(\w{12})/.exec(text) ?? [];
    expect(text).toContain(formatSignInToken(token));
  });

  it('trims and lowercases the address', async () => {
    const { http, smtp } = await startTestSystem();

    await http.post('/auth/link').send({ email: '  Dana@Example.GOV ' });

    expect(smtp.getMailsTo('dana@example.gov')).toHaveLength(1);
  });

  it.each(['dana', 'a@example.gov, b@example.gov', 'a@example.gov\r\nBcc: b@example.gov'])(
    'refuses the address %j',
    async (email) => {
      const { http } = await startTestSystem();

      const response = await http.post('/auth/link').send({ email });

      expect(response).toMatchObject({ status: 400, body: { code: 'invalidEmail' } });
    },
  );

  it('stores only the hash of the token', async () => {
    const system = await startTestSystem();

    const code = await system.requestSignInCode();

    const { rows } = await system.pool.query('SELECT token_hash FROM sign_in_tokens');
    expect(rows).toEqual([{ token_hash: hashText(code.replaceAll('-', '')) }]);
  });

  it('limits the links per address', async () => {
    const system = await startTestSystem({ SIGN_IN_LINKS_PER_EMAIL: '1' });
    await system.requestSignInCode();

    const response = await system.http.post('/auth/link').send({ email: SENDER_EMAIL });

    expect(response).toMatchObject({ status: 429, body: { code: 'rateLimited' } });
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('reports an unreachable SMTP server', async () => {
    const { http, smtp } = await startTestSystem();
    await smtp.stop();

    const response = await http.post('/auth/link').send({ email: SENDER_EMAIL });

    expect(response).toMatchObject({ status: 503, body: { code: 'serviceUnavailable' } });
  });

  it('reports an address that the SMTP server rejects', async () => {
    const { http, smtp } = await startTestSystem();
    smtp.rejectionCodesByAddress.set(SENDER_EMAIL, 550);

    const response = await http.post('/auth/link').send({ email: SENDER_EMAIL });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalidEmail' } });
  });
});

describe('POST /auth/verify', () => {
  it('creates an account in its trial, without a name', async () => {
    const system = await startTestSystem();
    const token = await system.requestSignInCode();

    const response = await system.http.post('/auth/verify').send({ token });

    expect(response.body).toMatchObject({
      user: { email: SENDER_EMAIL, displayName: '', entitlement: 'trial' },
    });
  });

  it('returns the same account on a later sign-in', async () => {
    const system = await startTestSystem();
    const firstResponse = await (await system.signIn()).http.get('/me');

    const secondResponse = await (await system.signIn()).http.get('/me').expect(200);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('accepts a token once, also under concurrent requests', async () => {
    const system = await startTestSystem();
    const token = await system.requestSignInCode();

    const responses = await Promise.all(
      [1, 2, 3].map(() => system.http.post('/auth/verify').send({ token })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    { ageMinutes: 14, expectedStatus: 200 },
    { ageMinutes: 15, expectedStatus: 400 },
  ])('answers $expectedStatus to a token $ageMinutes minutes old', async ({ ageMinutes, expectedStatus }) => {
    const system = await startTestSystem();
    const token = await system.requestSignInCode();
    await system.pool.query('UPDATE sign_in_tokens SET expires_at = expires_at - make_interval(mins => $1)', [
      ageMinutes,
    ]);

    const response = await system.http.post('/auth/verify').send({ token });

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts an earlier token after another was requested', async () => {
    const system = await startTestSystem();
    const token = await system.requestSignInCode();
    await system.requestSignInCode();

    await system.http.post('/auth/verify').send({ token }).expect(200);
  });

  it("revokes the address's other tokens", async () => {
    const system = await startTestSystem();
    const token = await system.requestSignInCode();

    await system.signIn();

    expect(await system.http.post('/auth/verify').send({ token })).toMatchObject(INVALID_TOKEN);
  });

  it('refuses a token for another address without consuming it', async () => {
    const { http, requestSignInCode } = await startTestSystem();
    const token = await requestSignInCode();

    const response = await http.post('/auth/verify').send({ token, email: OTHER_EMAIL });

    expect(response).toMatchObject(INVALID_TOKEN);
    await http.post('/auth/verify').send({ token, email: SENDER_EMAIL }).expect(200);
  });

  it('limits the attempts per IP address, whatever X-Forwarded-For claims', async () => {
    const { http } = await startTestSystem({ SIGN_IN_REQUESTS_PER_IP: '1' });
    const body = { token: '0000-0000-0000' };
    await http.post('/auth/verify').send(body).expect(400);

    await http.post('/auth/verify').set('X-Forwarded-For', '192.0.2.1').send(body).expect(429);
  });

  async function verifyFromTwoAddresses(firstAddress: string, secondAddress: string) {
    const { http } = await startTestSystem({ SIGN_IN_REQUESTS_PER_IP: '1', TRUSTED_PROXY_COUNT: '1' });
    const body = { token: '0000-0000-0000' };
    await http.post('/auth/verify').set('X-Forwarded-For', firstAddress).send(body);
    return http.post('/auth/verify').set('X-Forwarded-For', secondAddress).send(body);
  }

  it.each([
    ['192.0.2.1', '192.0.2.2'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('counts %s and %s behind a trusted proxy separately', async (firstAddress, secondAddress) => {
    expect(await verifyFromTwoAddresses(firstAddress, secondAddress)).toMatchObject(INVALID_TOKEN);
  });

  it.each([
    ['192.0.2.1:50001', '192.0.2.1:50002'],
    ['2001:db8::1', '[2001:db8::2]:50002'],
  ])('counts %s and %s behind a trusted proxy as one client', async (firstAddress, secondAddress) => {
    expect((await verifyFromTwoAddresses(firstAddress, secondAddress)).status).toBe(429);
  });

  it('stores only the hash of the session token', async () => {
    const system = await startTestSystem();

    const { sessionToken } = await system.signIn();

    const { rows } = await system.pool.query('SELECT token_hash FROM sessions');
    expect(rows).toEqual([{ token_hash: hashText(sessionToken) }]);
  });
});

describe('parseSignInToken', () => {
  it.each(['7k2m-9qx0-4tb1', ' 7K2M 9QX0 4TB1\n', '7K2M–9QX0‑4TB1', '7K2M9QXO4TBl'])(
    'normalizes %j',
    (input) => {
      expect(parseSignInToken(input)).toBe('7K2M9QX04TB1');
    },
  );

  it.each(['', '7K2M9QX04TB', '7K2M9QX04TBU'])('returns null for %j', (input) => {
    expect(parseSignInToken(input)).toBeNull();
  });
});
