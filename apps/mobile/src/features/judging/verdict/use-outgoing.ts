import { useUserId } from '@/api';
import { useOutbox, type OutgoingVerdict } from './outbox';

/** The signed-in judge's unconfirmed verdicts, oldest first. */
export function useOutgoing(): OutgoingVerdict[] {
  const judgeId = useUserId();
  const verdicts = useOutbox((outbox) => outbox.verdicts);
  return verdicts.filter((verdict) => verdict.judgeId === judgeId);
}
