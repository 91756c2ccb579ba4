import type { Profile } from '@vpr/shared/accounts';
import { COUNTRY_CHANGE_DAYS, type Me } from '@vpr/shared/me';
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

function countryHint(user?: Me['user']): string {
  if (user?.countryLockedUntil) {
    return `You can change this again on ${format(user.countryLockedUntil, 'd MMMM yyyy')}.`;
  }
  return user?.sexCategoryLocked
    ? `You can change this once in ${COUNTRY_CHANGE_DAYS} days.`
    : 'Where you are ranked nationally.';
}

interface ProfileFieldsProps {
  control: Control<Profile>;
  /** Absent during setup. */
  user?: Me['user'];
}

export function ProfileFields({ control, user }: ProfileFieldsProps): ReactNode {
  return (
    <>
      <HandleField control={control} own={user?.handle} />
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
              user?.sexCategoryLocked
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
              disabled={user?.sexCategoryLocked}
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
            hint={countryHint(user)}
            error={fieldState.error?.message}
            disabled={Boolean(user?.countryLockedUntil)}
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
