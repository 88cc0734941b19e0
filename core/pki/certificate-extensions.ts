import {
  type Asn1Element,
  createAsn1Error,
  findElement,
  type OptionalElement,
  readBitString,
  readBoolean,
  readChildren,
  readElement,
  readExplicit,
  readInteger,
  readOctetString,
  readOid,
} from './asn1-reader';
import { getConstructedContextTag, getPrimitiveContextTag } from './asn1-tag';
import type { Certificate, CertificateExtension, KeyUsage } from './certificate.type';
import { ExtensionOid } from './oids';

type Extensions = Certificate['extensions'];

/** RFC 5280 section 4.2.1.6. */
export const GeneralNameTag = {
  email: getPrimitiveContextTag(1),
  dnsName: getPrimitiveContextTag(2),
  directoryName: getConstructedContextTag(4),
  uri: getPrimitiveContextTag(6),
} as const;

/** In bit order, most significant bit first. */
export const KEY_USAGES: readonly KeyUsage[] = [
  'digitalSignature',
  'nonRepudiation',
  'keyEncipherment',
  'dataEncipherment',
  'keyAgreement',
  'keyCertSign',
  'cRLSign',
];

export function readExtensions(taggedExtensions: OptionalElement): Extensions {
  const extensions = new Map<string, CertificateExtension>();
  if (!taggedExtensions) return extensions;
  for (const extension of readChildren(readExplicit(taggedExtensions))) {
    const members = readChildren(extension);
    const oid = readOid(members[0]);
    if (extensions.has(oid)) throw createAsn1Error(`extension ${oid} occurs twice`);
    extensions.set(oid, { isCritical: readBoolean(members[1]), valueDer: readOctetString(members.at(-1)) });
  }
  return extensions;
}

export function readExtensionValue(extensions: Extensions, oid: string): OptionalElement {
  const extension = extensions.get(oid);
  return extension && readElement(extension.valueDer);
}

/** Returns the members of an extension whose value is a SEQUENCE, or none when it is absent. */
export function readExtensionMembers(extensions: Extensions, oid: string): Asn1Element[] {
  const value = readExtensionValue(extensions, oid);
  return value ? readChildren(value) : [];
}

/** Returns the certificate count under `tag` in a constraint extension, or Infinity when it is absent. */
export function readConstraintLimit(extensions: Extensions, oid: string, tag: number): number {
  const limit = findElement(readExtensionMembers(extensions, oid), tag);
  return limit ? readInteger(limit) : Infinity;
}

export function readKeyUsages(extensions: Extensions): KeyUsage[] | null {
  const value = readExtensionValue(extensions, ExtensionOid.keyUsage);
  if (!value) return null;
  const usageBits = readBitString(value)[0] ?? 0;
  return KEY_USAGES.filter((_usage, bitIndex) => usageBits & (0x80 >> bitIndex));
}
