import type { Booking } from '@lintel/core/contract/bookings';
import { formatIsoRange, isSameRange, parseIsoRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExistingBookingLink } from '../../hooks/useExistingBookingLink';
import { useSubmission } from '../../hooks/useSubmission';
import { changeBooking } from '../../services/bookings';
import { showToast } from '../../stores/toast';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TargetFields, type BookingTarget } from './TargetFields';
import { TitleField } from './TitleField';

interface ChangeBookingSheetProps {
  booking: Booking;
  onClose(): void;
}

export function ChangeBookingSheet({ booking, onClose }: ChangeBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const [target, setTarget] = useState({
    resource: booking.resource,
    slot: parseIsoRange(booking),
  });
  const [title, setTitle] = useState(booking.title ?? '');
  const { resource, slot } = target;
  const isMoved = resource.id !== booking.resource.id || !isSameRange(slot, parseIsoRange(booking));

  const { submit, isSubmitting, error, errorText, clearError } = useSubmission(async () => {
    await changeBooking(booking, { resourceId: resource.id, ...formatIsoRange(slot), title });
    showToast(t('bookings.change.done'));
    onClose();
  });

  const existingBookingLink = useExistingBookingLink(error, onClose);

  function changeTarget(nextTarget: BookingTarget): void {
    clearError();
    setTarget(nextTarget);
  }

  return (
    <Sheet
      leading={<ResourceIcon type={resource.type} />}
      title={t('bookings.change.title')}
      subtitle={t('bookings.change.subtitle')}
      hasUnsavedChanges={isMoved || title.trim() !== (booking.title ?? '')}
      onClose={onClose}
    >
      <TargetFields target={target} movedBooking={booking} onChange={changeTarget}>
        <TitleField value={title} onChange={setTitle} onSubmit={submit} />
      </TargetFields>
      <Banner tone="danger" text={errorText} action={existingBookingLink} />
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
