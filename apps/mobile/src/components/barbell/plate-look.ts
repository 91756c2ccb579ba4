import type { Unit } from '@vpr/shared/weights';
import type { plateColors } from '@/theme';

export interface PlateLook {
  color: keyof typeof plateColors;
  diameter: number;
  thickness: number;
}

type Row = readonly [leastWeight: number, look: PlateLook];

/** Heaviest first. Pound plates take the colour of the kilogram plate nearest in weight. */
const LOOKS: Record<Unit, readonly Row[]> = {
  kg: [
    [25, { color: 'red', diameter: 116, thickness: 16 }],
    [20, { color: 'blue', diameter: 116, thickness: 15 }],
    [15, { color: 'yellow', diameter: 104, thickness: 14 }],
    [10, { color: 'green', diameter: 86, thickness: 13 }],
    [5, { color: 'white', diameter: 62, thickness: 12 }],
    [2.5, { color: 'black', diameter: 52, thickness: 11 }],
    [1.25, { color: 'chrome', diameter: 44, thickness: 10 }],
  ],
  lb: [
    [55, { color: 'red', diameter: 116, thickness: 16 }],
    [45, { color: 'blue', diameter: 116, thickness: 15 }],
    [35, { color: 'yellow', diameter: 104, thickness: 14 }],
    [25, { color: 'green', diameter: 86, thickness: 13 }],
    [10, { color: 'white', diameter: 62, thickness: 12 }],
    [5, { color: 'black', diameter: 52, thickness: 11 }],
    [2.5, { color: 'chrome', diameter: 44, thickness: 10 }],
  ],
};

const CHANGE_PLATE: PlateLook = { color: 'chrome', diameter: 34, thickness: 6 };

export function plateLook(weight: number, unit: Unit): PlateLook {
  return LOOKS[unit].find(([leastWeight]) => weight >= leastWeight)?.[1] ?? CHANGE_PLATE;
}
