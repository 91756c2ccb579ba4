import type { Load } from '@vpr/shared/weights';
import { plateLook, type PlateLook } from './plate-look';

const GAP = 1.5;

export interface PlacedPlate extends PlateLook {
  weight: number;
  /** From the sleeve's inner end. */
  offset: number;
}

/** One side's plates, heaviest innermost, all thinned alike if they would not fit in `room`. */
export function placePlates(
  { perSide, unit }: Load,
  room: number,
): { plates: PlacedPlate[]; end: number } {
  const looks = [...perSide]
    .sort((a, b) => b - a)
    .map((weight) => ({ weight, ...plateLook(weight, unit) }));
  const wanted = looks.reduce((sum, { thickness }) => sum + thickness + GAP, 0);
  const squeeze = Math.min(1, room / wanted);

  let end = 0;
  const plates = looks.map((look) => {
    const offset = end + GAP * squeeze;
    const thickness = look.thickness * squeeze;
    end = offset + thickness;
    return { ...look, offset, thickness };
  });
  return { plates, end };
}

/** How many of each plate one side holds, heaviest first. */
export function countPlates({ perSide }: Load): { weight: number; count: number }[] {
  return [...new Set(perSide)]
    .sort((a, b) => b - a)
    .map((weight) => ({ weight, count: perSide.filter((plate) => plate === weight).length }));
}

export function describeBar({ bar, collars, unit }: Load): string {
  return collars > 0
    ? `${bar} ${unit} bar and ${collars} ${unit} of collars`
    : `${bar} ${unit} bar`;
}

export function describeLoad(load: Load): string {
  const plates = countPlates(load).map(({ weight, count }) => `${count} of ${weight} ${load.unit}`);
  return `${describeBar(load)}, ${plates.length > 0 ? `each side ${plates.join(', ')}` : 'no plates'}`;
}
