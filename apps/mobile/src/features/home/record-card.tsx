import type { RecordView } from '@vpr/shared/me';
import { daysLeft } from '@vpr/shared/scoring';
import { isLift, KIND_LABELS, RECORD_DAYS, type SubmissionKind } from '@vpr/shared/submissions';
import { formatWeight, fromKg, type Unit } from '@vpr/shared/weights';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card, Column, Figure, Icon, ProgressLine, Row, Tag, Text } from '@/components/ui';
import type { WaitingTake } from '@/features/submissions/waiting';
import { space } from '@/theme';
import { formatDay, formatDaysLeft } from './words';

/** The line turns orange when the first lapse warning goes out. */
const CAUTION_DAYS = 14;

interface RecordCardProps {
  kind: SubmissionKind;
  record: RecordView | null;
  waiting?: WaitingTake;
  unit: Unit;
  now: Date;
  style?: StyleProp<ViewStyle>;
}

/** A lift or the bodyweight. It leads to the take that is waiting, or else to the camera. */
export function RecordCard({
  kind,
  record,
  waiting,
  unit,
  now,
  style,
}: RecordCardProps): ReactNode {
  const title = isLift(kind) ? KIND_LABELS[kind] : 'Bodyweight';
  const camera: Href = isLift(kind) ? `/record?lift=${kind}` : '/weigh-in';

  return (
    <Card
      testID={`record-${kind}`}
      onPress={() => router.push(waiting?.href ?? camera)}
      style={[styles.card, style]}
    >
      {record ? (
        <Verified title={title} record={record} unit={unit} now={now} />
      ) : (
        <Row gap="md">
          <Icon name={waiting ? 'time' : 'ellipse-outline'} color={waiting ? 'accent' : 'faint'} />
          <Column gap="xs" grow style={styles.tight}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" color="muted">
              {waiting ? waitingWords(waiting, unit) : promptFor(kind)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} color="faint" />
        </Row>
      )}
      {record && waiting && (
        <Tag tone="accent" icon="time" label={waitingWords(waiting, unit)} style={styles.waiting} />
      )}
    </Card>
  );
}

function promptFor(kind: SubmissionKind): string {
  return isLift(kind) ? 'Film one rep for a judge' : 'Film yourself on a scale';
}

function waitingWords({ claimedKg, label }: WaitingTake, unit: Unit): string {
  return `${formatWeight(claimedKg, unit)} · ${label}`;
}

interface VerifiedProps {
  title: string;
  record: RecordView;
  unit: Unit;
  now: Date;
}

function Verified({ title, record, unit, now }: VerifiedProps): ReactNode {
  const { kg, lapsed, successor } = record;
  const days = lapsed ? 0 : daysLeft(new Date(record.expiresAt), now);
  const isClose = days <= CAUTION_DAYS;

  return (
    <>
      <Row spread wrap>
        <Row gap="md">
          <Icon
            name={lapsed ? 'alert-circle' : 'checkmark-circle'}
            color={lapsed ? 'danger' : 'good'}
          />
          <Text variant="strong">{title}</Text>
        </Row>
        <Figure
          variant="title"
          value={fromKg(kg, unit)}
          unit={unit}
          color={lapsed ? 'faint' : 'text'}
        />
      </Row>
      <ProgressLine
        label={`Time left on ${title}`}
        value={days / RECORD_DAYS}
        tone={isClose ? 'caution' : 'accent'}
        thickness={3}
      />
      <Row spread wrap>
        <Text variant="small" color="muted">
          Verified {formatDay(record.verifiedAt, now)}
        </Text>
        {lapsed ? (
          <Text variant="label" color="danger">
            Lapsed {formatDay(record.expiresAt, now)}
          </Text>
        ) : (
          <Text variant="label" color={isClose ? 'caution' : 'muted'}>
            {formatDaysLeft(days)}
            {successor && `, then ${formatWeight(successor.kg, unit)}`}
          </Text>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: space.sm, paddingVertical: space.md },
  tight: { gap: 0, paddingVertical: 2 },
  waiting: { alignSelf: 'flex-start' },
});
