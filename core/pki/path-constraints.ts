import { hasErrorCode } from '@/core/coded-error';

import { Tag } from './asn1-tag';
import { readConstraintLimit } from './certificate-extensions';
import { satisfiesPolicyConstraints } from './certificate-policies';
import { getCertificateValidity } from './certificate-usage';
import type { Certificate } from './certificate.type';
import { satisfiesNameConstraints } from './name-constraints';
import { ExtensionOid } from './oids';

const RECOGNIZED_EXTENSION_OIDS = new Set<string>(Object.values(ExtensionOid));

/**
 * RFC 5280 section 6.1, without revocation, for a path whose names and signatures chain. `issuers` runs from
 * the signer's issuer to the root, whose own validity, path length and name constraints apply too (RFC 5937).
 */
export function satisfiesPathConstraints(
  signer: Certificate,
  issuers: readonly Certificate[],
  time: Date,
): boolean {
  const intermediates = issuers.slice(0, -1).reverse();
  try {
    return (
      ![signer, ...intermediates].some(hasUnrecognizedCriticalExtension) &&
      issuers.every((issuer) => getCertificateValidity(issuer, time) === 'valid' && permitsIssuing(issuer)) &&
      issuers.every((issuer, index) => permitsSubordinates(issuer, issuers.slice(0, index), signer)) &&
      satisfiesPolicyConstraints(intermediates, signer)
    );
  } catch (error) {
    // Constraint extensions are decoded only here. One that cannot be read cannot be satisfied.
    if (hasErrorCode(error, 'malformedAsn1')) return false;
    throw error;
  }
}

export function permitsIssuing({ isCertificateAuthority, keyUsages }: Certificate): boolean {
  return isCertificateAuthority && (!keyUsages || keyUsages.includes('keyCertSign'));
}

function hasUnrecognizedCriticalExtension({ extensions }: Certificate): boolean {
  return [...extensions].some(([oid, { isCritical }]) => isCritical && !RECOGNIZED_EXTENSION_OIDS.has(oid));
}

function permitsSubordinates(
  authority: Certificate,
  subordinates: Certificate[],
  signer: Certificate,
): boolean {
  // A self-issued certificate rolls over its authority's key, and is exempt from both constraints.
  const constrainedSubordinates = subordinates.filter(({ isSelfIssued }) => !isSelfIssued);
  const maxPathLength = readConstraintLimit(authority.extensions, ExtensionOid.basicConstraints, Tag.integer);
  return (
    constrainedSubordinates.length <= maxPathLength &&
    [signer, ...constrainedSubordinates].every((certificate) =>
      satisfiesNameConstraints(certificate, authority),
    )
  );
}
