import { addDays } from 'date-fns/addDays';

import type { TestCredentialOptions } from '@/dev/fakes/test-pki';
import {
  appendSignature,
  buildPreparedPackage,
  createTestKey,
  getTestSigner,
} from '@/dev/testing/package-builder';
import { appendEdit, setFieldText } from '@/dev/testing/pdf-edits';
import { seedSoftwareIdentity, seedTestRoot } from '@/dev/testing/seed-identities';
import { buildTamperedPackage } from '@/dev/testing/seed-library';
import { buildSignedForm } from '@/dev/testing/signed-form';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';

import { createSignatureReport, needsReview, type ReportedSignature } from './signature-report';

const { name: commonName, email } = getTestSigner(1);
let account: TestAccount;

function getRelativeDate(dayCount: number): Date {
  return addDays(account.clock.getCurrentTime(), dayCount);
}

async function buildFile(options: TestCredentialOptions = {}, signingTime = getRelativeDate(-10)) {
  const key = await createTestKey({ commonName, email, ...options });
  return appendSignature(await buildPreparedPackage({ signerCount: 2 }), 1, { key, signingTime });
}

async function createReport(bytes: Uint8Array) {
  return createSignatureReport(account, (await receiveBytes(account, bytes)).packageId);
}

async function reportLastSignature(bytes: Uint8Array): Promise<ReportedSignature> {
  const signature = (await createReport(bytes)).signatures.at(-1);
  if (!signature) throw new Error('The file has no signature');
  return signature;
}

async function listFacts(bytes: Uint8Array) {
  return (await reportLastSignature(bytes)).facts;
}

beforeEach(async () => {
  account = await createTestAccount();
  await seedTestRoot(account);
});

describe('createSignatureReport', () => {
  it('lists integrity, trust, validity and revocation separately', async () => {
    expect(await listFacts(await buildFile())).toEqual([
      'contentUnchanged',
      'trustedRoot',
      'certificateCurrent',
      'revocationNotChecked',
    ]);
  });

  it("reads the user's own self-signed signature as valid, with a note", async () => {
    await seedSoftwareIdentity(account, { commonName, email, issuer: null });

    const { verifyResult, facts } = await reportLastSignature(await buildFile({ issuer: null }));

    expect(verifyResult).toBe('valid');
    expect(facts).toContain('ownSelfSigned');
  });

  it("says why another person's self-signed signature is untrusted", async () => {
    expect(await listFacts(await buildFile({ issuer: null }))).toContain('selfSigned');
  });

  it('says that an expired certificate was valid at the signing time', async () => {
    expect(await listFacts(await buildFile({ notAfter: getRelativeDate(-5) }))).toContain(
      'expiredValidAtSigning',
    );
  });

  it("flags a time earlier than the previous signature's", async () => {
    const bytes = await appendSignature(await buildFile(), 2, { signingTime: getRelativeDate(-11) });

    expect(await listFacts(bytes)).toContain('timeOutOfOrder');
  });

  it('reports an edit of signed bytes', async () => {
    expect(await listFacts(await buildTamperedPackage(account))).toContain('contentChanged');
  });

  it('reports a forbidden revision after the signature', async () => {
    expect(await listFacts(appendEdit(await buildFile(), setFieldText('text1', 'Forged')))).toContain(
      'forbiddenChanges',
    );
  });

  it('warns when a permitted change replaces a signed value', async () => {
    const report = await createReport(appendEdit(await buildSignedForm(), setFieldText('amount', '900')));

    expect(report.hasNotableFieldChanges).toBe(true);
    expect(report.signatures[0]?.facts).toContain('valuesReplaced');
  });

  it('does not warn when a later signer fills their own fields', async () => {
    const report = await createReport(await appendSignature(await buildFile(), 2));

    expect(report.hasNotableFieldChanges).toBe(false);
  });
});

describe('needsReview', () => {
  it('is false for a valid signature by the expected signer', async () => {
    expect(needsReview(await reportLastSignature(await buildFile()))).toBe(false);
  });

  it("is true for a valid signature made with another person's certificate", async () => {
    const signature = await reportLastSignature(
      await buildFile({ commonName: 'Jo Park', email: 'jo@example.gov' }),
    );

    expect(signature.verifyResult).toBe('valid');
    expect(needsReview(signature)).toBe(true);
  });
});
