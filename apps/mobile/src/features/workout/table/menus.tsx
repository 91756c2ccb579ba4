import type { SetEntry } from '@vpr/shared/training';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChipGroup, confirm, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { haptics } from '@/platform/haptics';
import { formatClock, plural } from '../format';
import { attempt, useLog } from '../log-context';
import type { WorkoutEditor } from '../log/editor';
import type { Block } from '../log/sheet';

interface MenuProps {
  title: string;
  onClose: () => void;
}

export function SetMenu({
  editor,
  set,
  ...sheet
}: MenuProps & { editor: WorkoutEditor; set: SetEntry }): ReactNode {
  return (
    <Sheet open {...sheet}>
      <RowGroup>
        <ListRow
          icon="flame-outline"
          tone="caution"
          title={set.warmUp ? 'Make it a working set' : 'Mark as warm-up'}
          subtitle="Warm-ups count toward no record or total"
          trailing={null}
          onPress={() => {
            sheet.onClose();
            attempt(editor.editSet(set.id, { warmUp: !set.warmUp }));
          }}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete set"
          trailing={null}
          onPress={() => {
            sheet.onClose();
            haptics.warn();
            attempt(editor.deleteSet(set.id));
          }}
        />
      </RowGroup>
    </Sheet>
  );
}

export function ExerciseMenu({
  editor,
  block,
  ...sheet
}: MenuProps & { editor: WorkoutEditor; block: Block }): ReactNode {
  async function remove(): Promise<void> {
    sheet.onClose();
    const done = block.sets.filter((set) => set.completedAt !== null).length;
    const agreed =
      done === 0 ||
      (await confirm({
        title: `Remove ${sheet.title}?`,
        message: `This deletes ${plural(done, 'logged set')}.`,
        confirmLabel: 'Remove exercise',
        destructive: true,
      }));
    if (agreed) await editor.removeExercise(block.exerciseId);
  }

  return (
    <Sheet open {...sheet}>
      <RowGroup>
        <ListRow
          icon="analytics-outline"
          title="See trend"
          onPress={() => {
            sheet.onClose();
            router.push({ pathname: '/trends', params: { exercise: block.exerciseId } });
          }}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Remove exercise"
          trailing={null}
          onPress={() => attempt(remove())}
        />
      </RowGroup>
    </Sheet>
  );
}

const REST_CHOICES = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300, 420, 600].map((value) => ({
  value,
  label: value === 0 ? 'Off' : formatClock(value),
}));

export function RestMenu({
  exerciseId,
  seconds,
  ...sheet
}: MenuProps & { exerciseId: string; seconds: number }): ReactNode {
  const log = useLog();
  return (
    <Sheet open {...sheet}>
      <ChipGroup
        label="Rest"
        options={REST_CHOICES}
        value={seconds}
        onChange={(chosen) => {
          sheet.onClose();
          attempt(log.setRestSeconds(exerciseId, chosen));
        }}
      />
      <Text variant="small" color="muted">
        It starts when you tick a set, and is remembered for this exercise.
      </Text>
    </Sheet>
  );
}
