const STEPS = [1, 2, 5, 10];

/** Round values, evenly spaced, that reach from at or below `min` to at or above `max`. */
export function roundTicks(min: number, max: number, about = 4): number[] {
  const span = Math.max(max - min, Math.abs(max) / 10) || 1;
  const magnitude = 10 ** Math.floor(Math.log10(span / about));
  const step = magnitude * (STEPS.find((each) => each * magnitude >= span / about) ?? 10);
  const first = Math.floor(min / step);
  const count = Math.max(1, Math.ceil(max / step) - first) + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

/** Maps one interval onto another. An interval of one value maps to the middle. */
export function linear(from: [number, number], to: [number, number]): (value: number) => number {
  const span = from[1] - from[0];
  return (value) => to[0] + (span === 0 ? 0.5 : (value - from[0]) / span) * (to[1] - to[0]);
}
