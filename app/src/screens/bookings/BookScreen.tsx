import type { Resource } from '@lintel/core/contract/resources';
import { hasOverlap, type TimeRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvailabilityCard } from '../../components/bookings/AvailabilityCard';
import { CapacityField } from '../../components/bookings/CapacityField';
import { ConfirmBookingSheet } from '../../components/bookings/ConfirmBookingSheet';
import { DateStrip } from '../../components/bookings/DateStrip';
import { SlotFields } from '../../components/bookings/SlotFields';
import { TimeZoneNote } from '../../components/buildings/TimeZoneNote';
import { ListScreen } from '../../components/layout/ListScreen';
import { ResourceFormSheet } from '../../components/resources/ResourceFormSheet';
import { RESOURCE_ICONS } from '../../components/resources/ResourceIcon';
import {
  parseTypeParameter,
  ResourceTypeSwitch,
} from '../../components/resources/ResourceTypeSwitch';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionHeader } from '../../components/ui/Section';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { Column, Row } from '../../components/ui/Stack';
import { useBookingSlot } from '../../hooks/useBookingSlot';
import { useDaySchedules, type ResourceSchedule } from '../../services/bookings';
import { navigateTo, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { subjectTones } from '../../theme/colors';
import { useLayout } from '../../theme/useLayout';
import { createDayScale } from '../../utils/day-scale';

const MIN_CARD_WIDTH = 350;

function isFree({ busyRanges }: ResourceSchedule, slot: TimeRange): boolean {
  return !busyRanges.some((range) => hasOverlap(range, slot));
}

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { isCompact, contentWidth } = useLayout();
  const type = parseTypeParameter(route.params?.type);
  const { date, slot, setDate, setSlot } = useBookingSlot(type);
  const [minCapacities, setMinCapacities] = useState({ room: 1, office: 1, parking: 1 });
  const [selection, setSelection] = useState<{ resource: Resource; slot: TimeRange } | null>(null);
  const [isAddingResource, setIsAddingResource] = useState(false);

  const query = useDaySchedules(building, type, date);
  const schedules = query.data ?? [];
  const matches = schedules.filter(({ resource }) => resource.capacity >= minCapacities[type]);
  const freeMatches = matches.filter((schedule) => isFree(schedule, slot));
  const takenMatches = matches.filter((schedule) => !isFree(schedule, slot));
  const scale = createDayScale(slot, building.timezone);

  function setMinCapacity(minCapacity: number): void {
    setMinCapacities({ ...minCapacities, [type]: minCapacity });
  }

  const dateStrip = <DateStrip value={date} onChange={setDate} />;
  const controls = (
    <>
      <SplitColumns>
        <ResourceTypeSwitch
          value={type}
          onChange={(nextType) => navigation.setParams({ type: nextType })}
        />
        {isCompact && dateStrip}
        <Row gap="sm" align="stretch">
          <SlotFields slot={slot} onChange={setSlot} keepsEnd={type !== 'room'} />
          {type !== 'parking' && (
            <Column fills>
              <CapacityField value={minCapacities[type]} onChange={setMinCapacity} />
            </Column>
          )}
        </Row>
      </SplitColumns>
      {!isCompact && dateStrip}
      <TimeZoneNote instants={[slot.start]} />
      {matches.length > 0 && (
        <SectionHeader
          title={t(`bookings.book.freeCount.${type}`, {
            freeCount: freeMatches.length,
            count: matches.length,
          })}
        />
      )}
    </>
  );

  const emptyState =
    schedules.length === 0 ? (
      <EmptyState
        icon={RESOURCE_ICONS[type]}
        tone={subjectTones[type]}
        title={t(`resources.none.${type}`)}
        message={t(`resources.noneMessage.${building.role}`)}
      >
        {building.role === 'manager' && (
          <Button icon="add" label={t('common.add')} onPress={() => setIsAddingResource(true)} />
        )}
      </EmptyState>
    ) : (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('bookings.book.noMatch.title')}
        message={t('bookings.book.noMatch.message', { capacity: minCapacities[type] })}
      >
        <Button
          variant="soft"
          label={t('bookings.book.noMatch.action')}
          onPress={() => setMinCapacity(1)}
        />
      </EmptyState>
    );

  return (
    <>
      <ListScreen
        title={t('bookings.book.title')}
        offlineMessage={t('bookings.book.offline')}
        actions={
          <Button
            variant="outline"
            isSmall
            icon="list-outline"
            label={t('bookings.mine.title')}
            onPress={() => navigateTo('MyBookings')}
          />
        }
        controls={controls}
        query={query}
        items={[...freeMatches, ...takenMatches]}
        getKey={({ resource }) => resource.id}
        cardColumnCount={Math.max(1, Math.floor(contentWidth / MIN_CARD_WIDTH))}
        renderCard={(schedule) => (
          <AvailabilityCard
            schedule={schedule}
            slot={slot}
            scale={scale}
            onPress={() => setSelection({ resource: schedule.resource, slot })}
          />
        )}
        emptyState={emptyState}
      />
      {selection && (
        <ConfirmBookingSheet
          // The resource leaves the list if it is deactivated while the sheet is open.
          schedule={
            schedules.find(({ resource }) => resource.id === selection.resource.id) ?? {
              resource: selection.resource,
              busyRanges: [],
            }
          }
          slot={selection.slot}
          onClose={() => setSelection(null)}
        />
      )}
      {isAddingResource && (
        <ResourceFormSheet type={type} onClose={() => setIsAddingResource(false)} />
      )}
    </>
  );
}
