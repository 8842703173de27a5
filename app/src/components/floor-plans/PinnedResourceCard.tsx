import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PinnedResource } from '../../hooks/usePlanAvailability';
import { navigateTo } from '../../services/navigation';
import { formatResourceDetails } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { usePhoneAnnouncement } from '../ui/usePhoneAnnouncement';

interface PinnedResourceCardProps {
  pinnedResource: PinnedResource;
  onBook(): void;
}

export function PinnedResourceCard({ pinnedResource, onBook }: PinnedResourceCardProps): ReactNode {
  const { t } = useTranslation();
  const { resource, status, statusText, ownBookingId } = pinnedResource;
  usePhoneAnnouncement(joinDetails(resource.name, statusText));

  function renderAction(): ReactNode {
    if (ownBookingId) {
      return (
        <Button
          isSmall
          variant="soft"
          label={t('floorPlans.book.viewBooking')}
          onPress={() => navigateTo('Booking', { bookingId: ownBookingId })}
        />
      );
    }
    if (status !== 'free') return null;
    return (
      <Button
        isSmall
        label={t('bookings.book.action')}
        accessibilityLabel={t('bookings.book.namedAction', { name: resource.name })}
        onPress={onBook}
      />
    );
  }

  return (
    <Card isHighlighted>
      <ItemSummary
        leading={<ResourceIcon type={resource.type} isMuted={status === 'taken'} />}
        title={resource.name}
        detail={joinDetails(statusText, formatResourceDetails(resource))}
        trailing={renderAction()}
      />
    </Card>
  );
}
