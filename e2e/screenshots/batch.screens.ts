import { seedTestRoot } from '@/dev/testing/seed-identities';
import { SECURITY_MANAGER, seedAppearance, seedReceivedRequest } from '@/dev/testing/seed-signing';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { submitPin } from '@/e2e/support/card-steps';
import { expect, test } from '@/e2e/support/fixtures';
import { expectHeading, getButton } from '@/e2e/support/locators';

import { captureScreen } from './capture-screen';

test('batch signing', async ({ app, page }) => {
  await app.launch('/batch');
  await expectHeading(page, 'Nothing awaits your signature');
  await captureScreen(page, 'batch-empty');

  await app.withAccount(async (account) => {
    await Promise.all([seedTestRoot(account), seedAppearance(account), addTestCardIdentity(account)]);
    await seedReceivedRequest(account, { signers: ['me', SECURITY_MANAGER] });
    await seedReceivedRequest(account, {
      title: 'Privileged access request for the property records system, second quarter',
    });
    await seedReceivedRequest(account, { title: 'Network access renewal' });
  });
  await app.launch('/batch');
  await expect(getButton(page, 'Review 3 documents')).toBeVisible();
  await captureScreen(page, 'batch-select');

  await getButton(page, 'Review 3 documents').click();
  await expect(getButton(page, 'Sign')).toBeEnabled();
  await captureScreen(page, 'batch-review');

  await getButton(page, 'Sign').click();
  await submitPin(page);
  await getButton(page, 'Sign').click();
  await expectHeading(page, 'Document 3 of 3');
  await getButton(page, 'Close').click();
  await expectHeading(page, 'You signed 2 documents');
  await captureScreen(page, 'batch-result');
});
