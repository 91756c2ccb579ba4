import { localDateOf, shiftDate } from '@vpr/shared/training';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonVariant } from '@/components/ui';
import { exerciseUses } from '@/db/history';
import { useLogQuery } from '@/features/workout/log-context';
import { ExercisePicker } from './exercise-picker';

const HABIT_DAYS = 120;

interface AddExercisesProps {
  variant: ButtonVariant;
  alreadyIn: readonly string[];
  onAdd: (exerciseIds: string[]) => void;
}

/** The button and its picker. Habits are read with the button, so the picker opens in its final order. */
export function AddExercises({ variant, alreadyIn, onAdd }: AddExercisesProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { data: uses } = useLogQuery(['habits'], (sql) =>
    exerciseUses(sql, shiftDate(localDateOf(Date.now()), -HABIT_DAYS)),
  );
  return (
    <>
      <Button variant={variant} icon="add" label="Add exercise" onPress={() => setOpen(true)} />
      {open && (
        <ExercisePicker
          uses={uses}
          alreadyIn={alreadyIn}
          onAdd={onAdd}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
