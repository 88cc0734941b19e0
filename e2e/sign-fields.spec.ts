import type { Page } from '@playwright/test';

import { seedSoftwareIdentity } from '@/dev/testing/seed-identities';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { seedAppearance, seedLeaveRequest } from '@/dev/testing/seed-signing';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { failNextRecordWrite, placeField, prepareSample } from './support/prepare-steps';
import {
  drawSignature,
  expectSigned,
  finishFields,
  getFieldBox,
  launchSign,
  openFieldList,
  readContent,
  submitPassword,
  tapToSign,
} from './support/sign-steps';

const getInput = (page: Page, name: string) => page.getByRole('textbox', { name });

test.beforeEach(async ({ app }) => {
  await app.setOnline(false);
  await app.withAccount(seedAppearance);
});

test.describe('on a form with its own fields', () => {
  let packageId: string;

  test.beforeEach(async ({ app }) => {
    await app.withAccount(seedSoftwareIdentity);
    packageId = await app.withAccount(seedLeaveRequest);
    await launchSign(app, packageId);
  });

  test('Next field follows the reading order and zooms in', { tag: '@tablet' }, async ({ page }) => {
    const fieldBox = getFieldBox(page, 'First day of leave', 'empty');
    const getWidth = async () => (await fieldBox.boundingBox())?.width ?? 0;
    const initialWidth = await getWidth();

    await getButton(page, 'Next field').click();
    await getButton(page, 'Next field').click();

    await expect(getInput(page, 'First day of leave')).toBeFocused();
    await expect.poll(getWidth).toBeGreaterThan(1.5 * initialWidth);
    await expect(fieldBox).toBeInViewport({ ratio: 0.99 });
  });

  test('the Next key moves through the text fields of the list', { tag: '@tablet' }, async ({ page }) => {
    await openFieldList(page);
    await getInput(page, 'Employee name').click();

    await page.keyboard.type('Nguyễn\n20270201\n20270205', { delay: 20 });

    await expect(getInput(page, 'Last day of leave')).toHaveValue('20270205');
  });

  test('every kind of entry reaches the signed file', async ({ app, page }) => {
    await getFieldBox(page, 'Type of leave', 'empty').nth(1).click();
    await expect(page.getByRole('radio', { name: 'Sick' })).toBeChecked();
    await openFieldList(page);
    await getInput(page, 'Employee name').fill('Ярослав (a) \\ Nguyễn');
    await getButton(page, 'Office, Choose…').click();
    await page.getByRole('radio', { name: 'Logistics Office' }).click();
    await page.getByRole('searchbox').fill('approved');
    await page.getByRole('checkbox', { name: 'Leave approved' }).click();
    await page.getByRole('searchbox').fill('signature');
    await tapToSign(page);

    await finishFields(page);
    await submitPassword(page);

    await expectSigned(page);
    const { fields } = await readContent(app, packageId);
    const textEntries = fields.map(({ name, value, options }) => [
      name,
      options.find((option) => option.value === value)?.label ?? value,
    ]);
    expect(Object.fromEntries(textEntries)).toMatchObject({
      name: 'Ярослав (a) \\ Nguyễn',
      office: 'Logistics Office',
      leaveType: 'Sick',
      approved: 'Yes',
    });
  });

  test('Finish reveals an empty field that the search hides', { tag: '@tablet' }, async ({ page }) => {
    await openFieldList(page);
    await getInput(page, 'Employee name').fill('Dana');
    await page.getByRole('searchbox').fill('remarks');

    await getButton(page, 'Finish').click();

    await expect(getButton(page, 'Tap to sign')).toBeInViewport();
  });

  for (const [problem, value, expectedMessage] of [
    ['characters that the font lacks', 'Li 李', 'Remove 李.'],
    ['text that does not fit', 'Whitfield '.repeat(40), 'This is too long for its box.'],
  ] as const) {
    test(`Finish refuses ${problem} before asking for the password`, async ({ page }) => {
      await getInput(page, 'Employee name').fill(value);

      await getButton(page, 'Finish').click();

      await expect(page.getByText(expectedMessage)).toBeVisible();
    });
  }

  test('closing after a failed save asks first', async ({ page }) => {
    await failNextRecordWrite(page);
    await getInput(page, 'Employee name').fill('Dana');
    await expect(page.getByText('Your entries aren’t saved yet')).toBeVisible();

    await getButton(page, 'Close').click();

    await expect(page.getByText('Leave without saving?')).toBeVisible();
  });

  test('a restart during Sign loses nothing', { tag: '@tablet' }, async ({ app, page }) => {
    await getInput(page, 'Employee name').pressSequentially('Whitfield, Dana');
    await getButton(page, 'Finish').click();
    await drawSignature(page);
    const signaturePath = getFieldBox(page, 'Employee signature', 'filled').locator('path');
    const pathData = await signaturePath.getAttribute('d');

    await launchSign(app, packageId);

    await expect(getFieldBox(page, 'Employee name', 'filled')).toHaveText('Whitfield, Dana');
    expect(await signaturePath.getAttribute('d')).toBe(pathData);
  });
});

test('one action initials the remaining fields', async ({ app, page }) => {
  const { requester, supervisor, securityManager } = SYSTEM_ACCESS_REQUEST_BOXES;
  await prepareSample(app, SAMPLE_DOCUMENTS.systemAccessRequest);
  await placeField(page, 'Initials', requester.date);
  await placeField(page, 'Initials', supervisor.date);
  await placeField(page, 'Signature', securityManager.signature);
  await getButton(page, 'Done').click();

  await getButton(page, 'Tap to initial').click();
  await getButton(page, 'Initial 1 more field too').click();

  await expect(getFieldBox(page, 'Initials', 'filled')).toHaveCount(2);
});
