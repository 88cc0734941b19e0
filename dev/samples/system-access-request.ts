import {
  addFormPage,
  createFormDocument,
  drawCellRow,
  drawHeading,
  drawSignatureBlock,
  drawTable,
  FORM_TOP,
  type FormPage,
  getSignatureBoxes,
  HEADING_HEIGHT,
  SIGNATURE_BLOCK_HEIGHT,
} from './form-drawing';

const REQUESTER_TOP = 370;
const SUPERVISOR_TOP = REQUESTER_TOP + SIGNATURE_BLOCK_HEIGHT;
const SECURITY_MANAGER_TOP = SUPERVISOR_TOP + SIGNATURE_BLOCK_HEIGHT;

const RULES_OF_BEHAVIOR = [
  'a. I will use the system for official duties only.',
  'b. I will keep my card with me and tell nobody my PIN.',
  'c. I will lock my workstation whenever I leave it.',
  'd. I will not copy records to personal devices or accounts.',
  'e. I will report a suspected incident to the security manager within one hour.',
  'f. I will tell my supervisor when I no longer need this access.',
].join('\n');

export const SYSTEM_ACCESS_REQUEST_BOXES = {
  requester: getSignatureBoxes(0, REQUESTER_TOP),
  supervisor: getSignatureBoxes(0, SUPERVISOR_TOP),
  securityManager: getSignatureBoxes(0, SECURITY_MANAGER_TOP),
};

function drawRequestPage(page: FormPage): void {
  drawCellRow(page, FORM_TOP, 50, [
    ['1. NAME', 'Reyes, Dana M.'],
    ['2. ORGANIZATION', 'Logistics Office'],
  ]);
  drawCellRow(page, 130, 50, [
    ['3. EMAIL', 'dana.reyes@example.gov'],
    ['4. SYSTEM', 'Property records'],
  ]);
  drawCellRow(page, 180, 190, [['5. JUSTIFICATION', 'Access is needed to keep unit property records.']]);
  drawSignatureBlock(page, REQUESTER_TOP, 'PART 1. REQUESTER');
  drawSignatureBlock(page, SUPERVISOR_TOP, 'PART 2. SUPERVISOR');
  drawSignatureBlock(page, SECURITY_MANAGER_TOP, 'PART 3. SECURITY MANAGER');
}

function drawAgreementPage(page: FormPage): void {
  drawHeading(page, FORM_TOP, 'PART 4. USER AGREEMENT');
  drawCellRow(page, FORM_TOP + HEADING_HEIGHT, 158, [['6. RULES OF BEHAVIOR', RULES_OF_BEHAVIOR]]);
  drawTable(
    page,
    260,
    [0, 0.56, 0.78, 1],
    [
      ['7. REQUIRED TRAINING', 'COMPLETED', 'DUE AGAIN'],
      ['Cybersecurity awareness', '2026-10-14', '2027-10-14'],
      ['Handling personal information', '2026-11-02', '2027-11-02'],
      ['Property accountability', '2026-12-08', '2028-12-08'],
    ],
  );
  drawCellRow(page, 348, 300, [['8. REMARKS', '']]);
  drawCellRow(page, 648, 70, [
    ['9. OFFICE PHONE', ''],
    ['10. ACCOUNT NAME', ''],
    ['11. INITIALS', ''],
  ]);
}

/** Two pages, with no form fields. */
export async function createSystemAccessRequest(): Promise<Uint8Array> {
  const form = await createFormDocument('101');
  drawRequestPage(addFormPage(form, 'SYSTEM ACCESS REQUEST'));
  drawAgreementPage(addFormPage(form, 'SYSTEM ACCESS REQUEST (CONTINUED)'));
  return form.document.save();
}
