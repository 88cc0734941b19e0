import { updateItem } from '@/services/outbox/outbox-items';

import { expect, test } from './support/fixtures';
import { expectHeading, getButton } from './support/locators';
import {
  createRecipient,
  expectItemState,
  listPackageMails,
  PACKAGE_TITLE,
  queueOffline,
  seedQueuedItem,
  seedSentItem,
  seedSignedRequest,
  waitForAttachment,
  waitForPackageMail,
} from './support/send-steps';
import { requestCode, submitCode } from './support/sign-in-steps';

test(
  'acceptance check 9: an item queued offline is sent when the network returns',
  { tag: '@tablet' },
  async ({ app, page, backend }) => {
    const recipient = createRecipient();
    const packageId = await app.withAccount((account) => seedSignedRequest(account, recipient));
    await app.setOnline(false);
    await app.launch(`/packages/${packageId}/send`);
    await queueOffline(page);
    await expect(page.getByRole('tab', { name: 'Outbox, 1 unsent' })).toBeVisible();

    await app.setOnline(true);

    await expectItemState(page, 'Sent');
    await expect(page.getByRole('tab', { name: 'Outbox', exact: true })).toBeVisible();
    const attachment = await waitForAttachment(backend.inboxUrl, recipient.email, 'Signature requested');
    expect(attachment.name).toBe(`${PACKAGE_TITLE}.pdf`);
  },
);

test('an item waits through a 401 and is sent once after the next sign-in', async ({
  app,
  page,
  backend,
}) => {
  const recipient = createRecipient();
  await app.withAccount(async (account) => {
    await seedQueuedItem(account, recipient);
    await account.api.DELETE('/auth/session');
  });
  await app.launch();
  await getButton(page, 'Continue offline').click();
  await page.getByRole('tab', { name: 'Outbox' }).click();
  await expect(page.getByText('It will send when you sign in again.')).toBeVisible();

  await getButton(page, 'Sign in').click();
  await submitCode(app, await requestCode(app, backend.inboxUrl));

  await page.getByRole('tab', { name: 'Outbox' }).click();
  await expectItemState(page, 'Sent');
  await waitForPackageMail(backend.inboxUrl, recipient.email);
  expect(await listPackageMails(backend.inboxUrl, recipient.email)).toHaveLength(1);
});

test('a cancelled item leaves the Outbox', { tag: '@tablet' }, async ({ app, page }) => {
  await app.withAccount((account) => seedQueuedItem(account, createRecipient()));
  await app.setOnline(false);
  await app.launch('/outbox');

  await getButton(page, 'Don’t send').click();
  await getButton(page, 'Remove').click();

  await expectHeading(page, 'Nothing waiting to send');
});

test('clearing the sent items keeps the unsent ones', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await seedSentItem(account, createRecipient(), 'Hand receipt');
    await updateItem(account, (await seedQueuedItem(account, createRecipient())).id, { state: 'failed' });
  });
  await app.launch('/outbox');

  await getButton(page, 'Clear sent').click();

  await expect(page.getByRole('group', { name: 'Hand receipt' })).toBeHidden();
  await expectItemState(page, 'Failed');
});
