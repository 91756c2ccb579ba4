import { useRef, useState, type ReactNode, type WheelEvent } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { palettes, radius } from '@/theme';
import { panned, zoomed, type Lens } from './lens';
import { LevelLine } from './level-line';

interface StageProps {
  lens: Lens;
  onLens: (change: (lens: Lens) => Lens) => void;
  /** The depth line's height in the picture, if it is shown. */
  level: number | null;
  onLevel: (level: number) => void;
  picture: ReactNode;
  /** Drawn over the picture, and not zoomed with it. */
  children: ReactNode;
}

/** The point between the fingers, and how far apart they are. One finger has no spread. */
function gripOf({ nativeEvent }: GestureResponderEvent): { x: number; y: number; spread: number } {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** The window on the picture: pinch or scroll to zoom, drag to pan. */
export function Stage({ lens, onLens, level, onLevel, picture, children }: StageProps): ReactNode {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const grip = useRef({ x: 0, y: 0, spread: 0 });

  // An unzoomed picture leaves one finger to the page, which scrolls.
  const wantsTouch = ({ nativeEvent }: GestureResponderEvent): boolean =>
    lens.scale > 1 || nativeEvent.touches.length > 1;

  function takeGrip(event: GestureResponderEvent): boolean {
    grip.current = gripOf(event);
    return true;
  }

  function drag(event: GestureResponderEvent): void {
    const from = grip.current;
    const to = (grip.current = gripOf(event));
    const factor = from.spread && to.spread ? to.spread / from.spread : 1;
    const [dx, dy] = [(to.x - from.x) / size.width, (to.y - from.y) / size.height];
    onLens((held) => panned(zoomed(held, factor), dx, dy));
  }

  const browserProps: object = {
    onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent) {
      const { left, top, width, height } = currentTarget.getBoundingClientRect();
      const focus = { x: (clientX - left) / width - 0.5, y: (clientY - top) / height - 0.5 };
      onLens((held) => zoomed(held, Math.exp(-deltaY / 400), focus));
    },
  };
  const browserStyle: object = {
    touchAction: lens.scale > 1 ? 'none' : 'pan-y',
    userSelect: 'none',
  };
  const transform = [
    { translateX: lens.x * size.width },
    { translateY: lens.y * size.height },
    { scale: lens.scale },
  ];

  return (
    <View
      {...browserProps}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={wantsTouch}
      onResponderGrant={takeGrip}
      onResponderStart={takeGrip}
      onResponderEnd={takeGrip}
      onResponderMove={drag}
      onResponderTerminationRequest={() => false}
      style={[styles.stage, browserStyle]}
    >
      <View style={[styles.picture, { transform }]}>{picture}</View>
      {level !== null && (
        <LevelLine lens={lens} level={level} onLevel={onLevel} stageHeight={size.height} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palettes.dark.card,
  },
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
