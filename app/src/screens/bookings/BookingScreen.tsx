import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingActions } from '../../components/bookings/BookingActions';
import { BookingFacts } from '../../components/bookings/BookingFacts';
import { FollowUpBookings } from '../../components/bookings/FollowUpBookings';
import { MoveOptions } from '../../components/bookings/MoveOptions';
import { MyHolds } from '../../components/closures/HoldCards';
import { BookingHelpLinks } from '../../components/help/BookingHelpLinks';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { useBooking, useMyBookings, useMyPastBookings } from '../../services/bookings';
import { replaceScreen, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { isMissingRecordError } from '../../utils/errors';

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { bookingId } = route.params;
  const query = useBooking(building.id, bookingId);
  const { data: upcomingBookings = [] } = useMyBookings(building.id);
  const { data: cachedPastBookings = [] } = useMyPastBookings(building.id, false);
  // A list's copy shows at once, and offline too.
  const listedBooking = [...upcomingBookings, ...cachedPastBookings].find(
    ({ id }) => id === bookingId,
  );
  const data = query.data ?? (listedBooking && { ...listedBooking, cancellation: null });
  const isMissing = isMissingRecordError(query.error);

  return (
    <Screen
      title={data?.title ?? t(`bookings.detail.title.${data?.resource.type ?? 'unknown'}`)}
      subtitle={building.name}
      parent="MyBookings"
    >
      {isMissing ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('bookings.detail.missing.title')}
          message={t('bookings.detail.missing.message')}
          action={{ label: t('bookings.mine.title'), onPress: () => replaceScreen('MyBookings') }}
        />
      ) : (
        <QueryContent query={{ ...query, data }}>
          {(booking) => (
            <SplitColumns>
              <>
                <MyHolds filter={{ type: booking.resource.type, range: parseIsoRange(booking) }} />
                <MoveOptions booking={booking} />
                <BookingFacts booking={booking} />
                <BookingActions booking={booking} />
              </>
              <>
                <FollowUpBookings booking={booking} />
                <BookingHelpLinks booking={booking} />
              </>
            </SplitColumns>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
