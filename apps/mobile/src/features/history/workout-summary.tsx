import { exerciseById } from '@vpr/shared/exercises';
import { estimatedMaxKg, isRecord, PR_LABEL_NAMES, type PrLabel } from '@vpr/shared/training';
import { formatWeight } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, FigureStrip, Icon, Row, Tag, Text } from '@/components/ui';
import { formatDuration, formatRounded, formatSet, plural } from '@/features/workout/format';
import { useLedger, useUnit } from '@/features/workout/log-context';
import { reviewOf, type Review } from '@/features/workout/log/review';
import { labelsOf, setsIn, type Block, type Sheet } from '@/features/workout/log/sheet';

export function WorkoutSummary({ sheet }: { sheet: Sheet }): ReactNode {
  const unit = useUnit();
  const { seconds, sets, reps, volumeKg, records } = reviewOf(sheet);
  const { avgHeartRate } = sheet.workout;
  const bodyweightKg = setsIn(sheet).find((set) => set.bodyweightKg !== null)?.bodyweightKg;
  return (
    <>
      {records.length > 0 && <Records records={records} />}
      <Card>
        <FigureStrip
          figures={[
            { label: 'Duration', value: formatDuration(seconds) },
            { label: 'Volume', value: formatRounded(volumeKg, unit), unit },
          ]}
        />
        <Divider />
        <FigureStrip
          figures={[
            { label: 'Sets', value: sets },
            { label: 'Reps', value: reps },
          ]}
        />
        {avgHeartRate !== null && (
          <>
            <Divider />
            <FigureStrip
              figures={[{ label: 'Average heart rate', value: avgHeartRate, unit: 'bpm' }]}
            />
          </>
        )}
      </Card>
      {sheet.blocks.map((block) => (
        <ExerciseSummary key={block.exerciseId} block={block} />
      ))}
      {bodyweightKg ? (
        <Text variant="small" color="muted" center>
          Logged at a bodyweight of {formatWeight(bodyweightKg, unit)}
        </Text>
      ) : null}
    </>
  );
}

function Records({ records }: Pick<Review, 'records'>): ReactNode {
  const unit = useUnit();
  const own = useLedger((state) => state.ownExercises);
  return (
    <Card tone="gold">
      <Row>
        <Icon name="trophy" size={18} color="gold" />
        <Text heading={2} variant="subheading" color="gold">
          {plural(records.length, 'record')}
        </Text>
      </Row>
      {records.map(({ set, label }) => (
        <Row key={set.id} spread>
          <Column gap="xs" grow>
            <Text variant="strong">{exerciseById(set.exerciseId, own).name}</Text>
            <Text variant="small" color="muted" tabular>
              {formatSet(set, unit)} · estimated 1RM {formatRounded(estimatedMaxKg(set), unit)}{' '}
              {unit}
            </Text>
          </Column>
          <LabelTag label={label} />
        </Row>
      ))}
    </Card>
  );
}

function ExerciseSummary({ block }: { block: Block }): ReactNode {
  const unit = useUnit();
  const name = useLedger((state) => exerciseById(block.exerciseId, state.ownExercises).name);
  const labels = labelsOf(block);
  return (
    <Card>
      <Text heading={2} variant="subheading">
        {name}
      </Text>
      <Column gap="sm" role="list" aria-label={name}>
        {block.sets.map((set, index) => (
          <Row key={set.id} role="listitem" wrap>
            <Text variant="label" color={set.warmUp ? 'caution' : 'faint'} style={styles.number}>
              {set.warmUp ? 'W' : index + 1}
            </Text>
            <Text tabular color={set.warmUp ? 'muted' : 'text'} style={styles.set}>
              {formatSet(set, unit)}
              {set.rpe !== null && <Text color="muted">{` @ ${set.rpe}`}</Text>}
            </Text>
            <LabelTag label={labels[index] ?? 'none'} />
          </Row>
        ))}
      </Column>
    </Card>
  );
}

function LabelTag({ label }: { label: PrLabel }): ReactNode {
  if (label === 'none') return null;
  return <Tag tone={isRecord(label) ? 'gold' : 'good'} label={PR_LABEL_NAMES[label]} />;
}

const styles = StyleSheet.create({ number: { minWidth: 20 }, set: { flexGrow: 1 } });
