import type { DaySummary } from '../contract/board';
import { computeUsage, type BookedResource } from './usage';

function countBookedResources(resources: BookedResource[]): DaySummary['office'] {
  return {
    bookedCount: resources.filter(({ bookedRanges }) => bookedRanges.length > 0).length,
    totalCount: resources.length,
  };
}

/** Rooms are shared by the hour, so their time counts; desks and spaces are taken for the day. */
export function summarizeOccupancy(
  timeline: Parameters<typeof computeUsage>[0],
  resources: BookedResource[],
): Pick<DaySummary, 'roomShare' | 'office' | 'parking'> {
  const rooms = resources.filter(({ type }) => type === 'room');
  return {
    roomShare: computeUsage(timeline, rooms).share,
    office: countBookedResources(resources.filter(({ type }) => type === 'office')),
    parking: countBookedResources(resources.filter(({ type }) => type === 'parking')),
  };
}
