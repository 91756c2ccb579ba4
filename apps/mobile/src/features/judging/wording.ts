import { formatSpan, type Verdict } from '@vpr/shared/judging';
import { REASON_LABELS, type RejectReason } from '@vpr/shared/submissions';

/** The lamp that each verdict lights. */
export const LIGHTS = { approve: 'good', reject: 'no-lift', void: 'waiting' } as const;

/** "Approved", "Rejected: depth" or "Voided" */
export function nameVerdict(decision: { verdict: Verdict; reason?: RejectReason | null }): string {
  if (decision.verdict === 'void') return 'Voided';
  return decision.reason ? `Rejected: ${REASON_LABELS[decision.reason].toLowerCase()}` : 'Approved';
}

/** "5 h left" or "3 h overdue" */
export function timeToTarget(reviewDueAt: string, now: number): { label: string; late: boolean } {
  const seconds = (Date.parse(reviewDueAt) - now) / 1000;
  const late = seconds < 0;
  return { label: `${formatSpan(Math.abs(seconds))} ${late ? 'overdue' : 'left'}`, late };
}

export function formatVideoTime(seconds: number): string {
  return `${seconds.toFixed(2)} s`;
}
