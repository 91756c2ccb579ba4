/** A day on the lifter's own calendar, as YYYY-MM-DD. It has no time zone, and sorts as text. */
export type LocalDate = string;

export const WEEK_STARTS = ['monday', 'sunday'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

const pad = (value: number, length: number): string => String(value).padStart(length, '0');

/** The date on this device's wall clock at `instant`. */
export function localDateOf(instant: Date | number): LocalDate {
  const at = new Date(instant);
  return `${pad(at.getFullYear(), 4)}-${pad(at.getMonth() + 1, 2)}-${pad(at.getDate(), 2)}`;
}

/** Counts in UTC, where no day is 23 or 25 hours long. */
export function shiftDate(date: LocalDate, days: number): LocalDate {
  const at = new Date(date);
  at.setUTCDate(at.getUTCDate() + days);
  return at.toISOString().slice(0, 10);
}

/** The first day of the week that holds `date`. */
export function weekOf(date: LocalDate, weekStart: WeekStart): LocalDate {
  const sinceSunday = new Date(date).getUTCDay();
  return shiftDate(date, weekStart === 'sunday' ? -sinceSunday : -((sinceSunday + 6) % 7));
}
