import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { makeStyles, useReducedMotion } from '@/theme';
import type { TouchableProps } from './touchable.types';

export function Touchable({
  feedback = 'shrink',
  role = 'button',
  onPress,
  style,
  ...rest
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const pressedStyle = styles[reducedMotion && feedback === 'shrink' ? 'fade' : feedback];
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  shrink: { transform: [{ scale: 0.97 }], opacity: 0.88 },
  highlight: { backgroundColor: colors.pressed },
  fade: { opacity: 0.6 },
  none: {},
}));
