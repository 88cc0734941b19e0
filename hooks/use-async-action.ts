import { useRef, useState } from 'react';

import { isCodedError } from '@/core/coded-error';
import { yieldToEventLoop } from '@/core/yield-to-event-loop';

import { useAppContext } from './use-app-context';
import { useErrorText } from './use-error-text';
import { useToast } from './use-toast';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Starts the action, unless it is already running. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
  /** The value thrown by the last run, or null. */
  error: unknown;
  clearError: () => void;
}

/** With `errorDisplay: 'inline'` no toast appears, and the caller renders `error`. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { errorDisplay = 'toast' }: { errorDisplay?: 'toast' | 'inline' } = {},
): AsyncAction<Arguments> {
  const { crashReporter, haptics } = useAppContext();
  const getErrorText = useErrorText();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second tap can arrive before the render that shows `isPending`.
  const isRunningRef = useRef(false);

  function handleError(thrownValue: unknown) {
    if (!isCodedError(thrownValue)) crashReporter.reportError(thrownValue);
    haptics.playFeedback('error');
    setError(thrownValue);
    if (errorDisplay === 'toast') showToast({ kind: 'error', ...getErrorText(thrownValue) });
  }

  async function runAction(actionArguments: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      // A phone paints `isPending` only between tasks, and an action may compute before its first I/O.
      await yieldToEventLoop();
      await action(...actionArguments);
    } catch (thrownValue) {
      handleError(thrownValue);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...actionArguments) => void runAction(actionArguments),
    isPending,
    error,
    clearError: () => setError(null),
  };
}
