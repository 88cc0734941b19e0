export const cards = {
  kind: { cac: 'Common Access Card', piv: 'PIV card' },
  transport: { label: 'How to connect your card', wired: 'Card reader', nfc: 'Tap (NFC)' },
  action: {
    allowAccess: 'Allow access',
    openNfcSettings: 'Open NFC settings',
    useReader: 'Use a card reader',
    scan: 'Scan card',
  },
  reading: {
    title: 'Reading your card…',
    description: 'Keep it in the reader. No PIN is needed.',
  },
  scan: {
    title: 'Tap your card',
    description: 'Some PIV cards and security keys work by tapping. Most CACs need a card reader.',
  },
  tap: {
    title: 'Hold your card to the back of this device',
    description: 'Keep it flat and still, near the camera, until the app has finished.',
  },
  pairing: {
    screenTitle: 'Pairing code',
    title: 'Enter the pairing code',
    subtitle: 'It isn’t your PIN. Look on the back of your card, or ask your card office.',
    hint: '8 digits · asked only once',
  },
  keypad: {
    deleteDigit: 'Delete last digit',
    enteredCount_one: '{{count}} digit entered',
    enteredCount_other: '{{count}} digits entered',
  },
  add: {
    title: 'Add a smart card',
    chooseCertificate: 'Choose the certificate to sign with',
    slot: { '9C': 'Signature', '9A': 'Authentication', '9D': 'Encryption' },
    validity: '{{start}} – {{end}}',
    recommended: 'Recommended',
    unavailable: {
      identityExists: 'Already added',
      certificateCannotSign: 'Not for signing',
      certificateExpired: 'Expired',
      certificateNotYetValid: 'Not valid yet',
      other: 'Key not supported',
    },
    keyStaysOnCard:
      'Your private key never leaves the card. You’ll need the card and its PIN each time you sign.',
    confirm: 'Add this card',
    readAgain: 'Read the card again',
  },
} as const;
