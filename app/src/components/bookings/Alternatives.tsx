import type { Resource } from '@lintel/core/contract/resources';
import type { Proposal } from '@lintel/core/rules/alternatives';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../stores/building';
import { formatDuration, formatTimeRange } from '../../utils/format-time';
import { formatResourceDetails } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const MAX_SIMILAR_RESOURCES = 2;

interface AlternativesProps {
  /** The slot that is not available. */
  slot: TimeRange;
  similarResources: Resource[];
  nearestSlots: Proposal[];
  /** The heading of `nearestSlots` if they all belong to the requested resource. */
  sameResourceTitle?: string;
  /** Defaults to "Book". */
  actionLabel?: string;
  onPick(proposal: Proposal): void;
}

export function Alternatives({
  slot,
  similarResources,
  nearestSlots,
  sameResourceTitle,
  actionLabel,
  onPick,
}: AlternativesProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();

  function renderButton(proposal: Proposal, description: string): ReactNode {
    const label = actionLabel ?? t('bookings.book.action');
    return (
      <Button
        variant="soft"
        isSmall
        label={label}
        accessibilityLabel={`${label} ${description}`}
        onPress={() => onPick(proposal)}
      />
    );
  }

  function describeOffset({ start }: TimeRange): string {
    const offsetMinutes = getDurationMinutes({ start: slot.start, end: start });
    const duration = formatDuration(Math.abs(offsetMinutes));
    return t(`bookings.alternatives.${offsetMinutes < 0 ? 'earlier' : 'later'}`, { duration });
  }

  return (
    <>
      {similarResources.length > 0 && (
        <Section title={t('bookings.alternatives.sameTime')}>
          <RowGroup>
            {similarResources.slice(0, MAX_SIMILAR_RESOURCES).map((resource) => (
              <GroupRow
                key={resource.id}
                leading={<ResourceIcon type={resource.type} />}
                title={resource.name}
                detail={formatResourceDetails(resource)}
                trailing={renderButton({ resource, slot }, resource.name)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {nearestSlots.length > 0 && (
        <Section title={sameResourceTitle ?? t('bookings.alternatives.nearestTimes')}>
          <RowGroup>
            {nearestSlots.map((proposal) => {
              const timeText = formatTimeRange(proposal.slot, timezone);
              return (
                <GroupRow
                  key={proposal.slot.start.getTime()}
                  leading={<IconTile icon="time-outline" tone="info" />}
                  title={timeText}
                  detail={joinDetails(
                    describeOffset(proposal.slot),
                    !sameResourceTitle && proposal.resource.name,
                  )}
                  trailing={renderButton(proposal, timeText)}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
