import { MAX_SKIPPED } from '@vpr/shared/judging';
import { claimNext } from '../claims';
import { usePreferences } from '../preferences';
import { useOutbox } from '../verdict/outbox';

/** Claims the top free item under the judge's filter, and returns its id. */
export async function takeNext(): Promise<string | null> {
  const { filter, skipped } = usePreferences.getState();
  const given = useOutbox.getState().verdicts.map(({ id }) => id);
  const claim = await claimNext({ ...filter, skip: [...skipped, ...given].slice(-MAX_SKIPPED) });
  return claim?.id ?? null;
}
