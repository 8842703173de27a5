import type { Booking } from '@lintel/core/contract/bookings';
import { hasStarted } from '@lintel/core/rules/booking-rules';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { sizes, spacing } from '../../theme/metrics';
import { formatDateAndTimeRange } from '../../utils/format-time';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { Row } from '../ui/Stack';
import { createBookingSummary } from './booking-summary';

export function BookingCard({
  booking,
  onCancel,
}: {
  booking: Booking;
  onCancel(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const { resource } = booking;
  const range = parseIsoRange(booking);

  return (
    <Card>
      <ItemSummary {...createBookingSummary(booking, timezone)} />
      {!resource.active && <Banner text={t(`bookings.mine.deactivated.${resource.type}`)} />}
      {!hasStarted(range, now) && (
        <Row gap="sm" wraps style={styles.actions}>
          <Button
            variant="dangerOutline"
            isSmall
            label={t('common.cancel')}
            accessibilityLabel={t('bookings.cancel.named', {
              name: resource.name,
              slot: formatDateAndTimeRange(range, timezone),
            })}
            onPress={onCancel}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { paddingLeft: sizes.tile + spacing.md } });
