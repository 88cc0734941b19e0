import { createLeaveRequest } from '@/dev/samples/leave-request';
import { createSystemAccessRequest, SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import type { AccountContext } from '@/services/account-context';
import { createTypedHandwriting, saveHandwriting } from '@/services/appearance/save-handwriting';
import { createSignerRecord, saveDraftLayout } from '@/services/packages/draft-layout';
import { importBytes } from '@/services/packages/import-document';
import { loadPackageContent } from '@/services/packages/package-content';
import { signPackage } from '@/services/packages/sign-package';
import { assignField } from '@/services/prepare/field-assignment';
import type { Person } from '@/services/prepare/signer-editing';
import type { FieldRecord } from '@/types/package-content.type';
import type { SignerRecord } from '@/types/package.type';
import type { Handwriting } from '@/types/signature-appearance.type';

import { buildField } from './layout-builders';
import { createSigningRequest, readPackageBytes, receiveBytes } from './stored-packages';
import { createTestAccount } from './test-account';

export const REQUESTER: Person = { name: 'Alex Kim', email: 'alex.kim@example.gov' };
export const SECURITY_MANAGER: Person = { name: 'Marcus Okafor', email: 'marcus.okafor@example.gov' };

const SIGNATURE_BLOCKS = [
  { label: 'Requester signature', boxes: SYSTEM_ACCESS_REQUEST_BOXES.requester },
  { label: 'Supervisor signature', boxes: SYSTEM_ACCESS_REQUEST_BOXES.supervisor },
  { label: 'Security manager signature', boxes: SYSTEM_ACCESS_REQUEST_BOXES.securityManager },
];

interface AccessRequestOptions {
  title?: string;
  /** In signing order, at most three. `me` is the account's user. */
  signers?: (Person | 'me')[];
  /** Changes the field beside the user's signature, which is a Date signed field by default. */
  ownSecondField?: Partial<FieldRecord>;
}

export async function createTypedSignature(account: AccountContext, name: string): Promise<Handwriting> {
  const handwriting = await createTypedHandwriting(account, name, 'greatVibes');
  if (!handwriting) throw new Error(`name "${name}" has characters that the font lacks`);
  return handwriting;
}

/** Saves the user's name as a typed signature, with initials. */
export async function seedAppearance(account: AccountContext): Promise<Handwriting> {
  const signature = await createTypedSignature(account, account.getUser().displayName);
  await saveHandwriting(account, 'signature', signature);
  return signature;
}

function buildSignatureBlock(
  { id, order }: SignerRecord,
  secondField: Partial<FieldRecord> = {},
): FieldRecord[] {
  const block = SIGNATURE_BLOCKS[order - 1];
  if (!block) throw new RangeError(`order ${order} is outside 1..${SIGNATURE_BLOCKS.length}`);
  const { label, boxes } = block;
  return (['signature', 'date'] as const).map((type) =>
    buildField(`cachet-${type}-${order}`, {
      type,
      signerId: id,
      required: true,
      isNew: true,
      widgets: [{ pageIndex: boxes.pageIndex, rect: boxes[type], onValue: null }],
      ...(type === 'signature' ? { label } : { label: 'Date signed', ...secondField }),
    }),
  );
}

/** Stores the sample access request as a draft, with a signature block for each signer. Returns its id. */
export async function seedAccessRequest(
  account: AccountContext,
  { title = 'System access request', signers = ['me'], ownSecondField }: AccessRequestOptions = {},
  { displayName: name, email } = account.getUser(),
): Promise<string> {
  const { packageId } = await importBytes(account, { bytes: await createSystemAccessRequest(), title });
  const signerRecords = signers.map((person, index) =>
    createSignerRecord(account.generateId(), person === 'me' ? { name, email } : person, index + 1),
  );
  const fields = signerRecords.flatMap((signer) =>
    buildSignatureBlock(signer, signer.email === email ? ownSecondField : {}),
  );
  await saveDraftLayout(account, packageId, { signers: signerRecords, fields });
  return packageId;
}

/** Receives an access request that `REQUESTER` prepared and signed on another device. `signers` follow them. */
export async function seedReceivedRequest(
  account: AccountContext,
  { signers = ['me'], ...options }: AccessRequestOptions = {},
): Promise<string> {
  const sender = await createTestAccount();
  const sentId = await seedAccessRequest(
    sender,
    { ...options, signers: [REQUESTER, ...signers] },
    account.getUser(),
  );
  const { mark } = await createTypedSignature(sender, REQUESTER.name);
  await signPackage(sender, {
    ...(await createSigningRequest(sender, sentId)),
    marks: { 'cachet-signature-1': mark },
  });
  return (await receiveBytes(account, readPackageBytes(sender, sentId))).packageId;
}

/** Stores the sample leave request, which has its own fields, with the employee's section assigned to the user. */
export async function seedLeaveRequest(account: AccountContext): Promise<string> {
  const { packageId } = await importBytes(account, {
    bytes: await createLeaveRequest(),
    title: 'Leave request',
  });
  const { signers } = account.stores.packages.getRecord(packageId);
  const { fields } = await loadPackageContent(account, packageId);
  await saveDraftLayout(
    account,
    packageId,
    assignField({ signers, fields }, 'employeeSignature', signers[0]?.id ?? null),
  );
  return packageId;
}
