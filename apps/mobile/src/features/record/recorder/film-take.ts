import { AppState } from 'react-native';
import type { Camcorder, Footage } from '@/platform/camera';
import { takeFiles } from '@/platform/takes';

/** A camera that stops by itself this close to the limit has reached it. */
const LIMIT_SLACK_SECONDS = 1;

export type Choice = 'finished' | 'discarded';

export type TakeOutcome =
  { ending: Choice | 'limit'; footage: Footage; seconds: number } | { ending: 'interrupted' };

export interface Filming {
  outcome: Promise<TakeOutcome>;
  /** Only the first reason counts, so leaving the app just after Finish loses nothing. */
  end(reason: Choice | 'interrupted'): void;
}

/**
 * Films one unbroken take. Both phones report success for a recording that a call or the home
 * button cut short, so the ending is judged here, by what was asked for and by the clock.
 */
export function filmTake(camcorder: Camcorder, maxSeconds: number): Filming {
  const startedAt = performance.now();
  let asked: Choice | 'interrupted' | 'limit' | undefined;
  const elapsed = () => (performance.now() - startedAt) / 1000;
  const isAtLimit = () => elapsed() >= maxSeconds - LIMIT_SLACK_SECONDS;

  function end(reason: Choice | 'interrupted'): void {
    if (asked) return;
    asked = reason === 'interrupted' && isAtLimit() ? 'limit' : reason;
    camcorder.stop();
  }

  function judge(footage: Footage): TakeOutcome {
    const ending = asked ?? (isAtLimit() ? 'limit' : 'interrupted');
    if (ending !== 'interrupted') return { ending, footage, seconds: elapsed() };
    takeFiles.drop(footage);
    return { ending };
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') end('interrupted');
  });
  const outcome = camcorder
    .record(maxSeconds)
    .then(judge, (): TakeOutcome => ({ ending: 'interrupted' }))
    .finally(() => appState.remove());
  return { outcome, end };
}
