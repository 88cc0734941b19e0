import { appendEdit, setFieldText } from '@/dev/testing/pdf-edits';
import { buildTamperedPackage, seedLibrary, seedReceivedPackage } from '@/dev/testing/seed-library';
import { REQUESTER } from '@/dev/testing/seed-signing';
import { buildSignedForm } from '@/dev/testing/signed-form';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { expect, test } from '@/e2e/support/fixtures';
import {
  expectSignatureResult,
  getPackageCard,
  getSignatureCard,
  openInspector,
  openPackage,
} from '@/e2e/support/library-steps';

import { getButton, getViewerPage } from './support/locators';

test(
  'acceptance check 8: a completed package with one edited byte reads "Document changed" and cannot be signed',
  { tag: '@tablet' },
  async ({ app, page }) => {
    const bytes = await app.withAccount(buildTamperedPackage);
    await app.setOnline(false);
    await app.launch('/', { incomingFiles: [{ name: 'Travel voucher.pdf', bytes }] });

    await expect(page.getByText('This file has been altered')).toBeVisible();
    await expect(getButton(page, 'Sign')).toBeDisabled();
    await openInspector(page);

    await expectSignatureResult(page, REQUESTER.name, 'Document changed');
    await expectSignatureResult(page, app.login.name, 'Document changed');
  },
);

for (const { anchorName, credential } of [
  { anchorName: 'root', credential: {} },
  { anchorName: 'signer', credential: { issuer: null } },
]) {
  test(`trusting a ${anchorName} after review updates the Inspector and the Library`, async ({
    app,
    page,
  }) => {
    await app.withAccount((account) =>
      seedReceivedPackage(account, { title: 'Orders', signers: [REQUESTER], signatures: [credential] }),
    );
    await app.launch();
    await expect(getPackageCard(page, 'Orders')).toContainText('Completed · 1 unverified');
    await openPackage(page, 'Orders');
    await openInspector(page);
    await expectSignatureResult(page, REQUESTER.name, 'Certificate untrusted');

    await getButton(page, 'Review certificate').click();
    await expect(page.getByText('SHA-256 fingerprint')).toBeVisible();
    await getButton(page, `Trust this ${anchorName}`).click();

    await expectSignatureResult(page, REQUESTER.name, 'Valid');
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await expect(getPackageCard(page, 'Orders').getByText('Completed', { exact: true })).toBeVisible();
  });
}

test('a value replaced after signing is listed with its old and new text', async ({ app, page }) => {
  const bytes = appendEdit(await buildSignedForm(), setFieldText('amount', '900'));
  const { packageId } = await app.withAccount((account) => receiveBytes(account, bytes));
  await app.launch(`/packages/${packageId}/signatures`);

  await getButton(page, '1 later form entry').click();

  await expect(page.getByRole('dialog')).toContainText(/Before\s*100\s*After\s*900/);
});

test('"View signed version" opens the revision that was signed', async ({ app, page }) => {
  const { completed } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${completed}/signatures`);

  await getSignatureCard(page, 'Alex J. Kim').getByRole('button', { name: 'View signed version' }).click();

  await expect(page.getByText('Exactly as Alex J. Kim signed it')).toBeVisible();
  await expect(getViewerPage(page)).toBeVisible();
});
