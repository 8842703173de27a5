import { MAX_CAPACITY } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../ui/SelectField';

const CAPACITIES = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 16, 20, 30, 50, 100, MAX_CAPACITY];

export function CapacityField(props: {
  value: number;
  onChange(minCapacity: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = CAPACITIES.map((capacity) => ({
    value: capacity,
    label: t('bookings.book.minCapacity', { capacity }),
  }));
  return <SelectField label={t('bookings.book.people')} options={options} {...props} />;
}
