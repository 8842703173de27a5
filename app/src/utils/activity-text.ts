import type { ActivityEntry, ActivityFacts } from '@lintel/core/contract/activity';
import { DELETED_USER_NAME } from '@lintel/core/contract/deletion';
import { getDurationMinutes, parseIsoRange } from '@lintel/core/rules/time-ranges';
import { minutesInDay } from 'date-fns/constants';
import { t } from 'i18next';
import { formatDateAndTime, formatDateAndTimeRange } from './format-time';
import { formatFloor } from './resource-text';
import { joinDetails } from './text';

function formatRange(isoRange: NonNullable<ActivityFacts['range']>, timeZone: string): string {
  const range = parseIsoRange(isoRange);
  if (getDurationMinutes(range) < minutesInDay) return formatDateAndTimeRange(range, timeZone);
  return `${formatDateAndTime(range.start, timeZone)} – ${formatDateAndTime(range.end, timeZone)}`;
}

export function formatActivityTitle({
  action,
  memberName,
  resourceName,
  facts,
}: ActivityEntry): string {
  const { floor, count } = facts;
  const area = floor === undefined ? t('activity.wholeBuilding') : formatFloor({ floor });
  return t(`activity.actions.${action}`, {
    member: memberName ?? DELETED_USER_NAME,
    resource: resourceName ?? area,
    count,
  });
}

export function formatActivityDetail(
  { facts, resourceName, previousResourceName }: ActivityEntry,
  timeZone: string,
): string | undefined {
  if (!facts.range) return undefined;
  const range = formatRange(facts.range, timeZone);
  if (!facts.previousRange) return range;
  const previousRange = formatRange(facts.previousRange, timeZone);
  // Two resources on different floors can share a name, so an unchanged time always names the old one.
  const previous =
    previousRange === range
      ? previousResourceName
      : joinDetails(previousResourceName !== resourceName && previousResourceName, previousRange);
  return t('activity.move', { range, previous });
}
