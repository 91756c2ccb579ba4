import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, ListRow, Loaded, RowGroup, Screen, SectionHeader, Text } from '@/components/ui';
import { ThisWeekCard } from '@/features/consistency/this-week-card';
import { WorkoutCard } from '@/features/history/workout-card';
import { BodyweightRow } from '../bodyweight-prompt';
import { LogGate, useLog, useLogQuery } from '../log-context';
import { historyPage } from '../log/review';
import { SaveFailure } from '../save-failure';
import { StartOrResume } from './start-or-resume';
import { RefusedChanges, useSyncSummary } from './sync-status';

const RECENT_WORKOUTS = 3;

export function WorkoutScreen(): ReactNode {
  return (
    <LogGate title="Workout">
      <Overview />
    </LogGate>
  );
}

function Overview(): ReactNode {
  const log = useLog();
  const recent = useLogQuery(['recent'], (sql) => historyPage(sql, RECENT_WORKOUTS));
  return (
    <Screen title="Workout" subtitle={useSyncSummary()} onRefresh={() => log.sync.run()}>
      <SaveFailure />
      <RefusedChanges />
      <StartOrResume />
      <ThisWeekCard />
      <Column gap="sm">
        <SectionHeader
          title="Recent"
          action={{ label: 'History', onPress: () => router.push('/history') }}
        />
        <Loaded
          query={recent}
          isEmpty={(sheets) => sheets.length === 0}
          empty={<Text color="muted">Your finished workouts will be listed here.</Text>}
        >
          {(sheets) => sheets.map((sheet) => <WorkoutCard key={sheet.workout.id} sheet={sheet} />)}
        </Loaded>
      </Column>
      <RowGroup>
        <ListRow
          icon="analytics-outline"
          title="Trends"
          subtitle="Strength by exercise and muscle group"
          onPress={() => router.push('/trends')}
        />
        <BodyweightRow />
      </RowGroup>
    </Screen>
  );
}
