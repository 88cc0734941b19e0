import type { Clock } from '@/types/adapters.type';

export interface FakeClock extends Clock {
  setTime(time: Date): void;
  advanceTime(durationMs: number): void;
}

/** Returns a clock that moves only when it is told to. */
export function createFakeClock(initialTime = new Date()): FakeClock {
  let timeMs = initialTime.getTime();
  return {
    getCurrentTime: () => new Date(timeMs),
    setTime(time) {
      timeMs = time.getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
