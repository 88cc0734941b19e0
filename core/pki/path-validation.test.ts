import { stringToUint8Array } from 'uint8array-extras';

import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { encodeTestName } from '@/dev/fakes/test-certificate';
import { issueTestAuthority, issueTestCredential, type TestCredentialOptions } from '@/dev/fakes/test-pki';

import { getConstructedContextTag, getPrimitiveContextTag } from './asn1-tag';
import { GeneralNameTag } from './certificate-extensions';
import { encodeExtension } from './certificate-writer';
import type { TrustStore, UntrustedReason } from './certificate.type';
import { encodeElement, encodeInteger, encodeOid, encodeSequence } from './der-writer';
import { ExtensionOid } from './oids';
import { evaluateTrust } from './path-validation';
import type { SoftwareCredential } from './software-key';

type PathOptions = Partial<Record<'root' | 'intermediate' | 'signer', TestCredentialOptions>>;

const PAST_DATE = new Date('2024-01-01T00:00:00Z');
const AGENCY_NAME = encodeElement(GeneralNameTag.directoryName, encodeTestName());
const AGENCY_MAIL_DOMAIN = encodeElement(GeneralNameTag.email, stringToUint8Array('example.gov'));
const EXPLICIT_POLICY_REQUIRED = encodeExtension(
  ExtensionOid.policyConstraints,
  encodeSequence(encodeElement(getPrimitiveContextTag(0), Uint8Array.of(0))),
);

function encodePolicy(oid: string): Uint8Array {
  return encodeExtension(ExtensionOid.certificatePolicies, encodeSequence(encodeSequence(encodeOid(oid))));
}

function constrainNames(kind: 'permitted' | 'excluded', generalName: Uint8Array): TestCredentialOptions {
  const subtrees = encodeElement(
    getConstructedContextTag(kind === 'permitted' ? 0 : 1),
    encodeSequence(generalName),
  );
  return { extraExtensions: [encodeExtension(ExtensionOid.nameConstraints, encodeSequence(subtrees))] };
}

async function createPath(options: PathOptions = {}) {
  const root = await issueTestAuthority(nodeCrypto, options.root);
  const intermediate = await issueTestAuthority(nodeCrypto, {
    commonName: 'Intermediate',
    keyType: 'issuingCa',
    issuer: root,
    ...options.intermediate,
  });
  return {
    root,
    intermediate,
    signer: await issueTestCredential(nodeCrypto, { issuer: intermediate, ...options.signer }),
  };
}

function evaluateSigner(signer: SoftwareCredential, trustStore: Partial<TrustStore>, crypto = nodeCrypto) {
  return evaluateTrust(crypto, {
    certificate: signer.certificate,
    extraCertificates: signer.issuerCertificates,
    trustStore: { roots: [], intermediates: [], pinnedCertificates: [], ...trustStore },
    time: new Date('2026-06-15T12:00:00Z'),
  });
}

it.each<[string, UntrustedReason | null, PathOptions]>([
  ['no constraint', null, {}],
  ['an intermediate that is not a CA', 'invalidPath', { intermediate: { isCertificateAuthority: false } }],
  ['an intermediate without keyCertSign', 'invalidPath', { intermediate: { keyUsages: ['cRLSign'] } }],
  ['an expired intermediate', 'invalidPath', { intermediate: { notAfter: PAST_DATE } }],
  ['an expired root', 'invalidPath', { root: { notAfter: PAST_DATE } }],
  [
    'a signer that expired with its issuer',
    null,
    { intermediate: { notAfter: PAST_DATE }, signer: { notAfter: PAST_DATE } },
  ],
  ['the maximum path length', null, { root: { maxPathLength: 1 }, intermediate: { maxPathLength: 0 } }],
  ['an exceeded path length', 'invalidPath', { root: { maxPathLength: 0 } }],
  ['a permitted subject', null, { intermediate: constrainNames('permitted', AGENCY_NAME) }],
  ['an excluded subject', 'invalidPath', { intermediate: constrainNames('excluded', AGENCY_NAME) }],
  [
    'a permitted email address',
    null,
    { root: constrainNames('permitted', AGENCY_MAIL_DOMAIN), signer: { email: 'alex@Example.gov' } },
  ],
  [
    'an email address outside the permitted domain',
    'invalidPath',
    { root: constrainNames('permitted', AGENCY_MAIL_DOMAIN), signer: { email: 'alex@notexample.gov' } },
  ],
  [
    'a malformed constraint',
    'invalidPath',
    { intermediate: { extraExtensions: [encodeExtension(ExtensionOid.nameConstraints, encodeInteger(1))] } },
  ],
  [
    'the required policy',
    null,
    {
      intermediate: { extraExtensions: [EXPLICIT_POLICY_REQUIRED, encodePolicy('2.999.1')] },
      signer: { extraExtensions: [encodePolicy('2.999.1')] },
    },
  ],
  [
    'another policy than the required one',
    'invalidPath',
    {
      intermediate: { extraExtensions: [EXPLICIT_POLICY_REQUIRED, encodePolicy('2.999.1')] },
      signer: { extraExtensions: [encodePolicy('2.999.2')] },
    },
  ],
  [
    'an unknown critical extension',
    'invalidPath',
    { signer: { extraExtensions: [encodeExtension('2.999.3', encodeInteger(1), { isCritical: true })] } },
  ],
  ['an encryption-only signer', 'usageNotPermitted', { signer: { keyUsages: ['keyEncipherment'] } }],
  ['an RSA-1024 signer', 'weakAlgorithm', { signer: { keyType: 'rsa1024' } }],
  ['an RSA-1024 intermediate', 'weakAlgorithm', { intermediate: { keyType: 'rsa1024' } }],
])('gives a path with %s the untrustedReason %s', async (_description, untrustedReason, options) => {
  const { root, signer } = await createPath(options);

  expect(await evaluateSigner(signer, { roots: [root.certificate] })).toMatchObject({ untrustedReason });
});

