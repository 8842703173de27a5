import type { LocalDate } from '@lintel/core/rules/building-time';

export interface DateFieldProps {
  label: string;
  value: LocalDate;
  minDate?: LocalDate;
  onChange(value: LocalDate): void;
}
