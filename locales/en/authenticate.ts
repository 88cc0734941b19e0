export const authenticate = {
  purpose: 'to sign “{{documentTitle}}”',
  sign: 'Sign document',
  useAnotherIdentity: 'Use another identity',
  signing: {
    screenTitle: 'Signing',
    title: 'Signing “{{documentTitle}}”…',
    keepCard: 'Keep your card in the reader.',
    onDevice: 'This happens on your device. No connection is needed.',
  },
  pin: {
    screenTitle: 'Card PIN',
    title: 'Enter your card PIN',
    format: '6–8 digits',
    transport: { wired: 'Connected', nfc: 'Tap after PIN' },
    withAttempts_one: '{{status}} · {{count}} attempt left',
    withAttempts_other: '{{status}} · {{count}} attempts left',
    useLastAttempt: 'Use my last attempt',
    enterAgain: 'Enter the PIN again',
  },
  password: {
    screenTitle: 'Certificate password',
    title: 'Enter your password',
    label: 'Password',
    hint: 'The password that protects this identity on this device.',
  },
  guest: {
    title: 'Someone else’s card',
    description: 'Not saved on this device',
  },
  picker: {
    title: 'Sign with',
    addSection: 'Add an identity',
  },
} as const;
