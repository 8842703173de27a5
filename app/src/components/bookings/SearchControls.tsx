import type { ResourceType } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import type { BookingSlot } from '../../hooks/useBookingSlot';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { useLayout } from '../../theme/useLayout';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { FeatureChips } from '../parking/FeatureChips';
import { PlateField } from '../parking/PlateField';
import { ResourceTypeSwitch } from '../resources/ResourceTypeSwitch';
import { FieldCell, FieldRow } from '../ui/FieldRow';
import { SplitColumns } from '../ui/SplitColumns';
import { CapacityField } from './CapacityField';
import { FilterButton } from './FilterButton';
import { SearchDateStrip } from './SearchDateStrip';
import { SlotFields } from './SlotFields';

interface SearchControlsProps {
  bookingSlot: BookingSlot;
  /** Can still be that of the previous `bookingSlot`. */
  search: ResourceSearch;
  onChangeType(type: ResourceType): void;
}

export function SearchControls({
  bookingSlot,
  search,
  onChangeType,
}: SearchControlsProps): ReactNode {
  const { isCompact } = useLayout();
  const { type, date, slot, setDate, setSlot } = bookingSlot;
  const { filters, setFilters } = search;
  const isParking = search.type === 'parking';
  const dateStrip = <SearchDateStrip value={date} onChange={setDate} search={search} />;

  return (
    <>
      <SplitColumns>
        <ResourceTypeSwitch value={type} onChange={onChangeType} />
        {isCompact && dateStrip}
        <FieldRow>
          <SlotFields slot={slot} onChange={setSlot} keepsEnd={type !== 'room'} />
          {isParking ? (
            <PlateField />
          ) : (
            <>
              <FieldCell>
                <CapacityField
                  value={filters.minCapacity}
                  onChange={(minCapacity) => setFilters({ minCapacity })}
                />
              </FieldCell>
              <FilterButton search={search} />
            </>
          )}
        </FieldRow>
      </SplitColumns>
      {!isCompact && dateStrip}
      <TimeZoneNote instants={[slot.start]} />
      {isParking && <FeatureChips search={search} />}
    </>
  );
}
