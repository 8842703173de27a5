import type { Booking } from '@lintel/core/contract/bookings';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBookingWarning } from '../../hooks/useBookingWarning';
import { useNow } from '../../hooks/useNow';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { sizes, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { isEditable } from '../../utils/booking-state';
import { formatDateAndTimeRange } from '../../utils/format-time';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeaderButton } from '../ui/CardHeaderButton';
import { Column, Row } from '../ui/Stack';
import { createBookingSummary } from './booking-summary';
import { BookingStatusPill } from './BookingStatusPill';

interface BookingCardProps {
  booking: Booking;
  onChange(): void;
  onCancel(): void;
}

export function BookingCard({ booking, onChange, onCancel }: BookingCardProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { isCompact } = useLayout();
  const canEdit = isEditable(booking, useNow());
  const warning = useBookingWarning(booking);
  const { resource } = booking;
  const description = `${resource.name}, ${formatDateAndTimeRange(parseIsoRange(booking), timezone)}`;

  function openDetail(): void {
    navigateTo('Booking', { bookingId: booking.id });
  }

  const buttons = canEdit && (
    <Row gap="sm" wraps style={isCompact && styles.indented}>
      <Button
        variant="outline"
        isSmall
        label={t('bookings.change.label')}
        accessibilityLabel={`${t('bookings.change.label')} ${description}`}
        onPress={onChange}
      />
      <Button
        variant="dangerOutline"
        isSmall
        label={t('common.cancel')}
        accessibilityLabel={`${t('common.cancel')} ${description}`}
        onPress={onCancel}
      />
    </Row>
  );

  return (
    <Card>
      <Row gap="lg">
        <Column fills>
          <CardHeaderButton
            {...createBookingSummary(booking, timezone)}
            {...(!isCompact && canEdit && { trailing: <BookingStatusPill booking={booking} /> })}
            onPress={openDetail}
          />
        </Column>
        {!isCompact && buttons}
      </Row>
      <Banner
        text={warning}
        action={canEdit ? { label: t('bookings.move.label'), onPress: openDetail } : undefined}
      />
      {isCompact && buttons}
    </Card>
  );
}

const styles = StyleSheet.create({ indented: { paddingLeft: sizes.tile + spacing.md } });
