/** How the picture sits in its stage. Offsets are shares of the stage, so a resize keeps them. */
export interface Lens {
  scale: number;
  x: number;
  y: number;
}

export const FITTED: Lens = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM = 8;

function within(value: number, low: number, high: number): number {
  return Math.max(low, Math.min(high, value));
}

/** Moves the picture, never so far that its edge comes inside the stage. */
export function panned(lens: Lens, dx: number, dy: number): Lens {
  const slack = (lens.scale - 1) / 2;
  return {
    scale: lens.scale,
    x: within(lens.x + dx, -slack, slack),
    y: within(lens.y + dy, -slack, slack),
  };
}

/** Zooms by `factor`, holding still the point `focus` (measured from the stage's centre). */
export function zoomed(lens: Lens, factor: number, focus = { x: 0, y: 0 }): Lens {
  const scale = within(lens.scale * factor, 1, MAX_ZOOM);
  const growth = scale / lens.scale - 1;
  return panned({ ...lens, scale }, (lens.x - focus.x) * growth, (lens.y - focus.y) * growth);
}

/** Where on the stage (0 top, 1 bottom) a height in the picture appears. */
export function stageHeightOf(lens: Lens, pictureHeight: number): number {
  return 0.5 + lens.y + (pictureHeight - 0.5) * lens.scale;
}

/** The height in the picture that shows at `stageHeight`, kept within the stage. */
export function pictureHeightOf(lens: Lens, stageHeight: number): number {
  return 0.5 + (within(stageHeight, 0, 1) - 0.5 - lens.y) / lens.scale;
}
