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
import { getBookingState } from '../../utils/booking-state';
import { AddToCalendarButton } from '../calendars/AddToCalendarButton';
import { BookingHelpLinks } from '../help/BookingHelpLinks';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Column } from '../ui/Stack';
import { CancelBookingSheet } from './CancelBookingSheet';
import { ChangeBookingSheet } from './ChangeBookingSheet';
import { ConfirmBookingSheet } from './ConfirmBookingSheet';

/** Each opens the confirm sheet with a draft that is derived from the booking. */
const DRAFT_ACTIONS = [
  { name: 'renew', icon: 'repeat-outline', createDraft: createRenewalDraft },
  { name: 'extend', icon: 'add-circle-outline', createDraft: createExtensionDraft },
  { name: 'bookAgain', icon: 'copy-outline', createDraft: createRebookingDraft },
] as const;

export function BookingActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const [draft, setDraft] = useState<BookingDraft>();
  const [openSheet, setOpenSheet] = useState<'change' | 'cancel'>();
  const state = getBookingState(booking, now);
  const draftActions = DRAFT_ACTIONS.map((action) => ({
    ...action,
    draft: action.createDraft(booking, now, timezone),
  })).filter((action) => action.draft);

  return (
    <Column>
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
      <Column gap="sm">
        {state === 'upcoming' && (
          <Button label={t('bookings.change.title')} onPress={() => setOpenSheet('change')} />
        )}
        {(state === 'upcoming' || state === 'running') && <AddToCalendarButton booking={booking} />}
        {state === 'upcoming' && (
          <Button
            variant="dangerOutline"
            label={t('bookings.cancel.single.confirm')}
            onPress={() => setOpenSheet('cancel')}
          />
        )}
      </Column>
      <BookingHelpLinks booking={booking} />
      {draft && <ConfirmBookingSheet initialDraft={draft} onClose={() => setDraft(undefined)} />}
      {openSheet === 'change' && (
        <ChangeBookingSheet booking={booking} onClose={() => setOpenSheet(undefined)} />
      )}
      {openSheet === 'cancel' && (
        <CancelBookingSheet booking={booking} onClose={() => setOpenSheet(undefined)} />
      )}
    </Column>
  );
}
