import { UNITS, type Unit } from '@vpr/shared/weights';
import { useId, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Field, Input, Row, Segmented } from '@/components/ui';
import { makeStyles, radius, space, typeScale } from '@/theme';

const UNIT_CHOICES = UNITS.map((unit) => ({ value: unit, label: unit }));

interface WeightFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  unit: Unit;
  onChangeUnit: (unit: Unit) => void;
  error: string | undefined;
  onBlur: () => void;
  inputRef: Ref<TextInput>;
}

/** The claimed weight, as the screen's one large figure. */
export function WeightField(props: WeightFieldProps): ReactNode {
  const { label, text, onChangeText, unit, onChangeUnit, error, onBlur, inputRef } = props;
  const frame = useFrameStyles();
  const messageId = useId();
  return (
    <Field label={label} error={error} messageId={messageId}>
      <Row gap="md">
        <Input
          ref={inputRef}
          aria-label={label}
          aria-describedby={error && messageId}
          accessibilityHint={error}
          value={text}
          onChangeText={onChangeText}
          onBlur={onBlur}
          placeholder="0"
          inputMode="decimal"
          returnKeyType="done"
          maxLength={12}
          maxFontSizeMultiplier={1.3}
          selectTextOnFocus
          style={[frame.input, error ? frame.invalid : null]}
        />
        <Segmented
          label="Unit"
          options={UNIT_CHOICES}
          value={unit}
          onChange={onChangeUnit}
          style={styles.unit}
        />
      </Row>
    </Field>
  );
}

const useFrameStyles = makeStyles((colors) => ({
  input: {
    ...typeScale.display,
    flex: 1,
    minWidth: 0,
    minHeight: 60,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  invalid: { borderColor: colors.danger },
}));

const styles = StyleSheet.create({ unit: { width: 112 } });
