import { subMinutes } from 'date-fns/subMinutes';

import { createSoftwareSigningKey } from '@/core/pki/software-key';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { issueTestCredential, type TestCredentialOptions } from '@/dev/fakes/test-pki';
import { HAND_RECEIPT_BOXES } from '@/dev/samples/hand-receipt';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { TRAVEL_VOUCHER_BOXES } from '@/dev/samples/travel-voucher';
import type { AccountContext } from '@/services/account-context';
import { createSignerRecord, saveDraftLayout } from '@/services/packages/draft-layout';
import { finalizeLayout } from '@/services/packages/finalize-layout';
import { importBytes } from '@/services/packages/import-document';
import { findNextSigner } from '@/services/packages/package-status';
import { declinePackage, signPackage } from '@/services/packages/sign-package';
import { recordEvent } from '@/services/packages/update-package';
import type { Person } from '@/services/prepare/signer-editing';
import type { SignerRecord } from '@/types/package.type';

import { buildField } from './layout-builders';
import { editPdfText } from './raw-pdf';
import { seedTestRoot } from './seed-identities';
import { createTypedSignature, REQUESTER, SECURITY_MANAGER } from './seed-signing';
import { readPackageBytes, receiveBytes } from './stored-packages';
import { createTestAccount } from './test-account';

export const APPROVER: Person = { name: 'Linh Nguyễn', email: 'linh.n@example.gov' };

const MINUTES_PER_DAY = 24 * 60;
const STEP_MINUTES = 7;

const SIGNATURE_BOXES = {
  systemAccessRequest: Object.values(SYSTEM_ACCESS_REQUEST_BOXES),
  handReceipt: Object.values(HAND_RECEIPT_BOXES),
  travelVoucher: Object.values(TRAVEL_VOUCHER_BOXES),
};

export interface SamplePackageOptions {
  sampleName?: keyof typeof SIGNATURE_BOXES;
  title?: string;
  /** In signing order. `me` is the user of the account that is being seeded. */
  signers: (Person | 'me')[];
  /** One entry for each signer who has signed. `{}` gives a CA-issued certificate in the signer's name. */
  signatures?: TestCredentialOptions[];
  /** The next signer declines. */
  declineReason?: string;
  ageMinutes?: number;
}

function withEarlierClock(account: AccountContext, minuteCount: number): AccountContext {
  return { ...account, clock: createFakeClock(subMinutes(account.clock.getCurrentTime(), minuteCount)) };
}

function getNextSigner({ stores }: AccountContext, packageId: string): SignerRecord {
  const signer = findNextSigner(stores.packages.getRecord(packageId));
  if (!signer) throw new Error(`Package ${packageId} has no pending signer`);
  return signer;
}

async function storeSampleDraft(
  account: AccountContext,
  { sampleName = 'systemAccessRequest', title }: SamplePackageOptions,
  people: Person[],
): Promise<string> {
  const sample = SAMPLE_DOCUMENTS[sampleName];
  const { packageId } = await importBytes(account, {
    bytes: await sample.createPdf(),
    title: title ?? sample.title,
  });
  const signers = people.map((person, index) => createSignerRecord(account.generateId(), person, index + 1));
  const fields = SIGNATURE_BOXES[sampleName].slice(0, signers.length).flatMap((boxes, index) =>
    (['signature', 'date'] as const).map((type) =>
      buildField(`cachet-${type}-${index + 1}`, {
        type,
        signerId: signers[index]?.id,
        label: type === 'date' ? 'Date signed' : 'Signature',
        required: true,
        isNew: true,
        widgets: [{ pageIndex: boxes.pageIndex, rect: boxes[type], onValue: null }],
      }),
    ),
  );
  await saveDraftLayout(account, packageId, { signers, fields });
  return packageId;
}

/** Signs a sample package as its next signer, with their typed name as the mark. */
export async function signSamplePackage(
  account: AccountContext,
  packageId: string,
  credentialOptions: TestCredentialOptions = {},
): Promise<void> {
  const { id, name, email, order } = getNextSigner(account, packageId);
  const credential = await issueTestCredential(account.crypto, {
    commonName: name,
    email,
    ...credentialOptions,
  });
  await signPackage(account, {
    packageId,
    fileHash: account.stores.packages.getRecord(packageId).fileHash,
    signerId: id,
    values: {},
    marks: { [`cachet-signature-${order}`]: (await createTypedSignature(account, name)).mark },
    method: 'tap',
    identityId: null,
    key: createSoftwareSigningKey(account.crypto, credential),
  });
}

