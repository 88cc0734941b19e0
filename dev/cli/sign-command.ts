import { randomUUID } from 'node:crypto';

import { appendToSource, type ByteSource } from '@/core/byte-source';
import { computeSourceHash } from '@/core/digest';
import { assertFileSizeWithinLimit } from '@/core/package/limits';
import { MAX_PERSON_NAME_LENGTH } from '@/core/package/manifest.schema';
import { PackageError } from '@/core/package/package-error';
import type { PrepareRequest } from '@/core/package/package.type';
import { appendPrepareRevision } from '@/core/package/prepare-package';
import { createSignerRevisions } from '@/core/package/sign-package';
import type { DocumentVerification } from '@/core/package/verification.type';
import { verifyDocument } from '@/core/package/verify-document';
import { readPkcs12 } from '@/core/pki/pkcs12';
import type { SigningKey } from '@/core/pki/signing-key.type';
import { createSoftwareSigningKey } from '@/core/pki/software-key';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createPrepareRequest, writerDependencies } from '@/dev/testing/package-builder';

import { selectLayoutFields } from './automatic-layout';
import { readFileBytes, withFileSource, writeFileAtomically } from './files';
import type { SignCommand } from './parse-command';
import { createSignatureReport, importSource, type SignatureReport } from './verify-command';

/** Trusts the signing certificate, as the app trusts an identity that was created on the device. */
async function verifyUnmodified(
  source: ByteSource,
  key: SigningKey,
  currentTime: Date,
): Promise<DocumentVerification> {
  const trustStore = { roots: [], pinnedCertificates: [key.certificate], intermediates: [] };
  const verification = await verifyDocument({ crypto: nodeCrypto, trustStore, currentTime }, source);
  const modificationKinds = verification.modifications.map(({ kind }) => kind);
  if (modificationKinds.length > 0)
    throw new PackageError('documentModified', `Found ${modificationKinds.join(', ')}`);
  return verification;
}

async function createRequest(
  source: ByteSource,
  command: SignCommand,
  { certificate }: SigningKey,
  preparedAt: Date,
): Promise<PrepareRequest> {
  const { signerCount, fieldValue } = command;
  const fields = await selectLayoutFields(source, signerCount, fieldValue);
  const request = createPrepareRequest(computeSourceHash(nodeCrypto, source), {
    packageId: randomUUID(),
    title: 'Signed document',
    signerCount,
    fields,
  });
  const certificateName = certificate.displayName.slice(0, MAX_PERSON_NAME_LENGTH);
  const signers = request.signers.map((signer) => ({ ...signer, name: certificateName || signer.name }));
  return { ...request, preparedAt, signers };
}

async function prepareAndSign(
  original: ByteSource,
  command: SignCommand,
  key: SigningKey,
  signingTime: Date,
): Promise<ByteSource> {
  const request = await createRequest(original, command, key, signingTime);
  let source = await appendPrepareRevision(writerDependencies, original, request);
  for (const { id: signerId } of request.signers) {
    const textFields = request.fields.filter((field) => field.type === 'text' && field.signerId === signerId);
    const values = Object.fromEntries(textFields.map(({ name }) => [name, command.fieldValue ?? '']));
    const input = { signerId, values, marks: {}, signingTime };
    source = appendToSource(source, await createSignerRevisions(writerDependencies, source, input, key));
  }
  return source;
}

export function runSignCommand(command: SignCommand, currentTime: Date): Promise<SignatureReport> {
  return withFileSource(command.inputPath, async (inputSource) => {
    const original = await importSource(inputSource);
    const credential = await readPkcs12(
      nodeCrypto,
      await readFileBytes(command.pkcs12Path),
      command.password,
      currentTime,
    );
    const key = createSoftwareSigningKey(nodeCrypto, credential);
    await verifyUnmodified(original, key, currentTime);

    const signedSource = await prepareAndSign(original, command, key, currentTime);
    assertFileSizeWithinLimit(signedSource.size);
    const verification = await verifyUnmodified(signedSource, key, currentTime);
    writeFileAtomically(command.outputPath, signedSource);
    return createSignatureReport(verification);
  });
}
