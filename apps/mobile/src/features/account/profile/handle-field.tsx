import { useQuery } from '@tanstack/react-query';
import { handleSchema, type HandleCheck, type Profile } from '@vpr/shared/accounts';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { api } from '@/api';
import { Icon, TextField } from '@/components/ui';

const TYPING_PAUSE_MS = 250;

/** Undefined while the handle is malformed, being typed or being checked. */
function useAvailability(handle: string | undefined): boolean | undefined {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(handle), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [handle]);

  return useQuery({
    queryKey: ['handle', handle],
    queryFn: ({ signal }) => api.get<HandleCheck>(`/handles/${handle}`, { signal }),
    enabled: handle !== undefined && handle === settled,
    gcTime: 0,
    meta: { persist: false },
  }).data?.available;
}

interface HandleFieldProps {
  control: Control<Profile>;
  /** The lifter's present handle, which needs no check. */
  own?: string;
}

export function HandleField({ control, own }: HandleFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'handle' });
  const handle = handleSchema.safeParse(value).data;
  const available = useAvailability(handle === own ? undefined : handle);

  return (
    <TextField
      ref={ref}
      label="Handle"
      prefix="@"
      suffix={available && <Icon name="checkmark-circle" color="good" />}
      value={value}
      onChangeText={(typed) => onChange(typed.replace(/^@/, ''))}
      onBlur={onBlur}
      hint={available ? `@${handle} is free.` : 'Your name on the rankings: a–z, 0–9 and _.'}
      error={error?.message ?? (available === false ? `@${handle} is taken.` : undefined)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
