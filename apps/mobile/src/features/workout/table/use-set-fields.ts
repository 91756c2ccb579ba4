import type { SetEntry } from '@vpr/shared/training';
import type { Unit } from '@vpr/shared/weights';
import { useState } from 'react';
import { attempt } from '../log-context';
import { missingReps, type SetPatch, type WorkoutEditor } from '../log/editor';
import { readField, SET_FIELDS, shownIn, type SetField } from './typed-values';

interface Draft {
  text: string;
  /** The field as it was before this typing began. */
  before: SetPatch;
  problem?: string;
}

export interface SetFields {
  problem: string | undefined;
  textOf: (field: SetField) => string;
  isRefused: (field: SetField) => boolean;
  type: (field: SetField, text: string) => void;
  leave: (field: SetField) => void;
  fillFrom: (other: SetEntry) => void;
  /** Whether the set can be ticked. If not, `problem` says why. */
  check: () => boolean;
}

/**
 * Stores each keystroke that makes a possible value. A refused one stays in the field with its
 * reason, and the set goes back to what it was: typing 5000 must not leave 500 behind.
 */
export function useSetFields(editor: WorkoutEditor, set: SetEntry, unit: Unit): SetFields {
  const [drafts, setDrafts] = useState<Partial<Record<SetField, Draft>>>({});
  const problem = SET_FIELDS.map((field) => drafts[field]?.problem).find(Boolean);
  const draft = (field: SetField, next?: Draft): void =>
    setDrafts((all) => ({ ...all, [field]: next }));

  return {
    problem,
    textOf: (field) => drafts[field]?.text ?? shownIn(field, set, unit),
    isRefused: (field) => drafts[field]?.problem !== undefined,

    type(field, text) {
      const before = drafts[field]?.before ?? { [field]: set[field] };
      let reading = readField(field, text, unit);
      if ('patch' in reading && reading.patch.reps === 0 && set.completedAt !== null) {
        reading = { problem: missingReps().message };
      }
      draft(field, { text, before, problem: reading.problem });
      attempt(editor.editSet(set.id, 'patch' in reading ? reading.patch : before));
    },

    leave(field) {
      if (drafts[field] && !drafts[field].problem) draft(field);
    },

    fillFrom({ weightKg, reps }) {
      setDrafts(({ rpe }) => ({ rpe }));
      attempt(editor.editSet(set.id, { weightKg, reps }));
    },

    check() {
      if (problem) return false;
      if (set.reps > 0) return true;
      draft('reps', { text: '', before: { reps: 0 }, problem: missingReps().message });
      return false;
    },
  };
}
