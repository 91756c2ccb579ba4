import { randomUUID } from 'node:crypto';
import type { Role, SexCategory } from '@vpr/shared/accounts';
import { HOUR_MS } from '@vpr/shared/core';
import type { Weights } from '@vpr/shared/scoring';
import { isLift, type Priority } from '@vpr/shared/submissions';
import { listClips, type Clip } from './clips';
import { drawCrowd, type SampleLifter } from './crowd';
import type { Dice } from './dice';

const CROWD_SIZE = 2000;

export const SAMPLE_HANDLES: Record<Role, string> = {
  lifter: 'sample_lifter',
  judge: 'sample_judge',
};

export interface SampleTake {
  lifter: SampleLifter;
  clip: Clip;
  submittedAt: Date;
  priority: Priority;
  /** A judged take is rejected when its clip has a fault, and approved otherwise. */
  isJudged: boolean;
}

export interface Story {
  lifters: SampleLifter[];
  judge: SampleLifter;
  takes: SampleTake[];
}

/** Months back, day of the month, clip: within a free account's tries, and none from this month's. */
const OWN_HISTORY = [
  [3, 14, 'weigh-in-82'],
  [3, 15, 'squat-180'],
  [3, 17, 'bench-120'],
  [3, 19, 'deadlift-220'],
  [2, 9, 'bench-140-hips'],
  [2, 23, 'bench-140'],
  [2, 26, 'deadlift-220'],
  [1, 10, 'weigh-in-82'],
  [1, 20, 'squat-200-high'],
  [1, 26, 'squat-205'],
] as const;

/** Passing this takes the sample lifter into the next tier. */
const OWN_WAITING = [90, 'standard', 'deadlift-250'] as const;

/** Hours waited, priority, clip. The first of each priority is past its target. */
const QUEUE = [
  [27, 'fast', 'squat-180'],
  [19, 'fast', 'bench-140-hips'],
  [6, 'fast', 'squat-115'],
  [78, 'standard', 'squat-200-high'],
  [70, 'standard', 'weigh-in-63'],
  [61, 'standard', 'bench-65'],
  [55, 'standard', 'deadlift-150-soft'],
  [47, 'standard', 'deadlift-220'],
  [40, 'standard', 'weigh-in-glare'],
  [31, 'standard', 'bench-120'],
  [22, 'standard', 'squat-205'],
  [12, 'standard', 'weigh-in-82'],
  [5, 'standard', 'bench-140'],
  [1, 'standard', 'deadlift-250'],
] as const;

/** The lifters in the queue are built like the figures in the clips. */
const BUILDS: Record<SexCategory, { weighIn: string; lifts: Partial<Weights> }> = {
  male: { weighIn: 'weigh-in-82', lifts: { squat: 185, bench: 125, deadlift: 215 } },
  female: { weighIn: 'weigh-in-63', lifts: { squat: 110, bench: 62.5, deadlift: 140 } },
};

function namesake(role: Role, displayName: string, sexCategory: SexCategory): SampleLifter {
  const handle = SAMPLE_HANDLES[role];
  return {
    id: randomUUID(),
    handle,
    displayName,
    sexCategory,
    country: 'US',
    unit: 'kg',
    role,
    records: {},
  };
}

/** Everyone and everything in the sample data, as of `now`. */
export function writeStory(dice: Dice, now: Date): Story {
  const clips = listClips();
  const clipNamed = (name: string): Clip => clips.find((clip) => clip.name === name)!;
  const judged = (
    lifter: SampleLifter,
    monthsBack: number,
    day: number,
    name: string,
  ): SampleTake => ({
    lifter,
    clip: clipNamed(name),
    submittedAt: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - monthsBack, day, 17)),
    priority: 'standard',
    isJudged: true,
  });
  const waiting = (
    lifter: SampleLifter,
    hours: number,
    priority: Priority,
    name: string,
  ): SampleTake => ({
    lifter,
    clip: clipNamed(name),
    submittedAt: new Date(now.getTime() - hours * HOUR_MS),
    priority,
    isJudged: false,
  });

  const own = namesake('lifter', 'Sample Lifter', 'male');
  const judge = {
    ...namesake('judge', 'Sample Judge', 'female'),
    records: { bodyweight: 70.5, squat: 135, bench: 77.5, deadlift: 160 },
  };
  const takes = OWN_HISTORY.map(([monthsBack, day, name]) => judged(own, monthsBack, day, name));
  takes.push(waiting(own, ...OWN_WAITING));

  const crowd = drawCrowd(dice, CROWD_SIZE);
  for (const [index, [hours, priority, name]] of QUEUE.entries()) {
    const { kind, kg, sex } = clipNamed(name);
    const { weighIn, lifts } = BUILDS[sex];
    const lastBest = isLift(kind) && { [kind]: kg - 2.5 * Math.ceil(dice.between(0, 6)) };
    const lifter = { ...crowd[index]!, sexCategory: sex, records: { ...lifts, ...lastBest } };
    crowd[index] = lifter;
    takes.push(judged(lifter, 2, 26, weighIn), waiting(lifter, hours, priority, name));
  }
  return { lifters: [own, judge, ...crowd], judge, takes };
}
