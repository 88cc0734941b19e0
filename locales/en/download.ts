export const download = {
  title: 'Download',
  progressTitle: 'Downloading your document…',
  progressDescription: 'Its signatures are checked on arrival.',
  offlineDescription: 'It downloads when you reconnect.',
  invalidLink: {
    title: 'This link is incomplete',
    description: 'Open it again from the email, or open the email’s attachment in Cachet Sign.',
  },
  notFound: {
    title: 'This document isn’t available',
    description:
      'The link has expired, or it wasn’t sent to {{email}}. Ask the sender to send it again, or sign in with the address that received it.',
  },
} as const;
