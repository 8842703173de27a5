import { SUMMARY_WINDOW_DAYS } from '@lintel/core/rules/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFeedbackSummary } from '../../services/feedback';
import { navigateTo } from '../../services/navigation';
import { useZones } from '../../services/zones';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';
import { rankZones, type ZoneResult } from '../../utils/zone-results';
import { combineQueries } from '../layout/combine-queries';
import { ListScreen } from '../layout/ListScreen';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { NoZones } from '../zones/NoZones';
import { ZoneSummary } from '../zones/ZoneSummary';
import { getRatingTone, TOPIC_ICONS } from './feedback-appearance';
import { TopicAverages } from './TopicAverages';

function LowestAverageBanner({ zone, summaries, lowestAverage }: ZoneResult): ReactNode {
  const { t } = useTranslation();
  const summary = summaries.find(({ average }) => average === lowestAverage);
  if (!summary) return null;

  const topic = t(`feedback.topics.${summary.topic}`).toLowerCase();
  return (
    <Banner
      icon={TOPIC_ICONS[summary.topic]}
      tone={getRatingTone(lowestAverage)}
      text={t('feedback.results.lowest', { topic, zone: zone.name })}
    />
  );
}

function ZoneResultCard({ zone, summaries }: ZoneResult): ReactNode {
  const { t } = useTranslation();
  const count = summaries.reduce((total, { commentCount }) => total + commentCount, 0);
  return (
    <Card style={styles.card} onPress={() => navigateTo('ZoneFeedback', { zoneId: zone.id })}>
      <ZoneSummary
        zone={zone}
        detail={count > 0 ? t('feedback.results.commentCount', { count }) : undefined}
      />
      <TopicAverages summaries={summaries} />
    </Card>
  );
}

/** A whole screen with the averages of every zone. */
export function FeedbackResults({
  controls,
  ...header
}: ScreenHeaderProps & { controls?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const columnCount = useCardColumnCount();
  const zonesQuery = useZones(building.id);
  const summaryQuery = useFeedbackSummary(building.id);
  const results =
    zonesQuery.data && summaryQuery.data && rankZones(zonesQuery.data, summaryQuery.data);

  return (
    <ListScreen
      {...header}
      subtitle={t('feedback.results.subtitle', { count: SUMMARY_WINDOW_DAYS })}
      controls={
        <>
          {controls}
          {results?.[0] && <LowestAverageBanner {...results[0]} />}
        </>
      }
      query={combineQueries([zonesQuery, summaryQuery], results)}
      items={results}
      getKey={({ zone }) => zone.id}
      cardColumnCount={columnCount}
      renderCard={(result) => <ZoneResultCard {...result} />}
      emptyState={<NoZones />}
    />
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
