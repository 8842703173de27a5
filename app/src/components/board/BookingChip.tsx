import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBuilding } from '../../stores/building';
import type { ColorName } from '../../theme/colors';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import type { BoardBlock } from '../../utils/board-rows';
import { formatBlockLabel, formatBlockOwner, formatRangeOnDay } from '../../utils/board-text';
import { joinDetails } from '../../utils/text';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface BookingChipProps {
  block: BoardBlock;
  day: TimeRange;
  resourceName: string;
  onPress?: () => void;
}

export function BookingChip({ block, day, resourceName, onPress }: BookingChipProps): ReactNode {
  const styles = useStyles();
  const { timezone } = useBuilding();
  const isOwn = block.ownBookingId !== undefined;

  function renderText(color: ColorName): ReactNode {
    return (
      <>
        <Text variant="label" color={color} numberOfLines={1}>
          {formatBlockOwner(block)}
        </Text>
        <Text variant="caption" color={color}>
          {joinDetails(formatRangeOnDay(block, day, timezone), block.booking?.plate)}
        </Text>
      </>
    );
  }

  if (!onPress) {
    return (
      <View accessible style={[styles.chip, styles.taken]}>
        {renderText('neutral')}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={formatBlockLabel(resourceName, block, day, timezone)}
      onPress={onPress}
      style={[styles.chip, isOwn && styles.own]}
    >
      {renderText(isOwn ? 'onAccent' : 'accent')}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.inner,
    backgroundColor: colors.accentWash,
  },
  own: { backgroundColor: colors.accent },
  taken: { backgroundColor: colors.neutralWash },
}));
