import { strFromU8, strToU8 } from 'fflate';
import forge from 'node-forge';

import type { CryptoProvider } from '@/core/crypto-provider.type';

import { readAlgorithmIdentifier } from './algorithms';
import {
  type Asn1Element,
  createAsn1Error,
  type OptionalElement,
  readChildren,
  readElement,
  readOctetString,
} from './asn1-reader';
import { Tag } from './asn1-tag';
import {
  derivePkcs12Key,
  type EncodedPassword,
  getSupportedAlgorithm,
  readIterationCount,
  readPbkdf2Parameters,
  repeatBytes,
} from './pkcs12-key-derivation';

interface Cipher {
  name: 'aes' | 'tripleDes' | 'rc2';
  keyLength: number;
}

interface CipherKey {
  cipher: Cipher;
  key: Uint8Array;
  iv: Uint8Array;
}

const BLOCK_LENGTHS = { aes: 16, tripleDes: 8, rc2: 8 };
const TRIPLE_DES_KEY_LENGTH = 24;
const PBES2_OID = '1.2.840.113549.1.5.13';

/** RFC 8018 appendix B.2. All are in CBC mode. */
const PBES2_CIPHERS: Readonly<Record<string, Cipher>> = {
  '2.16.840.1.101.3.4.1.2': { name: 'aes', keyLength: 16 },
  '2.16.840.1.101.3.4.1.22': { name: 'aes', keyLength: 24 },
  '2.16.840.1.101.3.4.1.42': { name: 'aes', keyLength: 32 },
  '1.2.840.113549.3.7': { name: 'tripleDes', keyLength: 24 },
};

/** RFC 7292 appendix C. All are in CBC mode. */
const PKCS12_CIPHERS: Readonly<Record<string, Cipher>> = {
  '1.2.840.113549.1.12.1.3': { name: 'tripleDes', keyLength: 24 },
  '1.2.840.113549.1.12.1.4': { name: 'tripleDes', keyLength: 16 },
  '1.2.840.113549.1.12.1.5': { name: 'rc2', keyLength: 16 },
  '1.2.840.113549.1.12.1.6': { name: 'rc2', keyLength: 5 },
};

/** Returns the decrypted SEQUENCE, or null when none of `passwords` decrypts `ciphertext` to one. */
export async function decryptSequence(
  crypto: CryptoProvider,
  { algorithm, ciphertext }: { algorithm: OptionalElement; ciphertext: Uint8Array },
  passwords: readonly EncodedPassword[],
): Promise<Asn1Element | null> {
  const { oid, parameters } = readAlgorithmIdentifier(algorithm);
  for (const password of passwords) {
    const cipherKey =
      oid === PBES2_OID
        ? await derivePbes2CipherKey(crypto, parameters, password)
        : await derivePkcs12CipherKey(
            crypto,
            getSupportedAlgorithm(PKCS12_CIPHERS, oid),
            parameters,
            password,
          );
    const sequence = readPaddedSequence(decryptBlocks(crypto, cipherKey, ciphertext));
    if (sequence) return sequence;
  }
  return null;
}

async function derivePbes2CipherKey(
  crypto: CryptoProvider,
  parameters: OptionalElement,
  password: EncodedPassword,
): Promise<CipherKey> {
  const [keyDerivation, encryptionScheme] = readChildren(parameters);
  const { oid, parameters: iv } = readAlgorithmIdentifier(encryptionScheme);
  const cipher = getSupportedAlgorithm(PBES2_CIPHERS, oid);
  const request = {
    ...readPbkdf2Parameters(keyDerivation),
    password: password.utf8,
    keyLength: cipher.keyLength,
  };
  return { cipher, key: await crypto.derivePbkdf2Key(request), iv: readOctetString(iv) };
}

async function derivePkcs12CipherKey(
  crypto: CryptoProvider,
  cipher: Cipher,
  parameters: OptionalElement,
  password: EncodedPassword,
): Promise<CipherKey> {
  const [salt, iterationCount] = readChildren(parameters);
  const request = {
    password: password.bmpString,
    salt: readOctetString(salt),
    iterationCount: readIterationCount(iterationCount),
    digestAlgorithm: 'sha1',
  } as const;
  return {
    cipher,
    key: await derivePkcs12Key(crypto, 'key', { ...request, keyLength: cipher.keyLength }),
    iv: await derivePkcs12Key(crypto, 'iv', { ...request, keyLength: BLOCK_LENGTHS[cipher.name] }),
  };
}

/** Leaves the padding in place. */
function decryptBlocks(crypto: CryptoProvider, cipherKey: CipherKey, ciphertext: Uint8Array): Uint8Array {
  const { cipher, key, iv } = cipherKey;
  const blockLength = BLOCK_LENGTHS[cipher.name];
  if (iv.length !== blockLength || ciphertext.length % blockLength !== 0) {
    throw createAsn1Error(
      `IV length ${iv.length} or ciphertext length ${ciphertext.length} does not fit ${cipher.name}`,
    );
  }
  if (cipher.name === 'aes') return crypto.decryptAesCbc(key, iv, ciphertext);
  return cipher.name === 'rc2' ? decryptRc2(cipherKey, ciphertext) : decryptTripleDes(cipherKey, ciphertext);
}

function toForgeBuffer(bytes: Uint8Array): forge.util.ByteStringBuffer {
  return forge.util.createBuffer(strFromU8(bytes, true));
}

function decryptRc2({ key, iv }: CipherKey, ciphertext: Uint8Array): Uint8Array {
  const decipher = forge.rc2.createDecryptionCipher(strFromU8(key, true), key.length * 8);
  decipher.start(toForgeBuffer(iv));
  decipher.update(toForgeBuffer(ciphertext));
  return strToU8(decipher.output.getBytes(), true);
}

function decryptTripleDes({ key, iv }: CipherKey, ciphertext: Uint8Array): Uint8Array {
  // Two-key 3DES repeats its first key as the third.
  const decipher = forge.cipher.createDecipher(
    '3DES-CBC',
    toForgeBuffer(repeatBytes(key, TRIPLE_DES_KEY_LENGTH)),
  );
  decipher.start({ iv: toForgeBuffer(iv) });
  decipher.update(toForgeBuffer(ciphertext));
  return strToU8(decipher.output.getBytes(), true);
}

/** Padding alone accepts 1 wrong key in 256, so the plaintext must also be exactly one SEQUENCE. */
function readPaddedSequence(plaintext: Uint8Array): Asn1Element | null {
  const unpaddedLength = plaintext.length - (plaintext.at(-1) ?? 0);
  try {
    const element = readElement(plaintext);
    return element.tag === Tag.sequence && element.bytes.length === unpaddedLength ? element : null;
  } catch {
    // A wrong key yields random bytes.
    return null;
  }
}
