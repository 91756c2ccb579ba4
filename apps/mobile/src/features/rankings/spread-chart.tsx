import { TIER_EMBLEMS } from '@vpr/shared/emblems';
import { formatCount, type Measure, type Spread } from '@vpr/shared/rankings';
import { tierOf } from '@vpr/shared/scoring';
import { fromKg, type Unit } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { makeStyles, space, usePalette, useScheme } from '@/theme';

/** A board of a few lifters is padded to this many bars, so that none is a wall. */
const FEWEST_BARS = 15;
const MARKER_WIDTH = 40;

interface SpreadChartProps {
  spread: Spread;
  measure: Measure;
  unit: Unit;
  /** The viewer's score or kg, if they are on this board. */
  own?: number;
  height: number;
}

function padded({ bins, binWidth }: Spread): Spread['bins'] {
  const lowest = bins[0]?.from ?? 0;
  const room = Math.ceil(Math.max(0, FEWEST_BARS - bins.length) / 2);
  const before = Math.min(room, lowest / binWidth);
  return Array.from({ length: before + bins.length + room }, (_, index) => ({
    from: lowest + (index - before) * binWidth,
    lifters: bins[index - before]?.lifters ?? 0,
  }));
}

export function SpreadChart({ spread, measure, unit, own, height }: SpreadChartProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const scheme = useScheme();
  const bins = padded(spread);
  const { binWidth } = spread;
  const tallest = bins.reduce((most, bin) => (bin.lifters > most.lifters ? bin : most));
  const low = bins[0]?.from ?? 0;
  const high = low + bins.length * binWidth;
  const ownIndex = own === undefined ? -1 : Math.floor((own - low) / binWidth);

  const label = (figure: number): string =>
    measure === 'score' ? String(figure) : `${Math.round(fromKg(figure, unit))} ${unit}`;
  const colorOf = (from: number): string =>
    measure === 'score' ? TIER_EMBLEMS[tierOf(from)][scheme] : colors.faint;
  const summary =
    `Spread of the board. The largest group, ${formatCount(tallest.lifters)}, is from ` +
    `${label(tallest.from)} to ${label(tallest.from + binWidth)}.` +
    (own === undefined ? '' : ` You are at ${label(own)}.`);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.bars, { height }, own !== undefined && styles.underMarker]}>
        {bins.map(({ from, lifters }, index) => (
          <View key={from} style={styles.slot}>
            {index === ownIndex && (
              <>
                <Text
                  variant="overline"
                  color="accent"
                  center
                  allowFontScaling={false}
                  style={styles.you}
                >
                  You
                </Text>
                <View style={styles.stem} />
              </>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: lifters && Math.max(2, (lifters / tallest.lifters) * height),
                  backgroundColor: index === ownIndex ? colors.accent : colorOf(from),
                },
                index !== ownIndex && styles.others,
              ]}
            />
          </View>
        ))}
      </View>
      <Row spread>
        {[low, (low + high) / 2, high].map((figure) => (
          <Text key={figure} variant="fine" color="faint" tabular>
            {label(figure)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { gap: space.xs },
  bars: { flexDirection: 'row', gap: 1, borderBottomWidth: 1, borderColor: colors.line },
  underMarker: { marginTop: space.xl },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '100%', borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  others: { opacity: 0.6 },
  you: { position: 'absolute', top: -space.xl, width: MARKER_WIDTH, maxWidth: MARKER_WIDTH },
  stem: { position: 'absolute', top: -3, bottom: 0, width: 1, backgroundColor: colors.accent },
}));
