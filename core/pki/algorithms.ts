import type { DigestAlgorithm, EllipticCurve, SignatureScheme } from '@/core/crypto-provider.type';

import {
  findElement,
  type OptionalElement,
  readBitString,
  readChildren,
  readElement,
  readExplicit,
  readInteger,
  readOid,
  requireElement,
} from './asn1-reader';
import { getConstructedContextTag, Tag } from './asn1-tag';
import type { PublicKeyAlgorithm, SignatureAlgorithm } from './certificate.type';
import { encodeElement, encodeOid, encodeSequence } from './der-writer';
import { KeyAlgorithmOid } from './oids';

export type SigningDigestAlgorithm = 'sha256' | 'sha384';

const DIGEST_ALGORITHMS: readonly DigestAlgorithm[] = ['sha256', 'sha384', 'sha512', 'sha1', 'md5'];

/** RFC 3279, RFC 4055 and RFC 5758. */
const ALGORITHM_OIDS = {
  md5: { digest: '1.2.840.113549.2.5', rsaPkcs1: '1.2.840.113549.1.1.4', ecdsa: null },
  sha1: { digest: '1.3.14.3.2.26', rsaPkcs1: '1.2.840.113549.1.1.5', ecdsa: '1.2.840.10045.4.1' },
  sha256: {
    digest: '2.16.840.1.101.3.4.2.1',
    rsaPkcs1: '1.2.840.113549.1.1.11',
    ecdsa: '1.2.840.10045.4.3.2',
  },
  sha384: {
    digest: '2.16.840.1.101.3.4.2.2',
    rsaPkcs1: '1.2.840.113549.1.1.12',
    ecdsa: '1.2.840.10045.4.3.3',
  },
  sha512: {
    digest: '2.16.840.1.101.3.4.2.3',
    rsaPkcs1: '1.2.840.113549.1.1.13',
    ecdsa: '1.2.840.10045.4.3.4',
  },
} as const;

const CURVES_BY_OID: Readonly<Record<string, EllipticCurve>> = {
  '1.2.840.10045.3.1.7': 'P-256',
  '1.3.132.0.34': 'P-384',
};

const DEFAULT_PSS_SALT_LENGTH = 20;

export function isWeakDigestAlgorithm(algorithm: DigestAlgorithm): boolean {
  return algorithm === 'sha1' || algorithm === 'md5';
}

export function readAlgorithmIdentifier(element: OptionalElement): {
  oid: string;
  parameters: OptionalElement;
} {
  const [oid, parameters] = readChildren(element);
  return { oid: readOid(oid), parameters };
}

/** Returns null for an unsupported algorithm. Some signers write a signature OID in place of the digest's. */
export function readDigestAlgorithm(identifier: OptionalElement): DigestAlgorithm | null {
  const { oid } = readAlgorithmIdentifier(identifier);
  return findDigestAlgorithm('digest', oid) ?? findDigestAlgorithm('rsaPkcs1', oid);
}

function findDigestAlgorithm(oidKind: 'digest' | 'rsaPkcs1' | 'ecdsa', oid: string): DigestAlgorithm | null {
  return DIGEST_ALGORITHMS.find((algorithm) => ALGORITHM_OIDS[algorithm][oidKind] === oid) ?? null;
}

/**
 * Returns null for an unsupported algorithm. CMS may name only the key type, in which case
 * `defaultDigestAlgorithm` applies.
 */
export function readSignatureAlgorithm(
  identifier: OptionalElement,
  defaultDigestAlgorithm: DigestAlgorithm | null = null,
): SignatureAlgorithm | null {
  const { oid, parameters } = readAlgorithmIdentifier(identifier);
  if (oid === KeyAlgorithmOid.rsaPss) return readPssParameters(parameters);
  if (oid === KeyAlgorithmOid.rsa) return combineAlgorithms({ name: 'rsaPkcs1' }, defaultDigestAlgorithm);
  if (oid === KeyAlgorithmOid.ec) return combineAlgorithms({ name: 'ecdsa' }, defaultDigestAlgorithm);
  return (
    combineAlgorithms({ name: 'rsaPkcs1' }, findDigestAlgorithm('rsaPkcs1', oid)) ??
    combineAlgorithms({ name: 'ecdsa' }, findDigestAlgorithm('ecdsa', oid))
  );
}

function combineAlgorithms(
  scheme: SignatureScheme,
  digestAlgorithm: DigestAlgorithm | null,
): SignatureAlgorithm | null {
  return digestAlgorithm && { scheme, digestAlgorithm };
}

/** RFC 4055 section 3.1. */
function readPssParameters(parameters: OptionalElement): SignatureAlgorithm | null {
  const members = readChildren(parameters);
  const hashAlgorithm = findElement(members, getConstructedContextTag(0));
  const saltLength = findElement(members, getConstructedContextTag(2));
  return combineAlgorithms(
    {
      name: 'rsaPss',
      saltLength: saltLength ? readInteger(readExplicit(saltLength)) : DEFAULT_PSS_SALT_LENGTH,
    },
    hashAlgorithm ? readDigestAlgorithm(readExplicit(hashAlgorithm)) : 'sha1',
  );
}

export function readPublicKeyAlgorithm(publicKeyInfo: OptionalElement): PublicKeyAlgorithm {
  const [identifier, publicKey] = readChildren(publicKeyInfo);
  const { oid, parameters } = readAlgorithmIdentifier(identifier);
  if (oid === KeyAlgorithmOid.rsa) {
    const [modulus] = readChildren(readElement(readBitString(publicKey)));
    return { name: 'rsa', modulusBitLength: getBitLength(requireElement(modulus, Tag.integer).content) };
  }
  const hasNamedCurve = oid === KeyAlgorithmOid.ec && parameters?.tag === Tag.oid;
  const curve = hasNamedCurve ? CURVES_BY_OID[readOid(parameters)] : undefined;
  return curve ? { name: 'ec', curve } : { name: 'other' };
}

function getBitLength(unsignedInteger: Uint8Array): number {
  return (unsignedInteger.length - 1) * 8 + (32 - Math.clz32(unsignedInteger[0] ?? 0));
}

export function encodeDigestAlgorithm(algorithm: DigestAlgorithm): Uint8Array {
  return encodeSequence(encodeOid(ALGORITHM_OIDS[algorithm].digest));
}

export function encodeSignatureAlgorithm(
  keyAlgorithmName: PublicKeyAlgorithm['name'],
  digestAlgorithm: SigningDigestAlgorithm,
): Uint8Array {
  const oids = ALGORITHM_OIDS[digestAlgorithm];
  return keyAlgorithmName === 'ec'
    ? encodeSequence(encodeOid(oids.ecdsa))
    : encodeSequence(encodeOid(oids.rsaPkcs1), encodeElement(Tag.null));
}
