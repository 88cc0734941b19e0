import { createHash } from 'node:crypto';

import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { getTestAuthorities, issueTestAuthority } from '@/dev/fakes/test-pki';
import { encodePkcs7Bundle } from '@/dev/testing/certificate-files';
import { seedTestRoot } from '@/dev/testing/seed-identities';
import { getStoredCertificate } from '@/services/trust/stored-certificate';

import type { AppInstance } from './support/app-instance';
import { expect, test } from './support/fixtures';
import { chooseTrustFile } from './support/identity-steps';
import { expectHeading } from './support/locators';

async function listStoredNames(app: AppInstance): Promise<string[]> {
  const records = await app.withAccount(({ stores }) => stores.trustedCertificates.listRecords());
  return records.map((record) => getStoredCertificate(record).displayName).sort();
}

test.describe('the review of a bundle', () => {
  test.beforeEach(async ({ app }) => {
    const { root, issuingCa } = await getTestAuthorities(nodeCrypto);
    const otherRoot = await issueTestAuthority(nodeCrypto, { commonName: 'Other Root' });
    await app.launch('/settings/trusted-roots');
    await chooseTrustFile(
      app,
      encodePkcs7Bundle([issuingCa.certificate, root.certificate, otherRoot.certificate]),
    );
  });

  test('shows the whole SHA-256 fingerprint of a root', async ({ page }) => {
    const { root } = await getTestAuthorities(nodeCrypto);
    const fingerprint = createHash('sha256').update(root.certificate.der).digest('hex');

    await expect(page.getByText(fingerprint.replace(/.{4}/g, '$& '))).toBeVisible();
  });

  test('stores the selected roots with the intermediates', async ({ app, page }) => {
    await page.getByRole('checkbox', { name: 'Other Root' }).click();
    await page.getByRole('button', { name: 'Trust 1 certificate' }).click();

    await expect(page.getByRole('button', { name: 'Example Agency Root CA' })).toBeVisible();
    expect(await listStoredNames(app)).toEqual(['Example Agency CA-1', 'Example Agency Root CA']);
  });

  test('stores nothing when it is closed', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Close' }).click();

    expect(await listStoredNames(app)).toEqual([]);
  });
});

test('a root is removed after a confirmation', async ({ app, page }) => {
  await app.withAccount(seedTestRoot);
  await app.launch('/settings/trusted-roots');

  await page.getByRole('button', { name: 'Example Agency Root CA' }).click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page
    .getByRole('dialog', { name: 'Remove this root?' })
    .getByRole('button', { name: 'Remove' })
    .click();

  await expectHeading(page, 'No trusted roots yet');
});
