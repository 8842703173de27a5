import {
  findClosedRange,
  isHeld,
  listUnavailableRanges,
  type ResourceSchedule,
} from '@lintel/core/rules/schedules';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBuilding } from '../../stores/building';
import { describeUnavailability } from '../../utils/closure-text';
import type { DayScale } from '../../utils/day-scale';
import { formatResourceDetails } from '../../utils/resource-text';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Card } from '../ui/Card';
import { CardHeaderButton } from '../ui/CardHeaderButton';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { DayStripPicker } from './DayStripPicker';

interface AvailabilityCardProps {
  schedule: ResourceSchedule;
  slot: TimeRange;
  scale: DayScale;
  onPress(): void;
  onPickSlot(slot: TimeRange): void;
}

export function AvailabilityCard({
  schedule,
  slot,
  scale,
  onPress,
  onPickSlot,
}: AvailabilityCardProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { resource } = schedule;
  const unavailability = describeUnavailability(schedule, slot, timezone);
  const isTaken = unavailability !== undefined;
  const status =
    unavailability ?? t(isHeld(schedule, slot) ? 'closures.hold.status' : 'bookings.book.free');
  const closureNote = findClosedRange(schedule, slot)?.note;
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
      {Boolean(closureNote) && <Text variant="detail">{closureNote}</Text>}
      <DayStripPicker
        scale={scale}
        busyRanges={listUnavailableRanges(schedule)}
        slot={slot}
        onPick={onPickSlot}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
