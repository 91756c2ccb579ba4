import { randomUUID } from 'node:crypto';
import type { Profile, Role } from '@vpr/shared/accounts';
import { dots, type Weights } from '@vpr/shared/scoring';
import { claimLimitsKg, type SubmissionKind } from '@vpr/shared/submissions';
import type { Dice } from './dice';

export interface SampleLifter extends Profile {
  id: string;
  role: Role;
  /** Verified before the sample data begins, so there is no video of them. */
  records: Partial<Weights>;
}

// Means, deviations and shares of recent raw meet results from the OpenPowerlifting project.
const SHAPES = {
  male: {
    score: [368, 60],
    logBodyweight: [Math.log(88.9), 0.2],
    squat: [0.356, 0.025],
    bench: [0.234, 0.027],
  },
  female: {
    score: [323, 64],
    logBodyweight: [Math.log(68.2), 0.22],
    squat: [0.362, 0.03],
    bench: [0.201, 0.024],
  },
} as const;
const WOMEN = 1 / 3;
const COUNTRIES = {
  US: 344,
  GB: 28,
  AU: 25,
  FR: 24,
  DE: 15,
  ES: 13,
  NL: 10,
  CA: 9,
  IT: 8,
  AR: 7,
  NZ: 6,
  FI: 6,
  CN: 5,
  IE: 5,
  PL: 4,
  AT: 4,
  MX: 4,
  SG: 4,
  KR: 4,
};

const ANIMALS =
  'Badger Bison Crane Falcon Gecko Heron Ibex Jackal Lynx Marten Moose Orca Otter Puffin Raven Rhino Tapir Walrus Wombat Yak'.split(
    ' ',
  );

function claimable(kind: SubmissionKind, kg: number): number {
  const { min, max } = claimLimitsKg(kind);
  const rounded = kind === 'bodyweight' ? Math.round(kg * 10) / 10 : Math.round(kg / 2.5) * 2.5;
  return Math.min(max, Math.max(min, rounded));
}

function drawWeights(dice: Dice, sexCategory: Profile['sexCategory']): Weights {
  const shape = SHAPES[sexCategory];
  const bodyweight = claimable(
    'bodyweight',
    Math.max(43, Math.exp(dice.normal(shape.logBodyweight))),
  );
  const total =
    dice.normal(shape.score) / dots({ sexCategory, bodyweightKg: bodyweight, totalKg: 1 });
  const squat = claimable('squat', total * dice.normal(shape.squat));
  const bench = claimable('bench', total * dice.normal(shape.bench));
  return { bodyweight, squat, bench, deadlift: claimable('deadlift', total - squat - bench) };
}

export function drawCrowd(dice: Dice, size: number): SampleLifter[] {
  return Array.from({ length: size }, (_, index) => {
    const animal = ANIMALS[index % ANIMALS.length]!;
    const number = Math.floor(index / ANIMALS.length) + 1;
    const sexCategory = dice.share() < WOMEN ? 'female' : 'male';
    const country = dice.weighted(COUNTRIES);
    return {
      id: randomUUID(),
      handle: `sample_${animal.toLowerCase()}${number}`,
      displayName: `Sample ${animal} ${number}`,
      sexCategory,
      country,
      unit: country === 'US' ? 'lb' : 'kg',
      role: 'lifter',
      records: drawWeights(dice, sexCategory),
    };
  });
}
