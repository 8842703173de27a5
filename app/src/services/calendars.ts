import type { ResponseBody } from '@lintel/core/contract/api';
import type { Booking } from '@lintel/core/contract/bookings';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { Linking } from 'react-native';
import { getPorts } from '../ports';
import { showToast } from '../stores/toast';
import { formatFloor } from '../utils/resource-text';
import { joinDetails } from '../utils/text';
import { callApi } from './client/api';
import { queryClient } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import { exportFile } from './downloads';

function getFeedKey(buildingId: string): QueryKey {
  return getBuildingKey(buildingId, 'calendar-feed');
}

function exportBookingCalendar({ id, buildingId }: Booking): Promise<void> {
  // With `buildingId`, the downloaded file is deleted when the membership ends.
  const input = { bookingId: id, buildingId };
  return exportFile('exportBookingCalendar', input, {
    fileName: 'booking.ics',
    mimeType: 'text/calendar',
  });
}

export async function addBookingToCalendar(booking: Booking): Promise<void> {
  const { calendar } = getPorts();
  if (!calendar) return exportBookingCalendar(booking);
  if (!(await calendar.requestPermission())) {
    return showToast(t('calendars.accessDenied'), {
      tone: 'info',
      detail: t('calendars.allowAccess'),
      onPress: () => void Linking.openSettings(),
    });
  }
  const { title, resource, start, end } = booking;
  return calendar.openEventForm({
    title: title || resource.name,
    location: joinDetails(resource.name, formatFloor(resource)),
    startDate: new Date(start),
    endDate: new Date(end),
  });
}

export function useCalendarFeed(
  buildingId: string,
): UseQueryResult<ResponseBody<'getCalendarFeed'>> {
  return useQuery({
    queryKey: getFeedKey(buildingId),
    queryFn: () => callApi('getCalendarFeed', { buildingId }),
  });
}

/** Returns the feed's URL. It is a credential, so it stays out of the stored query cache. */
export async function createCalendarFeed(buildingId: string): Promise<string> {
  const { url, createdAt } = await callApi('createCalendarFeed', { buildingId });
  queryClient.setQueryData(getFeedKey(buildingId), { createdAt });
  return url;
}

export async function deleteCalendarFeed(buildingId: string): Promise<void> {
  await callApi('deleteCalendarFeed', { buildingId });
  queryClient.setQueryData(getFeedKey(buildingId), { createdAt: null });
}
