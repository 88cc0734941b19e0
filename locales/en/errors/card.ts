import type { CardErrorCode } from '@/core/card/card-error';

import type { ErrorText } from './error-text.type';

export const cardErrors = {
  readerMissing: {
    title: 'Connect your card reader',
    description: 'Plug a smart card reader into this device, then insert your card.',
  },
  readerFailure: {
    title: 'The reader isn’t responding',
    description:
      'Unplug the reader, plug it back in and try again. Some readers need their own power supply.',
  },
  readerUnsupported: {
    title: 'This reader isn’t supported',
    description: 'Use a standard USB smart card reader, sold as “CCID compliant”.',
  },
  usbPermissionDenied: {
    title: 'Allow access to your reader',
    description: 'Cachet Sign needs your permission to use the card reader that is plugged in.',
  },
  usbUnsupported: {
    title: 'This device can’t use a card reader',
    description: 'Tap your card if it supports NFC, or sign on another device.',
  },
  nfcBusy: {
    title: 'NFC is busy',
    description: 'Wait a few seconds, then try again.',
  },
  nfcDisabled: {
    title: 'NFC is turned off',
    description: 'Turn on NFC in your settings to tap your card, or use a card reader.',
  },
  nfcUnsupported: {
    title: 'This device has no NFC',
    description: 'Use a card reader instead of tapping.',
  },
  cardMissing: {
    title: 'Insert your card',
    description: 'The reader is connected. Push your card all the way in, gold chip first.',
  },
  cardUnresponsive: {
    title: 'The card isn’t responding',
    description: 'Take it out, wipe the gold chip and insert it again with the chip facing up.',
  },
  cardRemoved: {
    title: 'The card was removed',
    description: 'Nothing was changed. Try again, and keep the card in place until the app has finished.',
  },
  cardScanCancelled: {
    title: 'The card wasn’t read',
    description: 'The scan was canceled. Try again when your card is ready.',
  },
  cardScanTimeout: {
    title: 'No card was found',
    description: 'Take the card out of its holder and hold it flat against the back of this device.',
  },
  cardAccessDenied: {
    title: 'The card refused access',
    description:
      'Take the card out, insert it again and retry. If you ask for help, quote code {{statusWord}}.',
  },
  cardCommandRejected: {
    title: 'The card reported an error',
    description: 'Try again. If it keeps happening, contact your card office and quote code {{statusWord}}.',
  },
  cardFunctionUnsupported: {
    title: 'This card can’t do that',
    description: 'Use another card or identity. If you ask for help, quote code {{statusWord}}.',
  },
  cardObjectMissing: {
    title: 'The key isn’t on this card',
    description: 'If your card was updated, add it again in Identities.',
  },
  cardResponseMalformed: {
    title: 'The card couldn’t be read',
    description: 'It sent data that doesn’t make sense. Try again, or try another reader.',
  },
  cardUnsupported: {
    title: 'This isn’t a CAC or PIV card',
    description: 'Check that you’re using the right card, and keep other cards away from this device.',
  },
  cardKeyUnsupported: {
    title: 'This card’s key isn’t supported',
    description: 'Cachet Sign signs with RSA-2048, RSA-3072, P-256 and P-384 keys. Use another identity.',
  },
  cardCertificateMissing: {
    title: 'This card has no certificates',
    description: 'Ask your card office to add a signature certificate to it.',
  },
  cardSignatureInvalid: {
    title: 'The card’s signature didn’t check out',
    description: 'Nothing was signed. Try again, and contact your card office if it keeps happening.',
  },
  cardMismatch: {
    title: 'This is a different card',
    description: 'Your PIN wasn’t sent to it. Use this identity’s card, or add your new one in Identities.',
  },
  contactReaderRequired: {
    title: 'This card needs a reader',
    description: 'Like most CACs, it can’t sign by tapping. Use a card reader instead.',
  },
  cardAuthenticationFailed: {
    title: 'This card couldn’t be verified',
    description: 'It didn’t prove that it is genuine, so no PIN was sent. Use a card reader instead.',
  },
  secureMessagingFailed: {
    title: 'The secure connection was interrupted',
    description: 'Try again and hold the card still, or use a card reader.',
  },
  pairingCodeRequired: {
    title: 'Enter the pairing code',
    description: 'This card needs its 8-digit pairing code before it can be tapped.',
  },
  pairingCodeIncorrect: {
    title: 'Pairing code incorrect',
    description: 'Check the code and try again. This doesn’t use a PIN attempt.',
  },
  pinMalformed: {
    title: 'That isn’t a card PIN',
    description: 'A card PIN has 6 to 8 digits.',
  },
  pinIncorrect: {
    title: 'PIN incorrect',
    description: 'Attempts left before the card locks: {{retryCount}}.',
  },
  pinLastAttemptUnconfirmed: {
    title: 'This is your last attempt',
    description: 'If this PIN is wrong, your card will lock, and only your card office can unlock it.',
  },
  pinEntryLimitReached: {
    title: 'Stopped after 3 wrong PINs',
    description:
      'Attempts left on your card: {{retryCount}}. It isn’t locked. Check your PIN, then reopen the document.',
  },
  pinContactlessLimitReached: {
    title: 'Use a reader to enter your PIN',
    description:
      'After wrong entries, a card stops taking its PIN by tap. It may still work in a card reader.',
  },
  cardLocked: {
    title: 'Your card is locked',
    description: 'It locked itself after too many wrong PINs. Take it to your card office to reset the PIN.',
  },
} satisfies Record<CardErrorCode, ErrorText>;
