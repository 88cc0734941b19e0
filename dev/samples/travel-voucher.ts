import {
  addFormPage,
  createFormDocument,
  drawCellRow,
  drawSignatureBlock,
  drawTable,
  FORM_TOP,
  type FormPage,
  getSignatureBoxes,
  SIGNATURE_BLOCK_HEIGHT,
} from './form-drawing';

const TRAVELER_TOP = 170;
const APPROVER_TOP = TRAVELER_TOP + SIGNATURE_BLOCK_HEIGHT;
const CERTIFICATION =
  'The expenses on this voucher were incurred on official travel, and I have not been repaid for them from any other source.';

export const TRAVEL_VOUCHER_BOXES = {
  traveler: getSignatureBoxes(1, TRAVELER_TOP),
  approver: getSignatureBoxes(1, APPROVER_TOP),
};

function drawExpensePage(page: FormPage): void {
  drawCellRow(page, FORM_TOP, 50, [
    ['1. TRAVELER', 'Kim, Alex J.'],
    ['2. ORDER NUMBER', 'T-26-1182'],
  ]);
  drawCellRow(page, 130, 50, [['3. PURPOSE', 'Annual inventory at the regional depot']]);
  drawTable(
    page,
    180,
    [0, 0.2, 0.5, 0.8, 1],
    [
      ['4. DATE', 'FROM', 'TO', 'MODE'],
      ['2026-12-07', 'Richmond, VA', 'Denver, CO', 'Air'],
      ['2026-12-07', 'Denver, CO', 'Pueblo, CO', 'Rental car'],
      ['2026-12-11', 'Pueblo, CO', 'Denver, CO', 'Rental car'],
      ['2026-12-11', 'Denver, CO', 'Richmond, VA', 'Air'],
    ],
  );
  drawTable(
    page,
    290,
    [0, 0.8, 1],
    [
      ['5. EXPENSE', 'AMOUNT'],
      ['Airfare', '$486.20'],
      ['Lodging, 4 nights', '$440.00'],
      ['Meals and incidentals', '$306.00'],
      ['Rental car and fuel', '$271.45'],
      ['Airport parking', '$60.00'],
      ['Total claimed', '$1,563.65'],
    ],
  );
  drawCellRow(page, 444, 274, [['6. REMARKS', 'Receipts are on file with the travel office.']]);
}

/** Two pages, with no form fields. The signature blocks are on the second. */
export async function createTravelVoucher(): Promise<Uint8Array> {
  const form = await createFormDocument('135');
  drawExpensePage(addFormPage(form, 'TRAVEL VOUCHER'));
  const page = addFormPage(form, 'TRAVEL VOUCHER (CONTINUED)');
  drawCellRow(page, FORM_TOP, 90, [['7. CERTIFICATION', CERTIFICATION]]);
  drawSignatureBlock(page, TRAVELER_TOP, 'TRAVELER');
  drawSignatureBlock(page, APPROVER_TOP, 'APPROVING OFFICIAL');
  return form.document.save();
}
