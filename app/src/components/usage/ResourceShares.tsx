import type { ResourceUsage } from '@lintel/core/contract/usage';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { formatDuration } from '../../utils/format-time';
import { formatFloor } from '../../utils/resource-text';
import { compareNames, joinDetails } from '../../utils/text';
import { formatShare } from '../../utils/usage-text';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { subjectIcons } from '../ui/subject-icons';
import { Text } from '../ui/Text';

const COLLAPSED_BAR_COUNT = 12;
const LEAST_USED_COUNT = 3;

function ShareBar({ resource }: { resource: ResourceUsage }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { type, name, status, share } = resource;
  const detail = joinDetails(
    formatFloor(resource),
    status !== 'active' && t(`usage.status.${status}`),
  );
  const fill = {
    width: `${(share ?? 0) * 100}%`,
    backgroundColor: colors[subjectIcons[type].tone],
  } as const;
  return (
    <Column accessible role="listitem" gap="xs">
      <Row gap="sm">
        <Column fills>
          <Text variant="label" numberOfLines={1}>
            {name} <Text variant="caption"> {detail}</Text>
          </Text>
        </Column>
        <Text variant="label">{formatShare(share)}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.track }]}>
        <View style={[styles.bar, fill]} />
      </View>
    </Column>
  );
}

function compareShares(a: ResourceUsage, b: ResourceUsage): number {
  return (a.share ?? 0) - (b.share ?? 0);
}

/** One bar per resource, the most booked first. */
export function ResourceShares({ resources }: { resources: ResourceUsage[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedResources = [...resources].sort(
    (a, b) => compareShares(b, a) || compareNames(a.name, b.name),
  );
  const shownResources = isExpanded
    ? sortedResources
    : sortedResources.slice(0, COLLAPSED_BAR_COUNT);
  const toggleAction = {
    label: isExpanded ? t('usage.showFewer') : t('usage.showAll', { count: resources.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      title={t('usage.byResource')}
      action={resources.length > COLLAPSED_BAR_COUNT ? toggleAction : undefined}
    >
      <Card>
        <Column role="list" aria-label={t('usage.byResource')} gap="lg">
          {shownResources.map((resource) => (
            <ShareBar key={resource.id} resource={resource} />
          ))}
        </Column>
      </Card>
    </Section>
  );
}

/** Lists at most half of the active resources, so that the most booked one is never among them. */
export function LeastUsedResources({ resources }: { resources: ResourceUsage[] }): ReactNode {
  const { t } = useTranslation();
  const openResources = resources.filter(
    ({ status, share }) => status === 'active' && share !== null,
  );
  const leastUsedResources = openResources
    .sort((a, b) => compareShares(a, b) || compareNames(a.name, b.name))
    .slice(0, Math.min(LEAST_USED_COUNT, Math.floor(openResources.length / 2)));
  if (leastUsedResources.length === 0) return null;

  function describeBookedTime({ bookedMinutes }: ResourceUsage): string {
    if (bookedMinutes === 0) return t('usage.neverBooked');
    return t('usage.bookedTime', { duration: formatDuration(bookedMinutes) });
  }

  return (
    <Section title={t('usage.leastUsed')}>
      <RowGroup>
        {leastUsedResources.map((resource) => (
          <GroupRow
            key={resource.id}
            leading={<ResourceIcon type={resource.type} />}
            title={resource.name}
            detail={joinDetails(formatFloor(resource), describeBookedTime(resource))}
            trailing={<Pill label={formatShare(resource.share)} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radii.pill } });
