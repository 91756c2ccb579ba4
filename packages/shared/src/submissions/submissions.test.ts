import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  claimFault,
  countedKg,
  lengthFault,
  quotaMonth,
  quotaResetsAt,
  refundMonth,
  sendableUntil,
  timelineOf,
  triesLeft,
} from '.';

const fourPlates = { unit: 'lb', bar: 45, collars: 0, perSide: [45, 45, 45, 45] } as const;
const squat = (claimedKg: number, plates = {}) => ({
  kind: 'squat' as const,
  claimedKg,
  plates: { ...fourPlates, perSide: [...fourPlates.perSide], ...plates },
});

describe('a claim', () => {
  it('matches its plates within a hundredth, and counts as their weight', () => {
    for (const kg of [183.69, 183.70491, 183.71]) {
      expect(claimFault(squat(kg))).toBeNull();
      expect(countedKg(squat(kg))).toBe(183.7);
    }
    expect(claimFault(squat(183.72))?.field).toBe('plates');
    expect(claimFault(squat(181.44), 'lb')?.message).toBe(
      'The bar and plates add up to 405 lb, not 400 lb.',
    );
    expect(claimFault({ kind: 'bench', claimedKg: 100 })?.field).toBe('plates');
  });

  it('is limited after conversion', () => {
    expect(claimFault(squat(20.41, { perSide: [] }))).toBeNull();
    expect(claimFault(squat(19.96, { bar: 44, perSide: [] }))?.field).toBe('claimedKg');
    const weighIns = [29.99, 30, 250, 250.01, NaN].map(
      (claimedKg) => claimFault({ kind: 'bodyweight', claimedKg }) === null,
    );
    expect(weighIns).toEqual([false, true, true, false, false]);
  });
});

it('allows two seconds either side of a length limit', () => {
  expect([7.9, 8, 62, 62.1].map((s) => !lengthFault('bodyweight', s))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect([0.5, 92, 92.1].map((s) => !lengthFault('squat', s))).toEqual([true, true, false]);
});

describe('tries', () => {
  it('reset at the first instant of the next UTC month, while any take can still be sent', () => {
    const dates = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, (at) => {
        const reset = quotaResetsAt(at);
        expect(quotaMonth(new Date(reset.getTime() - 1))).toBe(quotaMonth(at));
        expect(quotaMonth(reset)).not.toBe(quotaMonth(at));
        expect(reset < sendableUntil(at)).toBe(true);
      }),
      { seed: 7 },
    );
  });

  it('return to the month of the expiry only when the delay was ours', () => {
    const expiredAt = new Date('2027-02-03');
    expect(refundMonth('unjudged', '2027-01', expiredAt)).toBe('2027-02');
    expect(refundMonth('unfinished', '2027-01', expiredAt)).toBe('2027-01');
  });

  it('count the takes that wait on the device', () => {
    const quota = { prTriesLeft: 3, weighInsLeft: 1 };
    const waiting = [{ kind: 'bench' }, { kind: 'bodyweight' }, { kind: 'bodyweight' }] as const;
    expect(triesLeft(quota, 'squat', waiting)).toBe(2);
    expect(triesLeft(quota, 'bodyweight', waiting)).toBe(0);
  });
});

it('draws a timeline that skips the steps an expired submission never reached', () => {
  const at = '2027-01-01T00:00:00Z';
  const sent = { recordedAt: at, submittedAt: at, uploadedAt: at };
  const brief = (steps: ReturnType<typeof timelineOf>) =>
    steps.map(({ state, status }) => `${state} ${status}`).join(', ');
  expect(brief(timelineOf({ ...sent, state: 'pending' }))).toBe(
    'recorded done, uploading done, pending current, in_review ahead, approved ahead',
  );
  expect(brief(timelineOf({ ...sent, uploadedAt: null, state: 'expired', decidedAt: at }))).toBe(
    'recorded done, expired done',
  );
});
