import { useState, type ReactNode } from 'react';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { matchOptions, type PickerOption } from './match-options';
import { ListSheet } from './sheet';
import { EmptyState } from './states';
import { Text } from './text';
import { Field, SearchField } from './text-field';
import { Touchable } from './touchable';

interface PickerProps<Value extends string> {
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  searchLabel?: string;
}

interface PickerSheetProps<Value extends string> extends PickerProps<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
}

/** One of many choices, found by typing. Enter takes the best match. */
export function PickerSheet<Value extends string>({
  open,
  onClose,
  title,
  options,
  value,
  onChange,
  searchLabel = 'Search',
}: PickerSheetProps<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const matches = matchOptions(options, search);

  const close = (): void => {
    setSearch('');
    onClose();
  };
  const choose = (option: PickerOption<Value> | undefined): void => {
    if (!option) return;
    onChange(option.value);
    close();
  };

  return (
    <ListSheet
      open={open}
      onClose={close}
      title={title}
      header={
        <SearchField
          autoFocus
          label={searchLabel}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => search.trim() && choose(matches[0])}
        />
      }
      items={matches}
      keyOf={(option) => option.value}
      renderItem={(option) => (
        <ListRow
          title={option.label}
          subtitle={option.detail}
          aria-current={option.value === value}
          trailing={option.value === value ? <Icon name="checkmark" color="accent" /> : null}
          onPress={() => choose(option)}
        />
      )}
      empty={
        <EmptyState icon="search" title="No match" message="Check the spelling, or type less." />
      }
    />
  );
}

interface PickerFieldProps<Value extends string> extends PickerProps<Value> {
  label: string;
  placeholder?: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** A form field that opens a `PickerSheet`. */
export function PickerField<Value extends string>({
  label,
  placeholder = 'Choose',
  hint,
  error,
  disabled,
  ...picker
}: PickerFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find((option) => option.value === picker.value);
  const shown = chosen?.label ?? placeholder;
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        feedback="highlight"
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.control, Boolean(error) && styles.invalid]}
      >
        <Text color={chosen && !disabled ? 'text' : 'faint'} numberOfLines={1} style={styles.shown}>
          {shown}
        </Text>
        <Icon name={disabled ? 'lock-closed' : 'chevron-down'} size={16} color="faint" />
      </Touchable>
      <PickerSheet {...picker} open={open} onClose={() => setOpen(false)} title={label} />
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
  invalid: { borderColor: colors.danger },
  shown: { flex: 1, fontSize: 16 },
}));
