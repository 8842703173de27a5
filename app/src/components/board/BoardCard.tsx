import { hasOverlap } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatRangeOnDay, formatRowDetails, listBoardClosures } from '../../utils/board-text';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ItemSummary } from '../ui/ItemSummary';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { getRangeStyle } from './board-geometry';
import { BoardTrack, type BoardRowProps } from './BoardTrack';
import { BookingChip } from './BookingChip';
import { Hatching } from './Hatching';
import { HourLabels } from './HourLabels';

/** A resource on a narrow screen. Its blocks are too small to press, so they are repeated as chips. */
export function BoardCard({
  row,
  axis,
  onBook,
  getBlockAction,
  onOpenClosure,
}: BoardRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timezone } = useBuilding();
  const { name } = row.resource;
  const blocks = row.busyRanges.filter((block) => hasOverlap(block, axis));
  const closures = listBoardClosures(row, axis);

  return (
    <Card style={styles.card}>
      <ItemSummary
        title={name}
        detail={formatRowDetails(row)}
        trailing={
          onBook && (
            <IconButton
              icon="add"
              label={t('bookings.book.namedAction', { name })}
              onPress={onBook}
            />
          )
        }
      />
      <Column gap="xs">
        <BoardTrack
          row={row}
          axis={axis}
          onBook={onBook}
          style={styles.track}
          renderDraft={(slot) => (
            <View style={[getRangeStyle(axis, slot), styles.bar, styles.own]} />
          )}
        >
          {closures.map((closure, index) => (
            <View key={index} style={[getRangeStyle(axis, closure), styles.bar, styles.closed]}>
              <Hatching />
            </View>
          ))}
          {blocks.map((block) => (
            <View
              key={block.start.getTime()}
              style={[
                getRangeStyle(axis, block),
                styles.bar,
                block.ownBookingId !== undefined && styles.own,
              ]}
            />
          ))}
        </BoardTrack>
        <HourLabels axis={axis} />
      </Column>
      {closures.map(({ record, ...closure }, index) => (
        <Row key={index}>
          <Column fills>
            <Text variant="detail">
              {joinDetails(closure.label, formatRangeOnDay(closure, axis.day, timezone))}
            </Text>
          </Column>
          {record && (
            <TextLink label={t('board.closureDetails')} onPress={() => onOpenClosure(record)} />
          )}
        </Row>
      ))}
      {blocks.length > 0 && (
        <Row gap="xs" wraps>
          {blocks.map((block) => (
            <BookingChip
              key={block.start.getTime()}
              block={block}
              day={axis.day}
              resourceName={name}
              onPress={getBlockAction(block)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** The card's padding and border, on both sides together. */
export const CARD_INSET = 2 * (spacing.md + 1);

const useStyles = defineStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  track: {
    height: sizes.tileSmall,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.inset,
  },
  bar: {
    top: spacing.xs,
    bottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.busy,
    pointerEvents: 'none',
  },
  own: { backgroundColor: colors.accent },
  closed: { backgroundColor: colors.card },
}));
