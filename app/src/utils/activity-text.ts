import type { ActivityAction, ActivityEntry, ActivityFacts } from '@lintel/core/contract/activity';
import { DELETED_USER_NAME } from '@lintel/core/contract/deletion';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { getDurationMinutes, parseIsoRange } from '@lintel/core/rules/time-ranges';
import { t } from 'i18next';
import { formatClosurePeriod } from './closure-text';
import { formatDateAndTimeRange } from './format-time';
import { formatFloor } from './resource-text';
import { joinDetails } from './text';

/** Their range is the period that the closure would have had. */
const EARLY_END_ACTIONS: ActivityAction[] = [
  'closure_ended',
  'closure_removed',
  'hold_ended',
  'hold_removed',
];

function formatRange(
  isoRange: NonNullable<ActivityFacts['range']>,
  now: Date,
  timeZone: string,
): string {
  const range = parseIsoRange(isoRange);
  return getDurationMinutes(range) <= MAX_BOOKING_MINUTES
    ? formatDateAndTimeRange(range, timeZone)
    : formatClosurePeriod(isoRange, now, timeZone);
}

function isTimeOnlyMove({
  action,
  facts,
  resourceName,
  previousResourceName,
}: ActivityEntry): boolean {
  const { range, previousRange } = facts;
  const hasNewTime = range?.start !== previousRange?.start || range?.end !== previousRange?.end;
  return action === 'booking_moved' && resourceName === previousResourceName && hasNewTime;
}

export function formatActivityTitle(entry: ActivityEntry): string {
  const { action, memberName, resourceName } = entry;
  const { floor, count, isForVisitor } = entry.facts;
  const area = floor === undefined ? t('activity.wholeBuilding') : formatFloor({ floor });
  return t(isTimeOnlyMove(entry) ? 'activity.rescheduled' : `activity.actions.${action}`, {
    member: isForVisitor ? t('activity.visitor') : (memberName ?? DELETED_USER_NAME),
    resource: resourceName ?? area,
    count,
  });
}

export function formatActivityDetail(
  { action, facts, resourceName, previousResourceName }: ActivityEntry,
  now: Date,
  timeZone: string,
): string | undefined {
  if (!facts.range) return undefined;
  const range = formatRange(facts.range, now, timeZone);
  if (EARLY_END_ACTIONS.includes(action)) return t('activity.plannedRange', { range });
  if (!facts.previousRange) return range;
  const previousRange = formatRange(facts.previousRange, now, timeZone);
  // Two resources on different floors can share a name, so an unchanged time always names the old one.
  const previous =
    previousRange === range
      ? previousResourceName
      : joinDetails(previousResourceName !== resourceName && previousResourceName, previousRange);
  return t('activity.move', { range, previous });
}
