import { hasStarted } from '@lintel/core/rules/booking-rules';
import { getDurationMinutes } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClosurePrefill } from '../../hooks/useClosureForm';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import type { MemberBooking } from '../../utils/board-rows';
import { formatDateAndTimeRange, formatDuration } from '../../utils/format-time';
import { formatResourceDetails } from '../../utils/resource-text';
import { ClosureFormSheet } from '../closures/ClosureFormSheet';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SheetActions } from '../ui/SheetActions';
import { Text } from '../ui/Text';
import { CancelMemberBookingSheet } from './CancelMemberBookingSheet';
import { GiveSpaceButton } from './GiveSpaceButton';
import { MoveMemberBookingSheet } from './MoveMemberBookingSheet';

/** What a manager sees of someone's booking, and can do with it. */
export function MemberBookingSheet(props: { booking: MemberBooking; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const [action, setAction] = useState<'move' | 'cancel'>();
  const [holdPrefill, setHoldPrefill] = useState<ClosurePrefill>();
  const { booking, onClose } = props;
  const { resource, userId, ownerName, title, plate, end } = booking;
  const isRunningParking = resource.type === 'parking' && hasStarted(booking, now) && now < end;

  if (action === 'move') return <MoveMemberBookingSheet {...props} />;
  if (action === 'cancel') return <CancelMemberBookingSheet {...props} />;
  if (holdPrefill) return <ClosureFormSheet prefill={holdPrefill} onClose={onClose} />;
  return (
    <Sheet
      leading={<Avatar name={ownerName} />}
      title={ownerName}
      subtitle={title ?? undefined}
      onClose={onClose}
    >
      <RowGroup>
        <GroupRow
          leading={<ResourceIcon type={resource.type} />}
          title={resource.name}
          detail={formatResourceDetails(resource)}
        />
        <GroupRow
          leading={<IconTile icon="time-outline" tone="neutral" />}
          title={formatDateAndTimeRange(booking, timezone)}
          detail={formatDuration(getDurationMinutes(booking))}
        />
        {plate !== null && (
          <GroupRow
            leading={<IconTile icon="card-outline" tone="neutral" />}
            title={plate}
            detail={t('board.parkingList.columns.plate')}
          />
        )}
      </RowGroup>
      {isRunningParking && userId !== null && (
        <GiveSpaceButton
          booking={booking}
          onPress={(proposal) =>
            setHoldPrefill({ ...proposal, heldFor: { id: userId, displayName: ownerName } })
          }
        />
      )}
      {hasStarted(booking, now) ? (
        <Text variant="detail" isCentered>
          {t('board.started')}
        </Text>
      ) : (
        <SheetActions>
          <Button label={t('board.move.label')} onPress={() => setAction('move')} />
          <Button
            variant="dangerOutline"
            label={t('bookings.cancel.single.confirm')}
            onPress={() => setAction('cancel')}
          />
        </SheetActions>
      )}
    </Sheet>
  );
}
