import { strToU8 } from 'fflate';
import forge from 'node-forge';

import { getConstructedContextTag } from '@/core/pki/asn1-tag';
import type { Certificate } from '@/core/pki/certificate.type';
import { encodeElement, encodeInteger, encodeOid, encodeSequence, encodeSet } from '@/core/pki/der-writer';
import { ContentTypeOid } from '@/core/pki/oids';
import { encodePem } from '@/core/pki/pem';
import type { SoftwareCredential } from '@/core/pki/software-key';

/** `credential` must have an RSA key. */
export function encodePkcs12File(credential: SoftwareCredential, password: string): Uint8Array {
  const privateKey = forge.pki.privateKeyFromPem(encodePem('PRIVATE KEY', credential.privateKeyDer));
  const chain = [credential.certificate, ...credential.issuerCertificates].map(({ der }) =>
    forge.pki.certificateFromPem(encodePem('CERTIFICATE', der)),
  );
  const pfx = forge.pkcs12.toPkcs12Asn1(privateKey, chain, password, { algorithm: '3des' });
  return strToU8(forge.asn1.toDer(pfx).getBytes(), true);
}

/** Returns a certificates-only PKCS#7 file in DER. */
export function encodePkcs7Bundle(certificates: readonly Certificate[]): Uint8Array {
  const contextTag = getConstructedContextTag(0);
  const signedData = encodeSequence(
    encodeInteger(1),
    encodeSet(),
    encodeSequence(encodeOid(ContentTypeOid.data)),
    encodeElement(contextTag, ...certificates.map(({ der }) => der)),
    encodeSet(),
  );
  return encodeSequence(encodeOid(ContentTypeOid.signedData), encodeElement(contextTag, signedData));
}
