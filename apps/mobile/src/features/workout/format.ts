import type { Effort, LocalDate } from '@vpr/shared/training';
import { formatWeight, fromKg, type Unit } from '@vpr/shared/weights';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function plural(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** "100 kg × 5", or "12 reps" with no weight. */
export function formatSet({ weightKg, reps }: Effort, unit: Unit): string {
  return weightKg === 0 ? plural(reps, 'rep') : `${formatWeight(weightKg, unit)} × ${reps}`;
}

/** In whole units: a total or an estimate has no use for decimals. */
export function formatRounded(kg: number, unit: Unit): string {
  return Math.round(fromKg(kg, unit)).toLocaleString('en');
}

/** "2:05", or "1:02:05" from an hour. */
export function formatClock(seconds: number): string {
  const two = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${two(minutes % 60)}`;
  return `${lead}:${two(seconds % 60)}`;
}

export function spokenDuration(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const rest = plural(seconds % 60, 'second');
  if (minutes === 0) return rest;
  return seconds % 60 === 0 ? plural(minutes, 'minute') : `${plural(minutes, 'minute')} ${rest}`;
}

/** "48 min", or "1 h 12 min". */
export function formatDuration(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 === 0 ? '' : ` ${minutes % 60} min`}`;
}

export function formatDay(date: LocalDate, pattern = 'EEE d MMM yyyy'): string {
  return format(parseISO(date), pattern);
}
