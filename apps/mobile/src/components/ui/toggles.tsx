import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/platform/haptics';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { GlidingView } from './gliding-view';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Checkbox(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <ToggleRow {...props} role="checkbox">
      <View style={[styles.box, props.value && styles.on]}>
        {props.value && <Icon name="checkmark" size={18} color="ink" />}
      </View>
    </ToggleRow>
  );
}

/** One of a column of choices. The column takes `role="radiogroup"` and a label. */
export function Radio(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <ToggleRow {...props} role="radio" onChange={() => props.onChange(true)}>
      <View style={[styles.box, styles.circle, props.value && styles.on]}>
        {props.value && <View style={styles.dot} />}
      </View>
    </ToggleRow>
  );
}

export function Switch(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <ToggleRow {...props} role="switch" style={[styles.trailing, props.style]}>
      <View style={[styles.track, props.value && styles.on]}>
        <GlidingView style={[styles.thumb, props.value && styles.thumbOn]} />
      </View>
    </ToggleRow>
  );
}

interface ToggleRowProps extends ToggleProps {
  role: 'checkbox' | 'radio' | 'switch';
  children: ReactNode;
}

function ToggleRow({
  label,
  hint,
  value,
  onChange,
  style,
  children,
  ...rest
}: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      feedback="fade"
      aria-checked={value}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      style={[styles.row, rest.disabled && styles.disabled, style]}
    >
      {children}
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
  trailing: { flexDirection: 'row-reverse' },
  words: { flex: 1 },
  disabled: { opacity: 0.4 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  circle: { borderRadius: radius.round },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.ink },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.faint,
    backgroundColor: colors.control,
  },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.faint },
  thumbOn: { backgroundColor: colors.ink, transform: [{ translateX: 20 }] },
}));
