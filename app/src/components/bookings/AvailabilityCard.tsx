import type { ResourceSchedule } from '@lintel/core/rules/schedules';
import { findBusyUntil, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBuilding } from '../../stores/building';
import type { DayScale } from '../../utils/day-scale';
import { formatLaterTime } from '../../utils/format-time';
import { formatResourceDetails } from '../../utils/resource-text';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Card } from '../ui/Card';
import { CardHeaderButton } from '../ui/CardHeaderButton';
import { Pill } from '../ui/Pill';
import { DayStripPicker } from './DayStripPicker';

interface AvailabilityCardProps {
  schedule: ResourceSchedule;
  slot: TimeRange;
  scale: DayScale;
  onPress(): void;
  onPickSlot(slot: TimeRange): void;
}

export function AvailabilityCard({
  schedule: { resource, busyRanges },
  slot,
  scale,
  onPress,
  onPickSlot,
}: AvailabilityCardProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const busyUntil = findBusyUntil(busyRanges, slot);
  const isTaken = busyUntil !== null;
  const status = isTaken
    ? t('bookings.book.takenUntil', { time: formatLaterTime(busyUntil, slot.start, timezone) })
    : t('bookings.book.free');
  const details = formatResourceDetails(resource);

  return (
    <Card disabled={isTaken} style={styles.card}>
      <CardHeaderButton
        onPress={onPress}
        disabled={isTaken}
        accessibilityLabel={`${resource.name}, ${status}, ${details}`}
        leading={<ResourceIcon type={resource.type} isMuted={isTaken} />}
        title={resource.name}
        titleColor={isTaken ? 'secondary' : 'text'}
        detail={details}
        trailing={<Pill label={status} tone={isTaken ? 'neutral' : 'success'} />}
      />
      <DayStripPicker scale={scale} busyRanges={busyRanges} slot={slot} onPick={onPickSlot} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
