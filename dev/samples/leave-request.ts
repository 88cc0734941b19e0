import { AnnotationFlags, PDFHexString, type PDFField } from 'pdf-lib';

import type { PdfRect } from '@/core/pdf/document.type';

import {
  addFormPage,
  createFormDocument,
  drawCell,
  drawSignatureBlock,
  FORM_TOP,
  type FormPage,
  getCellRect,
  getInputRect,
  getSignatureBoxes,
} from './form-drawing';

const EMPLOYEE_TOP = 380;
const SUPERVISOR_TOP = 596;
const BORDERLESS_WIDGET = { borderWidth: 0, borderColor: undefined, backgroundColor: undefined };
const LEAVE_TYPES = ['Annual', 'Sick', 'Unpaid'];
const OFFICES = ['Finance Office', 'Logistics Office', 'Personnel Office', 'Security Office'];

/** The `/TU` label of each field, by field name. */
export const LEAVE_REQUEST_LABELS = {
  name: 'Employee name',
  office: 'Office',
  firstDay: 'First day of leave',
  lastDay: 'Last day of leave',
  employeeNumber: 'Employee number',
  leaveType: 'Type of leave',
  remarks: 'Remarks',
  employeeSignature: 'Employee signature',
  employeeDate: 'Date signed by employee',
  approved: 'Leave approved',
  supervisorSignature: 'Supervisor signature',
  supervisorDate: 'Date signed by supervisor',
};

type FieldName = keyof typeof LEAVE_REQUEST_LABELS;

export const LEAVE_REQUEST_BOXES = {
  employee: getSignatureBoxes(0, EMPLOYEE_TOP),
  supervisor: getSignatureBoxes(0, SUPERVISOR_TOP),
};

function setLabel({ acroField: { dict } }: PDFField, name: FieldName): void {
  dict.set(dict.context.obj('TU'), PDFHexString.fromText(LEAVE_REQUEST_LABELS[name]));
}

/** Returns the rectangle for the cell's field. */
function drawInputCell(page: FormPage, cellRect: PdfRect, caption: string): PdfRect {
  drawCell(page, cellRect, caption);
  return getInputRect(cellRect);
}

/** Returns the rectangle for the button to the left of `caption`. */
function drawButtonCaption({ page }: FormPage, x: number, y: number, caption: string): PdfRect {
  page.drawText(caption, { x: x + 24, y: y + 4, size: 12 });
  return { x, y, width: 16, height: 16 };
}

function addTextField({ document, page }: FormPage, name: FieldName, rect: PdfRect) {
  const field = document.getForm().createTextField(name);
  field.addToPage(page, { ...rect, ...BORDERLESS_WIDGET });
  field.setFontSize(12);
  setLabel(field, name);
  return field;
}

function addSignatureField(
  { document, page }: FormPage,
  name: FieldName,
  rect: PdfRect,
  lockedNames: FieldName[],
): void {
  const fieldRef = document.context.register(
    document.context.obj({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Sig',
      T: PDFHexString.fromText(name),
      TU: PDFHexString.fromText(LEAVE_REQUEST_LABELS[name]),
      F: AnnotationFlags.Print,
      P: page.ref,
      Rect: [rect.x, rect.y, rect.x + rect.width, rect.y + rect.height],
      Lock: document.context.register(
        document.context.obj({
          Type: 'SigFieldLock',
          Action: 'Include',
          Fields: lockedNames.map((lockedName) => PDFHexString.fromText(lockedName)),
        }),
      ),
    }),
  );
  page.node.addAnnot(fieldRef);
  document.getForm().acroForm.addField(fieldRef);
}

function addOfficeDropdown(page: FormPage): void {
  const rect = drawInputCell(page, getCellRect(FORM_TOP, 50, 0.5, 1), '2. OFFICE');
  const field = page.document.getForm().createDropdown('office');
  field.setOptions(OFFICES);
  field.addToPage(page.page, { ...rect, ...BORDERLESS_WIDGET });
  field.setFontSize(12);
  setLabel(field, 'office');
}

function addLeaveTypeGroup(page: FormPage): void {
  const { x, y } = drawInputCell(page, getCellRect(180, 56), '6. TYPE OF LEAVE');
  const field = page.document.getForm().createRadioGroup('leaveType');
  LEAVE_TYPES.forEach((option, index) => {
    field.addOptionToPage(option, page.page, drawButtonCaption(page, x + 6 + index * 178, y + 8, option));
  });
  setLabel(field, 'leaveType');
}

function addEmployeeSection(page: FormPage): void {
  addTextField(
    page,
    'name',
    drawInputCell(page, getCellRect(FORM_TOP, 50, 0, 0.5), '1. NAME'),
  ).enableRequired();
  addOfficeDropdown(page);
  addTextField(page, 'firstDay', drawInputCell(page, getCellRect(130, 50, 0, 1 / 3), '3. FIRST DAY'));
  addTextField(page, 'lastDay', drawInputCell(page, getCellRect(130, 50, 1 / 3, 2 / 3), '4. LAST DAY'));
  const numberRect = drawInputCell(page, getCellRect(130, 50, 2 / 3, 1), '5. EMPLOYEE NUMBER');
  const numberField = addTextField(page, 'employeeNumber', numberRect);
  numberField.setMaxLength(8);
  numberField.enableCombing();
  addLeaveTypeGroup(page);
  addTextField(page, 'remarks', drawInputCell(page, getCellRect(236, 144), '7. REMARKS')).enableMultiline();

  drawSignatureBlock(page, EMPLOYEE_TOP, 'EMPLOYEE');
  addSignatureField(page, 'employeeSignature', LEAVE_REQUEST_BOXES.employee.signature, [
    'name',
    'office',
    'firstDay',
    'lastDay',
    'employeeNumber',
    'leaveType',
    'remarks',
    'employeeDate',
  ]);
  addTextField(page, 'employeeDate', LEAVE_REQUEST_BOXES.employee.date);
}

function addSupervisorSection(page: FormPage): void {
  const { x, y } = drawInputCell(page, getCellRect(540, 56), '8. DECISION');
  const checkbox = page.document.getForm().createCheckBox('approved');
  checkbox.addToPage(
    page.page,
    drawButtonCaption(page, x + 6, y + 8, 'The leave requested above is approved.'),
  );
  setLabel(checkbox, 'approved');

  drawSignatureBlock(page, SUPERVISOR_TOP, 'SUPERVISOR');
  addSignatureField(page, 'supervisorSignature', LEAVE_REQUEST_BOXES.supervisor.signature, [
    'approved',
    'supervisorDate',
  ]);
  addTextField(page, 'supervisorDate', LEAVE_REQUEST_BOXES.supervisor.date);
}

/** One page with form fields of every kind. Each of its two signature fields locks its own section. */
export async function createLeaveRequest(): Promise<Uint8Array> {
  const form = await createFormDocument('71');
  const page = addFormPage(form, 'LEAVE REQUEST');
  addEmployeeSection(page);
  addSupervisorSection(page);
  return form.document.save();
}
