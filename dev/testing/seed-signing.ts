import type { TestCredentialOptions } from '@/dev/fakes/test-pki';
import { createLeaveRequest } from '@/dev/samples/leave-request';
import type { AccountContext } from '@/services/account-context';
import { createTypedHandwriting, saveHandwriting } from '@/services/appearance/save-handwriting';
import { saveDraftLayout } from '@/services/packages/draft-layout';
import { importBytes } from '@/services/packages/import-document';
import { loadPackageContent } from '@/services/packages/package-content';
import { signPackage } from '@/services/packages/sign-package';
import { assignField } from '@/services/prepare/field-assignment';
import type { Person } from '@/services/prepare/signer-editing';
import type { FieldRecord } from '@/types/package-content.type';
import type { Handwriting } from '@/types/signature-appearance.type';

import { createTestKey } from './package-builder';
import { seedSampleDraft } from './seed-drafts';
import { createSigningRequest, getNextSigner, readPackageBytes, receiveBytes } from './stored-packages';
import { createTestAccount } from './test-account';

export const REQUESTER: Person = { name: 'Alex Kim', email: 'alex.kim@example.gov' };
export const SECURITY_MANAGER: Person = { name: 'Marcus Okafor', email: 'marcus.okafor@example.gov' };

const SIGNATURE_LABELS = ['Requester signature', 'Supervisor signature', 'Security manager signature'];

interface AccessRequestOptions {
  title?: string;
  /** In signing order, at most three. `me` is the account's user. */
  signers?: (Person | 'me')[];
  /** Changes the field beside the user's signature, which is a Date signed field by default. */
  ownSecondField?: Partial<FieldRecord>;
}

async function createTypedSignature(account: AccountContext, name: string): Promise<Handwriting> {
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

/** Stores the sample access request as a draft, with a signature block for each signer. Returns its id. */
export function seedAccessRequest(
  account: AccountContext,
  { title, signers = ['me'], ownSecondField = {} }: AccessRequestOptions = {},
  user = account.getUser(),
): Promise<string> {
  function getFieldOverrides(type: FieldRecord['type'], signerIndex: number): Partial<FieldRecord> {
    if (type === 'signature') return { label: SIGNATURE_LABELS[signerIndex] };
    return signers[signerIndex] === 'me' ? ownSecondField : {};
  }
  return seedSampleDraft(account, { title, signers, getFieldOverrides }, user);
}

/** Signs a sample package as its next signer, with their typed name as the mark. */
export async function signSamplePackage(
  account: AccountContext,
  packageId: string,
  credentialOptions: TestCredentialOptions = {},
): Promise<void> {
  const { name, email, order } = getNextSigner(account, packageId);
  const key = await createTestKey({ commonName: name, email, ...credentialOptions });
  await signPackage(account, {
    ...(await createSigningRequest(account, packageId, key)),
    marks: { [`cachet-signature-${order}`]: (await createTypedSignature(account, name)).mark },
    method: 'tap',
  });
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
  await signSamplePackage(sender, sentId);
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
