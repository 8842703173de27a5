import type { Handlers } from '@lintel/core/contract/handlers';
import type { timeZoneEndpoints } from '@lintel/core/contract/time-zones';
import { getTimeZones } from '@vvo/tzdb';
import type { ServerContext } from '../../context';

// The server supplies the list: Hermes cannot enumerate time zones, and no bundle has to carry it.
export const timeZoneHandlers: Handlers<ServerContext, typeof timeZoneEndpoints> = {
  listTimeZones: ({ clock }) => ({
    items: getTimeZones({ includeUtc: true, date: clock.now() }).map((zone) => ({
      name: zone.name,
      genericName: zone.alternativeName,
      countryName: zone.countryName,
      mainCities: zone.mainCities,
      offsetMinutes: zone.currentTimeOffsetInMinutes,
    })),
    nextCursor: null,
  }),
};