/** Prepares and signs a package on this device, a few minutes per step. Returns its id. */
export async function seedOwnPackage(
  account: AccountContext,
  options: SamplePackageOptions,
  { displayName: name, email } = account.getUser(),
): Promise<string> {
  const { signatures = [], declineReason: reason, ageMinutes = 0 } = options;
  const getStepAccount = (stepIndex: number) =>
    withEarlierClock(account, ageMinutes + (signatures.length - stepIndex) * STEP_MINUTES);
  const people = options.signers.map((person) => (person === 'me' ? { name, email } : person));

  const packageId = await storeSampleDraft(getStepAccount(-1), options, people);
  await finalizeLayout(getStepAccount(0), packageId);
  for (const [index, credentialOptions] of signatures.entries()) {
    await signSamplePackage(getStepAccount(index + 1), packageId, credentialOptions);
  }
  if (reason !== undefined) {
    const signerId = getNextSigner(account, packageId).id;
    await declinePackage(withEarlierClock(account, ageMinutes), { packageId, signerId, reason });
  }
  return packageId;
}

/** Returns the file of a package that `REQUESTER` prepared on another device. */
export async function buildSamplePackage(
  account: AccountContext,
  options: SamplePackageOptions,
): Promise<Uint8Array> {
  const sender = await createTestAccount();
  sender.clock.setTime(subMinutes(account.clock.getCurrentTime(), STEP_MINUTES));
  return readPackageBytes(sender, await seedOwnPackage(sender, options, account.getUser()));
}

export async function seedReceivedPackage(
  account: AccountContext,
  options: SamplePackageOptions,
): Promise<string> {
  const bytes = await buildSamplePackage(account, options);
  return (await receiveBytes(withEarlierClock(account, options.ageMinutes ?? 0), bytes)).packageId;
}

/** Stores a signed package, then receives a copy that its second signer signed on another device. */
export async function seedDivergedCopy(
  account: AccountContext,
): Promise<{ storedId: string; copyId: string }> {
  const bytes = await buildSamplePackage(account, {
    signers: [REQUESTER, SECURITY_MANAGER, 'me'],
    signatures: [{}],
  });
  const { packageId: storedId } = await receiveBytes(account, bytes);
  await signSamplePackage(account, storedId);

  const otherDevice = await createTestAccount();
  const { packageId: otherId } = await receiveBytes(otherDevice, bytes);
  await signSamplePackage(otherDevice, otherId, { keyType: 'p256' });
  const { packageId: copyId } = await receiveBytes(account, readPackageBytes(otherDevice, otherId));
  return { storedId, copyId };
}

/** Stores one package for each of the Library's filters, and trusts their root. Returns their ids. */
export async function seedLibrary(account: AccountContext) {
  await seedTestRoot(account);
  const { packageId: draft } = await importBytes(withEarlierClock(account, 4 * MINUTES_PER_DAY), {
    bytes: await SAMPLE_DOCUMENTS.leaveRequest.createPdf(),
    title: 'Leave request',
  });
  const completed = await seedReceivedPackage(account, {
    sampleName: 'travelVoucher',
    title: 'Travel voucher, December',
    signers: [REQUESTER, APPROVER],
    signatures: [{ commonName: 'KIM.ALEX.J.1234567890' }, {}],
    ageMinutes: MINUTES_PER_DAY,
  });
  const sent = await seedOwnPackage(account, {
    sampleName: 'handReceipt',
    title: 'Hand receipt, Bravo Company',
    signers: ['me', SECURITY_MANAGER],
    signatures: [{}],
    ageMinutes: 130,
  });
  await recordEvent(
    withEarlierClock(account, 125),
    sent,
    { kind: 'sent', recipients: [SECURITY_MANAGER.email] },
    account.stores.packages.getRecord(sent).fileHash,
  );
  const awaitingMe = await seedReceivedPackage(account, {
    title: 'System access request',
    signers: [REQUESTER, 'me', SECURITY_MANAGER],
    signatures: [{ commonName: 'KIM.ALEX.J.1234567890' }],
    ageMinutes: 12,
  });
  return { draft, completed, sent, awaitingMe };
}

/** Returns a completed package after one byte, the header's minor version, was edited in another program. */
export async function buildTamperedPackage(account: AccountContext): Promise<Uint8Array> {
  const bytes = await buildSamplePackage(account, {
    sampleName: 'travelVoucher',
    title: 'Travel voucher, November',
    signers: [REQUESTER, 'me'],
    signatures: [{}, {}],
  });
  return editPdfText(bytes, (text) => text.replace('%PDF-1.7', '%PDF-1.6'));
}
