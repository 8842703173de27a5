import type { Resource } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';

interface ConflictActionsProps {
  code: 'overlap' | 'parking_limit';
  resource: Resource;
  onClose(): void;
}

/** What a user can do after the server has rejected a booking because of another one. */
export function ConflictActions({ code, resource, onClose }: ConflictActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {code === 'parking_limit' && (
        <Button
          label={t('bookings.conflict.showBooking')}
          onPress={() => {
            onClose();
            navigateTo('MyBookings');
          }}
        />
      )}
      <Button
        variant="outline"
        label={t(`bookings.conflict.back.${resource.type}`)}
        onPress={onClose}
      />
    </Column>
  );
}
