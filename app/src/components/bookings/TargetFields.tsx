import type { Booking } from '@lintel/core/contract/bookings';
import type { Resource } from '@lintel/core/contract/resources';
import { listNearestSlots, listSimilarResources } from '@lintel/core/rules/alternatives';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { excludeBooking, getBusyRanges, listFreeResources } from '@lintel/core/rules/schedules';
import { parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useSchedules } from '../../services/availability';
import { useBuilding } from '../../stores/building';
import { sizes } from '../../theme/metrics';
import { formatResourceDetails } from '../../utils/resource-text';
import { ClosedBanner } from '../closures/ClosedBanner';
import { Banner } from '../ui/Banner';
import { FieldCell, FieldRow } from '../ui/FieldRow';
import { SelectField } from '../ui/SelectField';
import { Column } from '../ui/Stack';
import { Alternatives } from './Alternatives';
import { SlotCard } from './SlotCard';

export interface BookingTarget {
  resource: Resource;
  slot: TimeRange;
}

interface TargetFieldsProps {
  target: BookingTarget;
  /** The booking that `target` replaces; its own time counts as free. */
  movedBooking?: Pick<Booking, 'resource' | 'start' | 'end'>;
  onChange(target: BookingTarget): void;
  /** A cell beside the resource's field. */
  children?: ReactNode;
}

/** Picks a time and one of the resources that are free then, with alternatives for a taken one. */
export function TargetFields({
  target,
  movedBooking,
  onChange,
  children,
}: TargetFieldsProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const { resource, slot } = target;
  const { type } = resource;

  const query = useSchedules(building, type, getLocalDate(slot.start, building.timezone));
  const allSchedules = query.data ?? [];
  const schedules = movedBooking
    ? excludeBooking(allSchedules, movedBooking.resource.id, parseIsoRange(movedBooking))
    : allSchedules;
  const selectedSchedules = schedules.filter((schedule) => schedule.resource.id === resource.id);
  const freeResources = listFreeResources(schedules, slot);
  const isAvailable = freeResources.some(({ id }) => id === resource.id);
  const selectableResources = isAvailable ? freeResources : [resource, ...freeResources];

  function selectResource(resourceId: string): void {
    onChange({ slot, resource: freeResources.find(({ id }) => id === resourceId) ?? resource });
  }

  return (
    <>
      <Column gap="sm">
        <SlotCard
          slot={slot}
          busyRanges={getBusyRanges(schedules, resource.id)}
          onChange={(nextSlot) => onChange({ resource, slot: nextSlot })}
        />
        <FieldRow>
          <FieldCell minWidth={sizes.wideField}>
            <SelectField
              showsChevron
              label={t(`resources.types.${type}`)}
              options={selectableResources.map((option) => ({
                value: option.id,
                label: option.name,
                detail: formatResourceDetails(option),
              }))}
              value={resource.id}
              onChange={selectResource}
            />
          </FieldCell>
          {children}
        </FieldRow>
      </Column>
      {query.data && !isAvailable && (
        <>
          <ClosedBanner
            schedules={selectedSchedules}
            slot={slot}
            fallback={<Banner text={t('bookings.change.unavailable', { name: resource.name })} />}
          />
          <Alternatives
            slot={slot}
            similarResources={listSimilarResources(schedules, resource, slot)}
            nearestSlots={listNearestSlots(selectedSchedules, slot, now, building.timezone)}
            sameResourceTitle={t(`bookings.alternatives.same.${type}`)}
            actionLabel={t('bookings.change.pick')}
            onPick={onChange}
          />
        </>
      )}
    </>
  );
}
