import type { Page } from '@playwright/test';

import { LEAVE_REQUEST_BOXES, LEAVE_REQUEST_LABELS } from '@/dev/samples/leave-request';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { expect, test } from '@/e2e/support/fixtures';
import { dragPointer, getPointIn } from '@/e2e/support/pointer';
import {
  addSigner,
  closePhoneSheet,
  getScreenPoint,
  placeField,
  prepareSample,
  selectSigner,
} from '@/e2e/support/prepare-steps';
import { loadPackageContent } from '@/services/packages/package-content';

import { getButton, getStableBox, getViewerPage } from './support/locators';
import { isTabletLayout, SCREEN_SIZES } from './support/screen-sizes';

const { requester, supervisor } = SYSTEM_ACCESS_REQUEST_BOXES;
const SAM = { name: 'Sam Lee', email: 'sam.lee@example.gov' };

async function openSignerList(page: Page): Promise<void> {
  if (!isTabletLayout(page)) await getButton(page, 'Signers and order').click();
}

test.describe('on a document without fields', () => {
  test.beforeEach(({ app }) => prepareSample(app, SAMPLE_DOCUMENTS.systemAccessRequest));

  test('dragging a handle changes the signing order', { tag: '@tablet' }, async ({ page }) => {
    await addSigner(page, SAM);
    await openSignerList(page);
    const handle = page.getByTestId('signer-handle-2');
    await handle.hover();

    await dragPointer(page, [
      await getPointIn(handle),
      await getPointIn(page.getByTestId('signer-handle-1')),
    ]);

    await expect(page.getByRole('radio', { name: /^1 Sam Lee/ })).toBeVisible();
  });

  test('the menu of a signer changes the signing order', async ({ page }) => {
    await addSigner(page, SAM);
    await openSignerList(page);

    await getButton(page, 'Options for Sam Lee').click();
    await getButton(page, 'Sign earlier').click();

    await expect(page.getByRole('radio', { name: /^1 Sam Lee/ })).toBeVisible();
  });

  test('a signer can be renamed', async ({ page }) => {
    await addSigner(page, SAM);
    await openSignerList(page);
    await getButton(page, 'Options for Sam Lee').click();
    await page.getByRole('button', { name: 'Edit signer' }).click();

    await page.getByRole('textbox', { name: 'Name' }).fill('Samantha Lee');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('radio', { name: /^2 Samantha Lee/ })).toBeVisible();
  });

  test('the signer form keeps its text when the phone rotates', async ({ page }) => {
    const { width, height } = SCREEN_SIZES.phone.viewport;
    const nameInput = page.getByRole('textbox', { name: 'Name' });
    const tabletHeading = page.getByText(/^Prepare.+System access request/);
    await getButton(page, 'Add signer').click();
    await nameInput.fill(SAM.name);

    await page.setViewportSize({ width: height, height: width });

    await expect(tabletHeading).toBeVisible();
    await expect(nameInput).toHaveValue(SAM.name);
  });

  test('an email that is already on the list is refused', async ({ app, page }) => {
    await getButton(page, 'Add signer').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Second Me');
    await page.getByRole('textbox', { name: 'Email' }).fill(app.login.email.toUpperCase());

    await page.keyboard.press('Enter');

    await expect(page.getByText('A signer with this email is already on the list.')).toBeVisible();
  });

  test('a signer of an earlier document is suggested', async ({ app, page }) => {
    await addSigner(page, SAM);
    await prepareSample(app, SAMPLE_DOCUMENTS.handReceipt);

    await getButton(page, 'Add signer').click();
    await page.getByRole('button', { name: SAM.email }).click();

    await expect(page.getByRole('radio', { name: '2 Sam' })).toBeChecked();
  });

  test('Done names a signer without a signature field', { tag: '@tablet' }, async ({ page }) => {
    await placeField(page, 'Signature', requester.signature);
    await addSigner(page, SAM);

    await getButton(page, 'Done').click();

    await expect(page.getByRole('dialog', { name: 'Sam Lee has no signature field' })).toBeVisible();
  });

  test('Done leads to Sign when the user signs first', async ({ page }) => {
    await placeField(page, 'Signature', requester.signature);

    await getButton(page, 'Done').click();

    await expect(page).toHaveURL(/\/sign$/);
  });

  test('Done leads to Send when someone else signs first', async ({ app, page }) => {
    await addSigner(page, SAM);
    await placeField(page, 'Signature', supervisor.signature);
    await openSignerList(page);
    await getButton(page, `Options for ${app.login.name}`).click();
    await page.getByRole('button', { name: 'Remove signer' }).click();
    await closePhoneSheet(page);

    await getButton(page, 'Done').click();

    await expect(page).toHaveURL(/\/send$/);
  });
});

