import type { Progress } from '@vpr/shared/rankings';
import { formatScore } from '@vpr/shared/scoring';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { Row, Text } from '@/components/ui';
import { formatDay } from '@/features/home/words';
import { faces, space, usePalette } from '@/theme';

const HEIGHT = 150;
const AXIS_WIDTH = 34;
const INSET = 8;

/** A score holds until the next approval or lapse, so the line moves in steps and has gaps. */
export function ScoreChart({ scores, now }: { scores: Progress['scores']; now: Date }): ReactNode {
  const colors = usePalette();
  const [width, setWidth] = useState(0);
  const spells = scores.flatMap(({ at, score }, index) => {
    const next = scores[index + 1];
    if (score === null) return [];
    return {
      at,
      score,
      from: Date.parse(at),
      to: next ? Date.parse(next.at) : now.getTime(),
      next,
    };
  });
  const [first] = spells;
  if (!first) return null;

  const figures = spells.map(({ score }) => score);
  const low = Math.ceil(Math.min(...figures) / 10) * 10 - 10;
  const high = Math.floor(Math.max(...figures) / 10) * 10 + 10;
  const duration = Math.max(
    1,
    now.getTime() - first.from,
    ...spells.map(({ from }) => from - first.from),
  );
  const x = (time: number): number =>
    AXIS_WIDTH + (Math.max(0, time - first.from) / duration) * (width - AXIS_WIDTH - INSET);
  const y = (score: number): number =>
    INSET + ((high - score) / (high - low)) * (HEIGHT - 2 * INSET);
  const story = scores.map(
    ({ at, score }) => `${formatDay(at, now)}: ${score === null ? 'unranked' : formatScore(score)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Score history. ${story.join('; ')}.`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
            {[low, (low + high) / 2, high].map((score) => (
              <G key={score}>
                <Line x1={AXIS_WIDTH} x2={width} y1={y(score)} y2={y(score)} stroke={colors.line} />
                <SvgText
                  y={y(score) + 4}
                  fill={colors.faint}
                  fontFamily={faces.medium}
                  fontSize={11}
                >
                  {score}
                </SvgText>
              </G>
            ))}
            {spells.map(({ at, score, from, to, next }) => {
              const level = `M${x(from)} ${y(score)}H${x(to)}`;
              return (
                <G key={at}>
                  <Path d={`${level}V${y(low)}H${x(from)}Z`} fill={colors.accentWash} />
                  <Path
                    d={`${level}V${y(next?.score ?? score)}`}
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={2}
                    strokeLinejoin="round"
                  />
                  <Circle cx={x(from)} cy={y(score)} r={3.5} fill={colors.accent} />
                </G>
              );
            })}
          </Svg>
        )}
      </View>
      <Row spread style={styles.dates}>
        <Text variant="fine" color="faint">
          {formatDay(first.at, now)}
        </Text>
        <Text variant="fine" color="faint">
          Now
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  dates: { marginLeft: AXIS_WIDTH, marginTop: space.xs },
});
