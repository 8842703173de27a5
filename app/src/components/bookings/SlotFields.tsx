import { getLocalDate } from '@lintel/core/rules/building-time';
import {
  createSlot,
  listEndTimes,
  listStartTimes,
  moveSlotToStart,
} from '@lintel/core/rules/slots';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { formatDuration, formatLaterTime, formatTime } from '../../utils/format-time';
import { Column } from '../ui/Stack';
import { TimeField } from '../ui/TimeField';

interface SlotFieldsProps {
  slot: TimeRange;
  onChange(slot: TimeRange): void;
  /** A new start keeps the end where that is possible, instead of keeping the length. */
  keepsEnd?: boolean;
}

/** The From and To fields, as two cells for a row. */
export function SlotFields({ slot, onChange, keepsEnd }: SlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const date = getLocalDate(slot.start, timezone);
  const startOptions = listStartTimes(date, now, timezone).map((start) => ({
    value: start,
    label: formatTime(start, timezone),
  }));
  const endOptions = listEndTimes(slot.start).map((end) => ({
    value: end,
    label: formatLaterTime(end, slot.start, timezone),
    detail: formatDuration(getDurationMinutes({ start: slot.start, end })),
  }));

  function changeStart(start: Date): void {
    onChange(
      keepsEnd && start < slot.end ? createSlot(start, slot.end) : moveSlotToStart(slot, start),
    );
  }

  return (
    <>
      <Column fills>
        <TimeField
          label={t('bookings.book.from')}
          timeZone={timezone}
          options={startOptions}
          value={slot.start}
          onChange={changeStart}
        />
      </Column>
      <Column fills>
        <TimeField
          label={t('bookings.book.to')}
          timeZone={timezone}
          options={endOptions}
          value={slot.end}
          onChange={(end) => onChange({ start: slot.start, end })}
        />
      </Column>
    </>
  );
}
