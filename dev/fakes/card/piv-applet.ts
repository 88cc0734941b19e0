import { areUint8ArraysEqual, stringToUint8Array, uint8ArrayToHex } from 'uint8array-extras';

import { CLASS_BIT, type CommandApdu, INSTRUCTION, type ResponseApdu } from '@/core/card/apdu';
import { isCardError } from '@/core/card/card-error';
import type { CardTransportKind } from '@/core/card/card-transport.type';
import { CERTIFICATE_TAG, ELEMENT_TAG, KEY_SLOTS, PIV_AID } from '@/core/card/piv-objects';
import { encodePin, KEY_REFERENCE, MAX_PIN_LENGTH } from '@/core/card/piv-pin';
import { AUTHENTICATION_TAG, getAlgorithmId } from '@/core/card/piv-signature';
import { SECURE_MESSAGING_KEY_REFERENCE } from '@/core/card/secure-messaging/key-establishment';
import type { SessionCipher } from '@/core/card/secure-messaging/session-cipher';
import { encodeTlv, getTlvValue } from '@/core/card/tlv';
import type { CryptoProvider } from '@/core/crypto-provider.type';

import { type CardPersonalization, FULL_PIV_AID } from './card-personalization';
import { type CardProfile, TEST_PAIRING_CODE, TEST_PIN } from './card-profiles';
import { createDataResponse, createStatusResponse } from './card-response';
import { answerKeyEstablishment, executeWrappedCommand } from './card-secure-messaging';
import { signRawInput } from './raw-key-operations';

/** The attempts that a card with contactless rules keeps for a contact reader. */
const CONTACT_RETRY_RESERVE = 1;

/** The part of a card's state that survives a power cycle. */
export interface PinState {
  retryCount: number;
  /** One entry for every VERIFY that carried a PIN. `refused` means that the PIN was not compared. */
  attempts: ('accepted' | 'rejected' | 'refused')[];
}

export interface AppletOptions {
  crypto: CryptoProvider;
  profile: CardProfile;
  personalization: CardPersonalization;
  pinState: PinState;
  transportKind: CardTransportKind;
}

interface Applet extends AppletOptions {
  isSelected: boolean;
  isPaired: boolean;
  cipher: SessionCipher | null;
  commandIndex: number;
  /** The `commandIndex` of the VERIFY that was accepted, while the PIN is verified. */
  verifiedCommandIndex: number | null;
}

function appliesContactlessRules({ transportKind, profile }: Applet): boolean {
  return transportKind === 'nfc' && !profile.permitsPlainNfc;
}

/** True over the contact interface and over the virtual contact interface. */
function hasContactAccess(applet: Applet, command: CommandApdu): boolean {
  if (!appliesContactlessRules(applet)) return true;
  const isPairingComplete = applet.isPaired || !applet.profile.vci?.requiresPairingCode;
  return command.classByte === CLASS_BIT.secureMessaging && isPairingComplete;
}

function executeSelect(applet: Applet, aid: Uint8Array): ResponseApdu {
  if (![PIV_AID, FULL_PIV_AID].some((pivAid) => areUint8ArraysEqual(aid, pivAid))) {
    return createStatusResponse('objectNotFound');
  }
  applet.isSelected = true;
  if (applet.profile.hasCacBehavior) applet.verifiedCommandIndex = null;
  return createDataResponse(applet.personalization.selectResponse);
}

function executeGetData(applet: Applet, command: CommandApdu, data: Uint8Array): ResponseApdu {
  if (command.p1 !== 0x3f || command.p2 !== 0xff) return createStatusResponse('incorrectParameters');
  const objectTag = Number.parseInt(uint8ArrayToHex(getTlvValue(data, ELEMENT_TAG.tagList)), 16);
  if (Object.values(CERTIFICATE_TAG).includes(objectTag) && !hasContactAccess(applet, command)) {
    return createStatusResponse('securityStatusNotSatisfied');
  }
  const dataObject = applet.personalization.dataObjects.get(objectTag);
  return dataObject ? createDataResponse(dataObject) : createStatusResponse('objectNotFound');
}

function executePairing(applet: Applet, command: CommandApdu, pairingCode: Uint8Array): ResponseApdu {
  if (command.classByte !== CLASS_BIT.secureMessaging)
    return createStatusResponse('securityStatusNotSatisfied');
  applet.isPaired = areUint8ArraysEqual(pairingCode, stringToUint8Array(TEST_PAIRING_CODE));
  return createStatusResponse(applet.isPaired ? 'success' : 'verificationFailed');
}

function findPinRefusal(applet: Applet, command: CommandApdu): ResponseApdu | null {
  if (command.p2 !== KEY_REFERENCE[applet.profile.pinKind]) return createStatusResponse('referenceNotFound');
  if (!hasContactAccess(applet, command)) return createStatusResponse('functionUnsupported');
  const reservedCount = appliesContactlessRules(applet) ? CONTACT_RETRY_RESERVE : 0;
  return applet.pinState.retryCount <= reservedCount ? createStatusResponse('authenticationBlocked') : null;
}

