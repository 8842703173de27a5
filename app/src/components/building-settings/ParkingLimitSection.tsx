import { MAX_WEEKLY_PARKING_LIMIT } from '@lintel/core/contract/buildings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { FieldMessage } from '../ui/FieldMessage';
import { Section } from '../ui/Section';
import { SelectField } from '../ui/SelectField';

const DEFAULT_LIMIT = 3;
const LIMITS = Array.from({ length: MAX_WEEKLY_PARKING_LIMIT }, (_, index) => index + 1);

interface ParkingLimitSectionProps {
  value: number | null;
  onChange(maxDays: number | null): void;
}

export function ParkingLimitSection({ value, onChange }: ParkingLimitSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('buildingSettings.parking.title')}>
      <Card>
        <Checkbox
          label={t('buildingSettings.parking.enable')}
          isChecked={value !== null}
          onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_LIMIT : null)}
        />
        {value === null ? (
          <FieldMessage hint={t('buildingSettings.parking.off')} />
        ) : (
          <>
            <SelectField<number>
              showsChevron
              label={t('buildingSettings.parking.label')}
              options={LIMITS.map((count) => ({
                value: count,
                label: t('buildingSettings.parking.days', { count }),
              }))}
              value={value}
              onChange={onChange}
            />
            <FieldMessage hint={t('buildingSettings.parking.rule', { count: value })} />
          </>
        )}
      </Card>
    </Section>
  );
}
