import type { CardTransportStatus } from './card-transport.type';

export const STATUS_POLL_INTERVAL_MS = 300;

/**
 * Reports the result of `getStatus` until the returned function is called. Wired readers are polled because
 * their interrupt endpoint is optional, and because the native module then needs no events.
 */
export function pollStatus(
  getStatus: () => Promise<CardTransportStatus>,
  listener: (status: CardTransportStatus) => void,
): () => void {
  let isPolling = true;
  let pollTimer = schedulePoll();

  function schedulePoll(): ReturnType<typeof setTimeout> {
    return setTimeout(() => void reportStatus(), STATUS_POLL_INTERVAL_MS);
  }

  async function reportStatus(): Promise<void> {
    // A held PIN is dropped on any status but `ready`, so a failed query must be reported too.
    const status = await getStatus().catch(() => 'readerMissing' as const);
    if (!isPolling) return;
    pollTimer = schedulePoll();
    listener(status);
  }

  return () => {
    isPolling = false;
    clearTimeout(pollTimer);
  };
}
