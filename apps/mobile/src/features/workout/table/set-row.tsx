import { isRecord, PR_LABEL_NAMES, type PrLabel, type SetEntry } from '@vpr/shared/training';
import { fromKg, type Unit } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon, Input, Text, Touchable } from '@/components/ui';
import { haptics } from '@/platform/haptics';
import { faces, makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { formatSet } from '../format';
import { attempt } from '../log-context';
import type { WorkoutEditor } from '../log/editor';
import { columns } from './columns';
import { SET_FIELDS } from './typed-values';
import { useSetFields } from './use-set-fields';

interface SetRowProps {
  editor: WorkoutEditor;
  set: SetEntry;
  /** Its place in the exercise, from 1. */
  number: number;
  exerciseName: string;
  previous: SetEntry | undefined;
  label: PrLabel;
  unit: Unit;
  onOpenMenu: (setId: string) => void;
}

const SHORT_NAMES = { ...PR_LABEL_NAMES, p4p_pr: 'P4P PR' };

export function SetRow(props: SetRowProps): ReactNode {
  const { editor, set, number, exerciseName, previous, label, unit, onOpenMenu } = props;
  const styles = useStyles();
  const fields = useSetFields(editor, set, unit);
  const done = set.completedAt !== null;
  const name = `${exerciseName} set ${number}`;
  const spoken = { weightKg: `weight in ${unit}`, reps: 'reps', rpe: 'RPE' };

  const toggle = (): void => {
    if (done) return attempt(editor.untick(set.id));
    if (!fields.check()) return haptics.refuse();
    haptics.success();
    Keyboard.dismiss();
    attempt(editor.tick(set.id));
  };

  return (
    <View role="group" aria-label={name} style={[styles.set, done && styles.done]}>
      <View style={columns.row}>
        <Touchable
          aria-label={`${name}${set.warmUp ? ', warm-up' : ''}: options`}
          feedback="fade"
          onPress={() => onOpenMenu(set.id)}
          style={[columns.number, styles.cell]}
        >
          <Text variant="strong" color={set.warmUp ? 'caution' : 'muted'} center tabular>
            {set.warmUp ? 'W' : number}
          </Text>
        </Touchable>

        <View style={[columns.previous, styles.cell]}>
          <Text aria-hidden variant="small" color="muted" tabular numberOfLines={1}>
            {previous ? `${fromKg(previous.weightKg, unit)} × ${previous.reps}` : '–'}
          </Text>
          {label !== 'none' && (
            <View accessible role="status" aria-label={PR_LABEL_NAMES[label]} style={styles.label}>
              <Icon
                name={isRecord(label) ? 'trophy' : 'arrow-up'}
                size={11}
                color={isRecord(label) ? 'gold' : 'good'}
              />
              <Text
                variant="label"
                color={isRecord(label) ? 'gold' : 'good'}
                numberOfLines={1}
                style={styles.labelText}
              >
                {SHORT_NAMES[label]}
              </Text>
            </View>
          )}
          {previous && (
            <Touchable
              aria-label={`Copy last time’s ${formatSet(previous, unit)} to ${name}`}
              feedback="none"
              disabled={done}
              onPress={() => fields.fillFrom(previous)}
              style={styles.cover}
            />
          )}
        </View>

        {SET_FIELDS.map((field) => (
          <Input
            key={field}
            aria-label={`${name} ${spoken[field]}`}
            aria-invalid={fields.isRefused(field)}
            inputMode={field === 'reps' ? 'numeric' : 'decimal'}
            placeholder={field === 'rpe' ? '–' : '0'}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            value={fields.textOf(field)}
            onChangeText={(text) => fields.type(field, text)}
            onBlur={() => fields.leave(field)}
            style={[
              styles.field,
              columns[field],
              done && styles.fieldDone,
              fields.isRefused(field) && styles.fieldRefused,
            ]}
          />
        ))}

        <Touchable
          role="checkbox"
          aria-checked={done}
          aria-label={`${name} done`}
          feedback="fade"
          onPress={toggle}
          style={[columns.tick, styles.tick, done && styles.ticked]}
        >
          <Icon name="checkmark" size={22} color={done ? 'ink' : 'faint'} />
        </Touchable>
      </View>
      {fields.problem ? (
        <Text role="alert" variant="small" color="danger" style={styles.problem}>
          {fields.problem}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  set: { paddingVertical: 3 },
  done: { backgroundColor: colors.accentWash },
  cell: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  cover: { position: 'absolute', inset: 0 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  labelText: { flexShrink: 1, fontSize: 12, lineHeight: 15 },
  field: {
    height: TOUCH_TARGET,
    padding: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.control,
    fontFamily: faces.bold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  fieldDone: { backgroundColor: 'transparent' },
  fieldRefused: { borderColor: colors.danger },
  tick: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  ticked: { backgroundColor: colors.good },
  problem: { paddingHorizontal: space.lg, paddingVertical: space.xs, textAlign: 'right' },
}));
