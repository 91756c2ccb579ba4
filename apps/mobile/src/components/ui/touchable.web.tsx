import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { View } from 'react-native';
import type { TouchableProps } from './touchable.types';

/** One element with no state and no effects: the theme's stylesheet draws the feedback. */
export function Touchable({
  feedback = 'shrink',
  role = 'button',
  onPress,
  onLongPress,
  disabled,
  ...rest
}: TouchableProps): ReactNode {
  const press = (event: MouseEvent | KeyboardEvent): void => {
    event.stopPropagation();
    if (!disabled) onPress();
  };

  // Only the button role becomes an element that answers these keys by itself.
  const pressByKey = (event: KeyboardEvent): void => {
    if (event.target !== event.currentTarget || (event.key !== ' ' && event.key !== 'Enter'))
      return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };

  const openMenu = (event: MouseEvent): void => {
    event.preventDefault();
    if (!disabled) onLongPress?.();
  };

  const browserProps: object = {
    dataSet: { feedback: disabled ? 'none' : feedback },
    onClick: press,
    onKeyDown: role === 'button' ? undefined : pressByKey,
    onContextMenu: onLongPress && openMenu,
  };

  return (
    <View
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...browserProps}
      {...rest}
    />
  );
}
