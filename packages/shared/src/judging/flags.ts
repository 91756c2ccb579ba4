import { EDIT_SIGN_LABELS, isLift, type SubmissionKind, type VideoFacts } from '../submissions';
import { formatWeight } from '../weights';
import type { Flag } from './wire';

const LARGE_JUMP_PERCENT = 10;
const BODYWEIGHT_CHANGE_PERCENT = 5;

export interface FlagEvidence {
  kind: SubmissionKind;
  claimedKg: number;
  /** The lifter's last record of this kind, lapsed or not. */
  previousKg: number | null;
  editSigns: VideoFacts['editSigns'];
  /** The top tens that an approval would enter. */
  topTens: readonly { scope: string; measure: string; rank: number }[];
}

function changeFlags({ kind, claimedKg, previousKg }: FlagEvidence): Flag[] {
  if (previousKg === null) return [];
  const percent = Math.round(((claimedKg - previousKg) / previousKg) * 1000) / 10;
  const last = formatWeight(previousKg, 'kg');

  if (isLift(kind)) {
    const message = `${percent}% over the last record of ${last}`;
    return percent > LARGE_JUMP_PERCENT ? [{ code: 'large_jump', message }] : [];
  }
  const size = Math.abs(percent);
  const message = `${size}% ${percent > 0 ? 'heavier' : 'lighter'} than the last weigh-in of ${last}`;
  return size > BODYWEIGHT_CHANGE_PERCENT ? [{ code: 'bodyweight_change', message }] : [];
}

function topTenFlags({ topTens }: FlagEvidence): Flag[] {
  const places = topTens.map(({ scope, measure, rank }) => `${scope} ${measure} #${rank}`);
  const message = `Would enter a top ten: ${places.join(', ')}`;
  return places.length > 0 ? [{ code: 'top_ten', message }] : [];
}

/** Reasons to look twice. None is a reason to reject. */
export function flagsFor(evidence: FlagEvidence): Flag[] {
  const edits = evidence.editSigns.map(({ kind, atSeconds }): Flag => ({
    code: 'edit_sign',
    message: EDIT_SIGN_LABELS[kind],
    ...(atSeconds !== null && { atSeconds }),
  }));
  return [...edits, ...changeFlags(evidence), ...topTenFlags(evidence)];
}
