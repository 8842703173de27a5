import type { LocalDate } from '@lintel/core/rules/building-time';
import { listFreeResources } from '@lintel/core/rules/schedules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnParking } from '../../hooks/useOwnParking';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { DateStrip, type DateCaption } from '../bookings/DateStrip';

/** Each date shows the user's own space, or how many spaces are free at the chosen hours. */
export function ParkingDateStrip({ search }: { search: ResourceSearch }): ReactNode {
  const { t } = useTranslation();
  const { bookingByDate, waitlistEntryByDate } = useOwnParking();

  function getCaption(date: LocalDate): DateCaption {
    const booking = bookingByDate.get(date);
    if (booking) return { text: booking.resource.name, tone: 'accent' };
    if (waitlistEntryByDate.has(date)) return { text: t('parking.day.waiting'), tone: 'warning' };
    const freeCount = listFreeResources(search.matches, search.getSlotOn(date)).length;
    return freeCount === 0
      ? { text: t('parking.day.full'), tone: 'warning' }
      : { text: t('parking.day.free', { freeCount }), tone: 'success' };
  }

  return <DateStrip value={search.date} onChange={search.setDate} getCaption={getCaption} />;
}
