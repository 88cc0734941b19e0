import { addYears } from 'date-fns/addYears';
import { subHours } from 'date-fns/subHours';

import type { CryptoProvider } from '@/core/crypto-provider.type';

import {
  createCertificate,
  encodeEmailExtension,
  encodeKeyUsageExtension,
  encodeNameAttribute,
} from './certificate-writer';
import { encodeSequence } from './der-writer';
import { NameAttributeOid } from './oids';
import type { SoftwareCredential } from './software-key';

const MODULUS_BIT_LENGTH = 2048;
const VALIDITY_YEARS = 3;
const SERIAL_BYTE_COUNT = 15;
/** Backdating keeps a new certificate valid on a device whose clock is slightly behind. */
const CLOCK_SKEW_HOURS = 1;

/** Creates a key and an end-entity certificate, which cannot issue other certificates. */
export async function createSelfSignedCredential(
  crypto: CryptoProvider,
  { name, email, currentTime }: { name: string; email: string; currentTime: Date },
): Promise<SoftwareCredential> {
  const { publicKeyDer, privateKeyDer } = await crypto.generateRsaKeyPair(MODULUS_BIT_LENGTH);
  const nameDer = encodeSequence(encodeNameAttribute(NameAttributeOid.commonName, name.normalize('NFC')));
  const notBefore = subHours(currentTime, CLOCK_SKEW_HOURS);
  const fields = {
    serialBytes: crypto.getRandomBytes(SERIAL_BYTE_COUNT),
    issuerDer: nameDer,
    subjectDer: nameDer,
    notBefore,
    notAfter: addYears(notBefore, VALIDITY_YEARS),
    publicKeyDer,
    extensions: [
      encodeKeyUsageExtension(['digitalSignature', 'nonRepudiation']),
      encodeEmailExtension(email),
    ],
  };
  const certificate = await createCertificate(crypto, fields, privateKeyDer);
  return { privateKeyDer, certificate, issuerCertificates: [] };
}
