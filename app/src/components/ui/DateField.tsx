import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { formatDate } from '../../utils/format-time';
import { Button } from './Button';
import type { DateFieldProps } from './date-field-props';
import { FieldTile } from './FieldTile';
import { Sheet } from './Sheet';
import { Column } from './Stack';

export function DateField({ label, value, minDate, onChange }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The system picker works in the device's time zone, as do both conversions.
  const pickerProps = {
    mode: 'date',
    value: parseISO(value),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(formatISO(picked, { representation: 'date' })),
  } as const;

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <FieldTile label={label} value={formatDate(value, 'dateWithYear')} onPress={openPicker} />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <Column align="center">
            <DateTimePicker
              {...pickerProps}
              display="inline"
              accessibilityLabel={label}
              themeVariant={scheme}
            />
          </Column>
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
