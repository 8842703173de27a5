import { getLocalDate } from '@lintel/core/rules/building-time';
import { formatDate, formatTime } from './format-time';
import { getDeviceTimeZone } from './time-zones';

// For instants that belong to the account and not to a building.

export function formatDeviceDate(instant: Date, formatName: 'shortDate' | 'longDate'): string {
  return formatDate(getLocalDate(instant, getDeviceTimeZone()), formatName);
}

export function formatDeviceDateAndTime(instant: Date): string {
  return `${formatDeviceDate(instant, 'shortDate')}, ${formatTime(instant, getDeviceTimeZone())}`;
}
