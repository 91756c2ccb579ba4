import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space, type Tone } from '@/theme';
import { Divider } from './layout';
import { Touchable } from './touchable';
import { useWashes } from './washes';

interface CardProps extends ViewProps {
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const washes = useWashes();
  const look = [styles.card, styles.padded, tone && washes[tone], style];
  return onPress ? (
    <Touchable {...rest} feedback="highlight" onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

/** A card whose children run edge to edge, with a hairline between each two. */
export function RowGroup({ children, style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  padded: { padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
}));
