import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';
import { FieldTile } from './FieldTile';
import { Sheet } from './Sheet';
import { Column } from './Stack';

interface SystemPickerFieldProps {
  label: string;
  valueLabel: string;
  /** The subtitle of the sheet. */
  detail?: string;
  picker: Pick<AndroidNativeProps, 'value' | 'minimumDate' | 'minuteInterval' | 'onValueChange'> & {
    mode: 'date' | 'time';
  };
}

const DISPLAY_BY_MODE = {
  date: { android: 'default', ios: 'inline' },
  time: { android: 'spinner', ios: 'spinner' },
} as const;

/** Opens the phone's own date or time picker: a dialog on Android, and in a sheet on iOS. */
export function SystemPickerField({
  label,
  valueLabel,
  detail,
  picker,
}: SystemPickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const display = DISPLAY_BY_MODE[picker.mode];

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, display: display.android });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <FieldTile label={label} value={valueLabel} onPress={openPicker} />
      {isSheetOpen && (
        <Sheet title={label} subtitle={detail} onClose={() => setIsSheetOpen(false)}>
          <Column align="center">
            <DateTimePicker
              {...picker}
              display={display.ios}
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
