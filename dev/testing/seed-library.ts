import { minutesInDay } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';

import { createFakeClock } from '@/dev/fakes/fake-clock';
import type { TestCredentialOptions } from '@/dev/fakes/test-pki';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import type { AccountContext } from '@/services/account-context';
import { finalizeLayout } from '@/services/packages/finalize-layout';
import { importBytes } from '@/services/packages/import-document';
import { declinePackage } from '@/services/packages/sign-package';
import type { Person } from '@/services/prepare/signer-editing';

import { editPdfText } from './raw-pdf';
import { type SampleDraftOptions, seedSampleDraft } from './seed-drafts';
import { seedTestRoot } from './seed-identities';
import { REQUESTER, SECURITY_MANAGER, signSamplePackage } from './seed-signing';
import { getNextSigner, readPackageBytes, receiveBytes, recordSentEvent } from './stored-packages';
import { createTestAccount } from './test-account';

export const APPROVER: Person = { name: 'Linh Nguyễn', email: 'linh.n@example.gov' };

const STEP_MINUTES = 7;

export interface SamplePackageOptions extends SampleDraftOptions {
  /** One entry for each signer who has signed. `{}` gives a CA-issued certificate in the signer's name. */
  signatures?: TestCredentialOptions[];
  /** The next signer declines. */
  declineReason?: string;
  ageMinutes?: number;
}

function withEarlierClock(account: AccountContext, minuteCount: number): AccountContext {
  return { ...account, clock: createFakeClock(subMinutes(account.clock.getCurrentTime(), minuteCount)) };
}

/** Prepares and signs a package on this device, a few minutes per step. Returns its id. */
export async function seedOwnPackage(
  account: AccountContext,
  options: SamplePackageOptions,
  user = account.getUser(),
): Promise<string> {
  const { signatures = [], declineReason: reason, ageMinutes = 0 } = options;
  const getStepAccount = (stepIndex: number) =>
    withEarlierClock(account, ageMinutes + (signatures.length - stepIndex) * STEP_MINUTES);

  const packageId = await seedSampleDraft(getStepAccount(-1), options, user);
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
  const { packageId: draft } = await importBytes(withEarlierClock(account, 4 * minutesInDay), {
    bytes: await SAMPLE_DOCUMENTS.leaveRequest.createPdf(),
    title: 'Leave request',
  });
  const completed = await seedReceivedPackage(account, {
    sampleName: 'travelVoucher',
    title: 'Travel voucher, December',
    signers: [REQUESTER, APPROVER],
    signatures: [{ commonName: 'KIM.ALEX.J.1234567890' }, {}],
    ageMinutes: minutesInDay,
  });
  const sent = await seedOwnPackage(account, {
    sampleName: 'handReceipt',
    title: 'Hand receipt, Bravo Company',
    signers: ['me', SECURITY_MANAGER],
    signatures: [{}],
    ageMinutes: 130,
  });
  await recordSentEvent(withEarlierClock(account, 125), sent, [SECURITY_MANAGER.email]);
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
