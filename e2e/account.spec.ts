import { seedSoftwareIdentity, seedTestRoot } from '@/dev/testing/seed-identities';
import { SECURITY_MANAGER, seedAppearance } from '@/dev/testing/seed-signing';

import { chooseAccountAction } from './support/account-steps';
import type { AppInstance } from './support/app-instance';
import { expect, test } from './support/fixtures';
import { getPackageCard } from './support/library-steps';
import { expectHeading, getDialogButton } from './support/locators';
import { PACKAGE_TITLE, seedSignedRequest } from './support/send-steps';
import { requestCode, submitCode, submitName } from './support/sign-in-steps';

/** Opens the Account screen with a signed, unsent package, an identity, a root and an appearance. */
async function launchWithData(app: AppInstance): Promise<void> {
  await app.withAccount(async (account) => {
    await account.deviceStores.introduction.updateValue({ isCompleted: true });
    await seedTestRoot(account);
    await seedSoftwareIdentity(account);
    await seedAppearance(account);
    await seedSignedRequest(account, SECURITY_MANAGER);
  });
  await app.launch('/settings/account');
}

async function signOutWithData(app: AppInstance): Promise<void> {
  await launchWithData(app);
  await chooseAccountAction(app.page, 'Sign out');
  await getDialogButton(app.page, 'Sign out anyway').click();
}

test('a changed name survives a restart @tablet', async ({ app, page }) => {
  await app.launch('/settings');
  await page.getByRole('button', { name: 'Account: Dana Whitfield' }).click();
  await chooseAccountAction(page, 'Change name');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Dana Nguyễn');
  await getDialogButton(page, 'Save').click();
  await expectHeading(page, 'Dana Nguyễn');

  await app.launch('/settings');

  await expect(page.getByRole('button', { name: 'Account: Dana Nguyễn' })).toBeVisible();
});

for (const action of ['Sign out', 'Delete account'] as const) {
  test(`"${action}" first offers to export unsent work`, async ({ app, page }) => {
    await launchWithData(app);

    await chooseAccountAction(page, action);
    await getDialogButton(page, `Export ${PACKAGE_TITLE}`).click();

    expect((await app.waitForSharedFile()).name).toBe(`${PACKAGE_TITLE}.pdf`);
  });
}

test('documents are still there after signing out and in', async ({ app, page, backend }) => {
  await signOutWithData(app);

  await submitCode(app, await requestCode(app, backend.inboxUrl));

  await expect(getPackageCard(page, PACKAGE_TITLE)).toBeVisible();
});

test('another account on the same device sees nothing', async ({ app, page, backend }) => {
  await signOutWithData(app);

  await submitCode(app, await requestCode(app, backend.inboxUrl, `other.${app.login.email}`));
  await submitName(app, 'Sam Lee');

  await expect(page.getByText('No documents yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Signature appearance' })).toContainText('Not set up yet');
  await expect(page.getByRole('button', { name: 'Trusted roots' })).toContainText('None yet');
  expect(await app.withAccount(({ stores }) => stores.identities.listRecords())).toEqual([]);
});

test('deleting the account leaves nothing of it on the device', async ({ app, page }) => {
  await launchWithData(app);

  await chooseAccountAction(page, 'Delete account');
  await getDialogButton(page, 'Continue').click();
  await getDialogButton(page, 'Delete account').click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  const { files, records, secrets } = await page.evaluate(() => window.previewControls.takeSnapshot());
  expect([...files, ...secrets, ...records.filter(([key]) => key.startsWith('users/'))]).toEqual([]);
});