function comparePin(applet: Applet, pinBlock: Uint8Array): ResponseApdu {
  const { pinState, profile } = applet;
  const isAccepted = areUint8ArraysEqual(pinBlock, encodePin(TEST_PIN));
  pinState.attempts.push(isAccepted ? 'accepted' : 'rejected');
  pinState.retryCount = isAccepted ? profile.maxPinRetryCount : pinState.retryCount - 1;
  applet.verifiedCommandIndex = isAccepted ? applet.commandIndex : null;
  if (isAccepted) return createStatusResponse('success');
  return pinBlock.length === MAX_PIN_LENGTH
    ? createStatusResponse('retriesRemaining', pinState.retryCount)
    : createStatusResponse('incorrectData');
}

function executeVerify(applet: Applet, command: CommandApdu, data: Uint8Array): ResponseApdu {
  if (command.p1 !== 0x00) return createStatusResponse('incorrectParameters');
  if (command.p2 === KEY_REFERENCE.pairingCode) return executePairing(applet, command, data);
  const refusal = findPinRefusal(applet, command);
  if (refusal && data.length > 0) applet.pinState.attempts.push('refused');
  if (refusal) return refusal;
  if (data.length > 0) return comparePin(applet, data);
  return applet.verifiedCommandIndex !== null && !applet.profile.hasCacBehavior
    ? createStatusResponse('success')
    : createStatusResponse('retriesRemaining', applet.pinState.retryCount);
}

function createAuthenticationResponse(value: Uint8Array): ResponseApdu {
  return createDataResponse(
    encodeTlv(AUTHENTICATION_TAG.template, encodeTlv(AUTHENTICATION_TAG.response, value)),
  );
}

function executeKeyEstablishment(applet: Applet, command: CommandApdu, challenge: Uint8Array): ResponseApdu {
  const key = applet.personalization.secureMessagingKey;
  if (key?.suite.algorithmId !== command.p1) return createStatusResponse('incorrectParameters');
  const { cipher, response } = answerKeyEstablishment(applet.crypto, key, challenge);
  applet.cipher = cipher;
  applet.isPaired = false;
  return createAuthenticationResponse(response);
}

function executeSignature(applet: Applet, command: CommandApdu, challenge: Uint8Array): ResponseApdu {
  const slot = KEY_SLOTS.find((slotName) => Number.parseInt(slotName, 16) === command.p2);
  const credential = slot && applet.personalization.credentials[slot];
  if (!credential || command.p1 !== getAlgorithmId(credential.certificate.publicKeyAlgorithm)) {
    return createStatusResponse('incorrectParameters');
  }
  const isPinSatisfied =
    slot === '9C'
      ? applet.verifiedCommandIndex === applet.commandIndex - 1
      : applet.verifiedCommandIndex !== null;
  if (!isPinSatisfied || !hasContactAccess(applet, command))
    return createStatusResponse('securityStatusNotSatisfied');
  const signature = signRawInput(credential, challenge);
  return signature ? createAuthenticationResponse(signature) : createStatusResponse('incorrectData');
}

function executeInstruction(applet: Applet, command: CommandApdu): ResponseApdu {
  const data = command.data ?? new Uint8Array();
  if (command.instruction === INSTRUCTION.select) return executeSelect(applet, data);
  if (!applet.isSelected) return createStatusResponse('instructionUnsupported');
  switch (command.instruction) {
    case INSTRUCTION.getData:
      return executeGetData(applet, command, data);
    case INSTRUCTION.verify:
      return executeVerify(applet, command, data);
    case INSTRUCTION.generalAuthenticate: {
      const challenge = getTlvValue(data, AUTHENTICATION_TAG.template, AUTHENTICATION_TAG.challenge);
      const execute =
        command.p2 === SECURE_MESSAGING_KEY_REFERENCE ? executeKeyEstablishment : executeSignature;
      return execute(applet, command, challenge);
    }
    default:
      return createStatusResponse('instructionUnsupported');
  }
}

function executeCommand(applet: Applet, command: CommandApdu): ResponseApdu {
  if (command.classByte === 0x00) return executeInstruction(applet, command);
  if (command.classByte !== CLASS_BIT.secureMessaging) return createStatusResponse('classUnsupported');
  if (!applet.cipher) return createStatusResponse('secureMessagingUnsupported');
  return executeWrappedCommand(applet.cipher, command, (plainCommand) =>
    executeInstruction(applet, plainCommand),
  );
}

/** Returns the command handler of a card that has just been powered on. */
export function startPivApplet(options: AppletOptions): (command: CommandApdu) => ResponseApdu {
  const applet: Applet = {
    ...options,
    isSelected: false,
    isPaired: false,
    cipher: null,
    commandIndex: 0,
    verifiedCommandIndex: null,
  };
  return (command) => {
    applet.commandIndex++;
    try {
      return executeCommand(applet, command);
    } catch (error) {
      if (isCardError(error, 'cardResponseMalformed')) return createStatusResponse('incorrectData');
      if (!isCardError(error, 'secureMessagingFailed')) throw error;
      applet.cipher = null;
      return createStatusResponse('secureMessagingObjectIncorrect');
    }
  };
}
