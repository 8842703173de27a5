import { STEP_MINUTES } from '@lintel/core/rules/booking-rules';
import type { DailyHours } from '@lintel/core/rules/opening-hours';
import { listSteps } from '@lintel/core/rules/slots';
import { getDurationMinutes } from '@lintel/core/rules/time-ranges';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatEndTime } from '../../utils/closure-text';
import { formatWeekday } from '../../utils/recurrence-text';
import { Checkbox } from '../ui/Checkbox';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TimeField } from '../ui/TimeField';

export const DEFAULT_DAILY_HOURS = { startMinute: 7 * 60, endMinute: 20 * 60 };

// `TimeField` picks instants, so a wall-clock time is represented on an arbitrary date in UTC.
const REFERENCE_DATE = '2024-01-01';
const REFERENCE_MIDNIGHT = new Date(REFERENCE_DATE);

function getMinuteAfterMidnight(time: Date): number {
  return getDurationMinutes({ start: REFERENCE_MIDNIGHT, end: time });
}

interface HoursFieldsProps {
  hours: DailyHours;
  onChange(hours: DailyHours): void;
}

function HoursFields({ hours, onChange }: HoursFieldsProps): ReactNode {
  const { t } = useTranslation();
  const start = addMinutes(REFERENCE_MIDNIGHT, hours.startMinute);
  const options = useMemo(
    () =>
      listSteps(REFERENCE_MIDNIGHT, minutesInDay / STEP_MINUTES + 1).map((value) => ({
        value,
        label: formatEndTime(value, REFERENCE_DATE, 'UTC'),
      })),
    [],
  );

  function changeStart(time: Date): void {
    const startMinute = getMinuteAfterMidnight(time);
    const endMinute = hours.endMinute > startMinute ? hours.endMinute : minutesInDay;
    onChange({ ...hours, startMinute, endMinute });
  }

  return (
    <Row gap="sm" align="stretch" style={styles.hours}>
      <Column fills>
        <TimeField
          label={t('buildingSettings.hours.opens')}
          timeZone="UTC"
          options={options.slice(0, -1)}
          value={start}
          onChange={changeStart}
        />
      </Column>
      <Column fills>
        <TimeField
          label={t('buildingSettings.hours.closes')}
          timeZone="UTC"
          options={options.filter(({ value }) => value > start)}
          value={addMinutes(REFERENCE_MIDNIGHT, hours.endMinute)}
          onChange={(time) => onChange({ ...hours, endMinute: getMinuteAfterMidnight(time) })}
        />
      </Column>
    </Row>
  );
}

interface DailyHoursRowProps {
  weekday: number;
  /** Undefined if the building is closed on `weekday`. */
  hours: DailyHours | undefined;
  onChange(hours: DailyHours | undefined): void;
}

export function DailyHoursRow({ weekday, hours, onChange }: DailyHoursRowProps): ReactNode {
  const { t } = useTranslation();
  const label = formatWeekday(weekday);
  return (
    <Row gap="sm" wraps role="group" aria-label={label}>
      <Column fills style={styles.weekday}>
        <Checkbox
          label={label}
          isChecked={hours !== undefined}
          onChange={(isOpen) => onChange(isOpen ? { weekday, ...DEFAULT_DAILY_HOURS } : undefined)}
        />
      </Column>
      {hours ? (
        <HoursFields hours={hours} onChange={onChange} />
      ) : (
        <Text variant="detail">{t('closures.closed')}</Text>
      )}
    </Row>
  );
}

// On a narrow screen, the minimum widths wrap the hours below the weekday.
const styles = StyleSheet.create({ weekday: { minWidth: 80 }, hours: { flex: 2, minWidth: 208 } });
