import { expect, test } from '@playwright/test';

import { getApiFault, setApiFault, type ApiFault } from '@/dev/fake-api/fault-client';
import { listMails } from '@/dev/mail-inbox/inbox-client';

import {
  createApiClient,
  createRefusal,
  createSender,
  createUniqueEmail,
  describeBackend,
} from './contract-fixtures';

describeBackend('fake API', (urls) => {
  test.afterEach(() => setApiFault(urls.apiUrl, { mode: 'none' }));

  async function prepareSendWithFault(fault: ApiFault) {
    const { sendPackage } = await createSender(urls);
    const recipient = createUniqueEmail();
    await setApiFault(urls.apiUrl, fault);
    return {
      sendPackage: () => sendPackage({ recipients: [recipient] }),
      countMails: async () => (await listMails(urls.inboxUrl, recipient)).length,
    };
  }

  test('refuses with the chosen code', async () => {
    const { sendPackage } = await prepareSendWithFault({ mode: 'refuse', code: 'subscriptionExpired' });

    expect(await sendPackage()).toMatchObject(createRefusal(402, 'subscriptionExpired'));
  });

  test('drops a request before it takes effect', async () => {
    const { sendPackage, countMails } = await prepareSendWithFault({ mode: 'dropRequest' });

    await expect(sendPackage()).rejects.toThrow('fetch failed');

    expect(await countMails()).toBe(0);
  });

  test('drops a response after the request took effect', async () => {
    const { sendPackage, countMails } = await prepareSendWithFault({ mode: 'dropResponse' });

    await expect(sendPackage()).rejects.toThrow('fetch failed');

    expect(await countMails()).toBe(1);
  });

  test("delays a response past the client's timeout", async () => {
    await setApiFault(urls.apiUrl, { mode: 'delay', delayMs: 3_600_000 });

    const result = createApiClient(urls).GET('/health', { signal: AbortSignal.timeout(500) });

    await expect(result).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('applies a fault only to paths that end with pathSuffix', async () => {
    await setApiFault(urls.apiUrl, { mode: 'dropRequest', pathSuffix: '/send' });

    const { response } = await createApiClient(urls).GET('/health');

    expect(response.status).toBe(200);
  });

  test('clears a fault after requestCount requests', async () => {
    const { sendPackage } = await prepareSendWithFault({
      mode: 'refuse',
      code: 'internalError',
      requestCount: 2,
    });

    const statuses = [(await sendPackage()).response.status, (await sendPackage()).response.status];

    expect(statuses).toEqual([500, 500]);
    expect(await getApiFault(urls.apiUrl)).toEqual({ mode: 'none' });
  });
});
