import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { haptics } from '@/platform/haptics';
import { Elapsed } from '../active/progress-strip';
import { attempt, useLog } from '../log-context';
import { titleOf } from '../log/sheet';

const showWorkout = (): void => router.navigate('/workout/active');

export function StartOrResume(): ReactNode {
  const { active } = useLog();
  const workout = useStore(active.store, (state) => state.sheet?.workout);

  if (!workout) {
    const start = (): void => {
      haptics.tap();
      attempt(active.start().then(showWorkout));
    };
    return <Button size="large" icon="add" label="Start workout" onPress={start} />;
  }
  return (
    <Card tone="accent">
      <Row spread>
        <Column gap="xs" grow>
          <Text variant="overline" color="accent">
            In progress
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {titleOf(workout)}
          </Text>
        </Column>
        <Elapsed since={Date.parse(workout.startedAt)} />
      </Row>
      <Button icon="play" label="Resume workout" onPress={showWorkout} />
    </Card>
  );
}
