import { WATCH_RULES, type Pulse } from '@vpr/shared/watch';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Figure, Icon, Row, Text, Touchable } from '@/components/ui';
import { useSecondsSince } from '@/features/workout/use-clock';
import { TOUCH_TARGET } from '@/theme';
import { hasWatchApp, useWatch } from './store';

/** A browser's only watch is the stand-in. */
const TITLE = Platform.OS === 'web' ? 'Simulated' : 'Heart rate';
const SPOKEN = Platform.OS === 'web' ? 'Simulated heart rate' : 'Heart rate';

/** The watch's latest reading, for the logger's strip of figures. Nothing without a watch. */
export function LivePulse(): ReactNode {
  const { status, pulse } = useWatch();
  return hasWatchApp(status) ? <Reading pulse={pulse} /> : null;
}

function Reading({ pulse }: { pulse: Pulse | null }): ReactNode {
  const ageMs = useSecondsSince(pulse?.at ?? 0) * 1000;
  const bpm = ageMs < WATCH_RULES.pulseStaleMs ? pulse?.bpm : undefined;
  return (
    <Touchable
      feedback="fade"
      aria-label={`${SPOKEN}: ${bpm ? `${bpm} beats per minute` : 'no reading'}`}
      onPress={() => router.push('/watch')}
      style={styles.figure}
    >
      <Text variant="overline" color="faint">
        {TITLE}
      </Text>
      <Row gap="xs">
        <Icon name="heart" size={16} color={bpm ? 'danger' : 'faint'} />
        <Figure value={bpm ?? '--'} unit="bpm" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, gap: 2, minHeight: TOUCH_TARGET },
});
