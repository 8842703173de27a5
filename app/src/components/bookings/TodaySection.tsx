import type { Home } from '@lintel/core/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { formatDate } from '../../utils/format-time';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { QueryContent, type QueryState } from '../layout/QueryContent';
import { ParkTomorrowCard } from '../parking/ParkTomorrowCard';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { createBookingSummary } from './booking-summary';

export function TodaySection({ query }: { query: QueryState<Home> }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { today, entries } = useUpcomingBookings(query.data?.bookings.items);
  const bookings = entries.filter(({ date }) => date === today).map(({ booking }) => booking);
  const [nextEntry] = entries;

  return (
    <Section
      title={t('time.today')}
      action={{ label: t('bookings.mine.title'), onPress: () => navigateTo('MyBookings') }}
    >
      <QueryContent query={query} skeletonRowCount={2}>
        {() => (
          <RowGroup>
            {bookings.map((booking) => (
              <GroupRow
                key={booking.id}
                {...createBookingSummary(booking, timezone)}
                onPress={() => navigateTo('Booking', { bookingId: booking.id })}
              />
            ))}
            {bookings.length === 0 && (
              <GroupRow
                leading={<IconTile icon="calendar-clear-outline" tone="neutral" />}
                title={t('bookings.today.empty')}
                detail={
                  nextEntry
                    ? t('bookings.today.next', {
                        name: nextEntry.booking.resource.name,
                        date: formatDate(nextEntry.date, 'shortDate'),
                      })
                    : t('bookings.mine.upcoming.empty.message')
                }
                onPress={() => navigateTo(nextEntry ? 'MyBookings' : 'Book')}
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
      {query.data && <ParkTomorrowCard home={query.data} />}
      <TimeZoneNote instants={bookings.map(({ start }) => new Date(start))} />
    </Section>
  );
}
