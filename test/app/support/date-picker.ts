import { jest } from '@jest/globals';
import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './actions';

/** Sets the date field `label` to `date` (YYYY-MM-DD), as the platform's native picker reports it. */
export async function pickDate(label: string, date: string) {
  const result = { timestamp: new Date(`${date}T00:00`).getTime(), utcOffset: 0 };
  if (Platform.OS === 'android') {
    jest
      .mocked(NativeDatePicker.open)
      .mockResolvedValueOnce({ action: 'dateSetAction', ...result });
    return pressButton(new RegExp(`^${label}, `));
  }
  await pressButton(new RegExp(`^${label}, `));
  const calendar = screen.getAllByLabelText(label).find(({ type }) => type === 'RNDateTimePicker');
  await fireEventAsync(calendar, 'change', { nativeEvent: result });
  await pressButton('Done');
}
