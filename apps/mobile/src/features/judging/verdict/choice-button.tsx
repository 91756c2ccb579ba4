import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { KeyHint } from '../keys/key-cap';

interface ChoiceButtonProps {
  label: string;
  cap: string;
  tone: 'good' | 'danger' | 'caution';
  chosen: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function ChoiceButton({ label, cap, tone, chosen, ...rest }: ChoiceButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={rest.onPress}
      style={[styles.choice, chosen && styles[tone], rest.style]}
    >
      <KeyHint cap={cap} />
      <Text variant="label" color={chosen || tone === 'good' ? tone : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
  label: { flexShrink: 1 },
  good: { borderColor: colors.good, backgroundColor: colors.goodWash },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerWash },
  caution: { borderColor: colors.caution, backgroundColor: colors.cautionWash },
}));
