import { describe, expect, it } from 'vitest';

import { PACKAGE_ID } from './support/test-data.js';
import { startTestSystem } from './support/test-system.js';

describe('link pages', () => {
  it('pass a sign-in token to the app, ignoring parameters that a mail gateway adds', async () => {
    const { http } = await startTestSystem();

    const response = await http.get('/links/sign-in?token=7K2M9QX04TB1&source=gateway').expect(200);

    expect(response.text).toContain('href="cachetsign://verify?token=7K2M9QX04TB1"');
  });

  it('do not consume a sign-in token', async () => {
    const { http, requestSignInCode } = await startTestSystem();
    const token = await requestSignInCode();

    await http.get('/links/sign-in').query({ token }).expect(200);

    await http.post('/auth/verify').send({ token }).expect(200);
  });

  it('keep the token out of caches and Referer headers', async () => {
    const { http } = await startTestSystem();

    const response = await http.get('/links/sign-in?token=7K2M9QX04TB1');

    expect(response.headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
  });

  it('pass a download to the app', async () => {
    const { http } = await startTestSystem();
    const sha256 = 'a'.repeat(64);

    const response = await http.get('/links/download').query({ packageId: PACKAGE_ID, sha256 }).expect(200);

    expect(response.text).toContain(
      `href="cachetsign://download?packageId=${PACKAGE_ID}&amp;sha256=${sha256}"`,
    );
  });

  it.each([
    '/links/sign-in',
    '/links/sign-in?token=%22%3E%3Cb%3E',
    `/links/download?packageId=${PACKAGE_ID}&sha256=`,
  ])('explain that %s is incomplete', async (url) => {
    const { http } = await startTestSystem();

    const response = await http.get(url).expect(400);

    expect(response.text).toContain('This link is incomplete');
  });
});
