import type { TimeZone } from '@lintel/core/contract/time-zones';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useTimeZones } from '../../services/time-zones';
import { useBuilding } from '../../stores/building';
import { formatTime } from '../../utils/format-time';
import { joinDetails } from '../../utils/text';
import { formatTimeZone } from '../../utils/time-zones';
import { QueryContent } from '../layout/QueryContent';
import { Banner } from '../ui/Banner';
import { FieldMessage } from '../ui/FieldMessage';
import { OptionSearch, type SearchableOption } from '../ui/OptionSearch';
import { SheetField } from '../ui/SheetField';
import { Column } from '../ui/Stack';

interface TimeZoneFieldProps {
  value: string;
  onChange(timeZone: string): void;
}

function formatOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / minutesInHour);
  const minutes = Math.abs(offsetMinutes) % minutesInHour;
  return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${minutes}`;
}

function createOption(zone: TimeZone): SearchableOption {
  return {
    value: zone.name,
    label: formatTimeZone(zone.name),
    detail: joinDetails(zone.countryName, zone.genericName, formatOffset(zone.offsetMinutes)),
    keywords: [zone.name, ...zone.mainCities].join(' '),
  };
}

function TimeZoneSearch({ value, onChange }: TimeZoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const query = useTimeZones();
  return (
    <QueryContent query={query}>
      {(timeZones) => (
        <OptionSearch
          label={t('buildingSettings.timeZone.search')}
          options={timeZones.map(createOption)}
          value={value}
          onChange={onChange}
        />
      )}
    </QueryContent>
  );
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const oldTime = formatTime(now, useBuilding().timezone);
  const newTime = formatTime(now, value);

  return (
    <Column gap="sm">
      <SheetField label={t('buildingSettings.timeZone.label')} valueLabel={formatTimeZone(value)}>
        {(closeSheet) => (
          <TimeZoneSearch
            value={value}
            onChange={(timeZone) => {
              onChange(timeZone);
              closeSheet();
            }}
          />
        )}
      </SheetField>
      <FieldMessage hint={t('buildingSettings.timeZone.hint', { time: newTime })} />
      {oldTime !== newTime && (
        <Banner text={t('buildingSettings.timeZone.changed', { oldTime, newTime })} />
      )}
    </Column>
  );
}
