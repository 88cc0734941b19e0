import { stringToUint8Array } from 'uint8array-extras';

import { type ApduChannel, INSTRUCTION } from './apdu';
import { CardError } from './card-error';
import type { CardTransportKind } from './card-transport.type';
import type { PinPolicy } from './piv-objects';
import { createStatusError, parseRetryCount, STATUS_WORD } from './status-word';

export const MIN_PIN_LENGTH = 6;
export const MAX_PIN_LENGTH = 8;
export const PAIRING_CODE_LENGTH = 8;

/** SP 800-73-4 Part 1 table 4a. */
export const KEY_REFERENCE = { globalPin: 0x00, applicationPin: 0x80, pairingCode: 0x98 } as const;

const PIN_PATTERN = new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
const PIN_PADDING_BYTE = 0xff;

export interface PinContext {
  channel: ApduChannel;
  pinPolicy: PinPolicy;
  transportKind: CardTransportKind;
}

/** Throws for a malformed `pin`, because some cards count one as a failed attempt. */
export function encodePin(pin: string): Uint8Array {
  if (!PIN_PATTERN.test(pin)) {
    throw new CardError('pinMalformed', `pin must have ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} ASCII digits`);
  }
  const pinBlock = new Uint8Array(MAX_PIN_LENGTH).fill(PIN_PADDING_BYTE);
  pinBlock.set(stringToUint8Array(pin));
  return pinBlock;
}

async function sendVerify(channel: ApduChannel, keyReference: number, data?: Uint8Array): Promise<number> {
  const command = { classByte: 0x00, instruction: INSTRUCTION.verify, p1: 0x00, p2: keyReference, data };
  return (await channel.sendCommand(command)).statusWord;
}

/** Returns the attempts that a failed VERIFY reports. Throws when no attempt can follow. */
function getRemainingAttempts(statusWord: number, transportKind: CardTransportKind): number {
  // Over NFC a card keeps its last attempts for a contact reader, and reports that with the same status word.
  if (statusWord === STATUS_WORD.authenticationBlocked && transportKind === 'nfc') {
    throw createStatusError('VERIFY', statusWord, 'pinContactlessLimitReached');
  }
  const retryCount = parseRetryCount(statusWord);
  if (retryCount === null) throw createStatusError('VERIFY', statusWord);
  if (retryCount === 0) throw createStatusError('VERIFY', statusWord, 'cardLocked');
  return retryCount;
}

/**
 * Returns the remaining PIN attempts without consuming one, and throws `cardLocked` when none remains.
 * Null means that the PIN is already verified, so the counter is at its maximum.
 */
export async function readPinRetryCount({
  channel,
  pinPolicy,
  transportKind,
}: PinContext): Promise<number | null> {
  const statusWord = await sendVerify(channel, KEY_REFERENCE[pinPolicy.pinKind]);
  return statusWord === STATUS_WORD.success ? null : getRemainingAttempts(statusWord, transportKind);
}

export async function verifyPin(
  { channel, pinPolicy, transportKind }: PinContext,
  pin: string,
): Promise<void> {
  const keyReference = KEY_REFERENCE[pinPolicy.pinKind];
  const statusWord = await sendVerify(channel, keyReference, encodePin(pin));
  if (statusWord === STATUS_WORD.success) return;
  // 6300 rejects the PIN without a count, so an empty VERIFY reads it.
  const countStatusWord =
    statusWord === STATUS_WORD.verificationFailed ? await sendVerify(channel, keyReference) : statusWord;
  const retryCount = getRemainingAttempts(countStatusWord, transportKind);
  throw new CardError('pinIncorrect', `VERIFY rejected the PIN; retryCount is ${retryCount}`, {
    details: { retryCount },
  });
}

/** The pairing code has no retry counter. */
export async function verifyPairingCode(secureChannel: ApduChannel, pairingCode: string): Promise<void> {
  const statusWord = await sendVerify(
    secureChannel,
    KEY_REFERENCE.pairingCode,
    stringToUint8Array(pairingCode),
  );
  if (statusWord === STATUS_WORD.success) return;
  const isMismatch = (statusWord & 0xff00) === STATUS_WORD.verificationFailed;
  throw createStatusError('VERIFY', statusWord, isMismatch ? 'pairingCodeIncorrect' : undefined);
}
