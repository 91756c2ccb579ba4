import { kgToScore, TIERS, type Performance, type Tier } from '@vpr/shared/scoring';
import type { Unit } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TierBadge } from '@/components/tier-badge';
import { Column, Row, RowGroup, Tag, Text } from '@/components/ui';
import { formatGap } from '@/features/home/words';
import { space } from '@/theme';

interface TierLadderProps {
  current?: Tier;
  performance: Performance | null;
  unit: Unit;
}

/** All seven tiers, strongest first, with the total still missing for each one above. */
export function TierLadder({ current, performance, unit }: TierLadderProps): ReactNode {
  return (
    <RowGroup>
      {[...TIERS].reverse().map(({ tier, minScore }) => {
        const missingKg = performance ? kgToScore(performance, minScore) : 0;
        return (
          <Row key={tier} gap="md" style={styles.row}>
            <Column grow style={styles.badge}>
              <TierBadge tier={tier} named />
            </Column>
            {tier === current && <Tag label="You" tone="accent" />}
            {missingKg > 0 && (
              <Text variant="strong" tabular>
                +{formatGap(missingKg, unit)}
              </Text>
            )}
            <Text variant="small" color="muted" tabular style={styles.from}>
              from {minScore}
            </Text>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: space.lg },
  badge: { alignItems: 'flex-start' },
  from: { minWidth: 60, textAlign: 'right' },
});
