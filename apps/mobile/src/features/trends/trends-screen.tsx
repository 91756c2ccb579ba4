import { exerciseById } from '@vpr/shared/exercises';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState, Loaded, PickerField, Screen, Segmented } from '@/components/ui';
import { exerciseUses } from '@/db/history';
import { BodyweightPrompt } from '@/features/workout/bodyweight-prompt';
import { LogGate, useLedger, useLogQuery } from '@/features/workout/log-context';
import { subjectsOf, type SubjectKind } from './subjects';
import { RANGES, Trend } from './trend';

const KINDS = [
  { value: 'exercise', label: 'Exercise' },
  { value: 'muscle', label: 'Muscle group' },
] as const;

export function TrendsScreen(): ReactNode {
  return (
    <LogGate title="Trends" back="/workout">
      <Trends />
    </LogGate>
  );
}

function Trends(): ReactNode {
  const { exercise } = useLocalSearchParams<{ exercise?: string }>();
  const query = useLogQuery(['uses'], (sql) => exerciseUses(sql));
  return (
    <Screen title="Trends" subtitle="Estimated 1RM ÷ bodyweight" back="/workout">
      <BodyweightPrompt />
      <Loaded
        query={query}
        isEmpty={(uses) => uses.size === 0}
        empty={
          <EmptyState
            icon="analytics-outline"
            title="No trends yet"
            message="Finish a workout, and each exercise in it gets a chart."
            action={{ label: 'Log a workout', onPress: () => router.dismissTo('/workout') }}
          />
        }
      >
        {(uses) => <Chooser uses={uses} linked={exercise} />}
      </Loaded>
    </Screen>
  );
}

function Chooser({ uses, linked }: { uses: Map<string, number>; linked?: string }): ReactNode {
  const own = useLedger((state) => state.ownExercises);
  const [kind, setKind] = useState<SubjectKind>('exercise');
  const [days, setDays] = useState<number>(RANGES[1].value);
  const [chosen, setChosen] = useState<Partial<Record<SubjectKind, string>>>({
    exercise: linked,
    muscle: linked && exerciseById(linked, own).muscleGroups[0],
  });
  // An exercise reached from its first workout is listed, though it has nothing to show yet.
  const listed = linked && !uses.has(linked) ? new Map([...uses, [linked, 0]]) : uses;
  const subjects = subjectsOf(kind, listed, own);
  const subject = subjects.find(({ value }) => value === chosen[kind]) ?? subjects[0];

  return (
    <>
      <Segmented label="Trend of" options={KINDS} value={kind} onChange={setKind} />
      <PickerField
        label={kind === 'exercise' ? 'Exercise' : 'Muscle group'}
        searchLabel={kind === 'exercise' ? 'Search your exercises' : undefined}
        options={subjects}
        value={subject?.value}
        onChange={(value) => setChosen({ ...chosen, [kind]: value })}
      />
      {subject && <Trend key={subject.value} subject={subject} days={days} onRange={setDays} />}
    </>
  );
}
