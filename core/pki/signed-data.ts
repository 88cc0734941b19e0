import {
  type Asn1Element,
  createAsn1Error,
  findElement,
  readChildren,
  readElement,
  readExplicit,
  readOid,
} from './asn1-reader';
import { getConstructedContextTag, Tag } from './asn1-tag';
import { parseCertificate } from './certificate';
import type { Certificate } from './certificate.type';
import { ContentTypeOid } from './oids';

export interface SignedData {
  contentTypeOid: string;
  certificates: Certificate[];
  signerInfos: Asn1Element[];
}

/** Reads a ContentInfo that holds a SignedData (RFC 5652 section 5.1): a signature or a certificate bundle. */
export function readSignedData(bytes: Uint8Array): SignedData {
  const [contentType, content] = readChildren(readElement(bytes));
  const oid = readOid(contentType);
  if (oid !== ContentTypeOid.signedData) throw createAsn1Error(`content type ${oid} is not SignedData`);
  const [, , encapsulatedContent, ...otherMembers] = readChildren(readExplicit(content));
  const certificateSet = findElement(otherMembers, getConstructedContextTag(0));
  return {
    contentTypeOid: readOid(readChildren(encapsulatedContent)[0]),
    // The set may also hold attribute certificates, which have context tags.
    certificates: (certificateSet ? readChildren(certificateSet) : [])
      .filter(({ tag }) => tag === Tag.sequence)
      .map((element) => parseCertificate(element.bytes)),
    signerInfos: readChildren(otherMembers.at(-1)),
  };
}
