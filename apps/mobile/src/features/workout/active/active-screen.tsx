import { Redirect, router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, confirm, Screen } from '@/components/ui';
import { useWatch } from '@/features/watch/store';
import { haptics } from '@/platform/haptics';
import { radius, space } from '@/theme';
import { BodyweightPrompt } from '../bodyweight-prompt';
import { attempt, LogGate, useLog } from '../log-context';
import { setsIn, titleOf } from '../log/sheet';
import { SaveFailure } from '../save-failure';
import { WorkoutTable } from '../table/workout-table';
import { FinishSheet } from './finish-sheet';
import { ProgressStrip } from './progress-strip';
import { RestBar } from './rest-bar';

const WATCH_AWAY =
  'Your watch is out of reach and may hold sets. Bring it near first: discarding loses them.';

export function ActiveWorkoutScreen(): ReactNode {
  return (
    <LogGate title="Workout" back="/workout">
      <ActiveWorkout />
    </LogGate>
  );
}

function ActiveWorkout(): ReactNode {
  const { active } = useLog();
  const focused = useIsFocused();
  const workout = useStore(active.store, (state) => state.sheet?.workout);
  const resting = useStore(active.store, (state) => state.rest !== null);
  const isWatchAway = useWatch((watch) => watch.status === 'out-of-reach');
  const [step, setStep] = useState<'logging' | 'reviewing' | 'leaving'>('logging');

  /** The screen stays until the change is stored, and comes back as it was if that fails. */
  function leave(change: () => Promise<unknown>): void {
    setStep('leaving');
    attempt(
      change().catch((error: unknown) => {
        setStep('logging');
        throw error;
      }),
    );
  }

  async function discard(title: string, explanation: string): Promise<void> {
    const message = isWatchAway ? `${explanation} ${WATCH_AWAY}` : explanation;
    if (!(await confirm({ title, message, confirmLabel: 'Discard workout', destructive: true }))) {
      return;
    }
    haptics.warn();
    leave(() => active.discard().then(() => router.dismissTo('/workout')));
  }

  function review(): void {
    const { sheet } = active.store.getState();
    if (sheet && setsIn(sheet).some((set) => set.completedAt !== null)) setStep('reviewing');
    else void discard('Nothing logged yet', 'Tick a set to save this workout, or discard it.');
  }

  function finish(id: string): void {
    haptics.finish();
    leave(async () => {
      await active.finish();
      router.replace({ pathname: '/history/[id]', params: { id, finished: '1' } });
    });
  }

  if (!workout) {
    return step === 'leaving' || !focused ? <Screen>{null}</Screen> : <Redirect href="/workout" />;
  }
  return (
    <Screen
      title={titleOf(workout)}
      back="/workout"
      actions={<Button variant="good" label="Finish" onPress={review} style={styles.finish} />}
      banner={<ProgressStrip startedAt={Date.parse(workout.startedAt)} />}
      footer={resting && <RestBar />}
    >
      <SaveFailure />
      <WorkoutTable editor={active} live />
      <BodyweightPrompt />
      <Button
        variant="danger"
        label="Discard workout"
        onPress={() => void discard('Discard this workout?', 'Its sets will be deleted.')}
        style={styles.discard}
      />
      {step === 'reviewing' && (
        <FinishSheet onSave={() => finish(workout.id)} onClose={() => setStep('logging')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  finish: { borderRadius: radius.round },
  discard: { marginTop: space.section },
});
