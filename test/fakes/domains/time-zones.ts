import type { timeZoneEndpoints } from '@lintel/core/contract/time-zones';
import type { FakeHandlers } from '../context';

const TIME_ZONES = [
  {
    name: 'Europe/Paris',
    genericName: 'Central European Time',
    countryName: 'France',
    mainCities: ['Paris', 'Lyon'],
    offsetMinutes: 120,
  },
  {
    name: 'Asia/Tokyo',
    genericName: 'Japan Time',
    countryName: 'Japan',
    mainCities: ['Tokyo', 'Osaka'],
    offsetMinutes: 540,
  },
];

export const fakeTimeZoneHandlers: FakeHandlers<typeof timeZoneEndpoints> = {
  listTimeZones: () => ({ items: TIME_ZONES, nextCursor: null }),
};
