import type { ReactNode } from 'react';
import type { TimeFieldProps } from './choice';
import { SelectField } from './SelectField';

export function TimeField({ label, options, value, onChange }: TimeFieldProps): ReactNode {
  return (
    <SelectField
      label={label}
      options={options.map((option) => ({ ...option, value: option.value.getTime() }))}
      value={value.getTime()}
      onChange={(epochMs) => onChange(new Date(epochMs))}
    />
  );
}
