import { useHasElapsed } from '@/hooks/use-has-elapsed';

const DOUBLE_TAP_GUARD_MS = 400;

/**
 * Returns true just after mounting. A step's main button appears where the previous one was, so the second
 * half of a double tap would confirm what the user has not seen.
 */
export function useDoubleTapGuard(): boolean {
  return !useHasElapsed(DOUBLE_TAP_GUARD_MS);
}
