import { FEEDBACK_TOPICS, feedbackTopicSchema } from '@lintel/core/contract/feedback';
import { SUMMARY_WINDOW_DAYS } from '@lintel/core/rules/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentCard } from '../../components/feedback/CommentCard';
import { TopicAverages } from '../../components/feedback/TopicAverages';
import { TrendChart } from '../../components/feedback/TrendChart';
import { ListScreen } from '../../components/layout/ListScreen';
import { QueryContent } from '../../components/layout/QueryContent';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { Section, SectionHeader } from '../../components/ui/Section';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { subjectIcons } from '../../components/ui/subject-icons';
import { useFeedbackComments, useFeedbackSummary, useFeedbackTrend } from '../../services/feedback';
import type { ScreenProps } from '../../services/navigation';
import { useZones } from '../../services/zones';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';
import { formatFloor } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';

const TOPIC_VALUES = ['all', ...FEEDBACK_TOPICS] as const;

export function ZoneFeedbackScreen({ route, navigation }: ScreenProps<'ZoneFeedback'>): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const { zoneId } = route.params;
  const topic = feedbackTopicSchema.safeParse(route.params.topic).data;
  const zone = useZones(buildingId).data?.find(({ id }) => id === zoneId);
  const columnCount = useCardColumnCount();
  const summaryQuery = useFeedbackSummary(buildingId);
  const trendQuery = useFeedbackTrend({ buildingId, zoneId, topic });
  const commentsQuery = useFeedbackComments({ buildingId, zoneId, topic });

  return (
    <ListScreen
      title={zone?.name ?? t('feedback.title')}
      subtitle={zone && formatFloor(zone)}
      parent="FeedbackResults"
      controls={
        zone && (
          <>
            <SplitColumns>
              <Section title={t('feedback.zone.averages', { count: SUMMARY_WINDOW_DAYS })}>
                <QueryContent query={summaryQuery} skeletonRowCount={2}>
                  {(summaries) => (
                    <Card>
                      <TopicAverages
                        summaries={summaries.filter((summary) => summary.zoneId === zoneId)}
                      />
                    </Card>
                  )}
                </QueryContent>
              </Section>
              <Section
                title={joinDetails(
                  t('feedback.zone.trend'),
                  t(`feedback.topics.${topic ?? 'all'}`),
                )}
              >
                <QueryContent query={trendQuery} skeletonRowCount={2}>
                  {({ weeks }) => <TrendChart weeks={weeks} />}
                </QueryContent>
              </Section>
            </SplitColumns>
            <ChipGroup
              label={t('feedback.form.topic')}
              options={TOPIC_VALUES.map((value) => ({
                value,
                label: t(`feedback.topics.${value}`),
              }))}
              value={topic ?? 'all'}
              onChange={(value) => navigation.setParams({ topic: value })}
            />
            <SectionHeader title={t('feedback.zone.comments')} />
          </>
        )
      }
      query={commentsQuery}
      items={commentsQuery.data}
      getKey={(feedback) => feedback.id}
      cardColumnCount={columnCount}
      renderCard={(feedback) => <CommentCard feedback={feedback} />}
      emptyState={
        <EmptyState
          icon="chatbox-outline"
          tone={subjectIcons.feedback.tone}
          title={t('feedback.zone.noComments.title')}
          message={t('feedback.zone.noComments.message', { count: SUMMARY_WINDOW_DAYS })}
        />
      }
    />
  );
}
