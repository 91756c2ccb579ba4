import { TRAINING_LIMITS, type Workout } from '@vpr/shared/training';
import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/ui';
import { attempt } from '../log-context';
import type { WorkoutEditor } from '../log/editor';
import { titleOf } from '../log/sheet';

export function NameField({
  editor,
  workout,
}: {
  editor: WorkoutEditor;
  workout: Workout;
}): ReactNode {
  const [text, setText] = useState(workout.name ?? '');
  return (
    <TextField
      label="Workout name"
      placeholder={titleOf({ ...workout, name: null })}
      maxLength={TRAINING_LIMITS.nameLength}
      value={text}
      onChangeText={(name) => {
        setText(name);
        attempt(editor.rename(name));
      }}
    />
  );
}
