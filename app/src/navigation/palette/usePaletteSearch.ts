import { useMemo } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembers } from '../../services/members';
import { useResources } from '../../services/resources';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { rankMatches } from '../../utils/rank-matches';
import { useRouteAccess } from '../useRouteAccess';
import {
  createPersonOption,
  createResourceOption,
  listScreenOptions,
  type PaletteOption,
} from './palette-options';

const MAX_OPTIONS_PER_GROUP = 6;

export interface PaletteGroup {
  name: 'screens' | 'resources' | 'people';
  options: PaletteOption[];
}

interface PaletteSearch {
  /** Only those that have options. */
  groups: PaletteGroup[];
  status: 'complete' | 'searching' | 'incomplete';
}

/** Without `searchText`, lists the screens. People are searched on the server, the rest locally. */
export function usePaletteSearch(searchText: string): PaletteSearch {
  const { id: buildingId } = useBuilding();
  const { id: ownUserId } = useUser();
  const screenOptions = listScreenOptions(useRouteAccess().levels);
  const search = useDebouncedValue(searchText);
  const memberQuery = useMembers({ buildingId, status: 'active', search });
  const resourceQuery = useResources(buildingId);
  const resourceOptions = useMemo(
    () => (resourceQuery.data ?? []).filter(({ active }) => active).map(createResourceOption),
    [resourceQuery.data],
  );
  if (!searchText) {
    return { groups: [{ name: 'screens', options: screenOptions }], status: 'complete' };
  }

  const personOptions = (memberQuery.data ?? [])
    .filter(({ userId }) => userId !== ownUserId)
    .map((member) => createPersonOption(buildingId, member));
  const candidateGroups: PaletteGroup[] = [
    { name: 'screens', options: screenOptions },
    { name: 'resources', options: resourceOptions },
    { name: 'people', options: personOptions },
  ];
  // This also drops the people who matched only an earlier search, so Enter cannot open them.
  const groups = candidateGroups
    .map(({ name, options }) => ({
      name,
      options: rankMatches(options, searchText).slice(0, MAX_OPTIONS_PER_GROUP),
    }))
    .filter(({ options }) => options.length > 0);

  const queries = [memberQuery, resourceQuery];
  if (queries.some((query) => query.isError || query.isPaused)) {
    return { groups, status: 'incomplete' };
  }
  const isSearching = search !== searchText || queries.some((query) => query.isFetching);
  return { groups, status: isSearching ? 'searching' : 'complete' };
}
