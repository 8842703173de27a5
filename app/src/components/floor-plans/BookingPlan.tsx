import type { Resource } from '@lintel/core/contract/resources';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlanAvailability, type PinnedResource } from '../../hooks/usePlanAvailability';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { sizes } from '../../theme/metrics';
import { formatPinLabel } from '../../utils/plan-text';
import { ScrollIntoView } from '../layout/ScrollIntoView';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionHeader } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PinMarker } from './PinMarker';
import { PinnedResourceCard } from './PinnedResourceCard';
import { PlanColumns } from './PlanColumns';
import type { PinDescription } from './PlanPin';
import { PlanViewer } from './PlanViewer';

const STATUSES = ['free', 'taken', 'own'] as const;

interface BookingPlanProps {
  search: ResourceSearch;
  /** Adds the heading of the list that follows the plan. */
  hasUnplacedMatches: boolean;
  onBook(resource: Resource): void;
  onShowList(): void;
}

function PinLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wraps>
      {STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <PinMarker variant={status} />
          <Text variant="caption">{t(`floorPlans.book.status.${status}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

/** The Book screen's results as pins, one floor at a time. */
export function BookingPlan({
  search,
  hasUnplacedMatches,
  onBook,
  onShowList,
}: BookingPlanProps): ReactNode {
  const { t } = useTranslation();
  const floors = usePlanAvailability(search);
  const [planId, setPlanId] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const floor = floors.find(({ plan }) => plan.id === planId) ?? floors[0];
  if (!floor) return null;

  const { plan, label, pinnedResources } = floor;
  const selection = pinnedResources.find(({ resource }) => resource.id === selectedId);
  const freeCount = pinnedResources.filter(({ status }) => status === 'free').length;
  const total = pinnedResources.length;
  const summary = t('floorPlans.book.freeCount', { floor: label, freeCount, total });

  function describePin({ resource, point, status, statusText }: PinnedResource): PinDescription {
    const isSelected = resource.id === selectedId;
    return {
      id: resource.id,
      point,
      variant: status,
      label: formatPinLabel(resource),
      accessibilityLabel: `${resource.name}, ${statusText}`,
      isSelected,
      // A second press is a shortcut for the card's button.
      onPress: () =>
        isSelected && status === 'free' ? onBook(resource) : setSelectedId(resource.id),
    };
  }

  return (
    <Column gap="sm">
      <SectionHeader
        title={search.query.isPending ? label : summary}
        action={{ label: t('floorPlans.book.showList'), onPress: onShowList }}
      />
      {floors.length > 1 && (
        <ChipGroup
          label={t('floorPlans.title')}
          options={floors.map((item) => ({ value: item.plan.id, label: item.label }))}
          value={plan.id}
          onChange={setPlanId}
        />
      )}
      <PlanColumns
        renderPlan={(width) => (
          <PlanViewer
            key={plan.id}
            plan={plan}
            floorLabel={label}
            width={width}
            pins={pinnedResources.map(describePin)}
            footer={<PinLegend />}
          />
        )}
      >
        <Column aria-live="polite">
          {/* The hint is revealed too: a scroll after a press would move the pin from under the finger. */}
          <ScrollIntoView key={selectedId}>
            <Column style={styles.details}>
              {selection ? (
                <PinnedResourceCard
                  pinnedResource={selection}
                  onBook={() => onBook(selection.resource)}
                />
              ) : (
                <Card style={styles.hint}>
                  <Text variant="detail" isCentered>
                    {t('floorPlans.book.hint')}
                  </Text>
                </Card>
              )}
            </Column>
          </ScrollIntoView>
        </Column>
      </PlanColumns>
      {hasUnplacedMatches && <SectionHeader title={t('floorPlans.book.notPlaced')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The hint and a card with up to two lines of details take the same space.
  details: { minHeight: 2 * sizes.touchTarget },
  hint: { flexGrow: 1, justifyContent: 'center' },
});
