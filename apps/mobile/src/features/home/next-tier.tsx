import {
  kgToScore,
  nextTier,
  scoreOf,
  tierOf,
  tierProgress,
  TIERS,
  type Performance,
  type Tier,
} from '@vpr/shared/scoring';
import type { Unit } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TierBadge, useTierColor } from '@/components/tier-badge';
import { Column, Row, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';
import { formatGap } from './words';

/** The seven tiers as one line, filled up to the score, and the total that the next one takes. */
export function NextTier({
  performance,
  unit,
}: {
  performance: Performance;
  unit: Unit;
}): ReactNode {
  const styles = useStyles();
  const score = scoreOf(performance);
  const current = tierOf(score);
  const next = nextTier(score);
  const nextColor = useTierColor(next?.tier ?? current);

  return (
    <Column>
      <View aria-hidden style={styles.ladder}>
        {TIERS.map(({ tier }) => (
          <Rung key={tier} tier={tier} current={current} progress={tierProgress(score)} />
        ))}
      </View>
      {next ? (
        <Row gap="xs" wrap>
          <Text color="muted">
            <Text variant="strong">{formatGap(kgToScore(performance, next.minScore), unit)}</Text>
            {' more in total to reach '}
          </Text>
          <TierBadge tier={next.tier} size={16} />
          <Text aria-hidden variant="strong" style={{ color: nextColor }}>
            {next.name}
          </Text>
        </Row>
      ) : (
        <Text color="muted">There is no tier above yours.</Text>
      )}
    </Column>
  );
}

function Rung({
  tier,
  current,
  progress,
}: {
  tier: Tier;
  current: Tier;
  progress: number;
}): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTierColor(current);
  const filled = tier === current ? Math.max(progress, 0.03) : Number(tier < current);
  return (
    <View style={[styles.rung, tier === current && styles.currentRung]}>
      <View style={[styles.fill, { backgroundColor, width: `${filled * 100}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ladder: { flexDirection: 'row', gap: space.xs },
  rung: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.pressed,
  },
  currentRung: { flex: 6 },
  fill: { height: '100%', borderRadius: radius.round },
}));
