import { exerciseById } from '@vpr/shared/exercises';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Icon, IconButton, Row, Text } from '@/components/ui';
import { haptics } from '@/platform/haptics';
import { makeStyles, space } from '@/theme';
import { formatClock } from '../format';
import { attempt, useLedger, useUnit } from '../log-context';
import type { WorkoutEditor } from '../log/editor';
import { labelsOf, previousOf, type Block } from '../log/sheet';
import { restSecondsFor } from '../log/snapshot';
import { columns } from './columns';
import { ExerciseMenu, RestMenu, SetMenu } from './menus';
import { SetRow } from './set-row';

interface ExerciseBlockProps {
  editor: WorkoutEditor;
  block: Block;
  /** Whether the workout is under way, and so has rests. */
  live: boolean;
}

export function ExerciseBlock({ editor, block, live }: ExerciseBlockProps): ReactNode {
  const styles = useStyles();
  const unit = useUnit();
  const { exerciseId, sets } = block;
  const name = useLedger((state) => exerciseById(exerciseId, state.ownExercises).name);
  const restSeconds = useLedger((state) => restSecondsFor(exerciseId, state));
  const rest = restSeconds === 0 ? 'Off' : formatClock(restSeconds);
  const [menu, setMenu] = useState<'exercise' | 'rest' | null>(null);
  const [menuSetId, setMenuSetId] = useState<string | null>(null);
  const menuSet = sets.find(({ id }) => id === menuSetId);
  const labels = labelsOf(block);

  return (
    <View style={styles.block}>
      <Row style={styles.head}>
        <Row grow>
          <Text heading={2} variant="heading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {live && sets.every((set) => set.completedAt) && (
            <Icon name="checkmark-circle" size={18} color="good" />
          )}
        </Row>
        {live && (
          <Chip
            icon="timer-outline"
            label={rest}
            aria-label={`${name} rest: ${rest}`}
            onPress={() => setMenu('rest')}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={`${name} options`}
          onPress={() => setMenu('exercise')}
        />
      </Row>

      <Headings unit={unit} />
      {sets.map((set, index) => (
        <SetRow
          key={set.id}
          editor={editor}
          set={set}
          number={index + 1}
          exerciseName={name}
          previous={previousOf(block, index)}
          label={labels[index] ?? 'none'}
          unit={unit}
          onOpenMenu={setMenuSetId}
        />
      ))}
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label="Add set"
        aria-label={`Add set to ${name}`}
        onPress={() => {
          haptics.tap();
          attempt(editor.addSet(exerciseId));
        }}
        style={styles.add}
      />

      {menuSet && (
        <SetMenu
          editor={editor}
          set={menuSet}
          title={`${name}, set ${sets.indexOf(menuSet) + 1}`}
          onClose={() => setMenuSetId(null)}
        />
      )}
      {menu === 'exercise' && (
        <ExerciseMenu editor={editor} block={block} title={name} onClose={() => setMenu(null)} />
      )}
      {menu === 'rest' && (
        <RestMenu
          exerciseId={exerciseId}
          seconds={restSeconds}
          title={`Rest after ${name}`}
          onClose={() => setMenu(null)}
        />
      )}
    </View>
  );
}

function Headings({ unit }: { unit: string }): ReactNode {
  const styles = useStyles();
  const headings = {
    number: 'Set',
    previous: 'Previous',
    weightKg: unit,
    reps: 'Reps',
    rpe: 'RPE',
  };
  return (
    <View aria-hidden style={[columns.row, styles.headings]}>
      {Object.entries(headings).map(([column, heading]) => (
        <Text
          key={column}
          variant="overline"
          color="faint"
          center={column !== 'previous'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={columns[column as keyof typeof headings]}
        >
          {heading}
        </Text>
      ))}
      <View style={columns.tick} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: {
    paddingBottom: space.lg,
    paddingTop: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  head: { paddingHorizontal: space.lg },
  name: { flexShrink: 1 },
  headings: { paddingVertical: space.xs },
  add: { marginTop: space.sm, marginHorizontal: space.lg },
}));
