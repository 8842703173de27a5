import type { ResourceType } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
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
  search: ResourceSearch;
  /** The search whose results are on screen. */
  deferredSearch: ResourceSearch;
  onChangeType(type: ResourceType): void;
}

export function SearchControls({
  search,
  deferredSearch,
  onChangeType,
}: SearchControlsProps): ReactNode {
  const { isCompact } = useLayout();
  const { type, slot, filters, setFilters } = search;
  const isParking = type === 'parking';
  const dateStrip = (
    <SearchDateStrip value={search.date} onChange={search.setDate} search={deferredSearch} />
  );

  return (
    <>
      <SplitColumns>
        <ResourceTypeSwitch value={type} onChange={onChangeType} />
        {isCompact && dateStrip}
        <FieldRow>
          <SlotFields slot={slot} onChange={search.setSlot} keepsEnd={type !== 'room'} />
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
