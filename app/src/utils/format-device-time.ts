import { formatDateInZone, formatTime } from './format-time';
import { getDeviceTimeZone } from './time-zones';

// For instants that belong to the account and not to a building.

export function formatDeviceDate(instant: Date, formatName: 'shortDate' | 'longDate'): string {
  return formatDateInZone(instant, getDeviceTimeZone(), formatName);
}

export function formatDeviceDateAndTime(instant: Date): string {
  return `${formatDeviceDate(instant, 'shortDate')}, ${formatTime(instant, getDeviceTimeZone())}`;
}
