import type { Records } from '@vpr/shared/me';
import { RECORD_DAYS, SUBMISSION_KINDS } from '@vpr/shared/submissions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TierBadge } from '@/components/tier-badge';
import { Card, Column, Row, Text } from '@/components/ui';
import type { WaitingTakes } from '@/features/submissions/waiting';
import { makeStyles, radius, space } from '@/theme';

interface UnrankedCardProps {
  records: Records;
  waiting: WaitingTakes['waiting'];
}

export function UnrankedCard({ records, waiting }: UnrankedCardProps): ReactNode {
  const styles = useStyles();
  const missing = SUBMISSION_KINDS.filter((kind) => records[kind]?.lapsed !== false);
  const verified = SUBMISSION_KINDS.length - missing.length;
  const awaited = missing.filter((kind) => waiting[kind]).length;
  const lapsed = missing.some((kind) => records[kind]);

  return (
    <Card testID="unranked-card" style={styles.card}>
      <Row spread gap="lg">
        <Column gap="xs" grow>
          <Text variant="overline" color="accent">
            Strength score
          </Text>
          <Text variant="display">Unranked</Text>
          <Text color="muted">
            {lapsed
              ? `A record counts for ${RECORD_DAYS} days. Verify what has lapsed to get your rank back.`
              : 'Verify your bodyweight and three lifts to get ranked'}
          </Text>
        </Column>
        <View aria-hidden>
          <TierBadge tier={null} size={64} />
        </View>
      </Row>
      <Column gap="sm">
        <Row gap="xs" aria-hidden>
          {SUBMISSION_KINDS.map((kind, index) => (
            <View
              key={kind}
              style={[
                styles.step,
                index < verified + awaited && styles.awaited,
                index < verified && styles.verified,
              ]}
            />
          ))}
        </Row>
        <Text variant="small" color="muted">
          {verified} of {SUBMISSION_KINDS.length} verified
          {awaited > 0 && ` · ${awaited} on the way`}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.lg },
  step: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.pressed },
  awaited: { backgroundColor: colors.accent, opacity: 0.35 },
  verified: { opacity: 1 },
}));
