import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { errorMessage } from '@/api';
import { release } from '../claims';
import { takeNext } from './take-next';

export interface Sitting {
  /** The open item, or else the one that was open last. */
  id: string;
  status: 'open' | 'advancing' | 'drained' | 'stalled';
  /** Why the next item could not be opened. */
  failure?: string;
  open: (id: string) => void;
  advance: () => void;
}

/** One judge's run through the queue, from `firstId` on. The address follows the open item. */
export function useSitting(firstId: string): Sitting {
  const [place, setPlace] = useState<Pick<Sitting, 'id' | 'status' | 'failure'>>({
    id: firstId,
    status: 'open',
  });
  // An undo, or leaving, overtakes a request for the next item.
  const moves = useRef(0);
  useEffect(() => () => void moves.current++, []);

  function open(id: string): void {
    moves.current++;
    setPlace({ id, status: 'open' });
    router.setParams({ id });
  }

  function advance(): void {
    const move = ++moves.current;
    setPlace({ id: place.id, status: 'advancing' });
    takeNext().then(
      (id) => {
        if (move !== moves.current) return void (id && release(id));
        if (id) open(id);
        else setPlace({ id: place.id, status: 'drained' });
      },
      (error: unknown) => {
        if (move !== moves.current) return;
        setPlace({ id: place.id, status: 'stalled', failure: errorMessage(error) });
      },
    );
  }

  return { ...place, open, advance };
}
