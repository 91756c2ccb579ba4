import { muscleName, type Exercise } from '@vpr/shared/exercises';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';

interface ExerciseRowProps {
  exercise: Exercise;
  /** In the workout already. */
  added: boolean;
  chosen: boolean;
  onToggle: (id: string) => void;
}

export function ExerciseRow({ exercise, added, chosen, onToggle }: ExerciseRowProps): ReactNode {
  const styles = useStyles();
  const { id, name, muscleGroups, equipment = 'your own' } = exercise;
  const main = muscleGroups[0] ? muscleName(muscleGroups[0]) : 'Other';
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={chosen || added}
      disabled={added}
      feedback="highlight"
      onPress={() => onToggle(id)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong" color={added ? 'muted' : 'text'}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {added ? 'Already added' : `${main} · ${equipment}`}
        </Text>
      </View>
      <View style={[styles.mark, chosen && styles.chosen]}>
        {(chosen || added) && <Icon name="checkmark" size={16} color={chosen ? 'ink' : 'faint'} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 58,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.lineStrong,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
