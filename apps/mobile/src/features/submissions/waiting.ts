import { useInfiniteQuery } from '@tanstack/react-query';
import { triesLeft, type SubmissionKind } from '@vpr/shared/submissions';
import { useMe } from '@/features/account/me';
import { useTakes, useUploadProgress } from '@/features/uploads/take-store';
import { entryLabel, isOpen, mergeEntries, unchargedTakes } from './entries';
import { submissionsQuery } from './queries';

export interface WaitingTake {
  id: string;
  claimedKg: number;
  /** Where it stands: "Recorded", "Uploading", "Waiting for a judge" and so on. */
  label: string;
  href: `/submissions/${string}`;
}

export interface WaitingTakes {
  /** The newest of each kind. */
  waiting: Partial<Record<SubmissionKind, WaitingTake>>;
  count: number;
  triesLeft: number;
  weighInsLeft: number;
}

/** The month's tries for a kind, less those that takes on this device will need. */
export function useTriesLeft(kind: SubmissionKind): number {
  return triesLeft(useMe().quota, kind, unchargedTakes(useTakes() ?? []));
}

/** What is on this device or with a judge. */
export function useWaitingTakes(): WaitingTakes {
  const takes = useTakes() ?? [];
  const submissions = useInfiniteQuery(submissionsQuery).data?.pages[0]?.items ?? [];
  const uploadingId = useUploadProgress((progress) =>
    Object.keys(progress).find((id) => progress[id] !== undefined),
  );
  const open = mergeEntries(takes, submissions).filter(isOpen);

  const waiting: WaitingTakes['waiting'] = {};
  for (const entry of open) {
    const { id, kind, claimedKg } = entry;
    if (waiting[kind]) continue;
    const label = entryLabel(entry, id === uploadingId);
    waiting[kind] = { id, claimedKg, label, href: `/submissions/${id}` };
  }
  return {
    waiting,
    count: open.length,
    triesLeft: useTriesLeft('squat'),
    weighInsLeft: useTriesLeft('bodyweight'),
  };
}
