import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { faces, usePalette } from '@/theme';
import { linear, roundTicks } from './scale';

interface LineChartProps {
  /** Spoken, not shown. */
  label: string;
  /** At least one, in order of x. */
  points: readonly { x: number; y: number }[];
  selected: number;
  onSelect: (index: number) => void;
  formatX: (x: number) => string;
  formatY: (y: number) => string;
}

const HEIGHT = 210;
const PLOT = { top: 10, right: 8, bottom: HEIGHT - 26, left: 46 };
const MOST_DOTS = 40;
const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** A line with one selected point, moved by touch, arrow keys or a screen reader's swipe. */
export function LineChart(props: LineChartProps): ReactNode {
  const { label, points, selected, onSelect, formatX, formatY } = props;
  const colors = usePalette();
  const [width, setWidth] = useState(0);
  const [first, last, current] = [points[0], points.at(-1), points[selected]];
  if (!first || !last || !current) return null;

  const values = points.map(({ y }) => y);
  const ticks = roundTicks(Math.min(...values), Math.max(...values));
  const right = width - PLOT.right;
  const xOf = linear([first.x, last.x], [PLOT.left, right]);
  const yOf = linear([Math.min(...ticks), Math.max(...ticks)], [PLOT.bottom, PLOT.top]);
  const line = `M${points.map(({ x, y }) => `${xOf(x).toFixed(1)} ${yOf(y).toFixed(1)}`).join('L')}`;
  const caption = { fill: colors.muted, fontSize: 11, fontFamily: faces.medium };

  const step = (by: number): void =>
    onSelect(Math.min(points.length - 1, Math.max(0, selected + by)));
  const touch = ({ nativeEvent }: GestureResponderEvent): void => {
    const distances = points.map(({ x }) => Math.abs(xOf(x) - nativeEvent.locationX));
    onSelect(distances.indexOf(Math.min(...distances)));
  };
  const browserKeys: object = {
    onKeyDown: ({ key }: KeyboardEvent) => step(ARROW_STEPS[key] ?? 0),
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={points.length - 1}
      aria-valuenow={selected}
      aria-valuetext={`${formatX(current.x)}: ${formatY(current.y)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...browserKeys}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      style={styles.frame}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={styles.drawing}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={PLOT.left} x2={right} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.line} />
              <SvgText x={0} y={yOf(tick) + 4} {...caption}>
                {formatY(tick)}
              </SvgText>
            </G>
          ))}
          {first !== last && (
            <SvgText x={PLOT.left} y={HEIGHT - 4} {...caption}>
              {formatX(first.x)}
            </SvgText>
          )}
          <SvgText
            x={xOf(last.x)}
            y={HEIGHT - 4}
            textAnchor={first === last ? 'middle' : 'end'}
            {...caption}
          >
            {formatX(last.x)}
          </SvgText>
          <Path
            d={`${line}V${PLOT.bottom}H${xOf(first.x)}Z`}
            fill={colors.accent}
            fillOpacity={0.1}
          />
          <Path
            d={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {points.length <= MOST_DOTS &&
            points.map(({ x, y }) => (
              <Circle key={x} cx={xOf(x)} cy={yOf(y)} r={3} fill={colors.accent} />
            ))}
          <Line
            x1={xOf(current.x)}
            x2={xOf(current.x)}
            y1={PLOT.top}
            y2={PLOT.bottom}
            stroke={colors.lineStrong}
          />
          <Circle
            cx={xOf(current.x)}
            cy={yOf(current.y)}
            r={6}
            fill={colors.accent}
            stroke={colors.card}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, userSelect: 'none' },
  // Touches then report their place in the frame, and not in whichever shape they land on.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
