import { getWallClock } from '@lintel/core/rules/building-time';
import { getCalendars } from 'expo-localization';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** "America/New_York" becomes "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

export function differsFromDeviceTime(timeZone: string, instant: Date): boolean {
  return (
    getWallClock(instant, timeZone).getTime() !==
    getWallClock(instant, getDeviceTimeZone()).getTime()
  );
}
