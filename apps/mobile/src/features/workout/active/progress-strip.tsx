import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Figure, ProgressLine, Row, Text } from '@/components/ui';
import { LivePulse } from '@/features/watch/live-pulse';
import { space } from '@/theme';
import { formatClock } from '../format';
import { useLog } from '../log-context';
import { setsIn } from '../log/sheet';
import { useSecondsSince } from '../use-clock';

export function ProgressStrip({ startedAt }: { startedAt: number }): ReactNode {
  const sheet = useStore(useLog().active.store, (state) => state.sheet);
  const sets = sheet ? setsIn(sheet) : [];
  const done = sets.filter((set) => set.completedAt !== null).length;
  return (
    <View style={styles.strip}>
      <ProgressLine label="Sets done" value={done / sets.length} thickness={3} />
      <Row gap="lg" style={styles.figures}>
        <View accessible style={styles.figure}>
          <Text variant="overline" color="faint">
            Elapsed
          </Text>
          <Elapsed since={startedAt} />
        </View>
        <View accessible style={styles.figure}>
          <Text variant="overline" color="faint">
            Sets
          </Text>
          <Figure value={done} unit={`of ${sets.length}`} />
        </View>
        <LivePulse />
      </Row>
    </View>
  );
}

export function Elapsed({ since }: { since: number }): ReactNode {
  return <Figure color="accent" value={formatClock(Math.max(0, useSecondsSince(since)))} />;
}

const styles = StyleSheet.create({
  strip: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  figures: { alignItems: 'flex-start' },
  figure: { flex: 1, gap: 2 },
});
