import { lengthLimitsSeconds, type Claim, type NewSubmission } from '@vpr/shared/submissions';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { AppState } from 'react-native';
import { serverNow } from '@/api';
import { useMe } from '@/features/account/me';
import { sendToJudges, storeTake } from '@/features/uploads/take-actions';
import { cameraPermissions, type Camcorder, type Footage } from '@/platform/camera';
import { takeFiles } from '@/platform/takes';
import { filmTake, type Filming } from './film-take';

/** Footage that is not in durable storage yet. */
interface Unstored {
  claim: NewSubmission;
  footage: Footage;
  /** False at the time limit, where the lifter has not chosen yet. */
  isFinished: boolean;
}

export type RecorderPhase =
  | { name: 'ready'; lastTake?: 'discarded' | 'interrupted'; undo?: () => void }
  | { name: 'counting'; endsAt: number }
  | { name: 'recording'; startedAt: number }
  | { name: 'storing' }
  | { name: 'not-stored'; retry: () => void; discard: () => void };

export interface KeptTake {
  id: string;
  isInPhotos: boolean;
}

export interface RecorderState {
  phase: RecorderPhase;
  start: (delaySeconds: number) => void;
  cancelCountdown: () => void;
  finish: () => void;
  discard: () => void;
}

export function useRecorder(
  camcorder: RefObject<Camcorder | null>,
  claim: Claim,
  onKept: (take: KeptTake) => void,
): RecorderState {
  const userId = useMe().user.id;
  const limits = lengthLimitsSeconds(claim.kind);
  const [phase, setPhase] = useState<RecorderPhase>({ name: 'ready' });
  const filming = useRef<Filming>(null);
  const countdown = useRef<ReturnType<typeof setTimeout>>(undefined);
  /** Held until the next take begins, so that a slip of the thumb can be undone. */
  const discarded = useRef<Footage>(null);

  function setAside(footage: Footage, undo: (() => void) | undefined): void {
    discarded.current = footage;
    setPhase({ name: 'ready', lastTake: 'discarded', undo });
  }

  async function keep(unstored: Unstored): Promise<void> {
    discarded.current = null;
    setPhase({ name: 'storing' });
    const take = await storeTake(userId, unstored.claim, unstored.footage).catch(() => null);
    if (!take) {
      const retry = (): void => void keep(unstored);
      const discard = (): void => setAside(unstored.footage, retry);
      return setPhase({ name: 'not-stored', retry, discard });
    }
    // If queueing fails the take is still stored, and its own screen offers to send it.
    const isInPhotos = unstored.isFinished && (await sendToJudges(userId, take).catch(() => false));
    onKept({ id: take.id, isInPhotos });
  }

  async function record(): Promise<void> {
    if (!camcorder.current || filming.current) return;
    if (discarded.current) takeFiles.drop(discarded.current);
    discarded.current = null;

    const recordedAt = new Date(serverNow()).toISOString();
    filming.current = filmTake(camcorder.current, limits.max);
    setPhase({ name: 'recording', startedAt: performance.now() });
    const outcome = await filming.current.outcome;
    filming.current = null;
    if (outcome.ending === 'interrupted')
      return setPhase({ name: 'ready', lastTake: 'interrupted' });

    const unstored = {
      claim: { ...claim, id: randomUUID(), recordedAt, source: cameraPermissions.source },
      footage: outcome.footage,
      isFinished: outcome.ending === 'finished',
    };
    if (outcome.ending !== 'discarded') return keep(unstored);
    const undo = outcome.seconds >= limits.min ? () => void keep(unstored) : undefined;
    setAside(outcome.footage, undo);
  }

  function start(delaySeconds: number): void {
    if (delaySeconds === 0) return void record();
    setPhase({ name: 'counting', endsAt: performance.now() + delaySeconds * 1000 });
    clearTimeout(countdown.current);
    countdown.current = setTimeout(() => void record(), delaySeconds * 1000);
  }

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') return;
      clearTimeout(countdown.current);
      setPhase((current) => (current.name === 'counting' ? { name: 'ready' } : current));
    });
    return () => {
      appState.remove();
      clearTimeout(countdown.current);
      filming.current?.end('interrupted');
      if (discarded.current) takeFiles.drop(discarded.current);
    };
  }, []);

  return {
    phase,
    start,
    cancelCountdown() {
      clearTimeout(countdown.current);
      setPhase({ name: 'ready' });
    },
    finish: () => filming.current?.end('finished'),
    discard: () => filming.current?.end('discarded'),
  };
}
