import type { CryptoProvider, StreamingDigest } from '@/core/crypto-provider.type';
import { nodeCrypto } from '@/dev/fakes/node-crypto';

/** Returns a provider that counts the bytes passed to its digests. */
export function createCountingCrypto(): CryptoProvider & { getHashedByteCount(): number } {
  let hashedByteCount = 0;
  const wrapDigest = (digest: StreamingDigest): StreamingDigest => ({
    update(bytes) {
      hashedByteCount += bytes.length;
      digest.update(bytes);
    },
    copy: () => wrapDigest(digest.copy()),
    digest: () => digest.digest(),
  });
  return {
    ...nodeCrypto,
    createDigest: (algorithm) => wrapDigest(nodeCrypto.createDigest(algorithm)),
    getHashedByteCount: () => hashedByteCount,
  };
}
