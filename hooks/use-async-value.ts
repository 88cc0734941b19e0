import { useEffect, useState } from 'react';

import { isCodedError } from '@/core/coded-error';

import { useAppContext } from './use-app-context';

type AsyncState<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'error'; value?: undefined; error: unknown }
  | { status: 'ready'; value: Value };

export type AsyncValue<Value> = AsyncState<Value> & { retry: () => void };

/** `signal` aborts when the result is no longer needed. */
type LoadValue<Value> = (signal: AbortSignal) => Promise<Value>;

interface SettledLoad<Value> {
  loadValue: LoadValue<Value>;
  retryCount: number;
  state: AsyncState<Value>;
}

/** `loadValue` must be memoized: it runs again whenever its identity changes, and older results are discarded. */
export function useAsyncValue<Value>(loadValue: LoadValue<Value>): AsyncValue<Value> {
  const { crashReporter } = useAppContext();
  const [retryCount, setRetryCount] = useState(0);
  const [settledLoad, setSettledLoad] = useState<SettledLoad<Value> | null>(null);

  useEffect(() => {
    const abortController = new AbortController();
    function settleLoad(state: AsyncState<Value>) {
      if (!abortController.signal.aborted) setSettledLoad({ loadValue, retryCount, state });
    }
    loadValue(abortController.signal).then(
      (value) => settleLoad({ status: 'ready', value }),
      (error: unknown) => {
        if (!isCodedError(error)) crashReporter.reportError(error);
        settleLoad({ status: 'error', error });
      },
    );
    return () => abortController.abort();
  }, [crashReporter, loadValue, retryCount]);

  const isCurrent = settledLoad?.loadValue === loadValue && settledLoad.retryCount === retryCount;
  const state: AsyncState<Value> = isCurrent ? settledLoad.state : { status: 'loading' };
  return { ...state, retry: () => setRetryCount((count) => count + 1) };
}
