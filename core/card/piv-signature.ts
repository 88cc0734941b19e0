import { concatUint8Arrays, hexToUint8Array } from 'uint8array-extras';

import type { PublicKeyAlgorithm } from '@/core/pki/certificate.type';

import { ANY_LENGTH, type ApduChannel, getResponseData, INSTRUCTION } from './apdu';
import { CardError } from './card-error';
import type { KeySlot } from './piv-objects';
import { encodeTlv, getTlvValue } from './tlv';

/** SP 800-73-4 Part 2 table 7. */
export const AUTHENTICATION_TAG = { template: 0x7c, challenge: 0x81, response: 0x82 } as const;

/** The algorithm identifiers of SP 800-78, by RSA modulus length and by curve. */
const RSA_ALGORITHM_ID: Partial<Record<number, number>> = { 2048: 0x07, 3072: 0x05 };
const EC_ALGORITHM_ID = { 'P-256': 0x11, 'P-384': 0x14 } as const;

/** RFC 8017 section 9.2, note 1. */
const SHA256_DIGEST_INFO_PREFIX = hexToUint8Array('3031300d060960864801650304020105000420');

export interface AuthenticationRequest {
  algorithmId: number;
  keyReference: number;
  /** The encoded elements of the dynamic authentication template. */
  elements: Uint8Array[];
}

/** Throws `cardKeyUnsupported` for any other key than RSA-2048, RSA-3072, P-256 and P-384. */
export function getAlgorithmId(algorithm: PublicKeyAlgorithm): number {
  if (algorithm.name === 'ec') return EC_ALGORITHM_ID[algorithm.curve];
  const algorithmId = algorithm.name === 'rsa' ? RSA_ALGORITHM_ID[algorithm.modulusBitLength] : undefined;
  if (algorithmId !== undefined) return algorithmId;
  throw new CardError('cardKeyUnsupported', `algorithm ${JSON.stringify(algorithm)} has no PIV identifier`);
}

/** EMSA-PKCS1-v1_5. The card applies only the raw RSA operation. */
function padSha256Digest(digest: Uint8Array, blockLength: number): Uint8Array {
  const suffix = concatUint8Arrays([Uint8Array.of(0x00), SHA256_DIGEST_INFO_PREFIX, digest]);
  const block = new Uint8Array(blockLength).fill(0xff);
  block.set([0x00, 0x01]);
  block.set(suffix, blockLength - suffix.length);
  return block;
}

/** `digest` is SHA-384 for a P-384 key, and SHA-256 for the others. */
export function createSignatureRequest(
  slot: KeySlot,
  algorithm: PublicKeyAlgorithm,
  digest: Uint8Array,
): AuthenticationRequest {
  const challenge =
    algorithm.name === 'rsa' ? padSha256Digest(digest, algorithm.modulusBitLength / 8) : digest;
  return {
    algorithmId: getAlgorithmId(algorithm),
    keyReference: Number.parseInt(slot, 16),
    elements: [encodeTlv(AUTHENTICATION_TAG.response), encodeTlv(AUTHENTICATION_TAG.challenge, challenge)],
  };
}

/** Returns the response element: a signature, or the card's part of a key establishment. */
export async function sendGeneralAuthenticate(
  channel: ApduChannel,
  { algorithmId, keyReference, elements }: AuthenticationRequest,
): Promise<Uint8Array> {
  const response = await channel.sendCommand({
    classByte: 0x00,
    instruction: INSTRUCTION.generalAuthenticate,
    p1: algorithmId,
    p2: keyReference,
    data: encodeTlv(AUTHENTICATION_TAG.template, ...elements),
    expectedLength: ANY_LENGTH,
  });
  const data = getResponseData('GENERAL AUTHENTICATE', response);
  return getTlvValue(data, AUTHENTICATION_TAG.template, AUTHENTICATION_TAG.response);
}
