import type { RequestInput } from '@lintel/core/contract/api';
import type { Occurrence, SkipReason } from '@lintel/core/contract/booking-series';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeriesPreview } from '../../services/booking-series';
import type { Tone } from '../../theme/colors';
import { formatDate } from '../../utils/format-time';
import { InlineQueryStatus } from '../layout/InlineQueryStatus';
import { Pill } from '../ui/Pill';
import { SpokenDetail } from '../ui/SpokenDetail';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

const COLLAPSED_DATE_COUNT = 15;

const TONE_BY_STATUS: Record<Occurrence['status'], Tone> = {
  booked: 'success',
  scheduled: 'info',
  skipped: 'neutral',
};

function groupSkippedDates(occurrences: Occurrence[]): Map<SkipReason, string[]> {
  const datesByReason = new Map<SkipReason, string[]>();
  for (const { date, reason } of occurrences.filter((item) => item.status === 'skipped')) {
    datesByReason.set(reason, [
      ...(datesByReason.get(reason) ?? []),
      formatDate(date, 'dayAndMonth'),
    ]);
  }
  return datesByReason;
}

interface SeriesPreviewProps {
  request: RequestInput<'previewSeries'>;
  resourceName: string | undefined;
}

export function SeriesPreview({ request, resourceName }: SeriesPreviewProps): ReactNode {
  const { t } = useTranslation();
  const query = useSeriesPreview(request);
  const [isExpanded, setIsExpanded] = useState(false);

  if (query.isPaused || !query.isSuccess) {
    return (
      <InlineQueryStatus
        query={query}
        loadingText={t('series.checking')}
        offlineText={t('series.offline')}
      />
    );
  }

  const occurrences = query.data;
  const shownOccurrences = isExpanded ? occurrences : occurrences.slice(0, COLLAPSED_DATE_COUNT);
  const hiddenCount = occurrences.length - shownOccurrences.length;
  const firstScheduled = occurrences.find(({ status }) => status === 'scheduled');

  return (
    <Column gap="sm" aria-live="polite">
      <Row gap="xs" wraps>
        {shownOccurrences.map(({ date, status }) => (
          <Pill
            key={date}
            label={formatDate(date, 'dayAndMonth')}
            tone={TONE_BY_STATUS[status]}
            isStruckThrough={status === 'skipped'}
          />
        ))}
        {hiddenCount > 0 && (
          <TextLink
            label={t('series.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      {[...groupSkippedDates(occurrences)].map(([reason, dates]) => (
        <SpokenDetail key={reason}>
          {t('series.skipped', {
            count: dates.length,
            cause: t(`series.skipCause.${reason}`, { name: resourceName, dates: dates.join(', ') }),
          })}
        </SpokenDetail>
      ))}
      {firstScheduled && (
        <Text variant="detail">
          {t('series.scheduled', { date: formatDate(firstScheduled.date, 'dayAndMonth') })}
        </Text>
      )}
    </Column>
  );
}
