import { getDayRange, getLocalDate } from '@lintel/core/rules/building-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberBookingSheet } from '../../components/board/MemberBookingSheet';
import { TimeZoneNote } from '../../components/buildings/TimeZoneNote';
import { ListScreen, type ListColumn } from '../../components/layout/ListScreen';
import { ResourceIcon } from '../../components/resources/ResourceIcon';
import { Card } from '../../components/ui/Card';
import { EmptyState, NoSearchResults } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { useBoard } from '../../services/board';
import { useBuilding } from '../../stores/building';
import {
  listMemberBookings,
  matchesParkingSearch,
  type MemberBooking,
} from '../../utils/board-rows';
import { formatRangeOnDay } from '../../utils/board-text';
import { formatDate } from '../../utils/format-time';
import { formatFloor } from '../../utils/resource-text';
import { compareNames, joinDetails } from '../../utils/text';

export function ParkingListScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const today = getLocalDate(now, building.timezone);
  const query = useBoard(building, 'parking', today);
  const [search, setSearch] = useState('');
  const [openBooking, setOpenBooking] = useState<MemberBooking>();
  const bookings = query.data
    ?.flatMap(listMemberBookings)
    .sort((a, b) => compareNames(a.resource.name, b.resource.name));

  function formatHours(booking: MemberBooking): string {
    return formatRangeOnDay(booking, getDayRange(today, building.timezone), building.timezone);
  }

  const columns: ListColumn<MemberBooking>[] = [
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
      renderCell: ({ plate }) =>
        plate ? (
          <Text variant="strong">{plate}</Text>
        ) : (
          <Text color="secondary">{t('board.parkingList.noPlate')}</Text>
        ),
    },
    {
      title: t('board.parkingList.columns.driver'),
      weight: 3,
      renderCell: ({ ownerName }) => <Text numberOfLines={2}>{ownerName}</Text>,
    },
    {
      title: t('board.parkingList.columns.time'),
      weight: 2,
      renderCell: (booking) => <Text>{formatHours(booking)}</Text>,
    },
    {
      title: '',
      weight: 1,
      alignsEnd: true,
      renderCell: (booking) => (
        <IconButton
          icon="chevron-forward"
          isPlain
          label={t('board.parkingList.open', { name: booking.ownerName })}
          onPress={() => setOpenBooking(booking)}
        />
      ),
    },
  ];

  return (
    <>
      <ListScreen
        title={t('board.parkingList.title')}
        subtitle={joinDetails(
          formatDate(today, 'shortDate'),
          bookings && t('board.parkingList.count', { count: bookings.length }),
        )}
        parent="Admin"
        controls={
          <>
            <SearchField
              label={t('board.parkingList.search')}
              value={search}
              onChange={setSearch}
            />
            <TimeZoneNote instants={[now]} />
          </>
        }
        query={query}
        items={bookings?.filter((booking) => matchesParkingSearch(booking, search))}
        getKey={({ id }) => id}
        renderCard={(booking) => (
          <Card onPress={() => setOpenBooking(booking)}>
            <ItemSummary
              leading={<ResourceIcon type="parking" />}
              title={joinDetails(
                booking.resource.name,
                booking.plate ?? t('board.parkingList.noPlate'),
              )}
              detail={joinDetails(formatHours(booking), booking.ownerName)}
            />
          </Card>
        )}
        tableColumns={columns}
        emptyState={
          bookings?.length ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon="car-outline"
              tone="info"
              title={t('board.parkingList.empty.title')}
              message={t('board.parkingList.empty.message')}
            />
          )
        }
      />
      {openBooking && (
        <MemberBookingSheet booking={openBooking} onClose={() => setOpenBooking(undefined)} />
      )}
    </>
  );
}
