import { HAND_RECEIPT_BOXES } from '@/dev/samples/hand-receipt';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { TRAVEL_VOUCHER_BOXES } from '@/dev/samples/travel-voucher';
import type { AccountContext } from '@/services/account-context';
import { createSignerRecord, saveDraftLayout } from '@/services/packages/draft-layout';
import { importBytes } from '@/services/packages/import-document';
import type { Person } from '@/services/prepare/signer-editing';
import type { FieldRecord } from '@/types/package-content.type';

import { buildField } from './layout-builders';

const SIGNATURE_BOXES = {
  systemAccessRequest: Object.values(SYSTEM_ACCESS_REQUEST_BOXES),
  handReceipt: Object.values(HAND_RECEIPT_BOXES),
  travelVoucher: Object.values(TRAVEL_VOUCHER_BOXES),
};

export interface SampleDraftOptions {
  sampleName?: keyof typeof SIGNATURE_BOXES;
  title?: string;
  /** In signing order. `me` is the user of the account that is being seeded. */
  signers: (Person | 'me')[];
  getFieldOverrides?: (type: 'signature' | 'date', signerIndex: number) => Partial<FieldRecord>;
}

/** Stores a sample document with a signature and a date field for each signer. Returns the package id. */
export async function seedSampleDraft(
  account: AccountContext,
  options: SampleDraftOptions,
  { displayName: name, email } = account.getUser(),
): Promise<string> {
  const { sampleName = 'systemAccessRequest', title, getFieldOverrides } = options;
  const sample = SAMPLE_DOCUMENTS[sampleName];
  const { packageId } = await importBytes(account, {
    bytes: await sample.createPdf(),
    title: title ?? sample.title,
  });
  const signers = options.signers.map((person, index) =>
    createSignerRecord(account.generateId(), person === 'me' ? { name, email } : person, index + 1),
  );
  const fields = SIGNATURE_BOXES[sampleName].slice(0, signers.length).flatMap((boxes, signerIndex) =>
    (['signature', 'date'] as const).map((type) =>
      buildField(`cachet-${type}-${signerIndex + 1}`, {
        type,
        signerId: signers[signerIndex]?.id,
        label: type === 'date' ? 'Date signed' : 'Signature',
        required: true,
        isNew: true,
        widgets: [{ pageIndex: boxes.pageIndex, rect: boxes[type], onValue: null }],
        ...getFieldOverrides?.(type, signerIndex),
      }),
    ),
  );
  await saveDraftLayout(account, packageId, { signers, fields });
  return packageId;
}