test.describe('on a form with its own fields', () => {
  let packageId: string;

  test.beforeEach(async ({ app }) => {
    packageId = await prepareSample(app, SAMPLE_DOCUMENTS.leaveRequest);
  });

  test('tapping a signer and then fields assigns them', { tag: '@tablet' }, async ({ app, page }) => {
    await selectSigner(page, 1);

    await getButton(page, 'Employee name, Unassigned').click();
    await getButton(page, 'Leave approved, Unassigned').click();

    await expect(page.getByRole('button', { name: `, ${app.login.name}` })).toHaveCount(2);
  });

  test('a lone signer needs one tap on a signature field before Done', async ({ page }) => {
    await getButton(page, `${LEAVE_REQUEST_LABELS.employeeSignature}, Unassigned`).click();

    await getButton(page, 'Done').click();

    await expect(page).toHaveURL(/\/sign$/);
  });

  test('assigning a signature field also assigns the fields that it locks', async ({ page }) => {
    await addSigner(page, SAM);

    await getButton(page, 'Supervisor signature, Unassigned').click();

    await expect(getButton(page, 'Leave approved, Sam Lee')).toBeVisible();
    await expect(getButton(page, 'Remarks, Unassigned')).toBeVisible();
  });

  test('Done corrects an order that the locks of the form forbid', async ({ app, page }) => {
    await selectSigner(page, 1);
    await getButton(page, 'Employee signature, Unassigned').click();
    await addSigner(page, SAM);
    await getButton(page, 'Supervisor signature, Unassigned').click();
    await getButton(page, `Remarks, ${app.login.name}`).click();

    await getButton(page, 'Done').click();
    await getButton(page, 'Let Sam Lee sign earlier').click();

    await expect(page.getByRole('radio', { name: '1 Sam' })).toBeVisible();
  });

  test('a double tap on a field zooms in instead of opening its settings', async ({ page }) => {
    await getButton(page, 'Remarks, Unassigned').dblclick();

    await expect(getButton(page, 'Zoom out')).toBeEnabled();
    await getStableBox(getViewerPage(page));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('a signature dropped on a signature field of the form uses that field', async ({ app, page }) => {
    const target = await getScreenPoint(page, LEAVE_REQUEST_BOXES.employee.signature);

    await dragPointer(page, [await getPointIn(getButton(page, 'Add Signature')), target]);

    await expect(getButton(page, `Employee signature, ${app.login.name}`)).toBeVisible();
  });

  test('a value of the sender appears on the page', { tag: '@tablet' }, async ({ page }) => {
    const field = getButton(page, 'Employee name, Unassigned');

    await field.click();
    await page.getByRole('textbox', { name: 'Fill in now' }).pressSequentially('Nguyễn, An');
    await closePhoneSheet(page);

    await expect(field).toHaveText('Nguyễn, An');
  });

  test('a text field becomes a Date signed field', async ({ app, page }) => {
    await getButton(page, 'Date signed by employee, Unassigned').click();

    await page.getByRole('switch', { name: 'Date signed' }).click();
    await closePhoneSheet(page);

    const { fields } = await app.withAccount((account) => loadPackageContent(account, packageId));
    expect(fields.filter(({ type }) => type === 'date')).toMatchObject([
      { name: 'employeeDate', signerId: expect.any(String) },
    ]);
  });
});
