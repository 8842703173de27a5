import type { Booking } from '@lintel/core/contract/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/bookings/BookingCard';
import { CancelBookingSheet } from '../../components/bookings/CancelBookingSheet';
import { TimeZoneNote } from '../../components/buildings/TimeZoneNote';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionHeader } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { navigateTo } from '../../services/navigation';
import { formatRelativeDate } from '../../utils/format-time';

export function MyBookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, today, entries } = useUpcomingBookings();
  const [bookingToCancel, setBookingToCancel] = useState<Booking | null>(null);
  const isCountKnown = query.data !== undefined && !query.hasNextPage;

  return (
    <>
      <ListScreen
        title={t('bookings.mine.title')}
        subtitle={
          isCountKnown ? t('bookings.mine.upcomingCount', { count: entries.length }) : undefined
        }
        parent="Book"
        isNarrow
        controls={<TimeZoneNote instants={entries.map(({ booking }) => new Date(booking.start))} />}
        query={query}
        items={entries}
        getKey={({ booking }) => booking.id}
        renderCard={({ booking, date }, index) => (
          <Column gap="sm">
            {date !== entries[index - 1]?.date && (
              <SectionHeader title={formatRelativeDate(date, today, 'longDate')} />
            )}
            <BookingCard booking={booking} onCancel={() => setBookingToCancel(booking)} />
          </Column>
        )}
        emptyState={
          <EmptyState
            icon="calendar-clear-outline"
            title={t('bookings.mine.emptyTitle')}
            message={t('bookings.mine.emptyMessage')}
          >
            <Button label={t('bookings.mine.emptyAction')} onPress={() => navigateTo('Book')} />
          </EmptyState>
        }
      />
      {bookingToCancel && (
        <CancelBookingSheet booking={bookingToCancel} onClose={() => setBookingToCancel(null)} />
      )}
    </>
  );
}
