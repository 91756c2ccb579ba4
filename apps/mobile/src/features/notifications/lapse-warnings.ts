import type { Records, RecordView } from '@vpr/shared/me';
import {
  isLift,
  KIND_LABELS,
  SUBMISSION_KINDS,
  type SubmissionKind,
} from '@vpr/shared/submissions';
import { formatWeight, type Unit } from '@vpr/shared/weights';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { serverNow } from '@/api';
import { filmingHref } from '@/features/submissions/wording';
import { notifier, type Notice } from '@/platform/notifier';

const DAYS_AHEAD = [14, 3, 0];
/** A record lapses at the hour its judge happened to work, which may be the lifter's night. */
const LOCAL_HOUR = 9;

const warningId = (kind: SubmissionKind, days: number) => `lapse:${kind}:${days}`;

function consequence(kind: SubmissionKind, { successor }: RecordView, unit: Unit): string {
  if (!isLift(kind)) return 'Weigh in again to keep your score and rank.';
  return successor
    ? `Your ${formatWeight(successor.kg, unit)} takes over. Film a heavier one to hold your score.`
    : 'Film a new one to keep your score and rank.';
}

function warning(kind: SubmissionKind, record: RecordView, days: number, unit: Unit): Notice {
  return {
    id: warningId(kind, days),
    topic: 'lapses',
    title: `Your ${KIND_LABELS[kind].toLowerCase()} lapses ${days ? `in ${days} days` : 'today'}`,
    body: consequence(kind, record, unit),
    href: filmingHref(kind),
  };
}

/** Makes the scheduled warnings match the records; null, as on signing out, cancels them all. */
export async function scheduleLapseWarnings(records: Records | null, unit: Unit): Promise<void> {
  for (const kind of SUBMISSION_KINDS) {
    const record = records?.[kind];
    for (const days of DAYS_AHEAD) {
      const at = record && setHours(startOfDay(subDays(record.expiresAt, days)), LOCAL_HOUR);
      const waitMs = at ? at.getTime() - serverNow() : 0;
      await (record && waitMs > 0
        ? notifier.schedule(warning(kind, record, days, unit), new Date(Date.now() + waitMs))
        : notifier.cancel(warningId(kind, days)));
    }
  }
}
