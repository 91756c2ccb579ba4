/**
 * When each frame of a video appears, in seconds and in order. Phones record at a varying rate, so
 * a frame is found in this list and never by multiplying a rate.
 */
export type FrameTimes = readonly number[];

/** Players keep time more coarsely than files do; ExoPlayer only to the millisecond. */
const CLOCK_GRAIN = 0.001;

export function clampFrame(times: FrameTimes, frame: number): number {
  return Math.max(0, Math.min(times.length - 1, Math.round(frame)));
}

/** The frame on screen at `seconds`. */
export function frameAt(times: FrameTimes, seconds: number): number {
  let low = 0;
  let high = times.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (frameStart(times, middle) <= seconds + CLOCK_GRAIN) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function frameStart(times: FrameTimes, frame: number): number {
  return times[clampFrame(times, frame)] ?? 0;
}

/** Where to seek for a frame: at its very start, rounding often leaves the previous one showing. */
export function frameMiddle(times: FrameTimes, frame: number): number {
  const index = clampFrame(times, frame);
  const start = frameStart(times, index);
  // The last frame's end is not listed. A quarter of the gap before it stays well inside it.
  const end = times[index + 1] ?? start + (start - frameStart(times, index - 1)) / 2;
  return (start + end) / 2;
}

/** The frame `seconds` before or after `frame`, and at least one frame away while there is one. */
export function frameAfter(times: FrameTimes, frame: number, seconds: number): number {
  const target = frameAt(times, frameStart(times, frame) + seconds);
  return target === frame ? clampFrame(times, frame + Math.sign(seconds)) : target;
}
