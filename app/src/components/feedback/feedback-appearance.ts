import type { FeedbackTopic } from '@lintel/core/contract/feedback';
import { MAX_RATING } from '@lintel/core/rules/ratings';
import { t } from 'i18next';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const TOPIC_ICONS: Record<FeedbackTopic, IconName> = {
  temperature: 'thermometer-outline',
  cleanliness: 'sparkles-outline',
  noise: 'volume-high-outline',
  light: 'sunny-outline',
  other: 'ellipsis-horizontal',
};

const NEUTRAL_RATING = 3;

const averageFormat = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1 });

export function getRatingTone(rating: number): Tone {
  return rating < NEUTRAL_RATING ? 'peach' : 'accent';
}

/** The length of a rating's bar, relative to its track. */
export function getBarLength(rating: number): `${number}%` {
  return `${(100 * rating) / MAX_RATING}%`;
}

export function formatAverage(average: number): string {
  return averageFormat.format(average);
}

/** What a screen reader says in place of a bar. */
export function describeAverage(
  label: string,
  { average, count }: { average: number | null; count: number },
): string {
  if (average === null) return `${label}: ${t('feedback.results.notEnoughData')}`;
  const rating = t('feedback.results.outOf', {
    rating: formatAverage(average),
    maxRating: MAX_RATING,
  });
  return `${label}: ${rating}, ${t('feedback.results.ratingCount', { count })}`;
}
