import { RESOURCE_TYPES, type ResourceType } from '@lintel/core/contract/resources';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useToday';
import { exportBookings } from '../../services/csv-export';
import { useBuilding } from '../../stores/building';
import { sizes } from '../../theme/metrics';
import { getNamedPeriods, PERIOD_NAMES, type DatePeriod } from '../../utils/date-periods';
import { formatTimeZone } from '../../utils/time-zones';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';
import { FieldMessage } from '../ui/FieldMessage';
import { FieldCell, FieldRow } from '../ui/FieldRow';
import { IconTile } from '../ui/IconTile';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

const DATE_FIELDS = ['firstDate', 'lastDate'] as const;

interface BookingExportSheetProps {
  /** Defaults to the current month. */
  initialPeriod?: DatePeriod;
  onClose(): void;
}

export function BookingExportSheet({ initialPeriod, onClose }: BookingExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId, timezone } = useBuilding();
  const namedPeriods = getNamedPeriods(useToday());
  const [period, setPeriod] = useState(initialPeriod ?? namedPeriods.thisMonth);
  const [type, setType] = useState<ResourceType | 'all'>('all');
  const isReversed = period.lastDate < period.firstDate;
  const periodName = PERIOD_NAMES.find((name) =>
    DATE_FIELDS.every((field) => namedPeriods[name][field] === period[field]),
  );
  const download = useAction(async () => {
    await exportBookings({ buildingId, ...period, type: type === 'all' ? undefined : type });
    onClose();
  });

  return (
    <Sheet
      leading={<IconTile icon="download-outline" />}
      title={t('csvExport.bookings.title')}
      subtitle={t('csvExport.bookings.detail')}
      onClose={onClose}
    >
      <SegmentedControl<typeof type>
        label={t('resources.type')}
        options={[
          { value: 'all' as const, label: t('csvExport.bookings.allTypes') },
          ...RESOURCE_TYPES.map((value) => ({ value, label: t(`resources.types.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
      <Column gap="sm">
        <ChipGroup
          label={t('csvExport.bookings.period')}
          options={PERIOD_NAMES.map((value) => ({
            value,
            label: t(`csvExport.bookings.periods.${value}`),
          }))}
          value={periodName ?? null}
          onChange={(name) => name && setPeriod(namedPeriods[name])}
        />
        <FieldRow>
          {DATE_FIELDS.map((field) => (
            <FieldCell key={field} minWidth={sizes.dateField}>
              <DateField
                label={t(`csvExport.bookings.${field}`)}
                value={period[field]}
                onChange={(date) => setPeriod({ ...period, [field]: date })}
              />
            </FieldCell>
          ))}
        </FieldRow>
        <FieldMessage
          error={isReversed ? t('csvExport.bookings.reversed') : undefined}
          hint={t('csvExport.bookings.note', { timeZone: formatTimeZone(timezone) })}
        />
      </Column>
      <Button
        label={t('csvExport.label')}
        disabled={isReversed}
        isBusy={download.isPending}
        onPress={download.run}
      />
    </Sheet>
  );
}
