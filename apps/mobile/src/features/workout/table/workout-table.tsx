import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui';
import { AddExercises } from '@/features/exercises/add-exercises';
import { space } from '@/theme';
import { attempt } from '../log-context';
import type { WorkoutEditor } from '../log/editor';
import { ExerciseBlock } from './exercise-block';

/** A workout's exercises and sets, to log or to correct. */
export function WorkoutTable({
  editor,
  live,
}: {
  editor: WorkoutEditor;
  live: boolean;
}): ReactNode {
  const blocks = useStore(editor.store, (state) => state.sheet?.blocks);
  if (!blocks) return null;
  return (
    <>
      {blocks.length === 0 ? (
        <View>
          <EmptyState
            icon="barbell-outline"
            title="No exercises yet"
            message="Add one, and last session’s sets come with it."
          />
        </View>
      ) : (
        <View style={styles.edgeToEdge}>
          {blocks.map((block) => (
            <ExerciseBlock key={block.exerciseId} editor={editor} block={block} live={live} />
          ))}
        </View>
      )}
      <AddExercises
        variant={blocks.length === 0 ? 'primary' : 'outline'}
        alreadyIn={blocks.map((block) => block.exerciseId)}
        onAdd={(exerciseIds) => attempt(editor.addExercises(exerciseIds))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.lg, marginTop: -space.sm },
});
