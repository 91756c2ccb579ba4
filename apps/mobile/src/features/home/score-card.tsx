import { formatScore, tierInfo, type Performance, type Standing } from '@vpr/shared/scoring';
import { formatWeight, type Unit } from '@vpr/shared/weights';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TierBadge, useTierColor } from '@/components/tier-badge';
import { Card, Figure, Row, Text } from '@/components/ui';
import { space } from '@/theme';
import { NextTier } from './next-tier';

interface ScoreCardProps {
  standing: Standing;
  performance: Performance;
  unit: Unit;
}

export function ScoreCard({ standing, performance, unit }: ScoreCardProps): ReactNode {
  const color = useTierColor(standing.tier);
  const { totalKg, bodyweightKg } = performance;
  return (
    <Card testID="score-card" onPress={() => router.push('/progress')} style={styles.card}>
      <Row spread>
        <View style={styles.words}>
          <Text variant="overline" color="accent">
            Strength score
          </Text>
          <Figure variant="hero" value={formatScore(standing.score)} />
          <Text variant="small" color="muted">
            {formatWeight(totalKg, unit)} total at {formatWeight(bodyweightKg, unit)}
          </Text>
        </View>
        <View style={styles.tier}>
          <TierBadge tier={standing.tier} size={64} />
          <Text aria-hidden variant="subheading" style={{ color }}>
            {tierInfo(standing.tier).name}
          </Text>
        </View>
      </Row>
      <NextTier performance={performance} unit={unit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: space.lg },
  words: { flexShrink: 1 },
  tier: {
    minWidth: 88,
    alignItems: 'center',
    gap: space.xs,
  },
});
