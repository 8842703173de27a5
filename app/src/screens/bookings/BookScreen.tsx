import type { Resource } from '@lintel/core/contract/resources';
import { isFree, type ResourceSchedule } from '@lintel/core/rules/schedules';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardButton } from '../../components/board/BoardButton';
import { AvailabilityCard } from '../../components/bookings/AvailabilityCard';
import { ConfirmBookingSheet } from '../../components/bookings/ConfirmBookingSheet';
import { NoResources } from '../../components/bookings/NoResources';
import { SearchControls } from '../../components/bookings/SearchControls';
import { SearchSummary } from '../../components/bookings/SearchSummary';
import { BookingPlan } from '../../components/floor-plans/BookingPlan';
import { ListScreen } from '../../components/layout/ListScreen';
import { SpaceTile } from '../../components/parking/SpaceTile';
import { LinkedResourceBanner } from '../../components/resources/LinkedResourceBanner';
import { ResourceFormSheet } from '../../components/resources/ResourceFormSheet';
import { Button } from '../../components/ui/Button';
import { useBookingSlot } from '../../hooks/useBookingSlot';
import { useOwnBookingIds } from '../../hooks/useOwnBookingIds';
import { usePlacedResourceIds } from '../../hooks/usePlanAvailability';
import { useResourceSearch } from '../../hooks/useResourceSearch';
import { navigateTo, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';
import { useLayout } from '../../theme/useLayout';
import type { BookingDraft } from '../../utils/booking-draft';
import { createDayScale } from '../../utils/day-scale';
import { matchesFilters, parseTypeParameter } from '../../utils/resource-filters';

const MIN_CARD_WIDTH = 350;
const MIN_TILE_WIDTH = { compact: 84, wide: 120, longNames: 140 };
/** What two lines of a compact tile hold. */
const MAX_SHORT_NAME_LENGTH = 16;

/** The rest of the draft comes from the controls, which can be ahead of the results. */
type PartialDraft = Pick<BookingDraft, 'resource'> & Partial<BookingDraft>;

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { isCompact } = useLayout();
  const bookingSlot = useBookingSlot(parseTypeParameter(route.params?.type), route.params);
  // A changed control paints at once, and the results follow in a later frame.
  const search = useResourceSearch(useDeferredValue(bookingSlot));
  const { type, slot, setSlot, schedules, matches, filters, filterOptions } = search;
  const ownBookingIds = useOwnBookingIds(slot);
  const placedIds = usePlacedResourceIds();
  const [draft, setDraft] = useState<PartialDraft>();
  const [isAddingResource, setIsAddingResource] = useState(false);

  const linkedSchedule = schedules.find(({ resource }) => resource.id === route.params?.resourceId);
  const hasPlan = schedules.some(
    ({ resource }) => placedIds.has(resource.id) && matchesFilters(resource, filters),
  );
  const unplacedMatches = matches.filter(({ resource }) => !placedIds.has(resource.id));
  // The plan stays mounted while another date loads, which keeps its floor, zoom and selection.
  const showsPlan = route.params?.view === 'plan' && (hasPlan || search.query.isLoading);
  const listedMatches = showsPlan ? unplacedMatches : matches;
  // The controls' hours apply only to results of their own type.
  const latestSlot = bookingSlot.type === type ? bookingSlot.slot : slot;
  const scale = createDayScale(slot, timezone);
  const hasLongName = schedules.some(
    ({ resource }) => resource.name.length > MAX_SHORT_NAME_LENGTH,
  );
  const shortNameWidth = isCompact ? MIN_TILE_WIDTH.compact : MIN_TILE_WIDTH.wide;
  const minTileWidth = hasLongName ? MIN_TILE_WIDTH.longNames : shortNameWidth;
  const columnCount = useCardColumnCount(type === 'parking' ? minTileWidth : MIN_CARD_WIDTH);

  function openResource(resource: Resource): void {
    const bookingId = ownBookingIds.get(resource.id);
    if (bookingId) navigateTo('Booking', { bookingId });
    else setDraft({ resource });
  }

  function renderAvailabilityCard(schedule: ResourceSchedule): ReactNode {
    const { resource } = schedule;
    return (
      <AvailabilityCard
        schedule={schedule}
        slot={slot}
        scale={scale}
        isOwn={ownBookingIds.has(resource.id)}
        onPress={() => openResource(resource)}
        onPickSlot={(pickedSlot) => {
          setSlot(pickedSlot);
          if (isFree(schedule, pickedSlot)) setDraft({ resource, slot: pickedSlot });
        }}
      />
    );
  }

  function renderSpaceTile(schedule: ResourceSchedule): ReactNode {
    const { resource } = schedule;
    return (
      <SpaceTile
        schedule={schedule}
        slot={slot}
        isOwn={ownBookingIds.has(resource.id)}
        showsFloor={filterOptions.floors.length > 1}
        onPress={() => openResource(resource)}
      />
    );
  }

  function renderPlan(): ReactNode {
    return (
      <BookingPlan
        search={search}
        hasUnplacedMatches={unplacedMatches.length > 0}
        onBook={(resource) => setDraft({ resource })}
        onShowList={() => navigation.setParams({ view: undefined })}
      />
    );
  }

  return (
    <>
      <ListScreen
        title={t('bookings.book.title')}
        offlineMessage={t('bookings.book.offline')}
        actions={
          <>
            <BoardButton type={bookingSlot.type} date={bookingSlot.date} />
            <Button
              variant="outline"
              isSmall
              icon="list-outline"
              label={t('bookings.mine.title')}
              onPress={() => navigateTo('MyBookings')}
            />
          </>
        }
        controls={
          <>
            <SearchControls
              bookingSlot={bookingSlot}
              search={search}
              onChangeType={(nextType) =>
                navigation.setParams({ type: nextType, resourceId: undefined })
              }
            />
            {linkedSchedule ? (
              <LinkedResourceBanner
                name={linkedSchedule.resource.name}
                onShowAll={() => navigation.setParams({ resourceId: undefined })}
              />
            ) : (
              <SearchSummary
                search={search}
                onPick={setDraft}
                onPickAnySpace={() => setDraft({ resource: null })}
                showsPlan={showsPlan}
                onShowPlan={hasPlan ? () => navigation.setParams({ view: 'plan' }) : undefined}
              />
            )}
            {showsPlan && !linkedSchedule && renderPlan()}
          </>
        }
        query={search.query}
        items={linkedSchedule ? [linkedSchedule] : listedMatches}
        getKey={({ resource }) => resource.id}
        cardColumnCount={columnCount}
        renderCard={type === 'parking' ? renderSpaceTile : renderAvailabilityCard}
        emptyState={
          // `SearchSummary` covers a search that only its filters have emptied.
          <>
            {schedules.length === 0 && (
              <NoResources type={type} onAdd={() => setIsAddingResource(true)} />
            )}
          </>
        }
      />
      {draft && (
        <ConfirmBookingSheet
          initialDraft={{ slot: latestSlot, feature: filters.feature, ...draft }}
          onClose={() => setDraft(undefined)}
        />
      )}
      {isAddingResource && (
        <ResourceFormSheet type={type} onClose={() => setIsAddingResource(false)} />
      )}
    </>
  );
}
