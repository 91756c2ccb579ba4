import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/platform/haptics';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { GlidingView } from './gliding-view';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable.types';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceGroupProps<Value> {
  /** Spoken, not shown. Wrap the group in a `Field` to show one. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One of a few short choices, all in view. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const chosen = options.findIndex((option) => option.value === value);
  const share = 100 / options.length;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, disabled && styles.disabled, style]}
    >
      {chosen >= 0 && (
        <GlidingView style={[styles.thumb, { width: `${share}%`, left: `${share * chosen}%` }]} />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === chosen}
          feedback="fade"
          disabled={disabled}
          onPress={() => {
            haptics.select();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text variant="label" color={index === chosen ? 'text' : 'muted'} center>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Leave out for a chip that acts instead of holding a state. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, onPress, style, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      feedback="fade"
      onPress={() => {
        haptics.select();
        onPress();
      }}
      {...rest}
      style={[styles.chipTarget, rest.disabled && styles.disabled, style]}
    >
      <View style={[styles.chip, selected && styles.chipSelected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One of several choices, as chips that wrap. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, style]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.control },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: colors.control,
    backgroundColor: colors.thumb,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  chipTarget: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  chipSelected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  disabled: { opacity: 0.4 },
}));
