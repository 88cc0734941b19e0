import type { SigningKey } from '@/core/pki/signing-key.type';
import { createSystemAccessRequest } from '@/dev/samples/system-access-request';
import type { AccountContext } from '@/services/account-context';
import { createSignerRecord, saveDraftLayout } from '@/services/packages/draft-layout';
import { importBytes } from '@/services/packages/import-document';
import { loadPackageContent } from '@/services/packages/package-content';
import { findNextSigner } from '@/services/packages/package-status';
import { type SigningRequest, signPackage } from '@/services/packages/sign-package';
import { recordEvent } from '@/services/packages/update-package';
import type { FieldRecord } from '@/types/package-content.type';
import type { PackageRecord, SignerRecord } from '@/types/package.type';

import { buildField } from './layout-builders';
import { createTestKey, TEST_MARK } from './package-builder';
import { createTestUser, type TestAccount } from './test-account';

function createSignatureField(signer: SignerRecord): FieldRecord {
  const rect = { x: 72, y: 380 - 90 * signer.order, width: 220, height: 40 };
  return buildField(`cachet-${signer.id}`, {
    signerId: signer.id,
    type: 'signature',
    label: 'Signature',
    required: true,
    isNew: true,
    widgets: [{ pageIndex: 0, rect, onValue: null }],
  });
}

/** Gives a draft one signer per name, each with one signature field. */
export async function addSigners(
  account: AccountContext,
  packageId: string,
  signerNames: string[],
): Promise<void> {
  const signers = signerNames.map((name, index) =>
    createSignerRecord(account.generateId(), { name, email: createTestUser(name).email }, index + 1),
  );
  const { fields } = await loadPackageContent(account, packageId);
  await saveDraftLayout(account, packageId, {
    signers,
    fields: [...fields, ...signers.map(createSignatureField)],
  });
}

/** Imports the two-page sample form and makes it ready to sign. Returns the package id. */
export async function storeDraft(account: AccountContext, signerNames = ['Alex Kim']): Promise<string> {
  const bytes = await createSystemAccessRequest();
  const { packageId } = await importBytes(account, { bytes, title: 'System access request' });
  await addSigners(account, packageId, signerNames);
  return packageId;
}

export function getNextSigner({ stores }: AccountContext, packageId: string): SignerRecord {
  const signer = findNextSigner(stores.packages.getRecord(packageId));
  if (!signer) throw new Error(`Package ${packageId} has no pending signer`);
  return signer;
}

/** Returns the next signer's request. The default key has a CA-issued certificate in that signer's name. */
export async function createSigningRequest(
  account: AccountContext,
  packageId: string,
  key?: SigningKey,
): Promise<SigningRequest> {
  const signer = getNextSigner(account, packageId);
  const { fields, fileHash } = await loadPackageContent(account, packageId);
  const signatureFields = fields.filter(
    ({ signerId, type }) => signerId === signer.id && type === 'signature',
  );
  return {
    packageId,
    fileHash,
    signerId: signer.id,
    values: {},
    marks: Object.fromEntries(signatureFields.map(({ name }) => [name, TEST_MARK])),
    method: 'drawn',
    identityId: null,
    key: key ?? (await createTestKey({ commonName: signer.name })),
  };
}

export async function signAsNextSigner(
  account: AccountContext,
  packageId: string,
  key?: SigningKey,
): Promise<PackageRecord> {
  return signPackage(account, await createSigningRequest(account, packageId, key));
}

/** Records that the package's current version was sent. */
export async function recordSentEvent(
  account: AccountContext,
  packageId: string,
  recipients: string[],
): Promise<void> {
  const { fileHash } = account.stores.packages.getRecord(packageId);
  await recordEvent(account, packageId, { kind: 'sent', recipients }, fileHash);
}

export function readPackageBytes({ fileSystem, stores }: TestAccount, packageId: string): Uint8Array {
  return fileSystem.readUri(fileSystem.getUri(stores.packages.getRecord(packageId).pdfPath));
}

export function receiveBytes(account: AccountContext, bytes: Uint8Array) {
  return importBytes(account, { bytes, title: 'Attachment' });
}
