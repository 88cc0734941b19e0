import { concatUint8Arrays } from 'uint8array-extras';

import { createMemorySource } from '@/core/byte-source';
import { computeSourceHash } from '@/core/digest';
import { createFlattenedCopy } from '@/core/package/flatten-package';
import type { ManifestSigner } from '@/core/package/manifest.schema';
import { readManifest } from '@/core/package/package-entries';
import type {
  LayoutField,
  PrepareRequest,
  SignerInput,
  WriterDependencies,
} from '@/core/package/package.type';
import { appendPrepareRevision } from '@/core/package/prepare-package';
import { createSignerRevisions } from '@/core/package/sign-package';
import type { VectorMark } from '@/core/pdf/document.type';
import { openPdf } from '@/core/pdf/reader/pdf-file';
import type { SigningKey } from '@/core/pki/signing-key.type';
import { createSoftwareSigningKey } from '@/core/pki/software-key';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { readNodeFont } from '@/dev/fakes/node-fonts';
import { issueTestCredential, type TestCredentialOptions } from '@/dev/fakes/test-pki';
import { createSystemAccessRequest } from '@/dev/samples/system-access-request';

export const TEST_PACKAGE_ID = '00000000-0000-4000-8000-100000000000';
export const TEST_SIGNING_TIME = new Date('2027-01-09T12:00:00Z');

export const TEST_MARK: VectorMark = {
  width: 300,
  height: 90,
  pathData:
    'M0 80 C30 10 50 -10 55 15 C60 50 55 90 70 70 Q90 30 110 60 Q125 90 145 50 Q165 0 170 40 Q175 95 205 60 Q230 35 245 62 L300 50',
  strokeWidth: 4,
};

export const writerDependencies: WriterDependencies = {
  crypto: nodeCrypto,
  loadUnicodeFont: () => readNodeFont('sourceSans'),
};

/** Returns the signer at the 1-based position `order`. */
export function getTestSigner(order: number): ManifestSigner {
  const id = `00000000-0000-4000-8000-${String(order).padStart(12, '0')}`;
  return { id, order, name: `Signer ${order}`, email: `signer${order}@example.gov` };
}

export async function createTestKey(options: TestCredentialOptions = {}): Promise<SigningKey> {
  return createSoftwareSigningKey(nodeCrypto, await issueTestCredential(nodeCrypto, options));
}

/** Returns a new field on page 1, named like `signature1` or `text2`. Only signatures are required. */
export function createLayoutField(
  type: LayoutField['type'],
  order: number,
  overrides: Partial<LayoutField> = {},
): LayoutField {
  const rect = { x: type === 'signature' ? 60 : 300, y: 10 + 40 * order, width: 200, height: 30 };
  return {
    name: `${type}${order}`,
    type,
    label: `${type} ${order}`,
    required: type === 'signature',
    signerId: getTestSigner(order).id,
    placement: { pageIndex: 0, rect },
    value: '',
    ...overrides,
  };
}

export interface PackageOptions extends Partial<Pick<PrepareRequest, 'packageId' | 'title' | 'fields'>> {
  /** Defaults to a 2-page PDF without fields. */
  original?: Uint8Array;
  /** Defaults to 1. Without `fields`, signer N gets `signatureN` and `textN`. */
  signerCount?: number;
}

export function createPrepareRequest(originalHash: string, options: PackageOptions = {}): PrepareRequest {
  const { signerCount = 1, packageId = TEST_PACKAGE_ID, title = 'Test package' } = options;
  const signers = Array.from({ length: signerCount }, (_, index) => getTestSigner(index + 1));
  const fields =
    options.fields ??
    signers.flatMap(({ order }) => [createLayoutField('signature', order), createLayoutField('text', order)]);
  const owner = { name: 'Package Owner', email: 'owner@example.gov' };
  return { packageId, title, owner, originalHash, preparedAt: TEST_SIGNING_TIME, signers, fields };
}

export async function buildPreparedPackage(options: PackageOptions = {}): Promise<Uint8Array> {
  const original = options.original ?? (await createSystemAccessRequest());
  const source = createMemorySource(original);
  const request = createPrepareRequest(computeSourceHash(nodeCrypto, source), options);
  const preparedSource = await appendPrepareRevision(writerDependencies, source, request);
  return preparedSource.readRange(0, preparedSource.size);
}

/** Returns input that puts `TEST_MARK` in each of the signer's signature and initials fields. */
export function createSignerInput(
  packageBytes: Uint8Array,
  order: number,
  overrides: Partial<SignerInput> = {},
): SignerInput {
  const signerId = getTestSigner(order).id;
  const manifest = readManifest(openPdf(nodeCrypto, createMemorySource(packageBytes)).latestRevision);
  const markFields = (manifest?.fields ?? []).filter(
    (field) => field.signerId === signerId && ['signature', 'initials'].includes(field.type),
  );
  const marks = Object.fromEntries(markFields.map(({ name }) => [name, TEST_MARK]));
  return { signerId, values: {}, marks, signingTime: TEST_SIGNING_TIME, ...overrides };
}

/** Returns `packageBytes` followed by the revisions of the signer at position `order`. */
export async function appendSignature(
  packageBytes: Uint8Array,
  order: number,
  { key, ...overrides }: Partial<SignerInput> & { key?: SigningKey } = {},
): Promise<Uint8Array> {
  const input = createSignerInput(packageBytes, order, overrides);
  const source = createMemorySource(packageBytes);
  const revisions = await createSignerRevisions(
    writerDependencies,
    source,
    input,
    key ?? (await createTestKey()),
  );
  return concatUint8Arrays([packageBytes, revisions]);
}

/** Signs for the first `signedCount` signers, by default all. Signer N fills `textN`, if any, with `Value N`. */
export async function buildSignedPackage(
  options: PackageOptions & { signedCount?: number } = {},
): Promise<Uint8Array> {
  const { signerCount = 1, signedCount = signerCount } = options;
  let packageBytes = await buildPreparedPackage(options);
  for (let order = 1; order <= signedCount; order++) {
    packageBytes = await appendSignature(packageBytes, order, {
      values: { [`text${order}`]: `Value ${order}` },
    });
  }
  return packageBytes;
}

export function flattenBytes(bytes: Uint8Array): Promise<Uint8Array> {
  return createFlattenedCopy(writerDependencies, createMemorySource(bytes));
}
