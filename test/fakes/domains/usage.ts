import type { ResourceType } from '@lintel/core/contract/resources';
import type { usageEndpoints } from '@lintel/core/contract/usage';
import {
  computeUsage,
  createUsageTimeline,
  DEFAULT_MEASURED_HOURS,
} from '@lintel/core/rules/usage';
import type { FakeHandlers } from '../context';
import { listBusyTimes } from './bookings';
import { getBuildings } from './buildings';
import { getResourceCreationTimes } from './resources';

/** Only the server expires waitlist entries, so `unmetParking` is empty. */
export const fakeUsageHandlers: FakeHandlers<typeof usageEndpoints> = {
  getUsage: (context, caller, period) => {
    const { timezone, openingHours } = getBuildings(context).get(caller.buildingId)!;
    const measuredHours = openingHours ?? DEFAULT_MEASURED_HOURS;
    const timeline = createUsageTimeline(period, timezone, measuredHours);

    function computeTypeUsage(type: ResourceType) {
      const resources = listBusyTimes(context, caller, type, timeline.range).map(
        ({ id, name, floor, busy, closures }) => ({
          id,
          type,
          name,
          floor,
          createdAt: getResourceCreationTimes(context).get(id) ?? null,
          bookedRanges: busy,
          closedRanges: closures?.map(({ range }) => range),
        }),
      );
      return computeUsage(timeline, resources);
    }

    const types = {
      room: computeTypeUsage('room'),
      office: computeTypeUsage('office'),
      parking: computeTypeUsage('parking'),
    };
    return { measuredHours, types, unmetParking: [] };
  },
};
