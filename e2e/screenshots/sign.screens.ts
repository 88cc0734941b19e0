import { seedTestRoot } from '@/dev/testing/seed-identities';
import {
  REQUESTER,
  SECURITY_MANAGER,
  seedAccessRequest,
  seedAppearance,
  seedLeaveRequest,
  seedReceivedRequest,
} from '@/dev/testing/seed-signing';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { submitPin } from '@/e2e/support/card-steps';
import { expect, test } from '@/e2e/support/fixtures';
import { expectHeading, getButton } from '@/e2e/support/locators';
import { expectSigned, launchSign, openFieldList, tapToSign } from '@/e2e/support/sign-steps';

import { captureScreen } from './capture-screen';

test('signing a received package', async ({ app, page }) => {
  const packageId = await app.withAccount(async (account) => {
    await Promise.all([seedTestRoot(account), seedAppearance(account), addTestCardIdentity(account)]);
    return seedReceivedRequest(account, { signers: ['me', SECURITY_MANAGER] });
  });
  await app.setOnline(false);
  await launchSign(app, packageId);
  await captureScreen(page, 'sign');

  await tapToSign(page);
  await captureScreen(page, 'sign-applied');

  await getButton(page, 'Finish').click();
  await expectHeading(page, 'Review and sign');
  await captureScreen(page, 'sign-summary');

  await getButton(page, 'Continue').click();
  await submitPin(page);
  await expectSigned(page);
  await captureScreen(page, 'sign-result');

  await getButton(page, 'Marcus Okafor signs on this device').click();
  await expectHeading(page, 'Sign as Marcus Okafor');
  await captureScreen(page, 'sign-as');
});

test('filling a form for the first time', async ({ app, page }) => {
  await launchSign(app, await app.withAccount(seedLeaveRequest));
  await captureScreen(page, 'sign-form');

  await getButton(page, 'Finish').click();
  await expect(page.getByText('2 fields need your attention')).toBeVisible();
  await captureScreen(page, 'sign-required');

  await page.getByRole('textbox', { name: 'Employee name' }).fill('Whitfield, Dana R.');
  await openFieldList(page);
  await captureScreen(page, 'sign-field-list');

  await page.getByRole('searchbox').fill('signature');
  await getButton(page, 'Create your signature').click();
  await getButton(page, 'Save signature').click();
  await getButton(page, 'Finish').click();
  await expectHeading(page, 'Review and sign');
  await captureScreen(page, 'sign-no-identity');
});

test('waiting, then declining', async ({ app, page }) => {
  const packageId = await app.withAccount((account) =>
    seedAccessRequest(account, { signers: [REQUESTER, 'me'] }),
  );
  await app.launch(`/packages/${packageId}/sign`);
  await expectHeading(page, 'Waiting for earlier signers.');
  await captureScreen(page, 'sign-waiting');

  await getButton(page, 'Sign as…').click();
  await page.getByRole('button', { name: 'Someone else, in person' }).click();
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Decline to sign' }).click();
  await page
    .getByRole('textbox', { name: 'Reason' })
    .fill('The system named in block 4 was retired in June.');
  await captureScreen(page, 'sign-decline');

  await getButton(page, 'Decline').click();
  await expectHeading(page, 'Alex Kim declined it');
  await captureScreen(page, 'sign-declined');

  await app.launch(`/packages/${packageId}/sign`);
  await expectHeading(page, 'This document was declined');
  await captureScreen(page, 'sign-refused');
});
