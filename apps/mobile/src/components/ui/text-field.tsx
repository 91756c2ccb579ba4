import { useId, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { Input, type InputProps } from './input';
import { Text } from './text';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Names the hint or the error, for a control that points at it. */
  messageId?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, messageId, style, children }: FieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text
            id={messageId}
            role="alert"
            aria-live="polite"
            variant="small"
            color="danger"
            style={styles.message}
          >
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text id={messageId} variant="small" color="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FramedInputProps extends Omit<InputProps, 'style'> {
  invalid?: boolean;
  /** Text or a part inside the frame, before what is typed. */
  prefix?: ReactNode;
  /** Likewise, after it: a unit, a tick, a button. */
  suffix?: ReactNode;
}

function FramedInput({
  invalid,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...rest
}: FramedInputProps): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
      {typeof prefix === 'string' ? <Text color="faint">{prefix}</Text> : prefix}
      <Input
        {...rest}
        aria-invalid={invalid}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline]}
      />
      {typeof suffix === 'string' ? <Text color="faint">{suffix}</Text> : suffix}
    </View>
  );
}

export interface TextFieldProps
  extends Omit<FramedInputProps, 'invalid'>, Pick<FieldProps, 'hint' | 'error' | 'style'> {
  label: string;
}

export function TextField({ label, hint, error, style, ...rest }: TextFieldProps): ReactNode {
  const messageId = useId();
  return (
    <Field label={label} hint={hint} error={error} messageId={messageId} style={style}>
      <FramedInput
        aria-label={label}
        aria-describedby={error || hint ? messageId : undefined}
        accessibilityHint={error || hint}
        invalid={Boolean(error)}
        {...rest}
      />
    </Field>
  );
}

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  /** Spoken, and shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...rest }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon name="search" size={18} color="faint" />}
      suffix={
        rest.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="faint"
            onPress={() => rest.onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...rest}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: space.xs },
  message: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: TOUCH_TARGET, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  clear: { marginRight: -space.md },
}));
