import { subDays } from 'date-fns/subDays';

import { appendEdit, setFieldText } from '@/dev/testing/pdf-edits';
import { seedTestRoot } from '@/dev/testing/seed-identities';
import { APPROVER, buildSamplePackage, buildTamperedPackage, seedLibrary } from '@/dev/testing/seed-library';
import { REQUESTER } from '@/dev/testing/seed-signing';
import { buildSignedForm } from '@/dev/testing/signed-form';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { expect, test } from '@/e2e/support/fixtures';
import { getSignatureCard } from '@/e2e/support/library-steps';
import { getViewerPage } from '@/e2e/support/locators';
import type { AccountContext } from '@/services/account-context';

import { captureScreen } from './capture-screen';

interface InspectorState {
  name: string;
  expectedText: string;
  buildFile: (account: AccountContext) => Promise<Uint8Array>;
}

const STATES: InspectorState[] = [
  {
    name: 'empty',
    expectedText: 'No signatures yet',
    buildFile: (account) => buildSamplePackage(account, { signers: ['me'] }),
  },
  {
    name: 'untrusted',
    expectedText: '1 of 2 signatures needs a look',
    buildFile: (account) =>
      buildSamplePackage(account, { signers: [REQUESTER, APPROVER], signatures: [{ issuer: null }, {}] }),
  },
  {
    name: 'expired',
    expectedText: 'was valid at the stated signing time',
    buildFile: (account) =>
      buildSamplePackage(account, {
        signers: [REQUESTER],
        signatures: [{ notAfter: subDays(account.clock.getCurrentTime(), 2) }],
        ageMinutes: 60 * 24 * 30,
      }),
  },
  { name: 'modified', expectedText: 'Don’t rely on this copy', buildFile: buildTamperedPackage },
  {
    name: 'modified-unsigned',
    expectedText: 'Nobody has signed it',
    buildFile: async (account) =>
      appendEdit(
        await buildSamplePackage(account, { signers: ['me'] }),
        setFieldText('cachet-date-1', '2020-01-01'),
      ),
  },
  {
    name: 'value-replaced',
    expectedText: 'Fields were changed after signing',
    buildFile: async () => appendEdit(await buildSignedForm(), setFieldText('amount', '900')),
  },
];

for (const { name, expectedText, buildFile } of STATES) {
  test(`inspector: ${name}`, async ({ app, page }) => {
    await app.withAccount(seedTestRoot);
    const { packageId } = await app.withAccount(async (account) =>
      receiveBytes(account, await buildFile(account)),
    );
    await app.launch(`/packages/${packageId}/signatures`);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `inspector-${name}`);
  });
}

test('inspector with valid signatures', async ({ app, page }) => {
  const { completed } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${completed}/signatures`);
  await expect(page.getByText('Both signatures are valid')).toBeVisible();
  await captureScreen(page, 'inspector');

  const card = getSignatureCard(page, 'Alex J. Kim');
  for (const sheetName of ['chain', 'entries']) {
    await card.getByRole('button', { name: sheetName }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `inspector-${sheetName}`);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  }

  await card.getByRole('button', { name: 'View signed version' }).click();
  await expect(getViewerPage(page)).toBeVisible();
  await captureScreen(page, 'reader-signed-version');
});
