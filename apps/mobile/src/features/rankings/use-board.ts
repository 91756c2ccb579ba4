import { boardQuerySchema } from '@vpr/shared/rankings';
import { router, useLocalSearchParams } from 'expo-router';
import { useMe } from '@/features/account/me';
import type { Board } from './queries';

/** The board on show lives in the address, so that a link or a reload comes back to it. */
export function useBoard(): [Board, (change: Partial<Board>) => void] {
  const { user } = useMe();
  const { scope = 'country', sex, lift, country } = useLocalSearchParams();
  const asked = boardQuerySchema.safeParse({ scope, sex, lift, country }).data;

  const board: Board = {
    scope: asked?.scope ?? 'country',
    sex: asked?.sex ?? user.sexCategory,
    lift: asked?.lift ?? 'score',
    country: asked?.scope === 'world' ? undefined : (asked?.country ?? user.country),
  };
  return [board, (change) => router.setParams(asked ? change : { ...board, ...change })];
}
