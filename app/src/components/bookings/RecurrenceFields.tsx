import { BOOKING_WINDOW_DAYS } from '@lintel/core/rules/booking-rules';
import { addLocalDays, getLocalDate } from '@lintel/core/rules/building-time';
import { getIsoWeekday } from '@lintel/core/rules/recurrence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingForm } from '../../hooks/useBookingForm';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { sizes } from '../../theme/metrics';
import { listLastDates, type DraftRecurrence } from '../../utils/booking-draft';
import { formatDate } from '../../utils/format-time';
import { isMondayToFriday, MONDAY_TO_FRIDAY } from '../../utils/recurrence-text';
import { FieldCell } from '../ui/FieldRow';
import { SelectField } from '../ui/SelectField';
import { WeekdayPicker } from './WeekdayPicker';

const INTERVAL_NAMES = ['none', 'weekdays', 'weekly', 'biweekly'] as const;
type IntervalName = (typeof INTERVAL_NAMES)[number];

function getIntervalName(recurrence: DraftRecurrence | undefined): IntervalName {
  if (!recurrence) return 'none';
  if (recurrence.intervalWeeks === 2) return 'biweekly';
  return isMondayToFriday(recurrence.weekdays) ? 'weekdays' : 'weekly';
}

/** Turns the recurrence on and off. A cell for a `FieldRow`. */
export function RepeatField({ form: { draft, updateDraft } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const firstDate = getLocalDate(draft.slot.start, useBuilding().timezone);
  const { recurrence } = draft;
  const intervalName = getIntervalName(recurrence);

  function createRecurrence(name: IntervalName): DraftRecurrence | undefined {
    if (name === 'none') return undefined;
    const keepsWeekdays = recurrence && intervalName !== 'weekdays';
    const chosenWeekdays = keepsWeekdays ? recurrence.weekdays : [getIsoWeekday(firstDate)];
    return {
      weekdays: name === 'weekdays' ? MONDAY_TO_FRIDAY : chosenWeekdays,
      intervalWeeks: name === 'biweekly' ? 2 : 1,
      lastDate: recurrence?.lastDate ?? addLocalDays(firstDate, BOOKING_WINDOW_DAYS),
    };
  }

  return (
    <FieldCell minWidth={sizes.wideField}>
      <SelectField
        label={t('series.repeat')}
        options={INTERVAL_NAMES.map((value) => ({ value, label: t(`series.interval.${value}`) }))}
        value={intervalName}
        onChange={(name) => updateDraft({ recurrence: createRecurrence(name) })}
      />
    </FieldCell>
  );
}

/** The weekdays and the last date, shown while the draft has a recurrence. */
export function RecurrenceFields({ form }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const { draft, seriesRequest, updateDraft } = form;
  const { recurrence } = draft;
  if (!recurrence || !seriesRequest) return null;

  const lastDates = listLastDates(draft, recurrence, now, timezone);
  return (
    <>
      <WeekdayPicker
        value={recurrence.weekdays}
        onChange={(weekdays) => updateDraft({ recurrence: { ...recurrence, weekdays } })}
      />
      <SelectField
        showsChevron
        label={t('series.until')}
        options={lastDates.map((date) => ({ value: date, label: formatDate(date, 'longDate') }))}
        value={seriesRequest.lastDate}
        onChange={(lastDate) => updateDraft({ recurrence: { ...recurrence, lastDate } })}
      />
    </>
  );
}
