import type { LocalDate } from '@lintel/core/rules/building-time';
import { listBookableDates } from '@lintel/core/rules/slots';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { formatDate } from '../../utils/format-time';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DAY_WIDTH = 58;
const WEEK_WIDTH = 7 * (DAY_WIDTH + spacing.sm);

/** Every date on which a booking can start. */
export function DateStrip({
  value,
  onChange,
}: {
  value: LocalDate;
  onChange(date: LocalDate): void;
}): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const dates = listBookableDates(useNow(), useBuilding().timezone);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  function scrollByWeeks(weekCount: number): void {
    scrollViewRef.current?.scrollTo({ x: scrollOffset.current + weekCount * WEEK_WIDTH });
  }

  return (
    <Row gap="sm">
      {!isCompact && (
        <IconButton
          icon="chevron-back"
          label={t('bookings.book.earlierDates')}
          onPress={() => scrollByWeeks(-1)}
        />
      )}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.x;
        }}
      >
        <Row gap="sm" role="radiogroup" aria-label={t('bookings.book.date')}>
          {dates.map((date, index) => {
            const isSelected = date === value;
            const color = isSelected ? 'onAccent' : undefined;
            return (
              <Touchable
                key={date}
                role="radio"
                aria-label={formatDate(date, 'longDate')}
                aria-checked={isSelected}
                onPress={() => onChange(date)}
                style={[styles.day, isSelected && styles.selected]}
              >
                <Text variant="caption" color={color}>
                  {index === 0 ? t('time.today') : formatDate(date, 'weekday')}
                </Text>
                <Text variant="figure" color={color}>
                  {new Date(date).getUTCDate()}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
      {!isCompact && (
        <IconButton
          icon="chevron-forward"
          label={t('bookings.book.laterDates')}
          onPress={() => scrollByWeeks(1)}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  day: {
    minWidth: DAY_WIDTH,
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    outlineOffset: -spacing.xxs,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
