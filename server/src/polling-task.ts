import type { Logger } from 'pino';

export interface BackgroundTask {
  /** Resolves once the run in progress has finished. */
  stop(): Promise<void>;
}

interface PollingTaskOptions {
  name: string;
  intervalMs: number;
  run: (stopSignal: AbortSignal) => Promise<void>;
}

/** Calls `run` at once, and again `intervalMs` after each call settles. A failed run is logged. */
export function startPollingTask(
  logger: Logger,
  { name, intervalMs, run }: PollingTaskOptions,
): BackgroundTask {
  const stopController = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runAndReschedule();

  async function runAndReschedule(): Promise<void> {
    try {
      await run(stopController.signal);
    } catch (error) {
      logger.error({ err: error, task: name }, 'background task failed');
    }
    timer = setTimeout(() => {
      currentRun = runAndReschedule();
    }, intervalMs);
  }

  return {
    async stop() {
      stopController.abort();
      await currentRun;
      clearTimeout(timer);
    },
  };
}
