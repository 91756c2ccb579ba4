export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

const KG_PER_LB = 0.45359237;

/** How far a weight in pounds can drift by being kept to a hundredth of a kilogram. */
const STORED_LB_DRIFT = 0.012;

export function toHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Exact: nothing is rounded on the way in. */
export function toKg(value: number, unit: Unit): number {
  return unit === 'kg' ? value : value * KG_PER_LB;
}

/** The figure to show: kilograms to a hundredth, pounds to a tenth or a quarter, as typed. */
export function fromKg(kg: number, unit: Unit): number {
  if (unit === 'kg') return toHundredths(kg);
  const pounds = kg / KG_PER_LB;
  const quarter = Math.round(pounds * 4) / 4;
  return Math.abs(pounds - quarter) < STORED_LB_DRIFT ? quarter : Math.round(pounds * 10) / 10;
}

/** `formatWeight(183.7, 'lb')` is "405 lb". */
export function formatWeight(kg: number, unit: Unit): string {
  return `${fromKg(kg, unit)} ${unit}`;
}
