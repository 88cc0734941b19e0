import { PDFDocument } from 'pdf-lib';

import type { Point } from '@/core/pdf/page-geometry';
import { INSPECTION_LOG_BOXES, INSPECTION_LOG_PAGES } from '@/dev/samples/inspection-log';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { expect, test } from '@/e2e/support/fixtures';
import { dragPointer, getPointIn } from '@/e2e/support/pointer';
import {
  addSigner,
  closePhoneSheet,
  failNextRecordWrite,
  getScreenPoint,
  launchPrepare,
  placeField,
  prepareSample,
  setSelectedFieldLabel,
} from '@/e2e/support/prepare-steps';
import { exportFormat } from '@/e2e/support/send-steps';
import { loadPackageContent } from '@/services/packages/package-content';
import { getRectCenter } from '@/services/viewer/rect-math';

import { getButton, getStableBox } from './support/locators';

const { requester, supervisor } = SYSTEM_ACCESS_REQUEST_BOXES;
const SIGNATURE_FIELD = { name: /^Signature, / };

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test.describe('on a document without fields', () => {
  let packageId: string;

  test.beforeEach(async ({ app }) => {
    await app.setOnline(false);
    packageId = await prepareSample(app, SAMPLE_DOCUMENTS.systemAccessRequest);
  });

  test('a field dragged from the palette lands under the pointer', { tag: '@tablet' }, async ({ page }) => {
    await placeField(page, 'Signature', requester.signature);

    const center = await getPointIn(page.getByRole('button', SIGNATURE_FIELD));
    expect(getDistance(center, await getScreenPoint(page, requester.signature))).toBeLessThan(1.5);
  });

  test('a field dropped beside the page is not added', async ({ page }) => {
    const start = await getPointIn(getButton(page, 'Add Text'));

    await dragPointer(page, [start, await getScreenPoint(page, requester.date), { x: 4, y: 300 }]);

    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  test('a tap on the palette and one on the page place a field', { tag: '@tablet' }, async ({ page }) => {
    const target = await getScreenPoint(page, supervisor.signature);

    await getButton(page, 'Add Signature').click();
    await page.mouse.click(target.x, target.y);

    expect(getDistance(await getPointIn(page.getByRole('button', SIGNATURE_FIELD)), target)).toBeLessThan(
      1.5,
    );
  });

  test('dragging a corner resizes a field', { tag: '@tablet' }, async ({ page }) => {
    await placeField(page, 'Signature', requester.signature);
    const field = page.getByRole('button', SIGNATURE_FIELD);
    const topLeft = await getPointIn(field, { x: 0, y: 0 });
    const corner = await getPointIn(field, { x: 1, y: 1 });
    const target = { x: corner.x + 40, y: corner.y + 15 };

    await dragPointer(page, [corner, target]);

    await expect
      .poll(async () => getDistance(await getPointIn(field, { x: 1, y: 1 }), target))
      .toBeLessThan(1);
    expect(getDistance(await getPointIn(field, { x: 0, y: 0 }), topLeft)).toBeLessThan(1);
  });

  test('a field dropped almost in line with another aligns with it', async ({ page }) => {
    await placeField(page, 'Signature', requester.signature);

    await placeField(page, 'Signature', { ...supervisor.signature, x: supervisor.signature.x + 5 });

    const fields = page.getByRole('button', SIGNATURE_FIELD);
    expect((await getStableBox(fields.nth(1))).x).toBeCloseTo((await getStableBox(fields.nth(0))).x);
  });

  test('buttons alone place, move and resize a field', { tag: '@tablet' }, async ({ app, page }) => {
    for (const name of [
      'Add Text',
      'Place in the center',
      'Move or resize',
      'Move left',
      'Make wider',
      'Finish moving',
    ]) {
      await getButton(page, name).click();
    }

    const { fields } = await app.withAccount((account) => loadPackageContent(account, packageId));
    expect(fields[0]?.widgets[0]?.rect).toMatchObject({ x: expect.closeTo(224), width: expect.closeTo(162) });
  });

  test('undo restores a deleted field, and redo deletes it again', async ({ page }) => {
    await placeField(page, 'Signature', requester.signature);
    await getButton(page, 'Delete field').click();

    await getButton(page, 'Undo').click();
    await expect(page.getByRole('button', SIGNATURE_FIELD)).toHaveCount(1);
    await getButton(page, 'Redo').click();

    await expect(page.getByRole('button', SIGNATURE_FIELD)).toHaveCount(0);
  });

  test('a duplicate keeps the label of its original', async ({ page }) => {
    await placeField(page, 'Text', requester.date);
    await setSelectedFieldLabel(page, 'Office phone');

    await getButton(page, 'Duplicate field').click();

    await expect(page.getByRole('button', { name: /^Office phone, / })).toHaveCount(2);
  });

  test('one action puts initials on every page', async ({ page }) => {
    await placeField(page, 'Initials', requester.date);

    await getButton(page, 'Initials on every page').click();
    await getButton(page, 'Next page').click();

    await expect(getButton(page, 'Page 2 of 2')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Initials, / })).toBeVisible();
  });

  test('the field settings set the date format', { tag: '@tablet' }, async ({ app, page }) => {
    await placeField(page, 'Date signed', requester.date);

    await getButton(page, 'Field settings').click();
    await page.getByRole('radio', { name: 'YYYYMMDD' }).check();
    await closePhoneSheet(page);

    const { fields } = await app.withAccount((account) => loadPackageContent(account, packageId));
    expect(fields).toMatchObject([{ type: 'date', dateFormat: 'yyyyMMdd' }]);
  });

  test('a failed save is shown, and succeeds when retried', async ({ app, page }) => {
    await failNextRecordWrite(page);
    await placeField(page, 'Signature', requester.signature);
    const banner = page.getByRole('alert').filter({ hasText: 'Your latest changes aren’t saved' });

    await banner.getByRole('button').click();

    await expect(banner).toHaveCount(0);
    const { fields } = await app.withAccount((account) => loadPackageContent(account, packageId));
    expect(fields).toHaveLength(1);
  });

  test('a restart during Prepare loses nothing', { tag: '@tablet' }, async ({ app, page }) => {
    await addSigner(page, { name: 'Sam Lee', email: 'sam.lee@example.gov' });
    await placeField(page, 'Signature', supervisor.signature);
    await setSelectedFieldLabel(page, 'Supervisor signature');
    const field = getButton(page, 'Supervisor signature, Sam Lee');
    const expectedBox = await getStableBox(field);

    await launchPrepare(app, packageId);

    expect(await getStableBox(field)).toEqual(expectedBox);
  });
});

