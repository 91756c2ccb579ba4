import { frameAt, frameMiddle, frameStart, type Case } from '@vpr/shared/judging';
import { VideoView } from 'expo-video';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { useSignedPlayer, VideoStatus } from '@/components/video';
import { AlwaysDark, palettes, radius, space } from '@/theme';
import { usePreferences } from '../preferences';
import { fetchVideoUrl } from '../queries';
import { formatVideoTime } from '../wording';
import { FITTED } from './lens';
import { Scrubber } from './scrubber';
import { Stage } from './stage';
import { Tools } from './tools';
import { Transport } from './transport';
import { usePlayback } from './use-playback';

export interface PlayerHandle {
  /** False while the video is loading or will not play. */
  isWatchable: boolean;
  showMoment: (seconds: number) => void;
  holdFrame: () => { number: number; atSeconds: number };
}

interface ReviewPlayerProps {
  id: string;
  video: NonNullable<Case['video']>;
  /** Loads out of sight, to be shown the moment that its turn comes. */
  standby: boolean;
  /** Shown next to the picture. */
  beside: ReactNode;
  ref?: Ref<PlayerHandle>;
}

export function ReviewPlayer({ id, video, standby, beside, ref }: ReviewPlayerProps): ReactNode {
  const times = video.frameTimes;
  const last = times.length - 1;
  const speed = usePreferences((preferences) => preferences.speed);
  const signed = useSignedPlayer({ url: video.link.url, renewUrl: () => fetchVideoUrl(id) });
  const playback = usePlayback(signed, times, speed);
  const [lens, setLens] = useState(FITTED);
  const [level, setLevel] = useState<number | null>(null);
  const view = { lens, onLens: setLens, level, onLevel: setLevel };

  const ready = signed.status === 'ready';
  useImperativeHandle(ref, () => ({
    isWatchable: ready,
    showMoment: (seconds) => playback.show(frameAt(times, seconds)),
    holdFrame() {
      const number = playback.hold();
      return { number, atSeconds: frameMiddle(times, number) };
    },
  }));

  const followTurn = useEffectEvent(() => {
    if (!standby) playback.playIfUntouched();
    else if (playback.playing) playback.show(0);
  });
  useEffect(() => followTurn(), [standby, ready]);

  const picture = (
    <VideoView
      player={signed.player}
      nativeControls={false}
      contentFit="contain"
      // Android cannot scale, clip or hide its default surface.
      surfaceType="textureView"
      playsInline
      style={styles.video}
    />
  );

  return (
    <View
      testID={standby ? 'standby-player' : 'player'}
      aria-hidden={standby}
      style={standby ? styles.standby : styles.player}
    >
      <View style={styles.pictures}>
        <Stage {...view} picture={picture}>
          {!standby && <VideoStatus status={signed.status} retry={signed.retry} />}
          {!standby && (
            <AlwaysDark>
              <Text variant="label" tabular style={styles.readout}>
                {`Frame ${playback.frame} · ${formatVideoTime(frameStart(times, playback.frame))}`}
                {lens.scale > 1 && ` · ${lens.scale.toFixed(1)}×`}
              </Text>
            </AlwaysDark>
          )}
        </Stage>
        {!standby && beside}
      </View>
      {!standby && (
        <>
          <Scrubber playback={playback} last={last} />
          <Row wrap spread gap="xs">
            <Transport playback={playback} last={last} />
            <Tools {...view} loop={playback.loop} markLoop={playback.markLoop} />
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  standby: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  pictures: { flex: 1, flexDirection: 'row', gap: space.sm },
  video: { width: '100%', height: '100%' },
  readout: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
    backgroundColor: palettes.dark.scrim,
    pointerEvents: 'none',
  },
});
