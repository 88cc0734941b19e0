import type { PDFRef } from 'pdf-lib';
import { concatUint8Arrays, stringToUint8Array } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';
import { PdfError } from '@/core/pdf/pdf-error';

import { encodeLittleEndian } from './file-key';
import { applyRc4 } from './rc4';

const AES_BLOCK_SIZE_BYTES = 16;

/** Transforms a string or the stream data of the object `reference`. */
export interface ObjectCipher {
  encrypt: (reference: PDFRef, bytes: Uint8Array) => Uint8Array;
  decrypt: (reference: PDFRef, bytes: Uint8Array) => Uint8Array;
}

/** ISO 32000-2 section 7.6.3.2, algorithm 1. */
function deriveObjectKey(
  crypto: CryptoProvider,
  fileKey: Uint8Array,
  reference: PDFRef,
  salt: string,
): Uint8Array {
  const keyMaterial = concatUint8Arrays([
    fileKey,
    encodeLittleEndian(reference.objectNumber, 3),
    encodeLittleEndian(reference.generationNumber, 2),
    stringToUint8Array(salt),
  ]);
  return computeDigest(crypto, 'md5', keyMaterial).subarray(0, fileKey.length + 5);
}

function createAesCipher(crypto: CryptoProvider, getKey: (reference: PDFRef) => Uint8Array): ObjectCipher {
  return {
    encrypt(reference, bytes) {
      const iv = crypto.getRandomBytes(AES_BLOCK_SIZE_BYTES);
      const paddingLength = AES_BLOCK_SIZE_BYTES - (bytes.length % AES_BLOCK_SIZE_BYTES);
      const plaintext = concatUint8Arrays([bytes, new Uint8Array(paddingLength).fill(paddingLength)]);
      return concatUint8Arrays([iv, crypto.encryptAesCbc(getKey(reference), iv, plaintext)]);
    },
    decrypt(reference, bytes) {
      const ciphertext = bytes.subarray(
        AES_BLOCK_SIZE_BYTES,
        bytes.length - (bytes.length % AES_BLOCK_SIZE_BYTES),
      );
      if (ciphertext.length === 0) return ciphertext;
      const iv = bytes.subarray(0, AES_BLOCK_SIZE_BYTES);
      const plaintext = crypto.decryptAesCbc(getKey(reference), iv, ciphertext);
      const paddingLength = plaintext[plaintext.length - 1] ?? 0;
      if (paddingLength > AES_BLOCK_SIZE_BYTES) return plaintext;
      return plaintext.subarray(0, plaintext.length - paddingLength);
    },
  };
}

/** `method` is a crypt filter's `/CFM`: ISO 32000-2 table 25. */
export function createObjectCipher(
  crypto: CryptoProvider,
  method: string,
  fileKey: Uint8Array,
): ObjectCipher {
  if (method === 'None')
    return { encrypt: (_reference, bytes) => bytes, decrypt: (_reference, bytes) => bytes };
  if (method === 'V2') {
    const applyCipher = (reference: PDFRef, bytes: Uint8Array) =>
      applyRc4(deriveObjectKey(crypto, fileKey, reference, ''), bytes);
    return { encrypt: applyCipher, decrypt: applyCipher };
  }
  if (method === 'AESV2' && fileKey.length === 16) {
    return createAesCipher(crypto, (reference) => deriveObjectKey(crypto, fileKey, reference, 'sAlT'));
  }
  if (method === 'AESV3' && fileKey.length === 32) return createAesCipher(crypto, () => fileKey);
  throw new PdfError('encrypted', `method ${method} with a ${fileKey.length}-byte key is not supported`);
}
