import type { LocalDate } from '@lintel/core/rules/building-time';
import { findSharedClosedRange, listFreeResources } from '@lintel/core/rules/schedules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnParking } from '../../hooks/useOwnParking';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { useWeeklyParkingLimit } from '../../hooks/useWeeklyParkingLimit';
import type { DateCaption } from './DateButton';
import { DateStrip } from './DateStrip';

interface SearchDateStripProps {
  value: LocalDate;
  onChange(date: LocalDate): void;
  search: ResourceSearch;
}

/** For parking, each date shows the user's own space, or how many are free at the chosen hours. */
export function SearchDateStrip({ value, onChange, search }: SearchDateStripProps): ReactNode {
  const { t } = useTranslation();
  const { type, schedules, matches, getSlotOn } = search;
  const { bookingByDate, waitlistEntryByDate } = useOwnParking();
  const isOverWeeklyLimit = useWeeklyParkingLimit();

  function getParkingCaption(date: LocalDate): DateCaption {
    const booking = bookingByDate.get(date);
    if (booking) return { text: booking.resource.name, tone: 'accent' };
    if (waitlistEntryByDate.has(date)) return { text: t('parking.day.waiting'), tone: 'warning' };
    const slot = getSlotOn(date);
    if (findSharedClosedRange(matches, slot)) {
      return { text: t('closures.closed'), tone: 'neutral' };
    }
    if (isOverWeeklyLimit(date)) return { text: t('parking.day.overLimit'), tone: 'neutral' };
    const freeCount = listFreeResources(matches, slot).length;
    return freeCount === 0
      ? { text: t('parking.day.full'), tone: 'warning' }
      : { text: t('parking.day.free', { freeCount }), tone: 'success' };
  }

  const hasSpaces = type === 'parking' && schedules.length > 0;
  const getCaption = hasSpaces ? getParkingCaption : undefined;
  return <DateStrip value={value} onChange={onChange} getCaption={getCaption} />;
}
