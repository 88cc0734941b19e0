import { startBackend } from '@/dev/backend/start-backend';

import { expect, test } from './support/fixtures';
import { expectHeading, getButton } from './support/locators';
import { createRecipient, expectPackageOpen, getDownloadLink, mailPackage } from './support/send-steps';
import { requestCode, submitCode, submitName } from './support/sign-in-steps';

test('a package that is too large to attach is downloaded from its link', async ({
  page,
  installAppOnPage,
}) => {
  const backend = await startBackend({ environment: { MAX_ATTACHMENT_BYTES: '1' } });
  try {
    const app = await installAppOnPage(page, { backend });
    const mail = await mailPackage(backend, app.login);
    expect(mail.attachments).toEqual([]);
    await app.launch();
    await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();

    await app.openDeepLink(getDownloadLink(mail));

    await expectPackageOpen(page);
  } finally {
    await backend.stop();
  }
});

test('a link that arrives before sign-in opens afterwards, across a restart', async ({
  signedOutApp: app,
  page,
  backend,
}) => {
  await app.launch(getDownloadLink(await mailPackage(backend, app.login)));
  await getButton(page, 'Skip').click();
  await expect(page.getByText('once you sign in')).toBeVisible();
  await app.launch();

  await submitCode(app, await requestCode(app, backend.inboxUrl));
  await submitName(app, app.login.name);

  await expectPackageOpen(page);
});

test('a download that receives a 401 continues after the next sign-in', async ({ app, page, backend }) => {
  await app.withAccount(({ api }) => api.DELETE('/auth/session'));
  await app.launch(getDownloadLink(await mailPackage(backend, app.login)));

  await submitCode(app, await requestCode(app, backend.inboxUrl));

  await expectPackageOpen(page);
});

test('a link opened offline downloads when the network returns', async ({ app, page, backend }) => {
  await app.setOnline(false);
  await app.launch(getDownloadLink(await mailPackage(backend, app.login)));
  await expectHeading(page, 'You’re offline');

  await app.setOnline(true);

  await expectPackageOpen(page);
});

test('a link that was sent to another address names the signed-in one', async ({ app, page, backend }) => {
  await app.launch(getDownloadLink(await mailPackage(backend, createRecipient())));

  await expect(page.getByText(`it wasn’t sent to ${app.login.email}`)).toBeVisible();
});
