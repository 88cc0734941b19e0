import { uint8ArrayToHex } from 'uint8array-extras';

import { computeDigest } from '@/core/digest';
import type {
  Modification,
  SignatureVerification,
  VerifierDependencies,
  VerifyResult,
} from '@/core/package/verification.type';
import type { PdfSignature } from '@/core/pdf/form/signature-fields';
import { isWeakDigestAlgorithm } from '@/core/pki/algorithms';
import { getCertificateValidity } from '@/core/pki/certificate-usage';
import type { TrustEvaluation } from '@/core/pki/certificate.type';
import { type CmsSignature, parseCmsSignature, verifyCmsSignature } from '@/core/pki/cms-verifier';
import { evaluateTrust } from '@/core/pki/path-validation';
import { PkiError } from '@/core/pki/pki-error';

import type { SignedRangeReader } from './byte-range';
import type { LocatedSignature } from './locate-signatures';

/** Its CMS content is the SHA-1 digest of the signed bytes, not the bytes themselves. */
const SHA1_SUBFILTER = 'adbe.pkcs7.sha1';
const SUPPORTED_SUBFILTERS = ['adbe.pkcs7.detached', 'ETSI.CAdES.detached', SHA1_SUBFILTER];

interface SignatureDependencies extends VerifierDependencies {
  rangeReader: SignedRangeReader;
}

type CertificateValidity = ReturnType<typeof getCertificateValidity>;

export function removeDuplicateModifications(modifications: readonly Modification[]): Modification[] {
  return [
    ...new Map(modifications.map((modification) => [JSON.stringify(modification), modification])).values(),
  ];
}

function parseContents(signature: PdfSignature): CmsSignature | null {
  try {
    return parseCmsSignature(signature.readContents());
  } catch (error) {
    if (error instanceof PkiError) return null;
    throw error;
  }
}

async function checkIntegrity(
  { crypto, rangeReader }: SignatureDependencies,
  { signature, signedRange }: LocatedSignature,
  cms: CmsSignature | null,
): Promise<Pick<SignatureVerification, 'byteRangeHash' | 'modifications'>> {
  if (!signedRange)
    return {
      byteRangeHash: null,
      modifications: [{ kind: cms ? 'signedBytesChanged' : 'signatureUnreadable' }],
    };
  const contentDigest = rangeReader.computeDigest(cms?.digestAlgorithm ?? 'sha256', signedRange);
  const byteRangeHash = uint8ArrayToHex(contentDigest);
  if (!cms || !SUPPORTED_SUBFILTERS.includes(signature.subFilter)) {
    return { byteRangeHash, modifications: [{ kind: 'signatureUnreadable' }] };
  }
  const sha1Content =
    signature.subFilter === SHA1_SUBFILTER ? rangeReader.computeDigest('sha1', signedRange) : null;
  const isIntact = await verifyCmsSignature(crypto, cms, {
    contentDigest: sha1Content ? computeDigest(crypto, cms.digestAlgorithm, sha1Content) : contentDigest,
    readContent: () => sha1Content ?? rangeReader.readBytes(signedRange),
  });
  return { byteRangeHash, modifications: isIntact ? [] : [{ kind: 'signedBytesChanged' }] };
}

async function evaluateSignerTrust(
  { crypto, trustStore, currentTime }: VerifierDependencies,
  { subFilter }: PdfSignature,
  cms: CmsSignature | null,
): Promise<TrustEvaluation> {
  if (!cms) return { chain: [], untrustedReason: 'unknownIssuer' };
  const { signerCertificate: certificate, certificates: extraCertificates } = cms;
  const { chain, untrustedReason } = await evaluateTrust(crypto, {
    certificate,
    extraCertificates,
    trustStore,
    time: currentTime,
  });
  if (subFilter === SHA1_SUBFILTER || isWeakDigestAlgorithm(cms.digestAlgorithm))
    return { chain, untrustedReason: 'weakAlgorithm' };
  const isNotYetValid = getCertificateValidity(certificate, currentTime) === 'notYetValid';
  return { chain, untrustedReason: untrustedReason ?? (isNotYetValid ? 'invalidPath' : null) };
}

function deriveVerifyResult(
  modifications: readonly Modification[],
  validity: CertificateValidity | null,
  { untrustedReason }: TrustEvaluation,
): VerifyResult {
  if (modifications.length > 0) return 'modified';
  if (validity === 'expired') return 'expired';
  return untrustedReason ? 'untrusted' : 'valid';
}

export async function verifySignature(
  dependencies: SignatureDependencies,
  locatedSignature: LocatedSignature,
  previousSigningTime: Date | null,
): Promise<SignatureVerification> {
  const { signature, fieldName, signerId, signedByteCount, laterFieldChanges } = locatedSignature;
  const cms = parseContents(signature);
  const integrity = await checkIntegrity(dependencies, locatedSignature, cms);
  const trust = await evaluateSignerTrust(dependencies, signature, cms);
  const modifications = removeDuplicateModifications(
    integrity.modifications.concat(locatedSignature.modifications),
  );

  const certificate = cms?.signerCertificate ?? null;
  const signingTime = cms?.signingTime ?? signature.signingTime;
  const getValidity = (time: Date | null) => certificate && time && getCertificateValidity(certificate, time);
  const currentValidity = getValidity(dependencies.currentTime);
  return {
    fieldName,
    signerId,
    certificate,
    ...trust,
    signingTime,
    signedByteCount,
    byteRangeHash: integrity.byteRangeHash,
    modifications,
    isCertificateCurrentlyValid: currentValidity === 'valid',
    wasCertificateValidAtSigning: getValidity(signingTime) === 'valid',
    isSigningTimeOutOfOrder:
      signingTime !== null && previousSigningTime !== null && signingTime < previousSigningTime,
    laterFieldChanges,
    verifyResult: deriveVerifyResult(modifications, currentValidity, trust),
  };
}
