import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import type { Load } from '@vpr/shared/weights';
import { faces, plateColors, steel } from '@/theme';
import { describeLoad, placePlates, type PlacedPlate } from './sleeve';

// The drawing's origin is the middle of the bar.
const WIDTH = 360;
const HEIGHT = 120;
const SLEEVE_START = 58;
const SLEEVE_LENGTH = WIDTH / 2 - SLEEVE_START;
const COLLAR_LENGTH = 10;
const THINNEST_LABELLED = 9;

/** A loaded bar in competition colours. It fills the width that it is given, up to 440. */
export function Barbell({ load, style }: { load: Load; style?: StyleProp<ViewStyle> }): ReactNode {
  const { plates, end } = placePlates(load, SLEEVE_LENGTH - COLLAR_LENGTH - 4);
  return (
    <View accessible role="img" aria-label={describeLoad(load)} style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
        <Piece center={0} length={2 * SLEEVE_START} diameter={7} fill={steel.shaft} />
        {[-1, 1].map((side) => (
          <G key={side}>
            <Piece
              center={side * (SLEEVE_START + SLEEVE_LENGTH / 2)}
              length={SLEEVE_LENGTH - 1}
              diameter={12}
              fill={steel.sleeve}
            />
            <Piece
              center={side * (SLEEVE_START - 3)}
              length={7}
              diameter={22}
              fill={steel.sleeve}
            />
            {plates.map((plate) => (
              <Plate key={plate.offset} plate={plate} side={side} />
            ))}
            {load.collars > 0 && (
              <Piece
                center={side * (SLEEVE_START + end + 1 + COLLAR_LENGTH / 2)}
                length={COLLAR_LENGTH}
                diameter={24}
                fill={steel.shaft}
              />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

function Plate({ plate, side }: { plate: PlacedPlate; side: number }): ReactNode {
  const { fill, ink } = plateColors[plate.color];
  const center = side * (SLEEVE_START + plate.offset + plate.thickness / 2);
  const fontSize = Math.min(11, plate.thickness - 2);
  return (
    <>
      <Piece center={center} length={plate.thickness} diameter={plate.diameter} fill={fill} />
      {plate.thickness >= THINNEST_LABELLED && (
        <Text
          transform={`translate(${center + fontSize * 0.35} 0) rotate(-90)`}
          textAnchor="middle"
          fontFamily={faces.heavy}
          fontSize={fontSize}
          fill={ink}
        >
          {String(plate.weight)}
        </Text>
      )}
    </>
  );
}

interface PieceProps {
  center: number;
  length: number;
  diameter: number;
  fill: string;
}

/** A cylinder on the bar's axis, seen from the side. */
function Piece({ center, length, diameter, fill }: PieceProps): ReactNode {
  return (
    <Rect
      x={center - length / 2}
      y={-diameter / 2}
      width={length}
      height={diameter}
      rx={2.5}
      fill={fill}
      stroke={steel.edge}
      strokeWidth={0.75}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 440, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
