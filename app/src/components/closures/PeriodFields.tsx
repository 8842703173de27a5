import { STEP_MINUTES } from '@lintel/core/rules/booking-rules';
import { getDayRange, resolveWallClock, type LocalDate } from '@lintel/core/rules/building-time';
import { listSteps } from '@lintel/core/rules/slots';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import { addMinutes } from 'date-fns/addMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useBuilding } from '../../stores/building';
import { sizes } from '../../theme/metrics';
import {
  coversWholeDays,
  createPeriod,
  expandToWholeDays,
  getPeriodDates,
  movePeriodToDates,
} from '../../utils/closure-period';
import { formatEndTime } from '../../utils/closure-text';
import { formatTime } from '../../utils/format-time';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { Checkbox } from '../ui/Checkbox';
import { DateField } from '../ui/DateField';
import { FieldCell, FieldRow } from '../ui/FieldRow';
import { Column } from '../ui/Stack';
import { TimeField } from '../ui/TimeField';

const DEFAULT_START_MINUTE = 8 * 60;
const DEFAULT_END_MINUTE = 18 * 60;

interface PeriodFieldsProps {
  period: TimeRange;
  onChange(period: TimeRange): void;
}

function listQuarterHours(date: LocalDate, timeZone: string): Date[] {
  const day = getDayRange(date, timeZone);
  return listSteps(day.start, getDurationMinutes(day) / STEP_MINUTES);
}

/** Picks whole days, or a start and an end time. The period always ends after its start. */
export function PeriodFields({ period, onChange }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const today = useToday();
  const [isAllDay, setIsAllDay] = useState(coversWholeDays(period, timezone));
  const { firstDate, lastDate } = getPeriodDates(period, timezone);

  const startOptions = listQuarterHours(firstDate, timezone).map((value) => ({
    value,
    label: formatTime(value, timezone),
  }));
  const endOptions = listQuarterHours(lastDate, timezone)
    .map((start) => addMinutes(start, STEP_MINUTES))
    .filter((end) => end > period.start)
    .map((value) => ({ value, label: formatEndTime(value, lastDate, timezone) }));

  function changeAllDay(isChecked: boolean): void {
    setIsAllDay(isChecked);
    const workingHours = {
      start: resolveWallClock(firstDate, DEFAULT_START_MINUTE, timezone),
      end: resolveWallClock(lastDate, DEFAULT_END_MINUTE, timezone),
    };
    onChange(isChecked ? expandToWholeDays(period, timezone) : workingHours);
  }

  return (
    <Column gap="xs">
      <FieldRow>
        <FieldCell minWidth={sizes.dateField}>
          <DateField
            label={t('closures.form.firstDay')}
            value={firstDate}
            minDate={firstDate < today ? firstDate : today}
            onChange={(date) => onChange(movePeriodToDates(period, date, lastDate, timezone))}
          />
          {!isAllDay && (
            <TimeField
              label={t('closures.form.from')}
              timeZone={timezone}
              options={startOptions}
              value={period.start}
              onChange={(start) => onChange(createPeriod(start, period.end, timezone))}
            />
          )}
        </FieldCell>
        <FieldCell minWidth={sizes.dateField}>
          <DateField
            label={t('closures.form.lastDay')}
            value={lastDate}
            minDate={firstDate}
            onChange={(date) => onChange(movePeriodToDates(period, firstDate, date, timezone))}
          />
          {!isAllDay && (
            <TimeField
              label={t('closures.form.until')}
              timeZone={timezone}
              options={endOptions}
              value={period.end}
              onChange={(end) => onChange({ start: period.start, end })}
            />
          )}
        </FieldCell>
      </FieldRow>
      <Checkbox label={t('closures.form.allDay')} isChecked={isAllDay} onChange={changeAllDay} />
      <TimeZoneNote instants={[period.start, period.end]} />
    </Column>
  );
}
