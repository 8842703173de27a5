import type { Resource, ResourceType } from '@lintel/core/contract/resources';
import { formatUnixRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { Transaction } from '../../../context';
import { targetUsers } from '../../../socket/audience';
import type { ClientSocket } from '../../../socket/types';

const AVAILABILITY_ROOM_PREFIX = 'availability:';

interface BookedRange extends TimeRange {
  userId: string | null;
  resource: Resource;
}

function getAvailabilityRoom(buildingId: string, type: ResourceType): string {
  return `${AVAILABILITY_ROOM_PREFIX}${buildingId}:${type}`;
}

/** Replaces the socket's subscriptions, including those in other buildings. */
export async function subscribeToAvailability(
  socket: ClientSocket,
  buildingId: string,
  types: ResourceType[],
): Promise<void> {
  const rooms = types.map((type) => getAvailabilityRoom(buildingId, type));
  await socket.join(rooms);
  for (const room of [...socket.rooms]) {
    if (room.startsWith(AVAILABILITY_ROOM_PREFIX) && !rooms.includes(room)) {
      await socket.leave(room);
    }
  }
}

/** Tells the availability subscribers and the owner that a booking took or released its range. */
export function publishBookingChange(
  { publishEvent }: Transaction,
  booking: BookedRange,
  change: 'reserved' | 'released',
): void {
  const { id: resourceId, buildingId, type } = booking.resource;
  publishEvent(
    { rooms: [getAvailabilityRoom(buildingId, type)], membership: { buildingId } },
    'availability:changed',
    {
      buildingId,
      type,
      resourceId,
      range: formatUnixRange(booking),
      isBusy: change === 'reserved',
    },
  );
  if (booking.userId) {
    publishEvent(targetUsers([booking.userId]), 'bookings:changed', { buildingId });
  }
}
