import {
  listNearestSlots,
  listSimilarResources,
  type Proposal,
} from '@lintel/core/rules/alternatives';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { useBuilding } from '../../stores/building';
import { Alternatives } from './Alternatives';

interface SearchAlternativesProps {
  search: Pick<ResourceSearch, 'slot' | 'filters' | 'schedules' | 'matches'>;
  onPick(proposal: Proposal): void;
}

/** For a search with no free match: what is free despite the filters, and when a match is free. */
export function SearchAlternatives({
  search: { slot, filters, schedules, matches },
  onPick,
}: SearchAlternativesProps): ReactNode {
  const { timezone } = useBuilding();
  const now = useNow();
  return (
    <Alternatives
      slot={slot}
      similarResources={listSimilarResources(
        schedules,
        { ...filters, capacity: filters.minCapacity },
        slot,
      )}
      nearestSlots={listNearestSlots(matches, slot, now, timezone)}
      onPick={onPick}
    />
  );
}
