import { CATALOGUE, searchExercises } from '@vpr/shared/exercises';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ListSheet, Row, SearchField } from '@/components/ui';
import { plural } from '@/features/workout/format';
import { useLedger } from '@/features/workout/log-context';
import { haptics } from '@/platform/haptics';
import { ExerciseRow } from './exercise-row';
import { NewExerciseSheet } from './new-exercise-sheet';

const FIRST_SCREENFUL = 11;
const SETTLE_MS = 200;

interface ExercisePickerProps {
  uses: ReadonlyMap<string, number> | undefined;
  alreadyIn: readonly string[];
  onAdd: (exerciseIds: string[]) => void;
  onClose: () => void;
}

export function ExercisePicker({
  uses,
  alreadyIn,
  onAdd,
  onClose,
}: ExercisePickerProps): ReactNode {
  const own = useLedger((state) => state.ownExercises);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const [creating, setCreating] = useState(false);
  const all = [...CATALOGUE, ...own];
  const found = searchExercises(all, query, uses);
  // A key waits only for the rows in sight. They are keyed by place, so they are refilled and not
  // rebuilt, and the rows below them follow a moment later.
  const [settled, setSettled] = useState(found);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(found)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [found]);
  const rows = [
    ...found.slice(0, FIRST_SCREENFUL),
    ...settled.slice(FIRST_SCREENFUL, found.length),
  ];

  const toggle = (id: string): void => {
    haptics.select();
    setChosen((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  };
  const add = (ids: string[]): void => {
    onClose();
    onAdd(ids);
  };

  if (creating) {
    return (
      <NewExerciseSheet
        name={query}
        existing={all}
        onCreated={(id) => add([...chosen, id])}
        onClose={() => setCreating(false)}
      />
    );
  }
  return (
    <ListSheet
      open
      title="Add exercise"
      onClose={onClose}
      items={rows}
      keyOf={(_, place) => String(place)}
      renderItem={(exercise) => (
        <ExerciseRow
          exercise={exercise}
          added={alreadyIn.includes(exercise.id)}
          chosen={chosen.includes(exercise.id)}
          onToggle={toggle}
        />
      )}
      header={
        <SearchField autoFocus label="Search exercises" value={query} onChangeText={setQuery} />
      }
      empty={
        <EmptyState
          icon="search-outline"
          title="No such exercise"
          message="Check the spelling, or create your own."
        />
      }
      footer={
        <Row>
          <Button variant="secondary" label="Create your own" onPress={() => setCreating(true)} />
          <Button
            label={chosen.length === 0 ? 'Add' : `Add ${plural(chosen.length, 'exercise')}`}
            disabled={chosen.length === 0}
            onPress={() => add(chosen)}
            style={styles.add}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ add: { flex: 1 } });
