import { isFree, type ResourceSchedule } from '@lintel/core/rules/schedules';
import { hasOverlap, parseIsoRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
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
import { parseTypeParameter } from '../../components/resources/ResourceTypeSwitch';
import { Button } from '../../components/ui/Button';
import { useOwnParking } from '../../hooks/useOwnParking';
import { usePlanAvailability } from '../../hooks/usePlanAvailability';
import { useResourceSearch } from '../../hooks/useResourceSearch';
import { navigateTo, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import type { BookingDraft } from '../../utils/booking-draft';
import { createDayScale } from '../../utils/day-scale';

const MIN_CARD_WIDTH = 350;
const MIN_TILE_WIDTH = { compact: 84, wide: 120 };

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { isCompact, contentWidth } = useLayout();
  const type = parseTypeParameter(route.params?.type);
  const search = useResourceSearch(type, route.params);
  const { slot, filters } = search;
  const ownParking = useOwnParking().bookingByDate.get(search.date);
  const { floors, unplacedMatches } = usePlanAvailability(search);
  const [draft, setDraft] = useState<BookingDraft>();
  const [isAddingResource, setIsAddingResource] = useState(false);

  const linkedSchedule = search.schedules.find(
    ({ resource }) => resource.id === route.params?.resourceId,
  );
  const hasPlan = floors.length > 0;
  const showsPlan = hasPlan && route.params?.view === 'plan';
  const listedMatches = showsPlan ? unplacedMatches : search.matches;
  const scale = createDayScale(slot, timezone);
  const minTileWidth = isCompact ? MIN_TILE_WIDTH.compact : MIN_TILE_WIDTH.wide;
  const minItemWidth = type === 'parking' ? minTileWidth : MIN_CARD_WIDTH;

  function renderAvailabilityCard(schedule: ResourceSchedule): ReactNode {
    const { resource } = schedule;
    return (
      <AvailabilityCard
        schedule={schedule}
        slot={slot}
        scale={scale}
        onPress={() => setDraft({ resource, slot })}
        onPickSlot={(pickedSlot) => {
          search.setSlot(pickedSlot);
          if (isFree(schedule, pickedSlot)) setDraft({ resource, slot: pickedSlot });
        }}
      />
    );
  }

  function renderSpaceTile(schedule: ResourceSchedule): ReactNode {
    const { resource } = schedule;
    const isOwn =
      ownParking?.resourceId === resource.id && hasOverlap(parseIsoRange(ownParking), slot);
    return (
      <SpaceTile
        schedule={schedule}
        slot={slot}
        isOwn={isOwn}
        showsFloor={search.filterOptions.floors.length > 1}
        onPress={() =>
          isOwn
            ? navigateTo('Booking', { bookingId: ownParking.id })
            : setDraft({ resource, slot, feature: filters.feature })
        }
      />
    );
  }

  function renderPlan(): ReactNode {
    return (
      <BookingPlan
        floors={floors}
        hasUnplacedMatches={unplacedMatches.length > 0}
        onBook={(resource) => setDraft({ resource, slot, feature: filters.feature })}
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
            <BoardButton type={type} date={search.date} />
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
                plan={showsPlan && renderPlan()}
                onShowPlan={hasPlan ? () => navigation.setParams({ view: 'plan' }) : undefined}
              />
            )}
          </>
        }
        query={search.query}
        items={linkedSchedule ? [linkedSchedule] : listedMatches}
        getKey={({ resource }) => resource.id}
        cardColumnCount={Math.max(1, Math.floor(contentWidth / minItemWidth))}
        renderCard={type === 'parking' ? renderSpaceTile : renderAvailabilityCard}
        emptyState={
          // `SearchSummary` covers a search that only its filters have emptied.
          <>
            {search.schedules.length === 0 && (
              <NoResources type={type} onAdd={() => setIsAddingResource(true)} />
            )}
          </>
        }
      />
      {draft && <ConfirmBookingSheet initialDraft={draft} onClose={() => setDraft(undefined)} />}
      {isAddingResource && (
        <ResourceFormSheet type={type} onClose={() => setIsAddingResource(false)} />
      )}
    </>
  );
}
