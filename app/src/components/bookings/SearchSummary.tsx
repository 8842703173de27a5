import { getDayRange } from '@lintel/core/rules/building-time';
import { containsRange, parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { useMyBookings } from '../../services/bookings';
import { useBuilding } from '../../stores/building';
import type { BookingDraft } from '../../utils/booking-draft';
import { NO_FILTERS } from '../../utils/resource-filters';
import { ClosedBanner } from '../closures/ClosedBanner';
import { MyHolds } from '../closures/HoldCards';
import { ParkingDayCard } from '../parking/ParkingDayCard';
import { WaitlistSection } from '../parking/WaitlistSection';
import { Banner } from '../ui/Banner';
import { SectionHeader } from '../ui/Section';
import { SearchAlternatives } from './SearchAlternatives';

interface SearchSummaryProps {
  search: ResourceSearch;
  onPick(draft: BookingDraft): void;
  onPickAnySpace(): void;
  /** The plan has a heading of its own. */
  showsPlan: boolean;
  /** Omit it if no floor plan shows a match. */
  onShowPlan?(): void;
}

/** Whether the user has booked one of the matches for the whole slot. */
function useHasBookedMatch({ matches, slot }: ResourceSearch): boolean {
  const { data: bookings = [] } = useMyBookings(useBuilding().id);
  return bookings
    .filter((booking) => containsRange(parseIsoRange(booking), slot))
    .some(({ resourceId }) => matches.some(({ resource }) => resource.id === resourceId));
}

/** Between the controls and the results: the quickest way to a booking, and the free count. */
export function SearchSummary({
  search,
  onPick,
  onPickAnySpace,
  showsPlan,
  onShowPlan,
}: SearchSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { type, schedules, matches, freeCount } = search;
  const hasBookedMatch = useHasBookedMatch(search);
  if (schedules.length === 0) return null;
  const clearAction = {
    label: t('common.clearFilters'),
    onPress: () => search.setFilters(NO_FILTERS),
  };

  return (
    <>
      <MyHolds filter={{ type, range: getDayRange(search.date, timezone) }} />
      {type === 'parking' && (
        <>
          <ParkingDayCard search={search} onPickAnySpace={onPickAnySpace} />
          <WaitlistSection />
        </>
      )}
      {type !== 'parking' && freeCount === 0 && (
        <>
          <ClosedBanner
            schedules={matches}
            slot={search.slot}
            fallback={
              !hasBookedMatch && (
                <Banner
                  tone="info"
                  icon="search-outline"
                  text={t(
                    matches.length === 0 ? 'bookings.book.noMatch' : 'bookings.book.noneFree',
                  )}
                  action={matches.length < schedules.length ? clearAction : undefined}
                />
              )
            }
          />
          {!hasBookedMatch && <SearchAlternatives search={search} onPick={onPick} />}
        </>
      )}
      {!showsPlan && matches.length > 0 && (
        <View aria-live="polite">
          <SectionHeader
            action={onShowPlan && { label: t('floorPlans.book.showPlan'), onPress: onShowPlan }}
            title={t(`bookings.book.freeCount.${type}`, { freeCount, count: matches.length })}
          />
        </View>
      )}
    </>
  );
}
