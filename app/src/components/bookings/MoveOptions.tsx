import type { Booking } from '@lintel/core/contract/bookings';
import { listSimilarResources, type Proposal } from '@lintel/core/rules/alternatives';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSchedules } from '../../services/availability';
import { changeBooking } from '../../services/bookings';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { Banner } from '../ui/Banner';
import { Alternatives } from './Alternatives';

/** Moves a booking off its deactivated resource in one step, keeping its time. */
export function MoveOptions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { type } = booking.resource;
  const slot = parseIsoRange(booking);
  const { data: schedules = [] } = useSchedules(
    building,
    type,
    getLocalDate(slot.start, building.timezone),
  );
  const move = useAction(async ({ resource }: Proposal) => {
    await changeBooking(booking, { resourceId: resource.id });
    showToast(t('bookings.move.done', { name: resource.name }));
  });

  return (
    <>
      <Banner text={t(`bookings.mine.deactivated.${type}`)} />
      <Alternatives
        slot={slot}
        similarResources={listSimilarResources(schedules, booking.resource, slot)}
        nearestSlots={[]}
        actionLabel={t('bookings.move.here')}
        onPick={move.run}
      />
    </>
  );
}
