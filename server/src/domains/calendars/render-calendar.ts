import type { Resource } from '@lintel/core/contract/resources';
import type { FileResponse } from '@lintel/core/contract/schemas';
import { parseNumberedFloor } from '@lintel/core/rules/floors';
import { secondsInHour } from 'date-fns/constants';
import {
  ICalCalendar,
  ICalCalendarMethod,
  ICalEventStatus,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator';
import type { CalendarEntry } from './queries/entries';

const TYPE_LABELS = { room: 'Room', office: 'Office', parking: 'Parking' };
const FLOOR_LABELS = { floor: 'Floor', level: 'Level' };

function formatFloor(resource: Pick<Resource, 'type' | 'floor'>): string {
  const numbered = parseNumberedFloor(resource);
  return numbered ? `${FLOOR_LABELS[numbered.kind]} ${numbered.number}` : resource.floor;
}

// Dates without a time zone are written in UTC, which every calendar converts correctly.
function createEvent(
  { booking, resource, building }: CalendarEntry,
  appUrl: string,
): ICalEventData {
  const isConfirmed = booking.status === 'confirmed';
  // A desk or a parking space must not show its holder as busy all day.
  const blocksTime = isConfirmed && resource.type === 'room';
  const url = `${appUrl}/bookings/${booking.id}`;
  return {
    id: booking.id,
    sequence: booking.revision,
    stamp: booking.updatedAt ?? booking.createdAt,
    start: booking.start,
    end: booking.end,
    status: isConfirmed ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    transparency: blocksTime ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
    summary: booking.title || `${TYPE_LABELS[resource.type]}: ${resource.name}`,
    location: resource.name,
    description: [formatFloor(resource), building.name, building.addressLabel, url]
      .filter(Boolean)
      .join('\n'),
    url,
  };
}

/** `feedName` is for subscriptions only: Outlook imports a named file as a separate calendar. */
export function renderCalendar(
  entries: CalendarEntry[],
  appUrl: string,
  feedName?: string,
): FileResponse {
  const calendar = new ICalCalendar({
    prodId: { company: 'Lintel', product: 'Lintel', language: 'EN' },
    method: ICalCalendarMethod.PUBLISH,
    events: entries.map((entry) => createEvent(entry, appUrl)),
    // ical-generator does not escape the name, so a line break in it would start a new property.
    ...(feedName && { name: feedName.replace(/\s+/g, ' '), ttl: secondsInHour }),
  });
  return { contentType: 'text/calendar; charset=utf-8', body: `${calendar.toString()}\r\n` };
}
