export const account = {
  title: 'Account',
  summaryLabel: 'Account: {{displayName}}, {{email}}',
  memberSince: 'Member since {{date}}',
  signIn: 'Sign in',
  sendingPaused: 'Your session ended. Sending is paused.',
  sessionEnded: 'Sign in again to change your account.',
  offline: 'Offline. Connect to change your account.',
  name: {
    action: 'Change name',
    description: 'The name that recipients see',
    label: 'Full name',
    saved: 'Name changed',
  },
  signOut: {
    action: 'Sign out',
    summary: 'Your documents stay here',
    title: 'Sign out?',
    description:
      'Your documents and identities stay on this device. To open them again you’ll need a connection and your email.',
    unsentDescription:
      'Unsent work stays on this device. To open or send it, you’ll need to sign in again online.',
    unsentAction: 'Sign out anyway',
  },
  deletion: {
    action: 'Delete account',
    summary: 'Erases everything for good',
    title: 'Delete your account?',
    description: 'This can’t be undone. It erases:',
    documents: 'Your documents on this device and on the server, with undelivered emails and download links',
    identities: 'The identities and keys on this device',
    subscription: 'Your subscription and orders',
    unaffected: 'Your smart card and copies already delivered aren’t affected.',
    unsentDescription: 'Deleting your account erases unsent work for good. Export what you want to keep.',
    done: 'Your account was deleted',
  },
  unsentWork: {
    title_one: '{{count}} document isn’t sent',
    title_other: '{{count}} documents aren’t sent',
    export: 'Export {{title}}',
    showMore: 'Show more',
    reasons: {
      inOutbox: 'In the Outbox',
      unsentSignature: 'Signed, not sent',
      unsentDecline: 'Declined, not sent',
      draft: 'Draft',
    },
  },
} as const;
