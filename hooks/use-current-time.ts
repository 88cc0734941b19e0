import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useAppContext } from './use-app-context';

export function useCurrentTime(refreshIntervalMs = millisecondsInMinute): Date {
  const { appLifecycle, clock } = useAppContext();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useEffect(() => {
    const refreshTime = () => setCurrentTime(clock.getCurrentTime());
    const intervalId = setInterval(refreshTime, refreshIntervalMs);
    // Timers are suspended in the background.
    const unsubscribe = appLifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appLifecycle, clock, refreshIntervalMs]);

  return currentTime;
}
