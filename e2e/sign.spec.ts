import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';

import { TEST_PIN } from '@/dev/fakes/card/card-profiles';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { seedAppearance, seedReceivedRequest, seedAccessRequest } from '@/dev/testing/seed-signing';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { getRectCenter } from '@/services/viewer/rect-math';

import { getPinAttempts, submitPin, typeOnKeypad } from './support/card-steps';
import { expect, test } from './support/fixtures';
import { addSelfSignedIdentity } from './support/identity-steps';
import {
  expectSignatureResult,
  getSignatureCard,
  getSignerRow,
  openInspector,
  openPackage,
} from './support/library-steps';
import { expectHeading, getButton, getStableBox } from './support/locators';
import { getScreenPoint, placeField, prepareSample } from './support/prepare-steps';
import { exportFormat } from './support/send-steps';
import {
  drawSignature,
  expectSigned,
  finishFields,
  getFieldBox,
  launchSign,
  readContent,
  submitPassword,
  tapToSign,
} from './support/sign-steps';

const { requester } = SYSTEM_ACCESS_REQUEST_BOXES;
const TITLE = 'System access request';

test.beforeEach(({ app }) => app.setOnline(false));

test('acceptance check 3: offline signing', { tag: '@tablet' }, async ({ app, page }) => {
  await prepareSample(app, SAMPLE_DOCUMENTS.systemAccessRequest);
  await placeField(page, 'Signature', requester.signature);
  await placeField(page, 'Text', requester.date);
  await getButton(page, 'Done').click();
  await drawSignature(page);

  await getButton(page, 'Finish').click();

  await expect(getFieldBox(page, 'Text', 'needs attention')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('textbox', { name: 'Text' })).toBeFocused();
  await expect(page.getByText('This field is required.')).toBeVisible();
});

test('acceptance check 4: self-signed identity', { tag: '@tablet' }, async ({ app, page }) => {
  await app.withAccount(seedAccessRequest);
  await app.launch();
  await openPackage(page, TITLE);
  await getButton(page, 'Sign').click();
  await drawSignature(page);
  await getButton(page, 'Finish').click();
  await addSelfSignedIdentity(page);
  await getButton(page, 'Continue').click();
  await submitPassword(page);
  await getButton(page, 'Done').click();

  await expect(getSignerRow(page, app.login.name)).toContainText('Signed');
  await openInspector(page);
  await expectSignatureResult(page, app.login.name, 'Valid');
  await expect(getSignatureCard(page, app.login.name)).toContainText('untrusted root');
});

test('acceptance check 5: tap-to-sign', { tag: '@tablet' }, async ({ app, page }) => {
  const { mark } = await app.withAccount(seedAppearance);
  await launchSign(app, await app.withAccount(seedAccessRequest));

  await getFieldBox(page, 'Requester signature', 'empty').click();

  const fieldBox = getFieldBox(page, 'Requester signature', 'filled');
  await expect(fieldBox.locator('path')).toHaveAttribute('d', mark.pathData);
  const fieldCenter = await getScreenPoint(page, requester.signature);
  const fieldRect = await getStableBox(fieldBox);
  const imageRect = await getStableBox(fieldBox.locator('path'));
  expect(getRectCenter(imageRect)).toEqual({
    x: expect.closeTo(fieldCenter.x, -1),
    y: expect.closeTo(fieldCenter.y, -1),
  });
  expect(imageRect.width).toBeLessThan(fieldRect.width);
  expect(imageRect.height).toBeLessThan(fieldRect.height);
});

test.describe('with a card, an appearance and a received package', () => {
  let packageId: string;

  test.beforeEach(async ({ app }) => {
    packageId = await app.withAccount(async (account) => {
      await Promise.all([seedAppearance(account), addTestCardIdentity(account)]);
      return seedReceivedRequest(account);
    });
  });

  test(
    'signing takes five taps from the Library, plus the PIN',
    { tag: '@tablet' },
    async ({ app, page }) => {
      await app.launch();

      await openPackage(page, TITLE);
      for (const label of ['Sign', 'Tap to sign', 'Finish', 'Continue']) await getButton(page, label).click();
      await submitPin(page);

      await expectSigned(page);
    },
  );

  test('a double tap on Finish signs once', { tag: '@tablet' }, async ({ app, page }) => {
    await launchSign(app, packageId);
    await tapToSign(page);

    await getButton(page, 'Finish').dblclick();
    await getButton(page, 'Continue').click();
    await typeOnKeypad(page, TEST_PIN);
    await getButton(page, 'Sign document').dblclick();

    await expectSigned(page);
    expect(await getPinAttempts(page)).toEqual(['accepted']);
    expect((await readContent(app, packageId)).signatures).toMatchObject([
      { method: null },
      { method: 'tap' },
    ]);
  });

  test('a Date signed field gets the date of the device', async ({ app, page }) => {
    const deviceTime = setHours(addDays(new Date(), 2), 12);
    await app.setTime(deviceTime);
    await launchSign(app, packageId);

    await tapToSign(page);
    await finishFields(page);
    await submitPin(page);

    await expectSigned(page);
    const { fields } = await readContent(app, packageId);
    expect(fields.findLast(({ type }) => type === 'date')?.value).toBe(format(deviceTime, 'yyyy-MM-dd'));
  });

  test('going back from the PIN keeps the signature', async ({ app, page }) => {
    await launchSign(app, packageId);
    await drawSignature(page);
    await finishFields(page);
    await expectHeading(page, 'Enter your card PIN');

    await getButton(page, 'Back').click();
    await expectHeading(page, 'Review and sign');
    await getButton(page, 'Back').click();

    await expect(getFieldBox(page, 'Supervisor signature', 'filled')).toBeVisible();
  });

  test('the result exports the signed file', async ({ app, page }) => {
    await launchSign(app, packageId);
    await tapToSign(page);
    await finishFields(page);
    await submitPin(page);

    const { name } = await exportFormat(app, 'Signed PDF');

    expect(name).toBe(`${TITLE}.pdf`);
  });
});
