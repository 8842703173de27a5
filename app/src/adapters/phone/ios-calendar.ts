import { getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import type { DeviceCalendar } from '../../ports';

const IS_WRITE_ONLY = true;

export const iosCalendar: DeviceCalendar = {
  requestPermission: async () => (await requestCalendarPermissions(IS_WRITE_ONLY)).granted,
  openEventForm: async (event) => {
    await getDefaultCalendarSync().addEventWithForm(event);
  },
};
