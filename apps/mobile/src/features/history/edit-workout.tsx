import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, confirm, Screen } from '@/components/ui';
import { formatDay, plural } from '@/features/workout/format';
import { attempt } from '@/features/workout/log-context';
import type { PastWorkout } from '@/features/workout/log/editor';
import { setsIn } from '@/features/workout/log/sheet';
import { SaveFailure } from '@/features/workout/save-failure';
import { NameField } from '@/features/workout/table/name-field';
import { WorkoutTable } from '@/features/workout/table/workout-table';

interface EditWorkoutProps {
  editor: PastWorkout;
  onDone: () => void;
}

export function EditWorkout({ editor, onDone }: EditWorkoutProps): ReactNode {
  const sheet = useStore(editor.store, (state) => state.sheet);
  if (!sheet) return null;
  const unticked = setsIn(sheet).filter((set) => set.completedAt === null);

  async function done(): Promise<void> {
    const agreed =
      unticked.length === 0 ||
      (await confirm({
        title: `Leave out ${plural(unticked.length, 'unticked set')}?`,
        message: 'Only ticked sets are kept in a finished workout.',
        confirmLabel: 'Leave out',
        cancelLabel: 'Keep editing',
      }));
    if (!agreed) return;
    await Promise.all(unticked.map((set) => editor.deleteSet(set.id)));
    onDone();
  }

  return (
    <Screen
      title="Edit workout"
      subtitle={`${formatDay(sheet.workout.localDate)} · saved as you type`}
      back={() => attempt(done())}
      actions={<Button label="Done" onPress={() => attempt(done())} />}
    >
      <SaveFailure />
      <NameField editor={editor} workout={sheet.workout} />
      <WorkoutTable editor={editor} live={false} />
    </Screen>
  );
}
