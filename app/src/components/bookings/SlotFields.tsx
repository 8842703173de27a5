import { fitSlotToOpeningHours, listOpenTimes } from '@lintel/core/rules/open-slots';
import { createSlot, moveSlotToStart } from '@lintel/core/rules/slots';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { formatDuration, formatLaterTime, formatTime } from '../../utils/format-time';
import { FieldCell } from '../ui/FieldRow';
import { TimeField } from '../ui/TimeField';

interface SlotFieldsProps {
  slot: TimeRange;
  onChange(slot: TimeRange): void;
  /** A new start keeps the end where that is possible, instead of keeping the length. */
  keepsEnd?: boolean;
}

/** The From and To fields, as two cells for a `FieldRow`. */
export function SlotFields({ slot, onChange, keepsEnd }: SlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { timezone } = building;
  const now = useNow();
  const { startTimes, endTimes } = listOpenTimes(slot, building, now);
  const startOptions = startTimes.map((start) => ({
    value: start,
    label: formatTime(start, timezone),
  }));
  const endOptions = endTimes.map((end) => ({
    value: end,
    label: formatLaterTime(end, slot.start, timezone),
    detail: formatDuration(getDurationMinutes({ start: slot.start, end })),
  }));

  function changeStart(start: Date): void {
    const movedSlot =
      keepsEnd && start < slot.end ? createSlot(start, slot.end) : moveSlotToStart(slot, start);
    onChange(fitSlotToOpeningHours(movedSlot, building, now));
  }

  return (
    <>
      <FieldCell>
        <TimeField
          label={t('bookings.book.from')}
          timeZone={timezone}
          options={startOptions}
          value={slot.start}
          onChange={changeStart}
        />
      </FieldCell>
      <FieldCell>
        <TimeField
          label={t('bookings.book.to')}
          timeZone={timezone}
          options={endOptions}
          value={slot.end}
          onChange={(end) => onChange({ start: slot.start, end })}
        />
      </FieldCell>
    </>
  );
}
