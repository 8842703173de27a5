import type { DaySummary } from '../contract/board';
import type { ResourceType } from '../contract/resources';
import {
  computeTypeUsage,
  listActiveSpans,
  listBookedRanges,
  type BookedResource,
  type UsageRecords,
} from './usage';

/** The total omits an unbooked resource that was deactivated during the day, as it is not free. */
function countBookedResources(
  { timeline: { range }, resources }: UsageRecords,
  type: ResourceType,
): DaySummary['office'] {
  const isBooked = (resource: BookedResource): boolean =>
    listBookedRanges(resource, type).length > 0;
  const isActiveAtEnd = (resource: BookedResource): boolean =>
    listActiveSpans(resource, type, range).some(({ end }) => end >= range.end);
  return {
    bookedCount: resources.filter(isBooked).length,
    totalCount: resources.filter((resource) => isBooked(resource) || isActiveAtEnd(resource))
      .length,
  };
}

/** Rooms are shared by the hour, so their time counts; desks and spaces are taken for the day. */
export function summarizeOccupancy(
  records: UsageRecords,
): Pick<DaySummary, 'roomShare' | 'office' | 'parking'> {
  return {
    roomShare: computeTypeUsage(records, 'room').share,
    office: countBookedResources(records, 'office'),
    parking: countBookedResources(records, 'parking'),
  };
}
