import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { AlwaysDark, palettes, radius, space, TOUCH_TARGET } from '@/theme';
import { pictureHeightOf, stageHeightOf, type Lens } from './lens';

export const LEVEL_NUDGE = 0.004;

interface LevelLineProps {
  lens: Lens;
  level: number;
  onLevel: (level: number) => void;
  stageHeight: number;
}

/** A level to lay on the top of the knee. It stays on its spot of the picture through a zoom. */
export function LevelLine({ lens, level, onLevel, stageHeight }: LevelLineProps): ReactNode {
  const grabbed = useRef({ pageY: 0, shownAt: 0 });
  const shownAt = stageHeightOf(lens, level);
  const browserStyle: object = { cursor: 'ns-resize', touchAction: 'none' };

  return (
    <View
      accessible
      role="slider"
      aria-label="Depth line"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((1 - level) * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const nudge = nativeEvent.actionName === 'increment' ? -LEVEL_NUDGE : LEVEL_NUDGE;
        onLevel(pictureHeightOf(lens, shownAt + nudge));
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grabbed.current = { pageY: nativeEvent.pageY, shownAt };
        return true;
      }}
      onResponderMove={({ nativeEvent }) => {
        const moved = (nativeEvent.pageY - grabbed.current.pageY) / stageHeight;
        onLevel(pictureHeightOf(lens, grabbed.current.shownAt + moved));
      }}
      style={[styles.target, browserStyle, { top: `${shownAt * 100}%` }]}
    >
      <View style={styles.line} />
      <View style={styles.handle}>
        <AlwaysDark>
          <Icon name="swap-vertical" size={16} color="ink" />
        </AlwaysDark>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TOUCH_TARGET,
    marginTop: -TOUCH_TARGET / 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
  },
  line: {
    flex: 1,
    height: 2,
    backgroundColor: palettes.dark.accent,
    boxShadow: `0 0 2px ${palettes.dark.page}`,
  },
  handle: { padding: 6, borderRadius: radius.round, backgroundColor: palettes.dark.accent },
});
