import type { Closure } from '@lintel/core/contract/closures';
import { hasErrorCode } from '@lintel/core/contract/errors';
import type { BoardScale } from '@lintel/core/rules/board-layout';
import { hasOverlap, parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { t } from 'i18next';
import type { BoardBlock, BoardRow } from './board-rows';
import { formatClosureReason } from './closure-text';
import { describeError } from './errors';
import { formatTime, formatTimeRange } from './format-time';
import { formatResourceDetails } from './resource-text';
import { joinDetails } from './text';

export interface BoardClosure extends TimeRange {
  label: string;
  /** Set if the viewer can manage the closure. */
  record?: Closure;
}

/** The part of `range` that lies on `day`. An edge on another day is left out. */
export function formatRangeOnDay(range: TimeRange, day: TimeRange, timeZone: string): string {
  if (range.start <= day.start && range.end >= day.end) return t('board.allDay');
  if (range.start < day.start) return t('board.until', { time: formatTime(range.end, timeZone) });
  if (range.end >= day.end) return t('board.from', { time: formatTime(range.start, timeZone) });
  return formatTimeRange(range, timeZone);
}

export function formatBlockOwner({ ownBookingId, booking }: BoardBlock): string {
  if (ownBookingId) return t('board.you');
  return booking?.ownerName ?? t('board.taken');
}

/** The accessible name of a block, which is complete however little of its text fits. */
export function formatBlockLabel(
  resourceName: string,
  block: BoardBlock,
  day: TimeRange,
  timeZone: string,
): string {
  const { title, plate } = block.booking ?? {};
  return [
    formatBlockOwner(block),
    formatRangeOnDay(block, day, timeZone),
    title,
    plate,
    resourceName,
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatRowDetails({ resource }: BoardRow): string {
  return joinDetails(
    !resource.active && t('board.deactivated'),
    formatResourceDetails({ ...resource, equipment: [] }),
  );
}

/** The closures, holds and closed hours of `row` that are visible on `scale`. */
export function listBoardClosures(
  { closedRanges, heldRanges, closures }: BoardRow,
  scale: BoardScale,
): BoardClosure[] {
  const labelledRanges = closedRanges.map((range) => ({
    ...range,
    label: formatClosureReason(range),
  }));
  const boardClosures = closures
    ? [
        ...labelledRanges.filter(({ reason }) => reason === 'outside_hours'),
        ...closures.map((record) => ({
          ...parseIsoRange(record),
          label: formatClosureReason(record),
          record,
        })),
      ]
    : [
        ...heldRanges.map((range) => ({ ...range, label: t('closures.hold.status') })),
        ...labelledRanges,
      ];
  // A block's text is at its start, so a later block is drawn above an earlier one.
  return boardClosures
    .filter((closure) => hasOverlap(closure, scale))
    .sort((a, b) => a.start.getTime() - b.start.getTime());
}

/** Like `describeError`, but a parking limit names the member who has reached it. */
export function describeMemberError(error: unknown, name: string): string {
  const code = (['parking_limit', 'weekly_parking_limit'] as const).find((limitCode) =>
    hasErrorCode(error, limitCode),
  );
  return code ? t(`board.memberErrors.${code}`, { name }) : describeError(error);
}
