import { CLAIM_MINUTES } from '@vpr/shared/judging';
import { isUnsent, isWaiting, type SubmissionState } from '@vpr/shared/submissions';
import { Refusal } from '../../core/refusal';

export function notFound(): Refusal {
  return new Refusal(404, 'not_found', 'There is no such submission. Its lifter may have left.');
}

/** Lets through only a submission that this judge may look at. */
export function viewable<Row extends { userId: string; state: SubmissionState }>(
  row: Row | undefined,
  judgeId: string,
): Row {
  if (!row) throw notFound();
  if (row.userId === judgeId) {
    throw new Refusal(403, 'own_submission', 'You cannot judge your own submission.');
  }
  if (isUnsent(row.state)) {
    throw new Refusal(409, 'not_uploaded', 'The video for this submission has not arrived yet.');
  }
  return row;
}

/** Why a judge does not hold a submission. `holder` is the handle of another who does. */
export function notHeld(state: SubmissionState, holder: string | null): Refusal {
  if (!isWaiting(state)) {
    const outcome = state === 'expired' ? 'has expired or been voided' : `was already ${state}`;
    return new Refusal(409, 'already_decided', `This submission ${outcome}.`);
  }
  if (holder) {
    return new Refusal(409, 'held_by_another', `@${holder} has this submission open.`);
  }
  const message = `Open this submission first. A claim runs out after ${CLAIM_MINUTES} minutes away.`;
  return new Refusal(409, 'no_claim', message);
}
