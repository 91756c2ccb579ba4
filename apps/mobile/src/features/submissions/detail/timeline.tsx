import { timelineOf, type TimelineStep } from '@vpr/shared/submissions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { makeStyles, space } from '@/theme';
import type { Entry } from '../entries';
import { formatMoment } from '../wording';

const SPOKEN: Record<TimelineStep['status'], string> = {
  done: 'done',
  current: 'now',
  ahead: 'to come',
};

export function Timeline({
  entry,
  isUploading,
}: {
  entry: Entry;
  isUploading: boolean;
}): ReactNode {
  const styles = useStyles();
  const { take, submission, recordedAt } = entry;
  const steps = timelineOf(
    take || !submission
      ? { state: isUploading ? 'uploading' : 'recorded', recordedAt }
      : submission,
  );

  return (
    <View role="list" aria-label="Progress">
      {steps.map(({ label, status, at }, index) => {
        const moment = at && formatMoment(at);
        const next = steps[index + 1];
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={[label, SPOKEN[status], moment].filter(Boolean).join(', ')}
            style={styles.step}
          >
            <View style={styles.rail}>
              <View style={[styles.dot, styles[status]]} />
              {next && <View style={[styles.line, next.status !== 'ahead' && styles.done]} />}
            </View>
            <Text
              variant={status === 'current' ? 'strong' : 'body'}
              color={status === 'ahead' ? 'faint' : 'text'}
              style={[styles.label, next && styles.spaced]}
            >
              {label}
            </Text>
            <Text variant="small" color="faint" tabular>
              {moment}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: { width: 13, height: 13, marginVertical: 4, borderRadius: 7 },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  done: { backgroundColor: colors.accent },
  current: { borderWidth: 3, borderColor: colors.accent },
  ahead: { borderWidth: 2, borderColor: colors.lineStrong },
  label: { flex: 1 },
  spaced: { paddingBottom: space.lg },
}));
