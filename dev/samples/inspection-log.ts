import { degrees, PageSizes, PDFDocument } from 'pdf-lib';

import type { PageGeometry, PageRotation } from '@/core/pdf/document.type';
import { toDisplayRect, toPdfRect } from '@/core/pdf/page-geometry';

import {
  addFormPage,
  createFormDocument,
  drawCellRow,
  drawSignatureBlock,
  drawTable,
  FORM_TOP,
  type FormPage,
  getSignatureBoxes,
  type SignatureBoxes,
} from './form-drawing';

const [UPRIGHT_WIDTH, UPRIGHT_HEIGHT] = PageSizes.Letter;
const UPRIGHT_PAGE: PageGeometry = {
  cropBox: { x: 0, y: 0, width: UPRIGHT_WIDTH, height: UPRIGHT_HEIGHT },
  rotation: 0,
  userUnit: 1,
};
const ROTATIONS: PageRotation[] = [90, 180, 270, 0];
const INSPECTOR_TOP = 420;

/** Every page displays as an upright Letter page, and has a crop box away from the origin. */
export const INSPECTION_LOG_PAGES: PageGeometry[] = ROTATIONS.map((rotation) => {
  const [width, height] =
    rotation % 180 === 0 ? [UPRIGHT_WIDTH, UPRIGHT_HEIGHT] : [UPRIGHT_HEIGHT, UPRIGHT_WIDTH];
  return { cropBox: { x: 30, y: 50, width, height }, rotation, userUnit: 1 };
});

/** By page index. */
export const INSPECTION_LOG_BOXES: SignatureBoxes[] = INSPECTION_LOG_PAGES.map((page, pageIndex) => {
  const { signature, date } = getSignatureBoxes(pageIndex, INSPECTOR_TOP);
  return {
    pageIndex,
    signature: toPdfRect(page, toDisplayRect(UPRIGHT_PAGE, signature)),
    date: toPdfRect(page, toDisplayRect(UPRIGHT_PAGE, date)),
  };
});

function drawLogPage(page: FormPage, vehicleNumber: number): void {
  drawCellRow(page, FORM_TOP, 50, [
    ['1. VEHICLE', `Truck ${vehicleNumber}`],
    ['2. UNIT', 'Bravo Company'],
  ]);
  drawTable(
    page,
    130,
    [0, 0.7, 1],
    [
      ['3. ITEM', 'CONDITION'],
      ...['Brakes', 'Lights and signals', 'Tires', 'Fluids', 'Fire extinguisher'].map((item) => [
        item,
        'Serviceable',
      ]),
    ],
  );
  drawCellRow(page, 262, 158, [['4. REMARKS', 'No faults found.']]);
  drawSignatureBlock(page, INSPECTOR_TOP, 'INSPECTOR');
}

/** Four pages stored as a scanner might: `/Rotate` is 90, 180, 270 and 0. It has no form fields. */
export async function createInspectionLog(): Promise<Uint8Array> {
  const uprightForm = await createFormDocument('348');
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const [pageIndex, geometry] of INSPECTION_LOG_PAGES.entries()) {
    const uprightPage = addFormPage(uprightForm, 'VEHICLE INSPECTION LOG');
    drawLogPage(uprightPage, pageIndex + 1);
    // The fonts must be written to the source document before its page is copied.
    await uprightForm.document.flush();

    const { x, y, width, height } = geometry.cropBox;
    const page = document.addPage([width + 2 * x, height + 2 * y]);
    page.setCropBox(x, y, width, height);
    page.setRotation(degrees(geometry.rotation));
    const origin = toPdfRect(geometry, { x: 0, y: UPRIGHT_HEIGHT, width: 0, height: 0 });
    page.drawPage(await document.embedPage(uprightPage.page), {
      x: origin.x,
      y: origin.y,
      rotate: degrees(geometry.rotation),
    });
  }
  return document.save();
}
