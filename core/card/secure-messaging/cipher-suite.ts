import type { EllipticCurve } from '@/core/crypto-provider.type';

/** SP 800-73-4 Part 2 table 14. */
export interface CipherSuite {
  algorithmId: number;
  curve: EllipticCurve;
  digestAlgorithm: 'sha256' | 'sha384';
  keyLength: number;
  nonceLength: number;
  /** Identifies the algorithm of each derived key in the KDF's OtherInfo. */
  keyAlgorithmId: number;
}

export const CIPHER_SUITES = {
  cs2: {
    algorithmId: 0x27,
    curve: 'P-256',
    digestAlgorithm: 'sha256',
    keyLength: 16,
    nonceLength: 16,
    keyAlgorithmId: 0x09,
  },
  cs7: {
    algorithmId: 0x2e,
    curve: 'P-384',
    digestAlgorithm: 'sha384',
    keyLength: 32,
    nonceLength: 24,
    keyAlgorithmId: 0x0d,
  },
} satisfies Record<string, CipherSuite>;

export function findCipherSuite(algorithmIds: readonly number[]): CipherSuite | null {
  return Object.values(CIPHER_SUITES).find((suite) => algorithmIds.includes(suite.algorithmId)) ?? null;
}
