export const auth = {
  tagline: 'Sign wherever duty takes you',
  introduction: {
    skip: 'Skip',
    start: 'Get started',
    position: 'Page {{pageNumber}} of {{pageCount}}',
    card: {
      title: 'Sign with your CAC or PIV',
      description: 'Insert or tap your card, then enter your PIN. Your key never leaves the card.',
    },
    prepare: {
      title: 'Prepare any form by touch',
      description: 'Import a PDF or a photo, place the fields, and choose who signs in which order.',
    },
    offline: {
      title: 'No signal needed',
      description: 'Sign and verify on this device. What you send goes out when you reconnect.',
    },
  },
  signIn: {
    title: 'Sign in',
    description: 'We’ll email you a one-time link and code. There’s no password to remember.',
    expiredTitle: 'Your session has ended',
    expiredDescription: 'Sign in again to send. Your documents are still here, and you can keep signing.',
    emailLabel: 'Email address',
    emailPlaceholder: 'name@agency.gov',
    submit: 'Email me a code',
    enterCode: 'I already have a code',
    continueOffline: 'Continue offline',
    trialNote: 'New here? Your first 30 days are free.',
    offline: 'Offline. Connect to sign in.',
  },
  verify: {
    title: 'Check your email',
    description: 'Use the link or the code we sent to {{email}}.',
    codeLabel: 'Sign-in code',
    codePlaceholder: 'XXXX-XXXX-XXXX',
    codeHint: 'It works once, for 15 minutes.',
    codeIncomplete: 'Enter the 12 letters and digits from the email.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    changeAddress: 'Change address',
    enterAddress: 'Enter my email address',
    unrequestedLinkDescription:
      'To protect your account, a link works only where you asked for it. Ask for a new one on this device.',
  },
  name: {
    title: 'What’s your name?',
    description: 'People see it on the documents that you send. You can change it in Settings.',
    label: 'Full name',
    switchAccount: 'Use another account',
  },
} as const;
