import type { Event } from '@bugsnag/expo';

import { isCodedError } from '@/core/coded-error';

export type CrashEvent = Pick<Event, 'app' | 'errors' | 'originalError' | 'severity' | 'unhandled'>;

export interface CrashDestination {
  apiKey: string;
  url: string;
}

const PAYLOAD_VERSION = '4';
const NOTIFIER = { name: 'Bugsnag Expo', version: '57', url: 'https://github.com/bugsnag/bugsnag-expo' };
/** Short, because a fatal error ends the app only after its report has been sent or dropped. */
const DELIVERY_TIMEOUT_MS = 3000;
/** Bugsnag takes the class from the `name` of whatever was thrown, which can be a person's or a file's. */
const ERROR_CLASS_PATTERN = /^\w*(Error|Exception)$/;

/** Lists everything that leaves the device. Messages can quote titles and values, so a code replaces them. */
export function filterCrashEvent(event: CrashEvent, userId: string | null) {
  const originalError: unknown = event.originalError;
  const message = isCodedError(originalError) ? originalError.code : '';
  return {
    payloadVersion: PAYLOAD_VERSION,
    exceptions: event.errors.map(({ errorClass, stacktrace, type }) => ({
      errorClass: ERROR_CLASS_PATTERN.test(errorClass) ? errorClass : 'Error',
      message,
      type,
      // A line of the message that was parsed as a frame has no line number.
      stacktrace: stacktrace
        .filter((frame) => frame.lineNumber !== undefined)
        .map(({ file, method, lineNumber, columnNumber }) => ({ file, method, lineNumber, columnNumber })),
    })),
    severity: event.severity,
    unhandled: event.unhandled,
    // The version and the platform select the source map.
    app: { version: event.app.version, type: event.app.type, releaseStage: event.app.releaseStage },
    user: userId === null ? {} : { id: userId },
  };
}

/** Posts `event` to Bugsnag's Error Reporting API once. Resolves to whether it was accepted; never rejects. */
export async function sendCrashEvent(
  { apiKey, url }: CrashDestination,
  event: CrashEvent,
  userId: string | null,
): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Bugsnag-Api-Key': apiKey,
        'Bugsnag-Payload-Version': PAYLOAD_VERSION,
      },
      body: JSON.stringify({ apiKey, notifier: NOTIFIER, events: [filterCrashEvent(event, userId)] }),
      signal: controller.signal,
    });
    return response.ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}
