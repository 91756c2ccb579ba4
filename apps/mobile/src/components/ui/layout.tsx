import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles, space } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: ColumnProps): ReactNode {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', grow, spread, wrap, style, ...rest }: RowProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        gaps[gap],
        grow && styles.grow,
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useDividerStyles().divider} />;
}

const useDividerStyles = makeStyles((colors) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
}));

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
