import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { frameAfter, frameAt, frameMiddle, frameStart } from './frames';

const varyingTimes = fc
  .array(fc.integer({ min: 4000, max: 2_000_000 }), { minLength: 2, maxLength: 200 })
  .map((gaps) => {
    let microseconds = -gaps[0];
    return gaps.map((gap) => (microseconds += gap) / 1e6);
  });

describe('frames', () => {
  it('finds every frame again from its middle, and from its start cut to the millisecond', () => {
    fc.assert(
      fc.property(varyingTimes, (times) =>
        times.every(
          (start, frame) =>
            frameAt(times, Math.floor(start * 1000) / 1000) === frame &&
            frameAt(times, Math.min(frameMiddle(times, frame), start + 0.002)) === frame &&
            frameMiddle(times, frame) > start &&
            frameMiddle(times, frame) < (times[frame + 1] ?? Infinity),
        ),
      ),
      { seed: 5 },
    );
  });

  it('stops at both ends', () => {
    const times = [0, 0.1, 0.2];
    expect(frameAt(times, -3)).toBe(0);
    expect(frameAt(times, 99)).toBe(2);
    expect(frameStart(times, 7)).toBe(0.2);
    expect(frameAfter(times, 0, -1)).toBe(0);
    expect(frameAfter(times, 2, 1)).toBe(2);
  });

  it('jumps out of a frame that lasts longer than the jump', () => {
    expect(frameAfter([0, 0.1, 5, 5.1], 1, 1)).toBe(2);
  });
});
