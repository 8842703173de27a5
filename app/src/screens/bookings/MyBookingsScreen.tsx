import type { Booking } from '@lintel/core/contract/bookings';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/bookings/BookingCard';
import { CancelBookingSheet } from '../../components/bookings/CancelBookingSheet';
import { ChangeBookingSheet } from '../../components/bookings/ChangeBookingSheet';
import { TimeZoneNote } from '../../components/buildings/TimeZoneNote';
import { CalendarFeedSheet } from '../../components/calendars/CalendarFeedSheet';
import { MyHolds } from '../../components/closures/HoldCards';
import { ListScreen } from '../../components/layout/ListScreen';
import { WaitlistSection } from '../../components/parking/WaitlistSection';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { SectionHeader } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column } from '../../components/ui/Stack';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Toolbar } from '../../components/ui/Toolbar';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { useMyBookings, useMyPastBookings } from '../../services/bookings';
import { navigateTo, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { formatRelativeDate } from '../../utils/format-time';

const PERIODS = ['upcoming', 'past'] as const;

export function MyBookingsScreen({ route, navigation }: ScreenProps<'MyBookings'>): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId, timezone } = useBuilding();
  const period = route.params?.period === 'past' ? 'past' : 'upcoming';
  const upcomingQuery = useMyBookings(buildingId);
  const upcoming = useUpcomingBookings(upcomingQuery.data);
  const pastQuery = useMyPastBookings(buildingId, period === 'past');
  const [isFeedOpen, setIsFeedOpen] = useState(false);
  const [bookingToChange, setBookingToChange] = useState<Booking>();
  const [bookingToCancel, setBookingToCancel] = useState<Booking>();

  const pastEntries = (pastQuery.data ?? []).map((booking) => ({
    booking,
    date: getLocalDate(new Date(booking.start), timezone),
  }));
  const entries = period === 'past' ? pastEntries : upcoming.entries;
  const isCountKnown = upcomingQuery.data !== undefined && !upcomingQuery.hasNextPage;

  return (
    <>
      <ListScreen
        title={t('bookings.mine.title')}
        subtitle={
          isCountKnown
            ? t('bookings.mine.upcomingCount', { count: upcoming.entries.length })
            : undefined
        }
        parent="Book"
        actions={
          <IconButton
            icon="calendar-outline"
            label={t('calendars.title')}
            onPress={() => setIsFeedOpen(true)}
          />
        }

        controls={
          <>
            <Toolbar>
              <SegmentedControl
                label={t('bookings.mine.period')}
                options={PERIODS.map((value) => ({
                  value,
                  label: t(`bookings.mine.${value}.label`),
                }))}
                value={period}
                onChange={(value) => navigation.setParams({ period: value })}
              />
            </Toolbar>
            <TimeZoneNote instants={entries.map(({ booking }) => new Date(booking.start))} />
            {period === 'upcoming' && <MyHolds />}
            {period === 'upcoming' && <WaitlistSection />}
          </>
        }
        query={period === 'past' ? pastQuery : upcomingQuery}
        items={entries}
        getKey={({ booking }) => booking.id}
        renderCard={({ booking, date }, index) => (
          <Column gap="sm">
            {date !== entries[index - 1]?.date && (
              <SectionHeader title={formatRelativeDate(date, upcoming.today, 'longDate')} />
            )}
            <BookingCard
              booking={booking}
              onChange={() => setBookingToChange(booking)}
              onCancel={() => setBookingToCancel(booking)}
            />
          </Column>
        )}
        emptyState={
          <EmptyState
            {...subjectIcons.bookings}
            title={t(`bookings.mine.${period}.empty.title`)}
            message={t(`bookings.mine.${period}.empty.message`)}
            action={{ label: t('bookings.mine.emptyAction'), onPress: () => navigateTo('Book') }}
          />
        }
      />
      {isFeedOpen && <CalendarFeedSheet onClose={() => setIsFeedOpen(false)} />}
      {bookingToChange && (
        <ChangeBookingSheet
          booking={bookingToChange}
          onClose={() => setBookingToChange(undefined)}
        />
      )}
      {bookingToCancel && (
        <CancelBookingSheet
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(undefined)}
        />
      )}
    </>
  );
}
