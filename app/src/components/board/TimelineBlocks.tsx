import type { Closure } from '@lintel/core/contract/closures';
import { findLongestGap } from '@lintel/core/rules/board-layout';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuilding } from '../../stores/building';
import type { ColorName } from '../../theme/colors';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import type { BoardBlock } from '../../utils/board-rows';
import {
  formatBlockLabel,
  formatBlockOwner,
  formatRangeOnDay,
  type BoardClosure,
} from '../../utils/board-text';
import { getFirstName, getInitials, joinDetails } from '../../utils/text';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getRangeStyle, getWidth, type BoardAxis } from './board-geometry';
import { Hatching } from './Hatching';

/** The block widths, in points, from which each text fits. */
const MIN_WIDTHS = { initials: 32, firstName: 60, time: 78, fullName: 116 };

interface BlockTextProps {
  axis: BoardAxis;
  range: TimeRange;
  width?: number;
  title: string;
  detail?: string | null;
  color: ColorName;
}

function BlockText({
  axis,
  range,
  width = getWidth(axis, range),
  title,
  detail,
  color,
}: BlockTextProps): ReactNode {
  const styles = useStyles();
  const { timezone } = useBuilding();
  if (width < MIN_WIDTHS.initials) return null;
  return (
    <View style={width < MIN_WIDTHS.fullName ? styles.narrowText : styles.text}>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        isCentered={width < MIN_WIDTHS.firstName}
      >
        {title}
      </Text>
      {width >= MIN_WIDTHS.time && (
        <Text variant="caption" color={color} numberOfLines={1}>
          {joinDetails(
            formatRangeOnDay(range, axis.day, timezone),
            width >= MIN_WIDTHS.fullName && detail,
          )}
        </Text>
      )}
    </View>
  );
}

function shortenOwner(block: BoardBlock, width: number): string {
  const owner = formatBlockOwner(block);
  if (width >= MIN_WIDTHS.fullName || block.ownBookingId) return owner;
  if (width >= MIN_WIDTHS.firstName) return getFirstName(owner);
  return block.booking ? getInitials(owner) : '';
}

interface BookingBlockProps {
  axis: BoardAxis;
  block: BoardBlock;
  resourceName: string;
  onPress?: () => void;
}

export function BookingBlock({ axis, block, resourceName, onPress }: BookingBlockProps): ReactNode {
  const styles = useStyles();
  const { timezone } = useBuilding();
  const { ownBookingId, booking } = block;
  const label = formatBlockLabel(resourceName, block, axis.day, timezone);
  const frameStyle = [styles.block, getRangeStyle(axis, block)];
  const textProps = {
    axis,
    range: block,
    title: shortenOwner(block, getWidth(axis, block)),
    detail: booking?.plate ?? booking?.title,
  };
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={[frameStyle, styles.taken]}>
        <BlockText {...textProps} color="neutral" />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[frameStyle, ownBookingId ? styles.own : styles.booked]}
    >
      <BlockText {...textProps} color={ownBookingId ? 'onAccent' : 'accent'} />
    </Touchable>
  );
}

interface ClosureBlockProps {
  axis: BoardAxis;
  closure: BoardClosure;
  /** The bookings that are drawn above the closure, and that its text avoids. */
  busyRanges: TimeRange[];
  resourceName: string;
  onOpen(record: Closure): void;
}

export function ClosureBlock({
  axis,
  closure,
  busyRanges,
  resourceName,
  onOpen,
}: ClosureBlockProps): ReactNode {
  const styles = useStyles();
  const { timezone } = useBuilding();
  const { label, record } = closure;
  const frameStyle = [styles.block, getRangeStyle(axis, closure), styles.closed];
  const textRange = findLongestGap(
    { start: max([closure.start, axis.start]), end: min([closure.end, axis.end]) },
    busyRanges,
  );
  const textLayout = {
    marginLeft: getWidth(axis, { start: closure.start, end: textRange.start }),
    width: getWidth(axis, textRange),
  };
  const content = (
    <>
      <Hatching />
      <View style={textLayout}>
        <BlockText
          axis={axis}
          range={closure}
          width={textLayout.width}
          title={label}
          color="neutral"
        />
      </View>
    </>
  );
  if (!record) return <View style={[frameStyle, styles.inert]}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, formatRangeOnDay(closure, axis.day, timezone), resourceName].join(', ')}
      onPress={() => onOpen(record)}
      style={frameStyle}
    >
      {content}
    </Touchable>
  );
}

export function DraftBlock({ axis, slot }: { axis: BoardAxis; slot: TimeRange }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.block, getRangeStyle(axis, slot), styles.draft]}>
      <BlockText axis={axis} range={slot} title={t('board.newBooking')} color="accent" />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  block: {
    top: spacing.sm,
    bottom: spacing.sm,
    // A block's width is its duration, even where that is below the size of a touch target.
    minWidth: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
  },
  text: { paddingHorizontal: spacing.sm },
  narrowText: { paddingLeft: spacing.xs, paddingRight: spacing.xxs },
  booked: { backgroundColor: colors.accentWash },
  own: { backgroundColor: colors.accent },
  taken: { backgroundColor: colors.neutralWash },
  closed: { backgroundColor: colors.inset },
  // A member can book the time that is held for them.
  inert: { pointerEvents: 'none' },
  draft: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
