import { toHundredths, toKg, type Unit } from './units';

/** A loaded bar, every figure in `unit`. `collars` is the weight of the pair. */
export interface Load {
  unit: Unit;
  bar: number;
  collars: number;
  perSide: number[];
}

export type EmptyBar = Omit<Load, 'perSide'>;

export const MAX_PLATES_PER_SIDE = 20;

/** What a gym has, the usual choice or the heaviest plate first. */
export const EQUIPMENT = {
  kg: { bars: [20, 15, 25], collars: [0, 5], plates: [25, 20, 15, 10, 5, 2.5, 1.25, 0.5, 0.25] },
  lb: { bars: [45, 35, 55], collars: [0, 10], plates: [45, 35, 25, 10, 5, 2.5, 1.25, 0.5] },
} as const satisfies Record<Unit, Record<string, readonly number[]>>;

export function standardBar(unit: Unit): EmptyBar {
  return { unit, bar: EQUIPMENT[unit].bars[0], collars: 0 };
}

function exactTotal({ bar, collars, perSide }: Load): number {
  return bar + collars + 2 * perSide.reduce((sum, plate) => sum + plate, 0);
}

/** The whole load in its own unit. */
export function loadTotal(load: Load): number {
  return toHundredths(exactTotal(load));
}

/** Summed in the load's unit and converted once, to a hundredth of a kilogram. */
export function loadKg(load: Load): number {
  return toHundredths(toKg(exactTotal(load), load.unit));
}

/** Heaviest plates first, stepping back where that leaves a remainder that no plate makes up. */
function stack(remaining: number, plates: readonly number[], room: number): number[] | null {
  if (remaining === 0) return [];
  for (const [index, plate] of plates.entries()) {
    if (plate * room < remaining) return null;
    if (plate > remaining) continue;
    const rest = stack(remaining - plate, plates.slice(index), room - 1);
    if (rest) return [plate, ...rest];
  }
  return null;
}

/** The plates that make `total`, given in the bar's unit, or null when no plates do. */
export function platesFor(total: number, emptyBar: EmptyBar): Load | null {
  const { unit, bar, collars } = emptyBar;
  const side = toHundredths(total - bar - collars) / 2;
  // Every plate is a whole number of quarters, which floating point adds exactly.
  if (side < 0 || !Number.isInteger(side * 4)) return null;
  const perSide = stack(side, EQUIPMENT[unit].plates, MAX_PLATES_PER_SIDE);
  return perSide && { unit, bar, collars, perSide };
}
