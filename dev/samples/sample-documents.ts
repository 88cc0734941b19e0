import { createHandReceipt } from './hand-receipt';
import { createInspectionLog } from './inspection-log';
import { createLeaveRequest } from './leave-request';
import { createSystemAccessRequest } from './system-access-request';
import { createTravelVoucher } from './travel-voucher';

export interface SampleDocument {
  title: string;
  createPdf: () => Promise<Uint8Array>;
}

export const SAMPLE_DOCUMENTS = {
  systemAccessRequest: { title: 'System access request', createPdf: createSystemAccessRequest },
  leaveRequest: { title: 'Leave request', createPdf: createLeaveRequest },
  handReceipt: { title: 'Hand receipt, Bravo Company', createPdf: createHandReceipt },
  travelVoucher: { title: 'Travel voucher, December', createPdf: createTravelVoucher },
  inspectionLog: { title: 'Vehicle inspection log', createPdf: createInspectionLog },
} satisfies Record<string, SampleDocument>;
