import { exerciseById } from '@vpr/shared/exercises';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Column, Icon, Row, Tag, Text, type IconName } from '@/components/ui';
import { formatDay, formatDuration, formatRounded, plural } from '@/features/workout/format';
import { useLedger, useUnit } from '@/features/workout/log-context';
import { reviewOf } from '@/features/workout/log/review';
import { titleOf, type Sheet } from '@/features/workout/log/sheet';

export function WorkoutCard({ sheet }: { sheet: Sheet }): ReactNode {
  const unit = useUnit();
  const own = useLedger((state) => state.ownExercises);
  const { id, localDate, avgHeartRate } = sheet.workout;
  const { seconds, sets, volumeKg, records } = reviewOf(sheet);
  return (
    <Card onPress={() => router.push({ pathname: '/history/[id]', params: { id } })}>
      <Column gap="xs">
        <Row spread>
          <Column grow>
            <Text variant="subheading" numberOfLines={1}>
              {titleOf(sheet.workout)}
            </Text>
          </Column>
          {records.length > 0 && (
            <Tag tone="gold" icon="trophy" label={plural(records.length, 'record')} />
          )}
        </Row>
        <Text variant="small" color="muted" numberOfLines={2}>
          {formatDay(localDate, 'EEE d MMM')} ·{' '}
          {sheet.blocks.map((block) => exerciseById(block.exerciseId, own).name).join(', ')}
        </Text>
      </Column>
      <Row gap="md" wrap>
        <Fact icon="time-outline" text={formatDuration(seconds)} />
        <Fact icon="barbell-outline" text={`${formatRounded(volumeKg, unit)} ${unit}`} />
        <Fact icon="layers-outline" text={plural(sets, 'set')} />
        {avgHeartRate !== null && <Fact icon="heart-outline" text={`${avgHeartRate} bpm`} />}
      </Row>
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color="faint" />
      <Text variant="label" tabular>
        {text}
      </Text>
    </Row>
  );
}
