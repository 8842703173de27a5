import { BOOKING_WINDOW_DAYS } from '@lintel/core/rules/booking-rules';
import { addLocalDays, getLocalDate } from '@lintel/core/rules/building-time';
import { getIsoWeekday } from '@lintel/core/rules/recurrence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingForm } from '../../hooks/useBookingForm';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { sizes } from '../../theme/metrics';
import { listLastDates } from '../../utils/booking-draft';
import { formatDate } from '../../utils/format-time';
import { FieldCell } from '../ui/FieldRow';
import { SelectField } from '../ui/SelectField';
import { WeekdayPicker } from './WeekdayPicker';

const NO_RECURRENCE = 0;
const INTERVAL_OPTIONS = [
  { value: NO_RECURRENCE, name: 'none' },
  { value: 1, name: 'weekly' },
  { value: 2, name: 'biweekly' },
] as const;

/** Turns the recurrence on and off. A cell for a `FieldRow`. */
export function RepeatField({ form: { draft, updateDraft } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const firstDate = getLocalDate(draft.slot.start, useBuilding().timezone);
  const defaults = {
    weekdays: [getIsoWeekday(firstDate)],
    lastDate: addLocalDays(firstDate, BOOKING_WINDOW_DAYS),
  };
  return (
    <FieldCell minWidth={sizes.wideField}>
      <SelectField
        label={t('series.repeat')}
        options={INTERVAL_OPTIONS.map(({ value, name }) => ({
          value,
          label: t(`series.interval.${name}`),
        }))}
        value={draft.recurrence?.intervalWeeks ?? NO_RECURRENCE}
        onChange={(intervalWeeks) =>
          updateDraft({
            recurrence:
              intervalWeeks === NO_RECURRENCE
                ? undefined
                : { ...defaults, ...draft.recurrence, intervalWeeks },
          })
        }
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
