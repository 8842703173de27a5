import type { Booking } from '@lintel/core/contract/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import {
  createExtensionDraft,
  createRebookingDraft,
  createRenewalDraft,
  type BookingDraft,
} from '../../utils/booking-draft';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { ConfirmBookingSheet } from './ConfirmBookingSheet';

/** Each opens the confirm sheet with a draft that is derived from the booking. */
const DRAFT_ACTIONS = [
  { name: 'renew', icon: 'repeat-outline', createDraft: createRenewalDraft },
  { name: 'extend', icon: 'add-circle-outline', createDraft: createExtensionDraft },
  { name: 'bookAgain', icon: 'copy-outline', createDraft: createRebookingDraft },
] as const;

/** The bookings that can follow from `booking`. */
export function FollowUpBookings({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const [draft, setDraft] = useState<BookingDraft>();
  const draftActions = DRAFT_ACTIONS.map((action) => ({
    ...action,
    draft: action.createDraft(booking, now, timezone),
  })).filter((action) => action.draft);

  return (
    <>
      {draftActions.length > 0 && (
        <RowGroup>
          {draftActions.map((action) => (
            <GroupRow
              key={action.name}
              leading={<IconTile icon={action.icon} />}
              title={t(`bookings.detail.${action.name}.title`)}
              detail={t(`bookings.detail.${action.name}.detail`)}
              onPress={() => setDraft(action.draft)}
            />
          ))}
        </RowGroup>
      )}
      {draft && <ConfirmBookingSheet initialDraft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}
