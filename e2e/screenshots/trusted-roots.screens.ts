import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { getTestAuthorities, issueTestAuthority, issueTestCredential } from '@/dev/fakes/test-pki';
import { encodePkcs7Bundle } from '@/dev/testing/certificate-files';
import { expect, test } from '@/e2e/support/fixtures';
import { chooseTrustFile } from '@/e2e/support/identity-steps';
import { expectHeading } from '@/e2e/support/locators';

import { captureScreen } from './capture-screen';

async function createBundle(): Promise<Uint8Array> {
  const { root, issuingCa } = await getTestAuthorities(nodeCrypto);
  const secondRoot = await issueTestAuthority(nodeCrypto, { commonName: 'Example Coalition Root CA 2' });
  const signer = await issueTestCredential(nodeCrypto, { commonName: 'Jo Park', issuer: null });
  return encodePkcs7Bundle([root, secondRoot, issuingCa, signer].map(({ certificate }) => certificate));
}

test('trusted roots', async ({ app, page }) => {
  await app.launch('/settings/trusted-roots');
  await expect(page.getByText('No trusted roots yet')).toBeVisible();
  await captureScreen(page, 'trusted-roots-empty');

  await chooseTrustFile(app, new Uint8Array(8));
  await expect(page.getByRole('alert')).toContainText('No certificates in this file');
  await captureScreen(page, 'trusted-roots-wrong-type');

  await chooseTrustFile(app, await createBundle());
  await expect(page.getByText('Check each fingerprint')).toBeVisible();
  await captureScreen(page, 'trusted-roots-review');

  await page.getByRole('button', { name: 'Trust 3 certificates' }).click();
  await expectHeading(page, 'Individual signers');
  await captureScreen(page, 'trusted-roots');

  await page.getByRole('button', { name: '1 intermediate certificate' }).click();
  await captureScreen(page, 'trusted-roots-intermediates');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Example Agency Root CA' }).click();
  await captureScreen(page, 'trusted-roots-details');

  await page.getByRole('button', { name: 'Remove' }).click();
  await captureScreen(page, 'trusted-roots-remove');
});
