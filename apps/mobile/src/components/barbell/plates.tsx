import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Load, Unit } from '@vpr/shared/weights';
import { plateColors, radius, space, steel } from '@/theme';
import { Row, Text, Touchable, type TouchableProps } from '../ui';
import { plateLook } from './plate-look';
import { countPlates, describeBar } from './sleeve';

/** The load in words, for checking against the plates on a video. */
export function PlateList({ load }: { load: Load }): ReactNode {
  const counts = countPlates(load);
  return (
    <View style={styles.list}>
      {counts.length > 0 && (
        <View style={styles.counts}>
          {counts.map(({ weight, count }) => (
            <Row key={weight} accessible>
              <View
                style={[styles.swatch, { backgroundColor: colorsOf(weight, load.unit).fill }]}
              />
              <Text variant="strong" tabular>{`${count} × ${weight} ${load.unit}`}</Text>
            </Row>
          ))}
        </View>
      )}
      <Text variant="small" color="muted">
        {`${counts.length > 0 ? 'Each side, with' : 'No plates, only'} the ${describeBar(load)}`}
      </Text>
    </View>
  );
}

interface PlateButtonProps extends Omit<TouchableProps, 'children'> {
  weight: number;
  unit: Unit;
}

/** A plate seen face on, to tap onto the bar. */
export function PlateButton({ weight, unit, style, ...rest }: PlateButtonProps): ReactNode {
  const { fill, ink } = colorsOf(weight, unit);
  return (
    <Touchable
      aria-label={`Add ${weight} ${unit} plate`}
      {...rest}
      style={[styles.disc, { backgroundColor: fill }, rest.disabled && styles.disabled, style]}
    >
      <View style={[styles.rim, { borderColor: `${ink}40` }]} />
      <Text variant="label" maxFontSizeMultiplier={1.2} style={{ color: ink }}>
        {weight}
      </Text>
    </Touchable>
  );
}

function colorsOf(weight: number, unit: Unit): { fill: string; ink: string } {
  return plateColors[plateLook(weight, unit).color];
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  swatch: { width: 8, height: 18, borderRadius: 2, borderWidth: 1, borderColor: steel.edge },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: steel.edge,
  },
  rim: { position: 'absolute', inset: 4, borderRadius: radius.round, borderWidth: 1.5 },
  disabled: { opacity: 0.4 },
});