it('completes a path from the intermediates of the trust store', async () => {
  const { root, intermediate, signer } = await createPath();
  const trustStore = { roots: [root.certificate], intermediates: [intermediate.certificate] };

  expect(await evaluateSigner({ ...signer, issuerCertificates: [] }, trustStore)).toEqual({
    untrustedReason: null,
    chain: [signer.certificate, intermediate.certificate, root.certificate],
  });
});

it('does not trust a root for being embedded in the signature', async () => {
  const { signer } = await createPath();

  expect(await evaluateSigner(signer, {})).toEqual({
    untrustedReason: 'unknownIssuer',
    chain: [signer.certificate, ...signer.issuerCertificates],
  });
});

it('does not trust a root that only copies the name of a trusted one', async () => {
  const { root } = await createPath();
  const { signer } = await createPath({ root: { keyType: 'rsa2048Alternate' } });

  expect(await evaluateSigner(signer, { roots: [root.certificate] })).toMatchObject({
    untrustedReason: 'unknownIssuer',
  });
});

it('reports a self-signed certificate', async () => {
  const signer = await issueTestCredential(nodeCrypto, { issuer: null });

  expect(await evaluateSigner(signer, {})).toMatchObject({ untrustedReason: 'selfSigned' });
});

it('trusts a pinned certificate', async () => {
  const signer = await issueTestCredential(nodeCrypto, { issuer: null });

  expect(await evaluateSigner(signer, { pinnedCertificates: [signer.certificate] })).toMatchObject({
    untrustedReason: null,
  });
});

it('does not trust the certificates that a pinned authority issued', async () => {
  const { root, signer } = await createPath();

  expect(await evaluateSigner(signer, { pinnedCertificates: [root.certificate] })).toMatchObject({
    untrustedReason: 'unknownIssuer',
  });
});

it('finds a valid path after an invalid one', async () => {
  const { intermediate: expiredIntermediate } = await createPath({ intermediate: { notAfter: PAST_DATE } });
  const { root, signer } = await createPath();
  const trustStore = { roots: [root.certificate], intermediates: [expiredIntermediate.certificate] };

  expect(await evaluateSigner(signer, trustStore)).toMatchObject({ untrustedReason: null });
});

it('bounds the signature checks among certificates that all issue each other', async () => {
  const { root, signer } = await createPath({ intermediate: { notAfter: PAST_DATE } });
  const cycle = await Promise.all(
    Array.from({ length: 20 }, (_value, maxPathLength) =>
      issueTestAuthority(nodeCrypto, { commonName: 'Intermediate', keyType: 'issuingCa', maxPathLength }),
    ),
  );
  const crypto = { ...nodeCrypto };
  const verifySignature = jest.spyOn(crypto, 'verifySignature');

  await evaluateSigner(
    signer,
    { roots: [root.certificate], intermediates: cycle.map(({ certificate }) => certificate) },
    crypto,
  );

  expect(verifySignature).toHaveBeenCalledTimes(200);
});
