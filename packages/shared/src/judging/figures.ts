import type { Figures } from './wire';

export function decidedCount({ approved, rejected, voided }: Figures): number {
  return approved + rejected + voided;
}

/** "82%", or a dash when there is nothing to take a share of. */
export function formatShare(part: number, whole: number): string {
  return whole === 0 ? '–' : `${Math.round((part / whole) * 100)}%`;
}

/** A void says nothing about the lift, so it counts neither way. */
export function formatApprovalRate({ approved, rejected }: Figures): string {
  return formatShare(approved, approved + rejected);
}

/** In the one unit that suits it: "40 s", "12 min", "71 h", "5 d". */
export function formatSpan(seconds: number): string {
  const hours = seconds / 3600;
  if (seconds < 120) return `${Math.round(seconds)} s`;
  if (hours < 2) return `${Math.round(seconds / 60)} min`;
  return hours < 96 ? `${Math.round(hours)} h` : `${Math.round(hours / 24)} d`;
}
