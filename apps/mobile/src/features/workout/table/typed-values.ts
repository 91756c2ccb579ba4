import {
  problemIn,
  repsSchema,
  rpeSchema,
  TRAINING_LIMITS,
  weightKgSchema,
  type SetEntry,
} from '@vpr/shared/training';
import { fromKg, readTypedWeight, toKg, type Unit } from '@vpr/shared/weights';
import type { SetPatch } from '../log/editor';

export const SET_FIELDS = ['weightKg', 'reps', 'rpe'] as const;
export type SetField = (typeof SET_FIELDS)[number];

export type Reading = { patch: SetPatch; problem?: undefined } | { problem: string };

/** What a field shows. Nothing entered, and no weight, are both empty. */
export function shownIn(field: SetField, set: Pick<SetEntry, SetField>, unit: Unit): string {
  const value = field === 'weightKg' ? fromKg(set.weightKg, unit) : set[field];
  return value ? String(value) : '';
}

/** What was typed into a field, as a change to its set or the reason it is refused. */
export function readField(field: SetField, text: string, unit: Unit): Reading {
  const empty = text.trim() === '';
  if (field === 'weightKg') {
    const weightKg = empty ? 0 : toKg(readTypedWeight(text, unit) ?? NaN, unit);
    const most = Math.floor(fromKg(TRAINING_LIMITS.weightKg, unit));
    return weightKgSchema.safeParse(weightKg).success
      ? { patch: { weightKg } }
      : { problem: `Enter a weight from 0 to ${most} ${unit}.` };
  }
  if (empty) return { patch: field === 'reps' ? { reps: 0 } : { rpe: null } };
  const result = (field === 'reps' ? repsSchema : rpeSchema).safeParse(readTypedWeight(text));
  return result.success
    ? { patch: { [field]: result.data } }
    : { problem: problemIn(result.error) };
}
