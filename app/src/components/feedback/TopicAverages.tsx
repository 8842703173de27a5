import { FEEDBACK_TOPICS, type TopicSummary } from '@lintel/core/contract/feedback';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useFontScale } from '../../theme/useFontScale';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeAverage, formatAverage, getBarLength, getRatingTone } from './feedback-appearance';

const LABEL_WIDTH = 88;

function TopicAverage({
  topic,
  count,
  average,
}: Pick<TopicSummary, 'topic' | 'count' | 'average'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fontScale = useFontScale();
  const label = t(`feedback.topics.${topic}`);
  return (
    <Row
      gap="sm"
      wraps
      accessible
      role="img"
      aria-label={describeAverage(label, { average, count })}
    >
      <Text style={{ minWidth: LABEL_WIDTH * fontScale }}>{label}</Text>
      {average === null ? (
        <Text variant="detail">{t('feedback.results.notEnoughData')}</Text>
      ) : (
        <>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: getBarLength(average), backgroundColor: colors[getRatingTone(average)] },
              ]}
            />
          </View>
          <Text variant="strong" style={styles.average}>
            {formatAverage(average)}
          </Text>
          <Text variant="caption" style={styles.count}>
            {t('feedback.results.ratingCount', { count })}
          </Text>
        </>
      )}
    </Row>
  );
}

/** One zone's bars. "Other" is listed only once it has been rated. */
export function TopicAverages({ summaries }: { summaries: TopicSummary[] }): ReactNode {
  const rows = FEEDBACK_TOPICS.map(
    (topic) =>
      summaries.find((summary) => summary.topic === topic) ?? { topic, count: 0, average: null },
  ).filter(({ topic, count }) => topic !== 'other' || count > 0);
  return (
    <Column>
      {rows.map((row) => (
        <TopicAverage key={row.topic} {...row} />
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { height: spacing.sm, borderRadius: radii.pill },
  average: { fontVariant: ['tabular-nums'] },
  count: { minWidth: 58, textAlign: 'right' },
}));
