import { strFromU8 } from 'fflate';
import { concatUint8Arrays, stringToUint8Array } from 'uint8array-extras';

import type { CryptoProvider, DigestAlgorithm, Pbkdf2Request } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';
import { yieldToEventLoop } from '@/core/yield-to-event-loop';

import { readAlgorithmIdentifier } from './algorithms';
import { findElement, type OptionalElement, readChildren, readInteger, readOctetString } from './asn1-reader';
import { Tag } from './asn1-tag';
import { PkiError } from './pki-error';

/** One file can need both forms: UTF-8 for PBKDF2, and a BMPString for the PKCS#12 derivation. */
export interface EncodedPassword {
  utf8: Uint8Array;
  bmpString: Uint8Array;
}

/** RFC 7292 appendix B.3. */
const PURPOSE_IDS = { key: 1, iv: 2, mac: 3 };
const PBKDF2_OID = '1.2.840.113549.1.5.12';
const HMAC_DIGESTS_BY_OID: Readonly<Record<string, DigestAlgorithm>> = {
  '1.2.840.113549.2.7': 'sha1',
  '1.2.840.113549.2.9': 'sha256',
  '1.2.840.113549.2.10': 'sha384',
  '1.2.840.113549.2.11': 'sha512',
};
const MAX_ITERATION_COUNT = 2_000_000;
const MAX_KEY_LENGTH = 128;
/** The PKCS#12 derivation runs on the JavaScript thread, so a long one yields to the event loop. */
const ITERATIONS_PER_YIELD = 5000;

/** Returns each encoding that an exporter may have given `password`, the standard one first. */
export function listPasswordEncodings(password: string): EncodedPassword[] {
  const utf8 = stringToUint8Array(password);
  // RFC 7292 is ambiguous about whether an empty password has a terminator.
  if (password === '') return [encodeBmpString(''), utf8].map((bmpString) => ({ utf8, bmpString }));
  const forms = new Set([password, password.normalize('NFC'), password.normalize('NFD')]);
  const encodings = [...forms].map((form) => ({
    utf8: stringToUint8Array(form),
    bmpString: encodeBmpString(form),
  }));
  // OpenSSL before 1.1.0 widened each UTF-8 byte to a character.
  if (utf8.length > password.length)
    encodings.push({ utf8, bmpString: encodeBmpString(strFromU8(utf8, true)) });
  return encodings;
}

/** RFC 7292 appendix B.1: big-endian UTF-16 with a NUL terminator. */
function encodeBmpString(text: string): Uint8Array {
  const view = new DataView(new ArrayBuffer((text.length + 1) * 2));
  for (let index = 0; index < text.length; index++) view.setUint16(index * 2, text.charCodeAt(index));
  return new Uint8Array(view.buffer);
}

export function getSupportedAlgorithm<Value>(
  valuesByOid: Readonly<Record<string, Value>>,
  oid: string,
): Value {
  const value = valuesByOid[oid];
  if (value === undefined) throw new PkiError('unsupportedAlgorithm', `algorithm ${oid} is not supported`);
  return value;
}

function readBoundedInteger(element: OptionalElement, name: string, maxValue: number): number {
  const value = readInteger(element);
  if (value < 1 || value > maxValue) {
    throw new PkiError('unsupportedAlgorithm', `${name} ${value} is outside 1..${maxValue}`);
  }
  return value;
}

export function readIterationCount(element: OptionalElement): number {
  return element ? readBoundedInteger(element, 'iterationCount', MAX_ITERATION_COUNT) : 1;
}

export function readHmacDigestAlgorithm(identifier: OptionalElement): DigestAlgorithm {
  return identifier
    ? getSupportedAlgorithm(HMAC_DIGESTS_BY_OID, readAlgorithmIdentifier(identifier).oid)
    : 'sha1';
}

/** RFC 8018 appendix A.2. */
export function readPbkdf2Parameters(identifier: OptionalElement) {
  const { oid, parameters } = readAlgorithmIdentifier(identifier);
  if (oid !== PBKDF2_OID) throw new PkiError('unsupportedAlgorithm', `key derivation ${oid} is not PBKDF2`);
  const [salt, iterationCount, ...optionalMembers] = readChildren(parameters);
  const keyLength = findElement(optionalMembers, Tag.integer);
  return {
    salt: readOctetString(salt),
    iterationCount: readIterationCount(iterationCount),
    keyLength: keyLength && readBoundedInteger(keyLength, 'keyLength', MAX_KEY_LENGTH),
    digestAlgorithm: readHmacDigestAlgorithm(findElement(optionalMembers, Tag.sequence)),
  };
}

/** RFC 7292 appendix B.2. `request.password` is a BMPString. */
export async function derivePkcs12Key(
  crypto: CryptoProvider,
  purpose: keyof typeof PURPOSE_IDS,
  request: Pbkdf2Request,
): Promise<Uint8Array> {
  const { password, salt, keyLength, digestAlgorithm } = request;
  const blockLength = digestAlgorithm === 'sha384' || digestAlgorithm === 'sha512' ? 128 : 64;
  const diversifier = new Uint8Array(blockLength).fill(PURPOSE_IDS[purpose]);
  const input = concatUint8Arrays(
    [salt, password].map((bytes) => repeatBytes(bytes, Math.ceil(bytes.length / blockLength) * blockLength)),
  );
  let key = new Uint8Array();
  while (key.length < keyLength) {
    const hash = await iterateDigest(crypto, concatUint8Arrays([diversifier, input]), request);
    key = concatUint8Arrays([key, hash]);
    addToEachBlock(input, repeatBytes(hash, blockLength));
  }
  return key.subarray(0, keyLength);
}

async function iterateDigest(
  crypto: CryptoProvider,
  message: Uint8Array,
  { digestAlgorithm, iterationCount }: Pbkdf2Request,
): Promise<Uint8Array> {
  let hash = message;
  for (let iteration = 1; iteration <= iterationCount; iteration++) {
    hash = computeDigest(crypto, digestAlgorithm, hash);
    if (iteration % ITERATIONS_PER_YIELD === 0) await yieldToEventLoop();
  }
  return hash;
}

export function repeatBytes(bytes: Uint8Array, length: number): Uint8Array {
  return Uint8Array.from({ length }, (_value, index) => bytes[index % bytes.length] ?? 0);
}

/** Adds `addend + 1` to each block of `input`, as big-endian integers of `addend.length` bytes. */
function addToEachBlock(input: Uint8Array, addend: Uint8Array): void {
  for (let blockStart = 0; blockStart < input.length; blockStart += addend.length) {
    let carry = 1;
    for (let index = addend.length - 1; index >= 0; index--) {
      const sum = (input[blockStart + index] ?? 0) + (addend[index] ?? 0) + carry;
      input[blockStart + index] = sum & 0xff;
      carry = sum >> 8;
    }
  }
}
