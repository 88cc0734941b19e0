import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that never changes and calls the latest `handler`, for the props of a memoized view. */
export function useStableCallback<Arguments extends unknown[]>(
  handler: (...handlerArguments: Arguments) => void,
): (...handlerArguments: Arguments) => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...handlerArguments) => handlerRef.current(...handlerArguments), []);
}
