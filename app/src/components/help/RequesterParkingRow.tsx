import type { HelpRequest } from '@lintel/core/contract/help';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useBoard } from '../../services/board';
import { useBuilding } from '../../stores/building';
import { listMemberBookings, type MemberBooking } from '../../utils/board-rows';
import { formatLocation } from '../../utils/resource-text';
import { MemberBookingSheet } from '../board/MemberBookingSheet';
import { ResourceIcon } from '../resources/ResourceIcon';
import { GroupRow, RowGroup } from '../ui/RowGroup';

/** For a manager: today's booking of the requester, if the request is about its parking space. */
export function RequesterParkingRow({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const [openBooking, setOpenBooking] = useState<MemberBooking>();
  const { data: spaces } = useBoard(building, 'parking', getLocalDate(now, building.timezone));
  const booking = spaces
    ?.flatMap(listMemberBookings)
    .filter(({ userId, end }) => userId === request.userId && now < end)
    .find(({ resource }) => formatLocation(resource) === request.location);

  return (
    <>
      {booking && (
        <RowGroup>
          <GroupRow
            leading={<ResourceIcon type="parking" />}
            title={t('help.detail.parking.title', { name: booking.resource.name })}
            detail={t('help.detail.parking.detail')}
            onPress={() => setOpenBooking(booking)}
          />
        </RowGroup>
      )}
      {openBooking && (
        <MemberBookingSheet booking={openBooking} onClose={() => setOpenBooking(undefined)} />
      )}
    </>
  );
}
