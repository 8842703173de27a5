import { STEP_MINUTES } from '@lintel/core/rules/booking-rules';
import { getMinuteOfDay } from '@lintel/core/rules/building-time';
import { findNearestTime } from '@lintel/core/rules/slots';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { minutesInHour } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';
import type { TimeFieldProps } from './choice';
import { FieldTile } from './FieldTile';
import { Sheet } from './Sheet';
import { Column } from './Stack';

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
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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

  const pickerProps = {
    mode: 'time',
    display: 'spinner',
    minuteInterval: STEP_MINUTES,
    value: createPickerValue(value, timeZone),
    onValueChange: selectNearestOption,
  } as const;

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <FieldTile label={label} value={selectedOption?.label ?? ''} onPress={openPicker} />
      {isSheetOpen && (
        <Sheet
          title={label}
          subtitle={selectedOption?.detail}
          onClose={() => setIsSheetOpen(false)}
        >
          <Column align="center">
            <DateTimePicker {...pickerProps} accessibilityLabel={label} themeVariant={scheme} />
          </Column>
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
