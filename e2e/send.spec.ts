import { createLeaveRequest } from '@/dev/samples/leave-request';
import { seedAccessRequest } from '@/dev/testing/seed-signing';
import { receiveBytes } from '@/dev/testing/stored-packages';
import type { Person } from '@/services/prepare/signer-editing';

import type { AppInstance } from './support/app-instance';
import { expect, test } from './support/fixtures';
import { expectHeading, getButton } from './support/locators';
import { createRecipient, PACKAGE_TITLE, seedSignedRequest, waitForPackageMail } from './support/send-steps';

/** Returns the next signer. */
async function launchSend(app: AppInstance): Promise<Person> {
  const recipient = createRecipient();
  const packageId = await app.withAccount((account) => seedSignedRequest(account, recipient));
  await app.launch(`/packages/${packageId}/send`);
  return recipient;
}

test('online, Send opens the mail composer for the next signer', async ({ app, page }) => {
  const recipient = await launchSend(app);

  await page.getByLabel('Note').fill('Due <Friday> & urgent');
  await getButton(page, 'Open mail app').click();

  expect(await app.waitForComposedMail()).toMatchObject({
    recipients: [recipient.email],
    subject: `Signature requested: ${PACKAGE_TITLE}`,
    body: expect.stringContaining('Due <Friday> & urgent'),
    attachment: { name: `${PACKAGE_TITLE}.pdf` },
  });
  await expectHeading(page, 'Sent');
});

test('a cancelled mail returns to the form with the note kept', async ({ app, page }) => {
  await launchSend(app);
  await page.evaluate(() => (window.previewControls.device.mailComposer.result = 'cancelled'));

  await page.getByLabel('Note').fill('Due Friday');
  await getButton(page, 'Open mail app').click();

  await expect(page.getByText('Not sent')).toBeVisible();
  await expect(page.getByLabel('Note')).toHaveValue('Due Friday');
});

test('by choice, the server mails the note to an address outside the signer list', async ({
  app,
  page,
  backend,
}) => {
  const reviewer = createRecipient();
  const nextSigner = await launchSend(app);

  await page.getByRole('checkbox', { name: nextSigner.name }).click();
  await page.getByRole('radio', { name: 'Outbox' }).click();
  await page.getByLabel('Also send to').fill(reviewer.email);
  await page.getByLabel('Note').fill('For your records');
  await getButton(page, 'Send').click();

  await expectHeading(page, 'It’s on its way');
  const mail = await waitForPackageMail(backend.inboxUrl, reviewer.email, 'For your review');
  expect(mail.text).toContain('For your records');
});

test('without a mail account, a double tap queues an unsigned draft once', async ({ app, page }) => {
  const packageId = await app.withAccount((account) =>
    seedAccessRequest(account, { signers: [createRecipient()] }),
  );
  await app.updateSettings({ hasMailAccount: false });
  await app.launch(`/packages/${packageId}/send`);

  await getButton(page, 'Send').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expectHeading(page, 'It’s on its way');
  expect(await app.withAccount(({ stores }) => stores.outboxItems.listRecords())).toHaveLength(1);
});

test('Send asks for a recipient', async ({ app, page }) => {
  const { name } = await launchSend(app);

  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Open mail app').click();
  await expect(page.getByRole('alert')).toContainText('Choose at least one recipient');

  await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Send scrolls an address error into view on a short screen', async ({ app, page }) => {
  await launchSend(app);
  await page.getByLabel('Also send to').fill('records@agency');
  await page.setViewportSize({ width: 360, height: 480 });

  await getButton(page, 'Open mail app').click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('leaving Send asks before it discards a note', async ({ app, page }) => {
  await launchSend(app);

  await page.getByLabel('Note').fill('Due Friday');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a draft without a signature field leads to Prepare', async ({ app, page }) => {
  const { packageId } = await app.withAccount(async (account) =>
    receiveBytes(account, await createLeaveRequest()),
  );
  await app.launch(`/packages/${packageId}/send`);

  await getButton(page, 'Prepare').click();

  await expect(page).toHaveURL(/\/prepare$/);
});
