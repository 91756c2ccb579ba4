import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, TOUCH_TARGET, usePalette } from '@/theme';
import type { Playback } from './use-playback';

/** The slider's track stops half a thumb short of each end. */
const THUMB_INSET = 10;

export function Scrubber({ playback, last }: { playback: Playback; last: number }): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const { frame, loop } = playback;
  const share = (at: number) => `${(at / Math.max(1, last)) * 100}%` as const;

  return (
    <View>
      {loop && (
        <View style={styles.marks}>
          <View
            style={[
              styles.loop,
              { left: share(loop.from), width: share((loop.to ?? loop.from) - loop.from) },
            ]}
          />
        </View>
      )}
      <Slider
        aria-label="Frame"
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={frame}
        minimumValue={0}
        maximumValue={Math.max(1, last)}
        step={1}
        value={frame}
        tapToSeek
        onSlidingStart={() => playback.hold()}
        onValueChange={playback.show}
        onSlidingComplete={playback.show}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.lineStrong}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slider: { height: TOUCH_TARGET },
  marks: { position: 'absolute', top: 12, bottom: 12, left: THUMB_INSET, right: THUMB_INSET },
  loop: {
    position: 'absolute',
    height: '100%',
    minWidth: 2,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
}));
