import { uint8ArrayToHex } from 'uint8array-extras';

import { type ByteSource, readChunks } from './byte-source';
import type { CryptoProvider, DigestAlgorithm } from './crypto-provider.type';

export function computeDigest(
  crypto: CryptoProvider,
  algorithm: DigestAlgorithm,
  bytes: Uint8Array,
): Uint8Array {
  const digest = crypto.createDigest(algorithm);
  digest.update(bytes);
  return digest.digest();
}

/** Returns the SHA-256 of `source` as lower-case hexadecimal. */
export function computeSourceHash(crypto: CryptoProvider, source: ByteSource): string {
  const digest = crypto.createDigest('sha256');
  for (const chunk of readChunks(source)) digest.update(chunk);
  return uint8ArrayToHex(digest.digest());
}
