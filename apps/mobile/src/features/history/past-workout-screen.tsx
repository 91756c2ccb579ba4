import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Confetti } from '@/components/confetti';
import { Button, confirm, EmptyState, goBack, Loaded, Screen } from '@/components/ui';
import { formatDay } from '@/features/workout/format';
import { attempt, LogGate, useLog, useLogQuery } from '@/features/workout/log-context';
import type { PastWorkout } from '@/features/workout/log/editor';
import { reviewOf } from '@/features/workout/log/review';
import { loadSheet, titleOf } from '@/features/workout/log/sheet';
import { haptics } from '@/platform/haptics';
import { EditWorkout } from './edit-workout';
import { WorkoutSummary } from './workout-summary';

/** A finished workout: its summary straight after finishing, and its page in history later. */
export function PastWorkoutScreen(): ReactNode {
  const { id, finished } = useLocalSearchParams<{ id: string; finished?: string }>();
  return (
    <LogGate title="Workout" back="/history">
      <Past id={id} justFinished={finished !== undefined} />
    </LogGate>
  );
}

function Past({ id, justFinished }: { id: string; justFinished: boolean }): ReactNode {
  const log = useLog();
  const query = useLogQuery(['workout', id], (sql) => loadSheet(sql, id));
  const [editor, setEditor] = useState<PastWorkout | null>(null);
  const [edited, setEdited] = useState(false);
  const sheet = query.data?.workout.endedAt ? query.data : null;
  const back = justFinished ? '/workout' : '/history';

  async function edit(): Promise<void> {
    setEditor(await log.edit(id));
    setEdited(true);
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this workout?',
      message: 'It goes from all your devices. Later records and your streak are worked out again.',
      confirmLabel: 'Delete workout',
      destructive: true,
    });
    if (!agreed) return;
    haptics.warn();
    await (await log.edit(id)).discard();
    goBack(back);
  }

  if (editor && sheet) return <EditWorkout editor={editor} onDone={() => setEditor(null)} />;
  return (
    <>
      <Screen
        title={sheet ? titleOf(sheet.workout) : 'Workout'}
        subtitle={sheet ? formatDay(sheet.workout.localDate, 'EEEE d MMMM yyyy') : undefined}
        back={back}
        actions={sheet && <Button variant="plain" label="Edit" onPress={() => attempt(edit())} />}
        footer={
          justFinished && (
            <Button size="large" label="Done" onPress={() => router.dismissTo('/workout')} />
          )
        }
      >
        <Loaded query={query}>
          {() =>
            sheet ? (
              <>
                <WorkoutSummary sheet={sheet} />
                <Button variant="danger" label="Delete workout" onPress={() => attempt(remove())} />
              </>
            ) : (
              <EmptyState
                icon="help-circle-outline"
                title="This workout is not here"
                message="It was deleted, or has not reached this device yet."
              />
            )
          }
        </Loaded>
      </Screen>
      {justFinished && !edited && sheet && reviewOf(sheet).records.length > 0 && <Confetti />}
    </>
  );
}
