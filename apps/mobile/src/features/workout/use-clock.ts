import { useEffect, useState } from 'react';

/** Whole seconds since `instant`, negative before it. Only the caller renders as they pass. */
export function useSecondsSince(instant: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      setNow(Date.now());
      timer = setTimeout(tick, 1000 - ((((Date.now() - instant) % 1000) + 1000) % 1000));
    };
    timer = setTimeout(tick);
    return () => clearTimeout(timer);
  }, [instant]);

  return Math.floor((now - instant) / 1000);
}
