import { TIER_LEVELS } from '@vpr/shared/scoring';
import type { Load } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Barbell } from '@/components/barbell';
import { DecisionLights } from '@/components/decision-lights';
import { TierBadge } from '@/components/tier-badge';
import { Card, Column, Divider, Row, Text } from '@/components/ui';
import { Wordmark } from '@/components/wordmark';
import { space, useBreakpoints } from '@/theme';

const LOAD: Load = { unit: 'kg', bar: 20, collars: 5, perSide: [25, 25, 20, 15, 10, 2.5] };

export function Pitch(): ReactNode {
  const { wide } = useBreakpoints();
  return (
    <Column gap={wide ? 'section' : 'xl'}>
      <Wordmark large={wide} />
      <Column>
        <Text heading={1} variant={wide ? 'hero' : 'display'}>
          {'Film the lift.\nPass the judge.\n'}
          <Text variant={wide ? 'hero' : 'display'} color="accent">
            Earn your rank.
          </Text>
        </Text>
        <Text color="muted" style={styles.promise}>
          A human judge checks every squat, bench and deadlift. What passes becomes one score, fair
          at any bodyweight, and your exact place in your country and the world.
        </Text>
      </Column>
      <Card style={styles.platform}>
        <View style={styles.lift}>
          <DecisionLights verdict="good" size={18} />
          <Barbell load={LOAD} />
        </View>
        <Divider />
        <Row spread>
          {TIER_LEVELS.map((tier) => (
            <TierBadge key={tier} tier={tier} size={wide ? 40 : 30} />
          ))}
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  promise: { maxWidth: 480 },
  platform: { gap: space.md },
  lift: { alignItems: 'center' },
});
