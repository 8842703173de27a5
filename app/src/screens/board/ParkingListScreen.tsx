import { getDayRange, getLocalDate } from '@lintel/core/rules/building-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberBookingSheet } from '../../components/board/MemberBookingSheet';
import { TimeZoneNote } from '../../components/buildings/TimeZoneNote';
import { ClosureSheet } from '../../components/closures/ClosureSheet';
import { combineQueries } from '../../components/layout/combine-queries';
import { ListScreen, type ListColumn } from '../../components/layout/ListScreen';
import { ResourceIcon } from '../../components/resources/ResourceIcon';
import { Card } from '../../components/ui/Card';
import { EmptyState, NoSearchResults } from '../../components/ui/EmptyState';
import { Chevron } from '../../components/ui/Icon';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { SearchField } from '../../components/ui/SearchField';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Text } from '../../components/ui/Text';
import { Toolbar } from '../../components/ui/Toolbar';
import { useNow } from '../../hooks/useNow';
import { useBoard } from '../../services/board';
import { useClosures } from '../../services/closures';
import { useBuilding } from '../../stores/building';
import { formatRangeOnDay } from '../../utils/board-text';
import { formatDate } from '../../utils/format-time';
import {
  listParkingEntries,
  matchesParkingSearch,
  type ParkingEntry,
} from '../../utils/parking-list';
import { formatFloor } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';

export function ParkingListScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { timezone } = building;
  const now = useNow();
  const [search, setSearch] = useState('');
  const [openEntry, setOpenEntry] = useState<ParkingEntry>();

  const today = getLocalDate(now, timezone);
  const day = getDayRange(today, timezone);
  const boardQuery = useBoard(building, 'parking', today);
  const closureQuery = useClosures(building.id, day);
  const entries =
    boardQuery.data && closureQuery.data && listParkingEntries(boardQuery.data, closureQuery.data);

  const columns: ListColumn<ParkingEntry>[] = [
    {
      title: t('board.parkingList.columns.space'),
      weight: 2,
      renderCell: ({ resource }) => (
        <ItemSummary
          leading={<ResourceIcon type="parking" />}
          title={resource.name}
          detail={formatFloor(resource)}
        />
      ),
    },
    {
      title: t('board.parkingList.columns.plate'),
      weight: 2,
      renderCell: ({ plate, booking }) =>
        plate ? (
          <Text variant="strong">{plate}</Text>
        ) : (
          booking && <Text color="secondary">{t('board.parkingList.noPlate')}</Text>
        ),
    },
    {
      title: t('board.parkingList.columns.driver'),
      weight: 3,
      renderCell: ({ driver }) => <Text numberOfLines={2}>{driver}</Text>,
    },
    {
      title: t('board.parkingList.columns.time'),
      weight: 2,
      renderCell: (entry) => <Text>{formatRangeOnDay(entry, day, timezone)}</Text>,
    },
  ];

  return (
    <>
      <ListScreen
        title={t('board.parkingList.title')}
        subtitle={formatDate(today, 'longDate')}
        parent="Admin"
        controls={
          <>
            <Toolbar>
              <SearchField
                label={t('board.parkingList.search')}
                value={search}
                onChange={setSearch}
              />
            </Toolbar>
            <TimeZoneNote instants={[now]} />
          </>
        }
        query={combineQueries([boardQuery, closureQuery], entries)}
        items={entries?.filter((entry) => matchesParkingSearch(entry, search))}
        getKey={({ id }) => id}
        renderCard={(entry) => (
          <Card onPress={() => setOpenEntry(entry)}>
            <ItemSummary
              leading={<ResourceIcon type="parking" />}
              title={joinDetails(entry.resource.name, entry.plate)}
              detail={joinDetails(formatRangeOnDay(entry, day, timezone), entry.driver)}
              trailing={<Chevron />}
            />
          </Card>
        )}
        tableColumns={columns}
        getRowAction={(entry) => ({
          label: t('board.parkingList.open', { space: entry.resource.name, name: entry.driver }),
          onPress: () => setOpenEntry(entry),
        })}
        emptyState={
          entries?.length ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              {...subjectIcons.parking}
              title={t('board.parkingList.empty.title')}
              message={t('board.parkingList.empty.message')}
            />
          )
        }
      />
      {openEntry?.booking && (
        <MemberBookingSheet booking={openEntry.booking} onClose={() => setOpenEntry(undefined)} />
      )}
      {openEntry?.hold && (
        <ClosureSheet closure={openEntry.hold} onClose={() => setOpenEntry(undefined)} />
      )}
    </>
  );
}
