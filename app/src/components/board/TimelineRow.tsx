import { hasOverlap } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { formatRowDetails, listBoardClosures } from '../../utils/board-text';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { BoardAxis } from './board-geometry';
import { BoardTrack, type BoardRowProps } from './BoardTrack';
import { HourLabels } from './HourLabels';
import { BookingBlock, ClosureBlock, DraftBlock } from './TimelineBlocks';

export function TimelineHeader({ axis }: { axis: BoardAxis }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.headerBackdrop}>
      <View style={[styles.row, styles.header]}>
        <HourLabels axis={axis} />
      </View>
    </View>
  );
}

/** The name is a button that books, for keyboards and screen readers. */
export function TimelineRow({
  row,
  axis,
  onBook,
  getBlockAction,
  onOpenClosure,
  isLast,
}: BoardRowProps & { isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = row.resource;
  const heading = (
    <>
      <Text variant="strong" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {formatRowDetails(row)}
      </Text>
    </>
  );

  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      {onBook ? (
        <Touchable
          aria-label={t('bookings.book.namedAction', { name })}
          onPress={onBook}
          style={styles.heading}
        >
          {heading}
        </Touchable>
      ) : (
        <View accessible style={styles.heading}>
          {heading}
        </View>
      )}
      <BoardTrack
        row={row}
        axis={axis}
        onBook={onBook}
        renderDraft={(slot) => <DraftBlock axis={axis} slot={slot} />}
      >
        {listBoardClosures(row, axis).map((closure, index) => (
          <ClosureBlock
            key={index}
            axis={axis}
            closure={closure}
            busyRanges={row.busyRanges}
            resourceName={name}
            onOpen={onOpenClosure}
          />
        ))}
        {row.busyRanges
          .filter((block) => hasOverlap(block, axis))
          .map((block) => (
            <BookingBlock
              key={block.start.getTime()}
              axis={axis}
              block={block}
              resourceName={name}
              onPress={getBlockAction(block)}
            />
          ))}
      </BoardTrack>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  // Hides the rows that scroll behind the header's round corners.
  headerBackdrop: { backgroundColor: colors.page },
  header: {
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  heading: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    outlineOffset: -spacing.xs,
  },
}));
