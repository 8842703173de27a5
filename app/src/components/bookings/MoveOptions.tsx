import type { Booking } from '@lintel/core/contract/bookings';
import { listSimilarResources } from '@lintel/core/rules/alternatives';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWarning } from '../../hooks/useBookingWarning';
import { useMoveBooking } from '../../hooks/useMoveBooking';
import { useNow } from '../../hooks/useNow';
import { useSchedules } from '../../services/availability';
import { useBuilding } from '../../stores/building';
import { isEditable } from '../../utils/booking-state';
import { Banner } from '../ui/Banner';
import { Alternatives } from './Alternatives';

function SimilarResources({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const slot = parseIsoRange(booking);
  const { data: schedules = [] } = useSchedules(
    building,
    booking.resource.type,
    getLocalDate(slot.start, building.timezone),
  );
  const move = useMoveBooking();

  return (
    <Alternatives
      slot={slot}
      similarResources={listSimilarResources(schedules, booking.resource, slot)}
      nearestSlots={[]}
      actionLabel={t('bookings.move.here')}
      onPick={({ resource }) => move.run({ booking, resource })}
    />
  );
}

/** For a booking whose resource is deactivated or closed: says so, and moves it in one step. */
export function MoveOptions({ booking }: { booking: Booking }): ReactNode {
  const warning = useBookingWarning(booking);
  const canMove = isEditable(booking, useNow());
  if (!warning) return null;
  return (
    <>
      <Banner text={warning} />
      {canMove && <SimilarResources booking={booking} />}
    </>
  );
}
