import { areUint8ArraysEqual } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';

import { readAlgorithmIdentifier, readDigestAlgorithm } from './algorithms';
import {
  type Asn1Element,
  createAsn1Error,
  type OptionalElement,
  readChildren,
  readOctetString,
} from './asn1-reader';
import {
  derivePkcs12Key,
  type EncodedPassword,
  readHmacDigestAlgorithm,
  readIterationCount,
  readPbkdf2Parameters,
} from './pkcs12-key-derivation';
import { PkiError } from './pki-error';

const PBMAC1_OID = '1.2.840.113549.1.5.14';

/** True when one of `passwords` reproduces the MAC of `message` (RFC 7292 section 4). */
export async function verifyPkcs12Mac(
  crypto: CryptoProvider,
  { macData, message }: { macData: Asn1Element; message: Uint8Array },
  passwords: readonly EncodedPassword[],
): Promise<boolean> {
  const [digestInfo, salt, iterationCount] = readChildren(macData);
  const [algorithm, expectedMac] = readChildren(digestInfo);
  const { oid, parameters } = readAlgorithmIdentifier(algorithm);
  for (const password of passwords) {
    const { digestAlgorithm, key } =
      oid === PBMAC1_OID
        ? await derivePbmac1Key(crypto, parameters, password)
        : await deriveMacKey(crypto, { algorithm, salt, iterationCount }, password);
    const mac = crypto.computeHmac(digestAlgorithm, key, message);
    if (areUint8ArraysEqual(mac, readOctetString(expectedMac))) return true;
  }
  return false;
}

async function deriveMacKey(
  crypto: CryptoProvider,
  { algorithm, salt, iterationCount }: Record<'algorithm' | 'salt' | 'iterationCount', OptionalElement>,
  password: EncodedPassword,
) {
  const digestAlgorithm = readDigestAlgorithm(algorithm);
  if (!digestAlgorithm) throw new PkiError('unsupportedAlgorithm', 'MAC digest algorithm is not supported');
  const key = await derivePkcs12Key(crypto, 'mac', {
    password: password.bmpString,
    salt: readOctetString(salt),
    iterationCount: readIterationCount(iterationCount),
    // RFC 7292 appendix B.4: the key is as long as a digest.
    keyLength: computeDigest(crypto, digestAlgorithm, Uint8Array.of(0)).length,
    digestAlgorithm,
  });
  return { digestAlgorithm, key };
}

/** RFC 9579. */
async function derivePbmac1Key(
  crypto: CryptoProvider,
  parameters: OptionalElement,
  password: EncodedPassword,
) {
  const [keyDerivation, macScheme] = readChildren(parameters);
  const { keyLength, ...pbkdf2Parameters } = readPbkdf2Parameters(keyDerivation);
  if (!keyLength) throw createAsn1Error('PBMAC1 parameters lack keyLength');
  const key = await crypto.derivePbkdf2Key({ ...pbkdf2Parameters, keyLength, password: password.utf8 });
  return { digestAlgorithm: readHmacDigestAlgorithm(macScheme), key };
}
