import { decompressSync } from 'fflate';
import { hexToUint8Array } from 'uint8array-extras';

import { ANY_LENGTH, type ApduChannel, getResponseData, INSTRUCTION, type ResponseApdu } from './apdu';
import { CardError, isCardError } from './card-error';
import { createStatusError, STATUS_WORD } from './status-word';
import { encodeTlv, encodeUnsignedInteger, findTlv, getTlvValue, parseTlvs, type Tlv } from './tlv';

/** The PIV application identifier without its version (SP 800-73-4 Part 1 section 2.2). */
export const PIV_AID = hexToUint8Array('a00000030800001000');

/** The slots that identify a person: signature, authentication and encryption. */
export const KEY_SLOTS = ['9C', '9A', '9D'] as const;
export type KeySlot = (typeof KEY_SLOTS)[number];

/** SP 800-73-4 Part 1 table 3. */
export const CERTIFICATE_TAG: Record<KeySlot, number> = { '9A': 0x5fc105, '9C': 0x5fc10a, '9D': 0x5fc10b };
export const OBJECT_TAG = { discovery: 0x7e, chuid: 0x5fc102, secureMessagingSigner: 0x5fc122 } as const;

/** Tags inside the SELECT response and the data objects. */
export const ELEMENT_TAG = {
  guid: 0x34,
  objectData: 0x53,
  tagList: 0x5c,
  applicationProperties: 0x61,
  certificate: 0x70,
  certificateInfo: 0x71,
  algorithmId: 0x80,
  algorithmList: 0xac,
  pinPolicy: 0x5f2f,
} as const;

/** SP 800-73-4 Part 1 section 3.3.2. */
export const PIN_POLICY_BIT = {
  applicationPin: 0x40,
  globalPin: 0x20,
  vci: 0x08,
  noPairingCode: 0x04,
} as const;
export const PIN_PREFERENCE = { applicationPin: 0x10, globalPin: 0x20 } as const;

export interface PinPolicy {
  pinKind: 'applicationPin' | 'globalPin';
  /** The virtual contact interface, which permits PIN entry and signing over NFC. */
  supportsVci: boolean;
  requiresPairingCode: boolean;
}

/** Bit 01 by the standard, and bit 80 on old cards. */
const GZIP_INFO_MASK = 0x81;
const MAX_CERTIFICATE_LENGTH = 16_384;
const ABSENT_OBJECT_STATUS_WORDS: number[] = [STATUS_WORD.objectNotFound, STATUS_WORD.referenceNotFound];

/** For optional content, which some cards encode incorrectly: absent and malformed both give no elements. */
function parseOptionalElements(bytes: Uint8Array, ...tagPath: number[]): Tlv[] {
  try {
    return parseTlvs(getTlvValue(bytes, ...tagPath));
  } catch (error) {
    if (isCardError(error, 'cardResponseMalformed')) return [];
    throw error;
  }
}

/** Returns the algorithm identifiers that the card advertises. It clears the PIN state, so send it first. */
export async function selectPivApplication(channel: ApduChannel): Promise<number[]> {
  const { data, statusWord } = await channel.sendCommand({
    classByte: 0x00,
    instruction: INSTRUCTION.select,
    p1: 0x04,
    p2: 0x00,
    data: PIV_AID,
    expectedLength: ANY_LENGTH,
  });
  if (statusWord !== STATUS_WORD.success) throw createStatusError('SELECT', statusWord, 'cardUnsupported');
  return parseOptionalElements(data, ELEMENT_TAG.applicationProperties, ELEMENT_TAG.algorithmList)
    .filter(({ tag }) => tag === ELEMENT_TAG.algorithmId)
    .flatMap(({ value }) => [...value]);
}

function sendGetData(channel: ApduChannel, objectTag: number): Promise<ResponseApdu> {
  return channel.sendCommand({
    classByte: 0x00,
    instruction: INSTRUCTION.getData,
    p1: 0x3f,
    p2: 0xff,
    data: encodeTlv(ELEMENT_TAG.tagList, encodeUnsignedInteger(objectTag)),
    expectedLength: ANY_LENGTH,
  });
}

/** Reads the Discovery Object. Without one, the card has an application PIN and no VCI. */
export async function readPinPolicy(channel: ApduChannel): Promise<PinPolicy> {
  const { data, statusWord } = await sendGetData(channel, OBJECT_TAG.discovery);
  const elements =
    statusWord === STATUS_WORD.success ? parseOptionalElements(data, OBJECT_TAG.discovery) : [];
  const [policyBits = 0, preference = 0] =
    elements.find(({ tag }) => tag === ELEMENT_TAG.pinPolicy)?.value ?? [];
  const hasBit = (bit: number) => (policyBits & bit) !== 0;
  const prefersGlobalPin = hasBit(PIN_POLICY_BIT.globalPin) && preference === PIN_PREFERENCE.globalPin;
  return {
    pinKind: prefersGlobalPin ? 'globalPin' : 'applicationPin',
    supportsVci: hasBit(PIN_POLICY_BIT.vci),
    requiresPairingCode: hasBit(PIN_POLICY_BIT.vci) && !hasBit(PIN_POLICY_BIT.noPairingCode),
  };
}

/** Returns the elements of the data object, or no bytes when the card does not have it. */
export async function readDataObject(channel: ApduChannel, objectTag: number): Promise<Uint8Array> {
  const response = await sendGetData(channel, objectTag);
  if (ABSENT_OBJECT_STATUS_WORDS.includes(response.statusWord)) return new Uint8Array();
  const data = getResponseData('GET DATA', response);
  return data.length === 0 ? data : getTlvValue(data, ELEMENT_TAG.objectData);
}

/** Returns the DER certificate in a container's elements, or null when the container is empty. */
export function extractCertificateDer(container: Uint8Array): Uint8Array | null {
  const content = findTlv(container, ELEMENT_TAG.certificate)?.value;
  if (!content?.length) return null;
  const [certificateInfo = 0] = findTlv(container, ELEMENT_TAG.certificateInfo)?.value ?? [];
  if ((certificateInfo & GZIP_INFO_MASK) === 0) return content;
  try {
    // The standard prescribes gzip. Desktop middleware such as OpenSC also accepts the zlib format.
    return decompressSync(content, { out: new Uint8Array(MAX_CERTIFICATE_LENGTH) });
  } catch (cause) {
    throw new CardError('cardResponseMalformed', 'The certificate fails to decompress', { cause });
  }
}

export async function readCertificateDer(channel: ApduChannel, slot: KeySlot): Promise<Uint8Array | null> {
  return extractCertificateDer(await readDataObject(channel, CERTIFICATE_TAG[slot]));
}
