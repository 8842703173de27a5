import { getCalendars, getLocales } from 'expo-localization';

// Kept before the polyfill replaces it: the polyfill has only English, the platform every locale.
const PlatformDateTimeFormat = Intl.DateTimeFormat;

export function createPlatformDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';
  return new PlatformDateTimeFormat(getLocales()[0].languageTag, { hourCycle, ...options });
}
