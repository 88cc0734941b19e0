import type { Modification, SignatureVerification } from '@/core/package/verification.type';
import type { PackageDependencies } from '@/services/packages/package-content';
import { verifyPackage } from '@/services/packages/refresh-verification';
import { getTrustStore, listOwnSelfSignedCertificates } from '@/services/trust/trust-store';
import type { SignerRecord } from '@/types/package.type';

import { type FactContext, listSignatureFacts, type SignatureFact } from './signature-facts';

export interface ReportedSignature extends SignatureVerification {
  /** Undefined for a signature outside the current package. */
  signer: SignerRecord | undefined;
  facts: SignatureFact[];
}

export interface SignatureReport {
  /** Oldest first. */
  signatures: ReportedSignature[];
  modifications: Modification[];
  /** A permitted change replaced a signed value, or is covered by no signature. */
  hasNotableFieldChanges: boolean;
}

/** Facts that keep `verifyResult` valid, but leave the signer or the signing time uncertain. */
const REVIEW_FACTS = new Set<SignatureFact>(['nameMismatch', 'timeOutOfOrder', 'invalidAtSigning']);

export function needsReview({ verifyResult, facts }: ReportedSignature): boolean {
  return verifyResult !== 'valid' || facts.some((fact) => REVIEW_FACTS.has(fact));
}

/** Verifies the stored file again, and explains each signature's result. */
export async function createSignatureReport(
  context: PackageDependencies,
  packageId: string,
): Promise<SignatureReport> {
  const verification = await verifyPackage(context, packageId);
  const { signers } = context.stores.packages.getRecord(packageId);
  const factContext: FactContext = {
    currentTime: context.clock.getCurrentTime(),
    ownCertificates: listOwnSelfSignedCertificates(context.stores.identities.listRecords()),
    pinnedCertificates: getTrustStore(context).pinnedCertificates,
  };
  const signatures = verification.signatures.map((signature) => {
    const signer = signers.find(({ id }) => id === signature.signerId);
    return { ...signature, signer, facts: listSignatureFacts(signature, signer, factContext) };
  });
  const unsignedChanges = signatures.at(-1)?.laterFieldChanges ?? [];
  const hasNotableFieldChanges =
    unsignedChanges.some(({ kind }) => kind !== 'signed') ||
    signatures.some(({ facts }) => facts.includes('valuesReplaced'));
  return { signatures, modifications: verification.modifications, hasNotableFieldChanges };
}
