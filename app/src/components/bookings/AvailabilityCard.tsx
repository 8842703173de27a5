import { findBusyUntil, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ResourceSchedule } from '../../services/bookings';
import { useBuilding } from '../../stores/building';
import type { DayScale } from '../../utils/day-scale';
import { formatLaterTime } from '../../utils/format-time';
import { formatResourceDetails } from '../../utils/resource-text';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { Pill } from '../ui/Pill';
import { DayStrip } from './DayStrip';

interface AvailabilityCardProps {
  schedule: ResourceSchedule;
  slot: TimeRange;
  scale: DayScale;
  onPress(): void;
}

export function AvailabilityCard({
  schedule: { resource, busyRanges },
  slot,
  scale,
  onPress,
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
    <Card
      onPress={onPress}
      disabled={isTaken}
      accessibilityLabel={`${resource.name}, ${status}, ${details}`}
      style={styles.card}
    >
      <ItemSummary
        leading={<ResourceIcon type={resource.type} isMuted={isTaken} />}
        title={resource.name}
        titleColor={isTaken ? 'secondary' : 'text'}
        detail={details}
        trailing={<Pill label={status} tone={isTaken ? 'neutral' : 'success'} />}
      />
      <DayStrip scale={scale} busyRanges={busyRanges} slot={slot} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
