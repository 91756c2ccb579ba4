import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AlwaysDark, palettes, space } from '@/theme';
import { Button, Text } from '../ui';
import type { SignedPlayer } from './use-signed-player';

const FAULTS = {
  unreachable: 'The video could not be fetched. Check your connection.',
  unplayable: 'This video will not play on this device.',
};

/** Covers a video with the reason that it is not showing. */
export function VideoStatus({ status, retry }: Pick<SignedPlayer, 'status' | 'retry'>): ReactNode {
  if (status === 'ready') return null;
  if (status === 'loading') {
    return (
      <View style={[styles.cover, styles.passive]}>
        <ActivityIndicator aria-label="Loading the video" color={palettes.dark.muted} />
      </View>
    );
  }
  return (
    <AlwaysDark>
      <View role="alert" style={[styles.cover, styles.dimmed]}>
        <Text center>{FAULTS[status]}</Text>
        <Button label="Try again" variant="secondary" onPress={retry} />
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  passive: { pointerEvents: 'none' },
  dimmed: { backgroundColor: palettes.dark.scrim },
});
