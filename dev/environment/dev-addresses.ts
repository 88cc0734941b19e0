export interface DevAddresses {
  apiUrl: string;
  /** Absent in end-to-end tests. */
  fakeApiUrl?: string;
  inboxUrl: string;
}

/** Reads the addresses that `npm run dev` sets. `hostname` is the development machine as the app reaches it. */
export function readDevAddresses(hostname: string): DevAddresses {
  function resolveUrl(url: unknown): string {
    if (typeof url !== 'string')
      throw new Error('EXPO_PUBLIC_*_URL is not set: start Metro with npm run dev');
    return url.replace('localhost', hostname);
  }

  return {
    apiUrl: resolveUrl(process.env.EXPO_PUBLIC_API_URL),
    fakeApiUrl: resolveUrl(process.env.EXPO_PUBLIC_FAKE_API_URL),
    inboxUrl: resolveUrl(process.env.EXPO_PUBLIC_MAIL_INBOX_URL),
  };
}
