import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palettes, radius } from '@/theme';
import { useSignedPlayer, type SignedSource } from './use-signed-player';
import { VideoStatus } from './video-status';

interface SignedVideoProps extends SignedSource {
  /** Spoken, not shown. */
  label: string;
  /** Give it a height or an aspect ratio. */
  style: StyleProp<ViewStyle>;
}

/** A video with the platform's own controls. To show another, or another moment, change its `key`. */
export function SignedVideo({ label, style, ...source }: SignedVideoProps): ReactNode {
  const { player, status, retry } = useSignedPlayer(source);
  return (
    <View role="group" aria-label={label} style={[styles.frame, style]}>
      <VideoView player={player} contentFit="contain" playsInline style={styles.video} />
      <VideoStatus status={status} retry={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: palettes.dark.card },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
