import {
  findClosedRange,
  isHeld,
  listUnavailableRanges,
  type ResourceSchedule,
} from '@lintel/core/rules/schedules';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  /** The user has booked this resource during at least a part of `slot`. */
  isOwn: boolean;
  onPress(): void;
  onPickSlot(slot: TimeRange): void;
}

export function AvailabilityCard({
  schedule,
  slot,
  scale,
  isOwn,
  onPress,
  onPickSlot,
}: AvailabilityCardProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { resource } = schedule;
  const unavailability = describeUnavailability(schedule, slot, timezone);
  const isTaken = unavailability !== undefined && !isOwn;
  const freeStatus = t(isHeld(schedule, slot) ? 'closures.hold.status' : 'bookings.book.free');
  const closedRange = findClosedRange(schedule, slot);
  const status = isOwn && !closedRange ? t('parking.space.own') : (unavailability ?? freeStatus);
  const availableTone = isOwn ? 'accent' : 'success';
  const closureNote = closedRange?.note;
  const details = formatResourceDetails(resource);

  return (
    <Card disabled={isTaken} isHighlighted={isOwn} fills>
      <CardHeaderButton
        onPress={onPress}
        disabled={isTaken}
        accessibilityLabel={`${resource.name}, ${status}, ${details}`}
        leading={<ResourceIcon type={resource.type} isMuted={isTaken} />}
        title={resource.name}
        titleColor={isTaken ? 'secondary' : 'text'}
        detail={details}
        trailing={<Pill label={status} tone={isTaken ? 'neutral' : availableTone} />}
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
