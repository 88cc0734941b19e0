import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { seedSampleDraft } from '@/dev/testing/seed-drafts';
import { signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import {
  addSigner,
  closePhoneSheet,
  failNextRecordWrite,
  launchPrepare,
  prepareSample,
  selectSigner,
} from '@/e2e/support/prepare-steps';
import type { AccountContext } from '@/services/account-context';
import { requestMoreSignatures } from '@/services/packages/duplicate-package';

import { captureScreen } from './capture-screen';

const SAM = { name: 'Sam Lee', email: 'sam.lee@example.gov' };

/** Stores a system access request with a signature and a date field for each of three signers. */
function seedThreeSignerDraft(account: AccountContext): Promise<string> {
  return seedSampleDraft(account, {
    signers: [{ name: 'Dana Reyes', email: 'dana.reyes@example.gov' }, 'me', SAM],
    getFieldOverrides: (type) => (type === 'date' ? { dateFormat: 'yyyyMMdd' } : {}),
  });
}

test('prepare a new draft', async ({ app, page }) => {
  await app.withAccount((account) => storeDraft(account, ['Dana Reyes', 'Marcus Okafor']));
  await prepareSample(app, SAMPLE_DOCUMENTS.travelVoucher);
  await captureScreen(page, 'prepare-empty');

  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'prepare-signature-missing');

  await getButton(page, 'Add signature field').click();
  await getButton(page, 'Page 1 of 2').click();
  await captureScreen(page, 'prepare-placing');

  await failNextRecordWrite(page);
  await getButton(page, 'Place in the center').click();
  await expect(page.getByText('Your latest changes aren’t saved')).toBeVisible();
  await captureScreen(page, 'prepare-save-failed');

  await getButton(page, 'Undo').click();
  await getButton(page, 'Add signer').click();
  await expect(page.getByText('Recent signers')).toBeVisible();
  await captureScreen(page, 'prepare-add-signer');
});

test('prepare for three signers', async ({ installApp }) => {
  const app = await installApp({ name: 'Alex Kim' });
  const { page } = app;
  await launchPrepare(app, await app.withAccount(seedThreeSignerDraft));
  await selectSigner(page, 2);
  await getButton(page, 'Signature, Alex Kim').click();
  await captureScreen(page, 'prepare-field-selected');

  await getButton(page, 'Date signed, Sam Lee').click();
  await getButton(page, 'Field settings').click();
  await captureScreen(page, 'prepare-field-settings');
  await closePhoneSheet(page);

  await getButton(page, 'Signature, Dana Reyes').click();
  await getButton(page, 'Move or resize').click();
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'prepare-adjust');

  await getButton(page, 'Finish moving').click();
  await getButton(page, 'Signers and order').click();
  await captureScreen(page, 'prepare-signers');
});

test('prepare a form with its own fields', async ({ app, page }) => {
  await prepareSample(app, SAMPLE_DOCUMENTS.leaveRequest);
  await getButton(page, 'Employee name, Unassigned').click();
  await page.getByRole('textbox', { name: 'Fill in now' }).fill('Kim, Alex J.');
  await captureScreen(page, 'prepare-form-field');
  await closePhoneSheet(page);

  await selectSigner(page, 1);
  await getButton(page, 'Employee signature, Unassigned').click();
  await addSigner(page, { name: 'SSgt Maximiliana Wolfeschlegelsteinhausen', email: SAM.email });
  await getButton(page, 'Supervisor signature, Unassigned').click();
  await captureScreen(page, 'prepare-assigning');

  await getButton(page, `Remarks, ${app.login.name}`).click();
  await getButton(page, 'Signers and order').click();
  await expect(page.getByText('This signing order won’t work')).toBeVisible();
  await captureScreen(page, 'prepare-order-conflict');
});

test('prepare a signed document', async ({ app, page }) => {
  const { signedId, draftId } = await app.withAccount(async (account) => {
    const { id } = await signAsNextSigner(account, await storeDraft(account));
    return { signedId: id, draftId: (await requestMoreSignatures(account, id)).id };
  });
  await launchPrepare(app, draftId);
  await getButton(page, 'Add Text').click();
  await expect(page.getByText('Already signed')).toBeVisible();
  await captureScreen(page, 'prepare-restricted');

  await app.launch(`/packages/${signedId}/prepare`);
  await expect(page.getByText('The fields are final')).toBeVisible();
  await captureScreen(page, 'prepare-final');
});