test(
  'a field dragged while zoomed in on a rotated page lands where it was dropped in the exported PDF',
  { tag: '@tablet' },
  async ({ app, page }) => {
    const [rotatedPage] = INSPECTION_LOG_PAGES;
    const start = INSPECTION_LOG_BOXES[0]?.signature;
    if (!start) throw new Error('INSPECTION_LOG_BOXES is empty');
    const target = { x: 420, y: 350, width: 0, height: 0 };
    const packageId = await prepareSample(app, SAMPLE_DOCUMENTS.inspectionLog);
    await placeField(page, 'Signature', start, rotatedPage);
    await getButton(page, 'Zoom in').dblclick();

    await dragPointer(page, [
      await getScreenPoint(page, start, rotatedPage),
      await getScreenPoint(page, target, rotatedPage),
    ]);
    await getStableBox(page.getByRole('button', SIGNATURE_FIELD));

    await app.launch(`/packages/${packageId}`);
    const { bytes } = await exportFormat(app, 'PDF for signing');
    const [field] = (await PDFDocument.load(bytes)).getForm().getFields();
    const distances = field?.acroField
      .getWidgets()
      .map((widget) => getDistance(getRectCenter(widget.getRectangle()), target));
    expect(distances?.[0]).toBeLessThan(1);
  },
);
