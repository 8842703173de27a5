import type { Closure } from '@lintel/core/contract/closures';
import { fitSlotAround, getSlotFrom } from '@lintel/core/rules/board-layout';
import { getLocalDate } from '@lintel/core/rules/building-time';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import type { BoardBlock, BoardRow } from '../../utils/board-rows';
import { getDraggedSlot } from '../../utils/day-scale';
import { SlotSurface } from '../bookings/SlotSurface';
import { getOffset, type BoardAxis } from './board-geometry';

/** The props of one resource on the board, as a timeline row or as a card. */
export interface BoardRowProps {
  row: BoardRow;
  axis: BoardAxis;
  /** Without `slot`, a free time is proposed. Undefined if the resource cannot be booked that day. */
  onBook?: (slot?: TimeRange) => void;
  /** Returns undefined for a block that the viewer cannot open. */
  getBlockAction(block: BoardBlock): (() => void) | undefined;
  onOpenClosure(closure: Closure): void;
}

interface BoardTrackProps extends Pick<BoardRowProps, 'row' | 'axis' | 'onBook'> {
  style?: StyleProp<ViewStyle>;
  renderDraft(slot: TimeRange): ReactNode;
  /** Absolutely positioned blocks, which cover the surface. */
  children: ReactNode;
}

/** One resource's day, on whose free time a tap or a drag books. */
export function BoardTrack({
  row,
  axis,
  onBook,
  style,
  renderDraft,
  children,
}: BoardTrackProps): ReactNode {
  const styles = useStyles();
  const { timezone } = useBuilding();
  const now = useNow();
  const date = getLocalDate(axis.start, timezone);
  return (
    <View style={[style, { width: axis.width }]}>
      {axis.hourStarts.map((hour) => (
        <View key={hour.getTime()} style={[styles.line, { left: getOffset(axis, hour) }]} />
      ))}
      {onBook && (
        <SlotSurface
          testID={`board-track-${row.resource.name}`}
          style={styles.surface}
          scale={axis}
          getTappedSlot={(start) =>
            fitSlotAround(row, getSlotFrom(row, date, start, timezone), start)
          }
          getDraggedSlot={(anchor, pointer) =>
            fitSlotAround(row, getDraggedSlot(anchor, pointer), anchor)
          }
          onPick={onBook}
        >
          {(draggedSlot) => draggedSlot && renderDraft(draggedSlot)}
        </SlotSurface>
      )}
      {children}
      {axis.start <= now && now < axis.end && (
        <View style={[styles.line, styles.nowLine, { left: getOffset(axis, now) }]} />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  surface: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, cursor: 'pointer' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.hairline,
    pointerEvents: 'none',
  },
  // Reaches over the border below, so that the rows' lines join.
  nowLine: { bottom: -1, width: 2, backgroundColor: colors.danger },
}));
