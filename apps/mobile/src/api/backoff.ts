const FIRST_MS = 1000;

/** Doubles from a second up to `longestMs`, spread so that phones do not all return at once. */
export function backoffMs(failures: number, longestMs = 60_000): number {
  return Math.min(FIRST_MS * 2 ** failures, longestMs) * (0.5 + Math.random() / 2);
}
