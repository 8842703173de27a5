import { hasErrorCode } from '@lintel/core/contract/errors';
import { hasStarted } from '@lintel/core/rules/booking-rules';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { createBooking, type ResourceSchedule } from '../../services/bookings';
import { saveUsualParkingEnd } from '../../stores/booking-preferences';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { createDayScale } from '../../utils/day-scale';
import { describeError } from '../../utils/errors';
import { formatDateAndTimeRange, formatDuration } from '../../utils/format-time';
import { formatResourceDetails } from '../../utils/resource-text';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ConflictActions } from './ConflictActions';
import { DayStrip } from './DayStrip';

const CONFLICT_CODES = ['overlap', 'parking_limit'] as const;

interface ConfirmBookingSheetProps {
  schedule: ResourceSchedule;
  slot: TimeRange;
  onClose(): void;
}

export function ConfirmBookingSheet({
  schedule: { resource, busyRanges },
  slot,
  onClose,
}: ConfirmBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const slotText = formatDateAndTimeRange(slot, timezone);
  const {
    mutate: confirmBooking,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => createBooking(resource, slot),
    onSuccess: () => {
      if (resource.type === 'parking') saveUsualParkingEnd(slot, timezone);
      void notificationAsync(NotificationFeedbackType.Success);
      showToast(t('bookings.confirm.done', { name: resource.name, slot: slotText }));
      onClose();
    },
  });

  const conflictCode = CONFLICT_CODES.find((code) => hasErrorCode(error, code));
  if (conflictCode) {
    return (
      <Sheet
        leading={<IconTile icon="time-outline" tone="warning" />}
        title={t(`errors.${conflictCode}`)}
        subtitle={t(`bookings.conflict.${conflictCode}`, { name: resource.name })}
        onClose={onClose}
      >
        <ConflictActions code={conflictCode} resource={resource} onClose={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      leading={<ResourceIcon type={resource.type} />}
      title={resource.name}
      subtitle={formatResourceDetails(resource)}
      onClose={onClose}
    >
      <Card>
        <Row justify="space-between" gap="xs" wraps>
          <Text variant="strong">{slotText}</Text>
          <Text variant="detail">{formatDuration(getDurationMinutes(slot))}</Text>
        </Row>
        <DayStrip scale={createDayScale(slot, timezone)} busyRanges={busyRanges} slot={slot} />
        <TimeZoneNote instants={[slot.start]} />
      </Card>
      {error && <Banner tone="danger" text={describeError(error)} />}
      <Button label={t('common.confirm')} isBusy={isPending} onPress={confirmBooking} />
      <Text variant="detail" isCentered>
        {t(hasStarted(slot, now) ? 'bookings.confirm.cannotCancel' : 'bookings.confirm.canCancel')}
      </Text>
    </Sheet>
  );
}
