import { useEffect, useState } from 'react';
import { useServerClock } from './time';

/** Returns server time in Unix milliseconds, and re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const clock = useServerClock();
  const [currentTime, setCurrentTime] = useState(() => clock.getTime());

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(clock.getTime()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);

  return currentTime;
}
