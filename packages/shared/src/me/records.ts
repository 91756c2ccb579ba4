import {
  currentRecord,
  hasLapsed,
  performanceOf,
  scoreOf,
  shownRecord,
  tierOf,
  type VerifiedRecord,
  type Weights,
} from '../scoring';
import type { SubmissionKind } from '../submissions';
import type { Me, Records, RecordView } from './wire';

function byKind(view: (kind: SubmissionKind) => RecordView | null): Records {
  return {
    squat: view('squat'),
    bench: view('bench'),
    deadlift: view('deadlift'),
    bodyweight: view('bodyweight'),
  };
}

function onWire({ kg, verifiedAt, expiresAt }: VerifiedRecord) {
  return { kg, verifiedAt: verifiedAt.toISOString(), expiresAt: expiresAt.toISOString() };
}

/** The one record of each kind that a lifter sees. */
export function viewRecords(records: readonly VerifiedRecord[], now: Date): Records {
  return byKind((kind) => {
    const shown = shownRecord(records, kind, now);
    if (!shown) return null;
    const next = currentRecord(records, kind, shown.expiresAt);
    const lapsed = hasLapsed(shown.expiresAt, now);
    return { ...onWire(shown), lapsed, successor: next && onWire(next) };
  });
}

/** Null unless all four are current. */
export function currentWeights({ squat, bench, deadlift, bodyweight }: Records): Weights | null {
  if (!squat || !bench || !deadlift || !bodyweight) return null;
  if ([squat, bench, deadlift, bodyweight].some(({ lapsed }) => lapsed)) return null;
  return { squat: squat.kg, bench: bench.kg, deadlift: deadlift.kg, bodyweight: bodyweight.kg };
}

/** A stored answer with the lapses since then applied. Only the server can correct its ranks. */
export function withLapses(me: Me, now: Date): Me {
  const isOver = ({ expiresAt }: { expiresAt: string }) => hasLapsed(new Date(expiresAt), now);
  const records = byKind((kind) => {
    const record = me.records[kind];
    if (!record || !isOver(record)) return record;
    const last = record.successor ?? record;
    return { ...last, lapsed: isOver(last) };
  });

  const weights = currentWeights(records);
  if (!weights || !me.standing) return { ...me, records, standing: null };
  const score = scoreOf(performanceOf(me.user.sexCategory, weights));
  return { ...me, records, standing: { ...me.standing, score, tier: tierOf(score) } };
}
