import type { Unit } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { Field, Segmented } from '@/components/ui';

const OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

interface UnitFieldProps {
  value: Unit;
  onChange: (unit: Unit) => void;
}

export function UnitField(props: UnitFieldProps): ReactNode {
  return (
    <Field label="Show weights in">
      <Segmented label="Show weights in" options={OPTIONS} {...props} />
    </Field>
  );
}
