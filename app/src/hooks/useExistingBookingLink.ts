import { hasErrorCode } from '@lintel/core/contract/errors';
import { useTranslation } from 'react-i18next';
import type { LinkAction } from '../components/ui/TextLink';
import { navigateTo } from '../services/navigation';

/** For a `parking_limit` error: closes the sheet and opens the booking that the user already has. */
export function useExistingBookingLink(
  error: unknown,
  onClose: () => void,
): LinkAction | undefined {
  const { t } = useTranslation();
  const bookingId = hasErrorCode(error, 'parking_limit') && error.details.bookingId;
  if (!bookingId) return undefined;
  return {
    label: t('bookings.conflict.showBooking'),
    onPress: () => {
      onClose();
      navigateTo('Booking', { bookingId });
    },
  };
}
