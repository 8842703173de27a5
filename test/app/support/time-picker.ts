import { jest } from '@jest/globals';
import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './actions';

async function pickInAndroidDialog(label: string, hour: number, minute: number) {
  jest.mocked(NativeTimePicker.open).mockImplementationOnce(async ({ value }) => ({
    action: 'timeSetAction',
    timestamp: new Date(value).setHours(hour, minute),
    utcOffset: 0,
  }));
  await pressButton(new RegExp(`^${label}, `));
}

async function pickOnIosWheel(label: string, hour: number, minute: number) {
  await pressButton(new RegExp(`^${label}, `));
  const wheel = screen.getAllByLabelText(label).find(({ type }) => type === 'RNDateTimePicker');
  const timestamp = new Date(wheel.props.date).setHours(hour, minute);
  await fireEventAsync(wheel, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  await pressButton('Done');
}

/** Sets the time field `label` to `time` (HH:MM), as the platform's native picker reports it. */
export function pickTime(label: string, time: string) {
  const [hour, minute] = time.split(':').map(Number);
  const pick = Platform.OS === 'android' ? pickInAndroidDialog : pickOnIosWheel;
  return pick(label, hour, minute);
}
