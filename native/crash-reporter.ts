import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from '@/types/adapters.type';

import { sendCrashEvent } from './crash-report';

const NOTIFY_URL = 'https://notify.bugsnag.com';

/** Without `apiKey`, Bugsnag never starts and nothing is reported. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { setUserId: () => undefined, reportError: () => undefined };

  let currentUserId: string | null = null;
  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    // Returning false skips the library's delivery, which stores undelivered events and retries them.
    onError: (event) => sendCrashEvent({ apiKey, url: NOTIFY_URL }, event, currentUserId).then(() => false),
  });
  return {
    setUserId(userId) {
      currentUserId = userId;
    },
    reportError: (error) =>
      client.notify(error instanceof Error ? error : new Error('error is not an Error')),
  };
}
