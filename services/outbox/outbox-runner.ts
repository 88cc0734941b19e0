import { hasErrorCode, isCodedError } from '@/core/coded-error';
import type { AccountContext } from '@/services/account-context';
import { hasValidSession } from '@/services/session/account-token';
import type { Unsubscribe } from '@/types/adapters.type';
import type { OutboxItem } from '@/types/outbox.type';

import { sortOldestFirst } from './outbox-items';
import { type Attempt, type AttemptDependencies, runAttempt } from './run-attempt';

type RunnerDependencies = AttemptDependencies & Pick<AccountContext, 'appLifecycle'>;

/** The pause after an item's state could not be stored, as on a full disk. */
export const STORAGE_RETRY_DELAY_MS = 60_000;

function getDueTimeMs({ nextAttemptAt }: OutboxItem): number {
  return nextAttemptAt === null ? 0 : Date.parse(nextAttemptAt);
}

/** Sends one account's queued items, oldest first and one at a time, while it is online and signed in. */
export class OutboxRunner {
  private readonly context: RunnerDependencies;
  private state: 'stopped' | 'running' | 'paused' = 'stopped';
  private attempt: Attempt | null = null;
  private subscriptions: Unsubscribe[] = [];
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(context: RunnerDependencies) {
    this.context = context;
  }

  start(): void {
    const { appLifecycle, deviceStores, network, stores } = this.context;
    this.subscriptions = [
      stores.outboxItems.store.subscribe(() => this.processQueue()),
      deviceStores.session.store.subscribe(() => this.processQueue()),
      network.subscribe((isOnline) => (isOnline ? this.resumeQueue() : this.processQueue())),
      appLifecycle.subscribe((appState) => {
        if (appState === 'foreground') this.resumeQueue();
        // The upload may still finish, but the system can suspend the app and close its connections.
        else if (this.attempt) this.attempt.isInterrupted = true;
      }),
    ];
    this.resumeQueue();
  }

  stop(): void {
    this.state = 'stopped';
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.timeoutId);
    this.abortAttempt();
  }

  /** Ends every backoff delay, and queues again what a crash or a storage error left in `sending`. */
  private resumeQueue(): void {
    const { outboxItems } = this.context.stores;
    const isDelayed = ({ id, state, nextAttemptAt }: OutboxItem) =>
      id !== this.attempt?.item.id && (state === 'sending' || nextAttemptAt !== null);

    this.state = 'running';
    for (const { id } of outboxItems.listRecords().filter(isDelayed)) {
      outboxItems
        .updateRecord(id, (item) =>
          isDelayed(item) ? { ...item, state: 'queued', nextAttemptAt: null } : item,
        )
        .catch((error: unknown) => this.handleStorageError(error));
    }
    this.processQueue();
  }

  private processQueue(): void {
    const { network, stores } = this.context;
    const canSend = network.isOnline() && hasValidSession(this.context);
    if (this.attempt) {
      if (!canSend || !stores.outboxItems.findRecord(this.attempt.item.id)) this.abortAttempt();
    } else if (canSend && this.state === 'running') {
      this.scheduleNextAttempt();
    }
  }

  private scheduleNextAttempt(): void {
    const { clock, stores } = this.context;
    const currentTimeMs = clock.getCurrentTime().getTime();
    const queuedItems = stores.outboxItems.listRecords().filter(({ state }) => state === 'queued');
    const dueItem = sortOldestFirst(queuedItems).find((item) => getDueTimeMs(item) <= currentTimeMs);
    if (dueItem) {
      void this.startAttempt(dueItem);
    } else if (queuedItems.length > 0) {
      this.setTimer(() => this.processQueue(), Math.min(...queuedItems.map(getDueTimeMs)) - currentTimeMs);
    }
  }

  private async startAttempt(item: OutboxItem): Promise<void> {
    this.attempt = { item, abortController: new AbortController(), isInterrupted: false };
    await runAttempt(this.context, this.attempt).catch((error: unknown) => this.handleStorageError(error));
    this.attempt = null;
    this.processQueue();
  }

  private abortAttempt(): void {
    if (!this.attempt) return;
    this.attempt.isInterrupted = true;
    this.attempt.abortController.abort();
  }

  private handleStorageError(error: unknown): void {
    if (!isCodedError(error)) this.context.crashReporter.reportError(error);
    const isItemDeleted = hasErrorCode(error, 'recordNotFound');
    if (isItemDeleted || this.state === 'stopped') return;
    this.state = 'paused';
    this.setTimer(() => this.resumeQueue(), STORAGE_RETRY_DELAY_MS);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(callback, delayMs);
  }
}
