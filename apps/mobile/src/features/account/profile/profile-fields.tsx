import type { Profile } from '@vpr/shared/accounts';
import type { Me } from '@vpr/shared/me';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { Field, PickerField, Segmented, TextField } from '@/components/ui';
import { COUNTRY_OPTIONS } from './countries';
import { HandleField } from './handle-field';
import { UnitField } from './unit-field';

const SEX_OPTIONS = [
  { value: 'male', label: 'Male' },
  { value: 'female', label: 'Female' },
] as const;

type Locks = Pick<Me['user'], 'sexCategoryLocked' | 'countryLockedUntil'>;

const UNLOCKED: Locks = { sexCategoryLocked: false, countryLockedUntil: null };

function countryHint({ sexCategoryLocked: verified, countryLockedUntil }: Locks): string {
  if (countryLockedUntil) {
    return `You can change this again on ${format(countryLockedUntil, 'd MMMM yyyy')}.`;
  }
  return verified ? 'You can change this once in 90 days.' : 'Where you are ranked nationally.';
}

interface ProfileFieldsProps {
  control: Control<Profile>;
  locks?: Locks;
}

export function ProfileFields({ control, locks = UNLOCKED }: ProfileFieldsProps): ReactNode {
  return (
    <>
      <HandleField control={control} />
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Display name"
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            autoCapitalize="words"
            autoComplete="name"
          />
        )}
      />
      <Controller
        control={control}
        name="sexCategory"
        render={({ field, fieldState }) => (
          <Field
            label="Sex category"
            hint={
              locks.sexCategoryLocked
                ? 'Fixed since your first verified record. Contact support to change it.'
                : 'Sets your score and rankings. It is fixed after your first approval.'
            }
            error={fieldState.error?.message}
          >
            <Segmented
              label="Sex category"
              options={SEX_OPTIONS}
              value={field.value}
              onChange={field.onChange}
              disabled={locks.sexCategoryLocked}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="country"
        render={({ field, fieldState }) => (
          <PickerField
            label="Country"
            searchLabel="Search countries"
            options={COUNTRY_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            hint={countryHint(locks)}
            error={fieldState.error?.message}
            disabled={locks.countryLockedUntil !== null}
          />
        )}
      />
      <Controller
        control={control}
        name="unit"
        render={({ field }) => <UnitField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
