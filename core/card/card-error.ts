import { CodedError } from '@/core/coded-error';

export type CardErrorCode =
  // Reader and NFC
  | 'readerMissing'
  | 'readerFailure'
  | 'readerUnsupported'
  | 'usbPermissionDenied'
  | 'usbUnsupported'
  | 'nfcBusy'
  | 'nfcDisabled'
  | 'nfcUnsupported'
  | 'cardMissing'
  | 'cardUnresponsive'
  | 'cardRemoved'
  | 'cardScanCancelled'
  | 'cardScanTimeout'
  // Status words and responses
  | 'cardAccessDenied'
  | 'cardCommandRejected'
  | 'cardFunctionUnsupported'
  | 'cardObjectMissing'
  | 'cardResponseMalformed'
  // Card contents
  | 'cardUnsupported'
  | 'cardKeyUnsupported'
  | 'cardCertificateMissing'
  | 'cardSignatureInvalid'
  | 'cardMismatch'
  // Contactless interface
  | 'contactReaderRequired'
  | 'cardAuthenticationFailed'
  | 'secureMessagingFailed'
  | 'pairingCodeRequired'
  | 'pairingCodeIncorrect'
  // PIN
  | 'pinMalformed'
  | 'pinIncorrect'
  | 'pinLastAttemptUnconfirmed'
  | 'pinEntryLimitReached'
  | 'pinContactlessLimitReached'
  | 'cardLocked';

export class CardError extends CodedError<CardErrorCode> {}

export function isCardError(error: unknown, ...codes: CardErrorCode[]): error is CardError {
  return error instanceof CardError && codes.includes(error.code);
}
