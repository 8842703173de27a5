import type { TrendWeek } from '@lintel/core/contract/feedback';
import { MIN_RATING_COUNT } from '@lintel/core/rules/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { formatDateInZone } from '../../utils/format-time';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeAverage, formatAverage, getBarLength, getRatingTone } from './feedback-appearance';

function WeekColumn({ week }: { week: TrendWeek }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { timezone } = useBuilding();
  const { start, average } = week;
  const date = formatDateInZone(new Date(start), timezone, 'dayAndMonth');
  return (
    <Column
      gap="xs"
      fills
      accessible
      role="img"
      aria-label={describeAverage(t('feedback.zone.week', { date }), week)}
    >
      <Text variant="captionStrong" isCentered allowFontScaling={false}>
        {average === null ? '–' : formatAverage(average)}
      </Text>
      <View style={styles.track}>
        {average !== null && (
          <View
            style={[
              styles.bar,
              { height: getBarLength(average), backgroundColor: colors[getRatingTone(average)] },
            ]}
          />
        )}
      </View>
    </Column>
  );
}

export function TrendChart({ weeks }: { weeks: TrendWeek[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm" align="flex-end">
          {weeks.map((week) => (
            <WeekColumn key={week.start} week={week} />
          ))}
        </Row>
        <Row justify="space-between">
          <Text variant="caption">{t('feedback.zone.trendStart', { count: weeks.length })}</Text>
          <Text variant="caption">{t('time.today')}</Text>
        </Row>
      </Column>
      {weeks.some(({ average }) => average === null) && (
        <Text variant="detail">{t('feedback.zone.trendHint', { count: MIN_RATING_COUNT })}</Text>
      )}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: {
    height: sizes.tileLarge,
    justifyContent: 'flex-end',
    borderRadius: radii.small,
    backgroundColor: colors.track,
  },
  bar: { borderRadius: radii.small },
}));
