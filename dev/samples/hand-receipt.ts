import {
  addFormPage,
  createFormDocument,
  drawCellRow,
  drawSignatureBlock,
  drawTable,
  FORM_TOP,
  getSignatureBoxes,
  SIGNATURE_BLOCK_HEIGHT,
} from './form-drawing';

const ISSUER_TOP = 486;
const RECIPIENT_TOP = ISSUER_TOP + SIGNATURE_BLOCK_HEIGHT;
const STATEMENT =
  'I have counted and inspected the items listed above. I accept responsibility for them until they are returned or transferred.';

export const HAND_RECEIPT_BOXES = {
  issuer: getSignatureBoxes(0, ISSUER_TOP),
  recipient: getSignatureBoxes(0, RECIPIENT_TOP),
};

/** One page, with no form fields. */
export async function createHandReceipt(): Promise<Uint8Array> {
  const form = await createFormDocument('206');
  const page = addFormPage(form, 'HAND RECEIPT');
  drawCellRow(page, FORM_TOP, 50, [
    ['1. FROM', 'Supply Office'],
    ['2. TO', 'Bravo Company'],
    ['3. RECEIPT NUMBER', 'B-0147'],
  ]);
  drawTable(
    page,
    130,
    [0, 0.24, 0.72, 0.86, 1],
    [
      ['STOCK NUMBER', 'DESCRIPTION', 'UNIT', 'QUANTITY'],
      ['0000-01-100-2041', 'Laptop computer, rugged', 'Each', '6'],
      ['0000-01-100-2058', 'Smart card reader, USB', 'Each', '6'],
      ['0000-01-214-7730', 'Radio, handheld', 'Each', '12'],
      ['0000-01-214-7744', 'Battery charger, six bay', 'Each', '2'],
      ['0000-01-388-0912', 'Generator, 3 kW', 'Each', '1'],
      ['0000-01-402-5566', 'Tent, general purpose', 'Each', '3'],
      ['0000-01-517-3009', 'Tool kit, mechanic', 'Kit', '2'],
      ['0000-01-620-1187', 'First aid kit, vehicle', 'Kit', '8'],
    ],
  );
  drawCellRow(page, 328, 80, [['4. STATEMENT', STATEMENT]]);
  drawCellRow(page, 408, 78, [['5. REMARKS', '']]);
  drawSignatureBlock(page, ISSUER_TOP, 'ISSUED BY');
  drawSignatureBlock(page, RECIPIENT_TOP, 'RECEIVED BY');
  return form.document.save();
}
