import { fromKg, type Unit } from '@vpr/shared/weights';

const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const fullDay = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

/** With its year only when that is not the year of `now`. */
export function formatDay(iso: string, now: Date): string {
  const date = new Date(iso);
  return (date.getFullYear() === now.getFullYear() ? day : fullDay).format(date);
}

export function formatDaysLeft(days: number): string {
  return days === 1 ? '1 day left' : `${days} days left`;
}

/** Weight still to add. Pounds round up, so that adding them is always enough. */
export function formatGap(kg: number, unit: Unit): string {
  return `${unit === 'lb' ? Math.ceil(fromKg(kg, unit)) : kg} ${unit}`;
}
