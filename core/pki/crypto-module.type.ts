export type BytesCallback = (error: Error | null, bytes?: Uint8Array) => void;

export interface HashObject {
  update(bytes: Uint8Array): unknown;
  copy(): HashObject;
  digest(): Uint8Array;
}

export interface CipherObject {
  setAutoPadding(isEnabled: boolean): CipherObject;
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

interface KeyInput {
  /** PEM, the one key encoding that both modules declare with the same type. */
  key: string;
  padding?: number;
  saltLength?: number;
}

interface RsaKeyPairOptions {
  modulusLength: number;
  publicExponent: number;
  publicKeyEncoding: { type: 'spki'; format: 'der' };
  privateKeyEncoding: { type: 'pkcs8'; format: 'der' };
}

/** The part of Node's `crypto` module that the app uses. react-native-quick-crypto implements it too. */
export interface CryptoModule {
  constants: { RSA_PKCS1_PSS_PADDING: number };
  createHash(algorithm: string): HashObject;
  createHmac(algorithm: string, key: Uint8Array): Omit<HashObject, 'copy'>;
  randomBytes(length: number): Uint8Array;
  generateKeyPair(
    type: 'rsa',
    options: RsaKeyPairOptions,
    callback: (error?: Error | null, publicKey?: unknown, privateKey?: unknown) => void,
  ): void;
  sign(algorithm: string, message: Uint8Array, key: KeyInput, callback: BytesCallback): void;
  verify(algorithm: string, message: Uint8Array, key: KeyInput, signature: Uint8Array): boolean;
  createECDH(curveName: string): {
    generateKeys(): Uint8Array;
    computeSecret(peerPoint: string, encoding: 'hex'): Uint8Array;
  };
  createCipheriv(
    algorithm: string,
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherObject & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: string,
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherObject & { setAuthTag(tag: Uint8Array): unknown };
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyLength: number,
    digestAlgorithm: string,
    callback: BytesCallback,
  ): void;
}
