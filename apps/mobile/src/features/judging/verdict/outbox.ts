import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Case, Decision } from '@vpr/shared/judging';
import { create } from 'zustand';
import { api, ApiError, errorMessage } from '@/api';
import { toast } from '@/components/ui';
import { claim, OUTLIVING_THE_PAGE, release, RENEW_CLAIM_MS } from '../claims';
import { noteDecided } from '../queries';
import { discardDraft } from './drafts';

export const UNDO_MS = 5000;

/** How long after its due time a verdict sent by another page is given to arrive. */
const ARRIVAL_MS = 3000;

export interface GivenVerdict {
  /** The submission's. */
  id: string;
  judgeId: string;
  /** Names the item: "Squat 180 kg by @ana". */
  title: string;
  decision: Decision;
}

interface StoredVerdict extends GivenVerdict {
  sendAt: number;
}

export interface OutgoingVerdict extends StoredVerdict {
  status: 'undoable' | 'sending' | 'failed';
  failure?: string;
}

/**
 * Verdicts that the server has not confirmed, oldest first. Each keeps its claim, and is noted on
 * the device so that a closed page cannot lose it unseen. A failed one is never resent unasked.
 */
export const useOutbox = create<{ verdicts: OutgoingVerdict[] }>(() => ({ verdicts: [] }));

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const keyPrefix = (judgeId: string): string => `verdict/${judgeId}/`;
const keyOf = ({ judgeId, id }: GivenVerdict): string => keyPrefix(judgeId) + id;

export function outgoingVerdict(id: string): OutgoingVerdict | undefined {
  return useOutbox.getState().verdicts.find((verdict) => verdict.id === id);
}

function put(verdict: OutgoingVerdict): void {
  clearTimeout(timers.get(verdict.id));
  useOutbox.setState(({ verdicts }) => ({
    verdicts: [...verdicts.filter(({ id }) => id !== verdict.id), verdict].sort(
      (a, b) => a.sendAt - b.sendAt,
    ),
  }));
}

/** Takes a verdict out of the outbox. Its claim and its draft stay. */
export function withdraw(verdict: GivenVerdict): void {
  clearTimeout(timers.get(verdict.id));
  timers.delete(verdict.id);
  useOutbox.setState(({ verdicts }) => ({
    verdicts: verdicts.filter(({ id }) => id !== verdict.id),
  }));
  void AsyncStorage.removeItem(keyOf(verdict));
}

function keepClaim(id: string): void {
  const renew = (): void => {
    claim(id).catch(() => undefined);
    keepClaim(id);
  };
  timers.set(id, setTimeout(renew, RENEW_CLAIM_MS));
}

async function send(verdict: StoredVerdict): Promise<void> {
  put({ ...verdict, status: 'sending' });
  try {
    const options = { ...OUTLIVING_THE_PAGE, asUser: verdict.judgeId };
    await api.post(`/judge/${verdict.id}/decision`, verdict.decision, options);
    noteDecided(verdict.id);
    discardDraft(verdict.id);
    withdraw(verdict);
  } catch (error) {
    put({ ...verdict, status: 'failed', failure: errorMessage(error) });
    // The judge may have left the console by now.
    toast.error(`Your verdict on ${verdict.title} was not saved.`);
    if (error instanceof ApiError && error.isTransient) keepClaim(verdict.id);
  }
}

export function give(given: GivenVerdict): void {
  const verdict = { ...given, sendAt: Date.now() + UNDO_MS };
  put({ ...verdict, status: 'undoable' });
  const timer = setTimeout(() => void send(verdict), UNDO_MS);
  timers.set(verdict.id, timer);
  void AsyncStorage.setItem(keyOf(verdict), JSON.stringify(verdict));
}

/** Ends every undo window. */
export function sendAllNow(): void {
  for (const verdict of useOutbox.getState().verdicts) {
    if (verdict.status === 'undoable') void send(verdict);
  }
}

export async function resend(verdict: OutgoingVerdict): Promise<void> {
  put({ ...verdict, status: 'sending' });
  // If the claim cannot be had again, the decision's own answer says why.
  await claim(verdict.id).catch(() => undefined);
  await send(verdict);
}

export function dismiss(verdict: OutgoingVerdict): void {
  withdraw(verdict);
  void release(verdict.id);
}

async function checkArrival(verdict: StoredVerdict): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, verdict.sendAt + ARRIVAL_MS - Date.now()));
  const found = await api.get<Case>(`/judge/${verdict.id}`).catch(() => null);
  const stillOpen = (await AsyncStorage.getItem(keyOf(verdict))) !== null;
  if (!stillOpen || outgoingVerdict(verdict.id)) return;
  if (found?.decidedByMe) withdraw(verdict);
  else put({ ...verdict, status: 'failed', failure: 'The app closed before the server had it.' });
}

/** Reports the verdicts of an earlier visit that never arrived. */
export async function recoverVerdicts(judgeId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(keyPrefix(judgeId)),
  );
  const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, json]) =>
    json ? [JSON.parse(json) as StoredVerdict] : [],
  );
  await Promise.all(stored.filter(({ id }) => !outgoingVerdict(id)).map(checkArrival));
}
