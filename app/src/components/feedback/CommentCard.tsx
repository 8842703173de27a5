import type { FeedbackComment } from '@lintel/core/contract/feedback';
import { MAX_RATING } from '@lintel/core/rules/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format-time';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { getRatingTone } from './feedback-appearance';

export function CommentCard({ feedback }: { feedback: FeedbackComment }): ReactNode {
  const { t } = useTranslation();
  const { topic, rating, comment, date } = feedback;
  return (
    <Card fills>
      <Column gap="xs">
        <Text selectable variant="prose">
          {comment}
        </Text>
        <Row justify="space-between" wraps>
          <Text variant="detail">
            {joinDetails(t(`feedback.topics.${topic}`), formatDate(date, 'shortDate'))}
          </Text>
          <Pill
            tone={getRatingTone(rating)}
            label={t('feedback.results.outOf', { rating, maxRating: MAX_RATING })}
          />
        </Row>
      </Column>
    </Card>
  );
}
