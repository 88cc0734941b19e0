/** MD5 is used only by PDF encryption, and SHA-1 only to read what other software wrote. */
export type DigestAlgorithm = 'md5' | 'sha1' | 'sha256' | 'sha384' | 'sha512';

export type EllipticCurve = 'P-256' | 'P-384';

export interface StreamingDigest {
  update(bytes: Uint8Array): void;
  /** Returns an independent digest in the same state, so that one pass over a file serves every signature. */
  copy(): StreamingDigest;
  digest(): Uint8Array;
}

export type SignatureScheme =
  { name: 'rsaPkcs1' } | { name: 'rsaPss'; saltLength: number } | { name: 'ecdsa' };

export interface SignatureVerificationRequest {
  /** SubjectPublicKeyInfo. */
  publicKeyDer: Uint8Array;
  scheme: SignatureScheme;
  digestAlgorithm: DigestAlgorithm;
  message: Uint8Array;
  /** For ECDSA, DER `SEQUENCE{r, s}`. */
  signature: Uint8Array;
}

export interface KeyPair {
  /** SubjectPublicKeyInfo. */
  publicKeyDer: Uint8Array;
  /** Unencrypted PKCS#8. */
  privateKeyDer: Uint8Array;
}

export interface EcdhKeyPair {
  /** Uncompressed point: `04 ‖ X ‖ Y`. */
  publicPoint: Uint8Array;
  /** Returns the shared x-coordinate. Throws when `peerPoint` is not on the curve. */
  computeSharedSecret(peerPoint: Uint8Array): Uint8Array;
}

export interface Pbkdf2Request {
  password: Uint8Array;
  salt: Uint8Array;
  iterationCount: number;
  keyLength: number;
  digestAlgorithm: DigestAlgorithm;
}

export interface CryptoProvider {
  createDigest(algorithm: DigestAlgorithm): StreamingDigest;
  computeHmac(algorithm: DigestAlgorithm, key: Uint8Array, message: Uint8Array): Uint8Array;
  getRandomBytes(length: number): Uint8Array;
  generateRsaKeyPair(modulusBitLength: number): Promise<KeyPair>;
  /** Signs with RSA PKCS#1 v1.5 or with ECDSA (DER output), according to the key. */
  signMessage(
    privateKeyDer: Uint8Array,
    digestAlgorithm: DigestAlgorithm,
    message: Uint8Array,
  ): Promise<Uint8Array>;
  /** Resolves to false for a wrong signature, and for a malformed signature or key. */
  verifySignature(request: SignatureVerificationRequest): Promise<boolean>;
  generateEcdhKeyPair(curve: EllipticCurve): EcdhKeyPair;
  /** Adds no padding: `plaintext` is a multiple of 16 bytes. */
  encryptAesCbc(key: Uint8Array, iv: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** Removes no padding. */
  decryptAesCbc(key: Uint8Array, iv: Uint8Array, ciphertext: Uint8Array): Uint8Array;
  /** Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** Returns null when the tag does not match. */
  decryptAesGcm(key: Uint8Array, nonce: Uint8Array, ciphertextAndTag: Uint8Array): Uint8Array | null;
  derivePbkdf2Key(request: Pbkdf2Request): Promise<Uint8Array>;
}
