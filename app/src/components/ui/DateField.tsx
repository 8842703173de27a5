import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { formatDate } from '../../utils/format-time';
import type { DateFieldProps } from './date-field-props';
import { SystemPickerField } from './SystemPickerField';

export function DateField({ label, value, minDate, onChange }: DateFieldProps): ReactNode {
  // The system picker works in the device's time zone, as do both conversions.
  const picker = {
    mode: 'date',
    value: parseISO(value),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(formatISO(picked, { representation: 'date' })),
  } as const;

  return (
    <SystemPickerField
      label={label}
      valueLabel={formatDate(value, 'dateWithYear')}
      picker={picker}
    />
  );
}
