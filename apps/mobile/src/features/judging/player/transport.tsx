import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Segmented } from '@/components/ui';
import { useCommands } from '../keys/use-commands';
import { setPreferences, usePreferences } from '../preferences';
import { SPEEDS, type Playback } from './use-playback';

const SPEED_CHOICES = SPEEDS.map((value) => ({ value: value as number, label: `${value}×` }));

/** Play, step and speed, by touch and by key. */
export function Transport({ playback, last }: { playback: Playback; last: number }): ReactNode {
  const speed = usePreferences((preferences) => preferences.speed);

  useCommands({
    play: playback.toggle,
    step: (key) => playback.step(key === 'ArrowLeft' ? -1 : 1),
    jump: (key) => playback.jump(key === 'j' ? -1 : 1),
    edge: (key) => playback.show(key === 'Home' ? 0 : last),
    speed(key) {
      const place = SPEEDS.findIndex((value) => value === speed) + (key === ',' ? -1 : 1);
      setPreferences({ speed: SPEEDS[place] ?? speed });
    },
  });

  return (
    <Row gap="xs" style={styles.transport}>
      <IconButton icon="play-skip-back" label="Previous frame" onPress={() => playback.step(-1)} />
      <IconButton
        icon={playback.playing ? 'pause' : 'play'}
        label={playback.playing ? 'Pause' : 'Play'}
        variant="primary"
        onPress={playback.toggle}
      />
      <IconButton icon="play-skip-forward" label="Next frame" onPress={() => playback.step(1)} />
      <Segmented
        label="Speed"
        options={SPEED_CHOICES}
        value={speed}
        onChange={(value) => setPreferences({ speed: value })}
        style={styles.speeds}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  transport: { flexGrow: 1, flexBasis: 320, maxWidth: 380 },
  speeds: { flex: 1 },
});
