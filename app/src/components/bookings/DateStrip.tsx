import type { LocalDate } from '@lintel/core/rules/building-time';
import { listBookableDates } from '@lintel/core/rules/slots';
import { daysInWeek } from 'date-fns/constants';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useClosures } from '../../services/closures';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import { isClosedDate } from '../../utils/closure-search';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { DateButton, type DateCaption } from './DateButton';

interface DateStripProps {
  value: LocalDate;
  onChange(date: LocalDate): void;
  getCaption?(date: LocalDate): DateCaption;
}

/** Every date on which a booking can start. */
export function DateStrip({ value, onChange, getCaption }: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const building = useBuilding();
  const { data: closures = [] } = useClosures(building.id);
  const now = useNow();
  const dates = useMemo(() => listBookableDates(now, building.timezone), [now, building.timezone]);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const dayWidth = contentWidth / dates.length;
  const selectedCenter = (dates.indexOf(value) + 0.5) * dayWidth;

  // A date that a link or an existing booking selected can be outside the viewport.
  useEffect(() => {
    const position = selectedCenter - scrollOffset.current;
    if (viewportWidth > 0 && (position < 0 || position > viewportWidth)) {
      scrollViewRef.current?.scrollTo({ x: selectedCenter - viewportWidth / 2, animated: false });
    }
  }, [selectedCenter, viewportWidth]);

  function getDefaultCaption(date: LocalDate): DateCaption | undefined {
    if (!isClosedDate(building, closures, date)) return undefined;
    return { text: t('closures.closed'), tone: 'neutral' };
  }

  const captions = dates.map((date) => getCaption?.(date) ?? getDefaultCaption(date));

  function scrollByWeeks(weekCount: number): void {
    scrollViewRef.current?.scrollTo({
      x: scrollOffset.current + weekCount * daysInWeek * dayWidth,
    });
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
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.x;
        }}
      >
        <Row gap="sm" align="stretch" role="radiogroup" aria-label={t('bookings.book.date')}>
          {dates.map((date, index) => (
            <DateButton
              key={date}
              date={date}
              dayName={index === 0 ? t('time.today') : undefined}
              captionText={captions[index]?.text}
              captionTone={captions[index]?.tone}
              isSelected={date === value}
              onSelect={onChange}
            />
          ))}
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
