import { buildTamperedPackage, seedReceivedPackage } from '@/dev/testing/seed-library';
import { REQUESTER, SECURITY_MANAGER, seedAppearance, seedReceivedRequest } from '@/dev/testing/seed-signing';
import { readPackageBytes, receiveBytes, signAsNextSigner } from '@/dev/testing/stored-packages';
import { createTestAccount } from '@/dev/testing/test-account';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { EMPTY_APPEARANCE } from '@/types/signature-appearance.type';

import { submitPin } from './support/card-steps';
import { expect, test } from './support/fixtures';
import { chooseMenuAction, getSignerRow, openPackage } from './support/library-steps';
import { expectHeading, getButton } from './support/locators';
import { drawSignature, finishFields, launchSign, startSigningAs, tapToSign } from './support/sign-steps';

const TITLE = 'System access request';

test.beforeEach(({ app }) => app.setOnline(false));

test('acceptance check 7: signing order', { tag: '@tablet' }, async ({ app, page }) => {
  const packageId = await app.withAccount((account) =>
    seedReceivedPackage(account, { title: TITLE, signers: [REQUESTER, 'me'] }),
  );
  await app.launch();

  await openPackage(page, TITLE);

  await expect(getButton(page, 'Sign')).toBeDisabled();
  await expect(page.getByText('Waiting for earlier signers.')).toBeVisible();
  await app.openDeepLink(`/packages/${packageId}/sign`);
  await expectHeading(page, 'Waiting for earlier signers.');
});

test('a modified package cannot be signed', async ({ app, page }) => {
  const { packageId } = await app.withAccount(async (account) =>
    receiveBytes(account, await buildTamperedPackage(account)),
  );

  await app.launch(`/packages/${packageId}/sign`);

  await expectHeading(page, 'Document changed');
});

test('a newer copy that arrives at the PIN step ends the turn', async ({ app, page }) => {
  await app.withAccount((account) => Promise.all([seedAppearance(account), addTestCardIdentity(account)]));
  const otherDevice = await createTestAccount({
    user: await app.withAccount((account) => account.getUser()),
  });
  const otherId = await seedReceivedRequest(otherDevice);
  const { packageId } = await app.withAccount((account) =>
    receiveBytes(account, readPackageBytes(otherDevice, otherId)),
  );
  await signAsNextSigner(otherDevice, otherId);
  await launchSign(app, packageId);
  await tapToSign(page);
  await finishFields(page);

  await app.openFiles([{ name: 'signed.pdf', bytes: readPackageBytes(otherDevice, otherId) }]);

  await expectHeading(page, 'Everyone has signed');
});

test.describe('declining', () => {
  test.beforeEach(async ({ app, page }) => {
    await launchSign(app, await app.withAccount(seedReceivedRequest));
    await chooseMenuAction(page, 'Decline to sign');
  });

  test('needs a reason', async ({ page }) => {
    await getButton(page, 'Decline').click();

    await expect(page.getByText('This can’t be empty.')).toBeVisible();
  });

  test('records the reason', async ({ app, page }) => {
    await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong system.');

    await getButton(page, 'Decline').click();

    await expectHeading(page, 'You declined it');
    expect(await app.withAccount(({ stores }) => stores.packages.listRecords())).toMatchObject([
      { status: 'declined', declineReason: 'Wrong system.' },
    ]);
  });
});

test.describe('Sign as…', () => {
  test(
    'a second person signs with their own card and drawing, and neither is saved',
    { tag: '@tablet' },
    async ({ app, page }) => {
      await app.updateSettings({ cardProfileName: 'piv' });
      await startSigningAs(app, 'Someone else, in person');

      await drawSignature(page);
      await finishFields(page);
      await submitPin(page);
      await getButton(page, 'Done').click();

      await expect(getSignerRow(page, SECURITY_MANAGER.name)).toContainText('Certificate: Marcus Okafor');
      const storedData = await app.withAccount(async ({ stores }) => ({
        identities: stores.identities.listRecords(),
        appearance: stores.appearance.getValue(),
        draftIds: await stores.signingDrafts.listStoredIds(),
      }));
      expect(storedData).toEqual({ identities: [], appearance: EMPTY_APPEARANCE, draftIds: [] });
    },
  );

  test('a second person is not offered the signature of the user', async ({ app, page }) => {
    await app.withAccount(seedAppearance);

    await startSigningAs(app, 'Someone else, in person');

    await expect(getButton(page, 'Create your signature')).toBeVisible();
  });

  test('the summary warns when the identity is in another name', async ({ app, page }) => {
    await app.withAccount((account) => Promise.all([seedAppearance(account), addTestCardIdentity(account)]));
    await startSigningAs(app, 'That’s me');

    await tapToSign(page);
    await getButton(page, 'Finish').click();

    await expect(page.getByText('This identity isn’t in Marcus Okafor’s name')).toBeVisible();
  });

  test('the card of a guest is not offered for the signature of the user', async ({ app, page }) => {
    await app.withAccount(addTestCardIdentity);
    await startSigningAs(app, 'That’s me');
    await drawSignature(page);
    await finishFields(page);

    await getButton(page, 'Use another identity').click();

    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Common Access Card/]);
  });
});
