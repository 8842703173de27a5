import { STEP_MINUTES } from '@lintel/core/rules/booking-rules';
import { getMinuteOfDay } from '@lintel/core/rules/building-time';
import { findNearestTime } from '@lintel/core/rules/slots';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import type { TimeFieldProps } from './choice';
import { SystemPickerField } from './SystemPickerField';

/**
 * The system picker's time zone support is unreliable, so it gets the building's wall clock as a
 * device-local time, on a date without a clock change.
 */
function createPickerValue(instant: Date, timeZone: string): Date {
  return new Date(2025, 0, 15, 0, getMinuteOfDay(instant, timeZone));
}

export function TimeField({
  label,
  options,
  value,
  onChange,
  timeZone,
}: TimeFieldProps): ReactNode {
  const selectedOption = options.find((option) => option.value.getTime() === value.getTime());

  // The system picker cannot hide times, so a pick moves to the nearest time that is offered.
  function selectNearestOption(_event: unknown, picked: Date): void {
    const minuteOfDay = picked.getHours() * minutesInHour + picked.getMinutes();
    onChange(
      findNearestTime(
        options.map((option) => option.value),
        minuteOfDay,
        timeZone,
      ),
    );
  }

  const picker = {
    mode: 'time',
    minuteInterval: STEP_MINUTES,
    value: createPickerValue(value, timeZone),
    onValueChange: selectNearestOption,
  } as const;

  return (
    <SystemPickerField
      label={label}
      valueLabel={selectedOption?.label ?? ''}
      detail={selectedOption?.detail}
      picker={picker}
    />
  );
}
