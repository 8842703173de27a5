import { hasParkingFeature } from '@lintel/core/rules/parking';
import {
  findClosedRange,
  isFree,
  isHeld,
  type ResourceSchedule,
} from '@lintel/core/rules/schedules';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { formatClosedStatus } from '../../utils/closure-text';
import { formatFloor, formatResourceDetails } from '../../utils/resource-text';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const COLOR_BY_STATUS = {
  free: 'success',
  held: 'accent',
  own: 'accent',
  taken: 'secondary',
} as const;

interface SpaceTileProps {
  schedule: ResourceSchedule;
  slot: TimeRange;
  /** The user has booked this space during `slot`. */
  isOwn: boolean;
  /** For a building whose spaces are on several floors, where names can repeat. */
  showsFloor: boolean;
  onPress(): void;
}

export function SpaceTile({
  schedule,
  slot,
  isOwn,
  showsFloor,
  onPress,
}: SpaceTileProps): ReactNode {
  const { t } = useTranslation();
  const { resource } = schedule;
  const takenStatus = isOwn ? 'own' : 'taken';
  const freeStatus = isHeld(schedule, slot) ? 'held' : 'free';
  const status = isFree(schedule, slot) ? freeStatus : takenStatus;
  const closedRange = status === 'taken' && findClosedRange(schedule, slot);
  const statusText = closedRange ? formatClosedStatus(closedRange) : t(`parking.space.${status}`);
  const isFreeCharger = status === 'free' && hasParkingFeature(resource, 'evCharger');

  return (
    <Card
      onPress={onPress}
      disabled={status === 'taken'}
      isHighlighted={status === 'own'}
      accessibilityLabel={`${resource.name}, ${statusText}, ${formatResourceDetails(resource)}`}
      style={styles.tile}
    >
      <Text variant="strong" color={status === 'taken' ? 'secondary' : 'text'} isCentered>
        {resource.name}
      </Text>
      {showsFloor && (
        <Text variant="caption" numberOfLines={1}>
          {formatFloor(resource)}
        </Text>
      )}
      <Text variant="captionStrong" color={COLOR_BY_STATUS[status]} isCentered>
        {isFreeCharger ? t('parking.space.freeWithCharger') : statusText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.control,
  },
});
