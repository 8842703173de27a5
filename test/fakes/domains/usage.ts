import type { usageEndpoints, UsagePeriod } from '@lintel/core/contract/usage';
import { formatUnixRange, hasOverlap } from '@lintel/core/rules/time-ranges';
import { computeUsage } from '@lintel/core/rules/usage';
import { createUsageTimeline } from '@lintel/core/rules/usage-timeline';
import type { FakeContext, FakeHandlers } from '../context';
import { listConfirmedBookings } from './bookings';
import { getBuildingHistory, getBuildings } from './buildings';
import { listClosures } from './closure-rules';
import { getResourceCreationTimes, getResourceHistory, listResources } from './resources';

export function getUsageRecords(context: FakeContext, buildingId: string, period: UsagePeriod) {
  const timeline = createUsageTimeline(period, {
    ...getBuildings(context).get(buildingId)!,
    history: getBuildingHistory(context).filter(({ id }) => id === buildingId),
  });
  const bookings = listConfirmedBookings(context, buildingId).filter((booking) =>
    hasOverlap(booking, timeline.range),
  );
  const resources = listResources(context, buildingId).map((resource) => ({
    ...resource,
    createdAt: getResourceCreationTimes(context).get(resource.id)!,
    history: getResourceHistory(context).filter(({ id }) => id === resource.id),
    bookedRanges: bookings
      .filter(({ resourceId }) => resourceId === resource.id)
      .map(formatUnixRange),
  }));
  return { timeline, resources, closures: listClosures(context, buildingId) };
}

/** Only the server expires waitlist entries, so `unmetParking` is empty. */
export const fakeUsageHandlers: FakeHandlers<typeof usageEndpoints> = {
  getUsage: (context, { buildingId }, period) => ({
    ...computeUsage(getUsageRecords(context, buildingId, period)),
    unmetParking: [],
  }),
};
