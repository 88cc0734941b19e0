import { setApiFault } from '@/dev/fake-api/fault-client';

import { test } from './support/fake-api-fixtures';
import { expect } from './support/fixtures';
import { getButton } from './support/locators';
import {
  createRecipient,
  expectItemState,
  getItemCard,
  listPackageMails,
  seedQueuedItem,
} from './support/send-steps';

const recipient = createRecipient();

test.beforeEach(({ app }) => app.withAccount((account) => seedQueuedItem(account, recipient)));

test('an item is mailed once when the response to its send is dropped', async ({
  app,
  page,
  fakeBackend,
}) => {
  await setApiFault(fakeBackend.apiUrl, { mode: 'dropResponse', pathSuffix: '/send' });
  await app.launch('/outbox');
  await expect(getItemCard(page)).toContainText('Can’t reach the server');
  expect(await listPackageMails(fakeBackend.inboxUrl, recipient.email)).toHaveLength(1);

  await setApiFault(fakeBackend.apiUrl, { mode: 'none' });
  await app.enterForeground();

  await expectItemState(page, 'Sent');
  expect(await listPackageMails(fakeBackend.inboxUrl, recipient.email)).toHaveLength(1);
});

test('an item is mailed once when the app is killed while sending it', async ({ app, page, fakeBackend }) => {
  await setApiFault(fakeBackend.apiUrl, { mode: 'delay', delayMs: 600_000, pathSuffix: '/send' });
  await app.launch('/outbox');
  await expectItemState(page, 'Sending');

  await setApiFault(fakeBackend.apiUrl, { mode: 'none' });
  await app.launch('/outbox');

  await expectItemState(page, 'Sent');
  expect(await listPackageMails(fakeBackend.inboxUrl, recipient.email)).toHaveLength(1);
});

test(
  'a refused item shows the reason and can be retried',
  { tag: '@tablet' },
  async ({ app, page, fakeBackend }) => {
    await setApiFault(fakeBackend.apiUrl, {
      mode: 'refuse',
      code: 'storageQuotaExceeded',
      pathSuffix: '/file',
      requestCount: 1,
    });
    await app.launch('/outbox');
    await expectItemState(page, 'Failed');
    await expect(page.getByText('Your space on the server is full')).toBeVisible();

    await getButton(page, 'Retry').click();

    await expectItemState(page, 'Sent');
  },
);
