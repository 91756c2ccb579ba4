import { useEffect, useState } from 'react';

const TICK_MS = 200;

/** Whole seconds since a `performance.now()` moment; negative while it is still ahead. */
export function useSecondsSince(moment: number): number {
  const [seconds, setSeconds] = useState(() => Math.floor((performance.now() - moment) / 1000));
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(Math.floor((performance.now() - moment) / 1000)),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [moment]);
  return seconds;
}
