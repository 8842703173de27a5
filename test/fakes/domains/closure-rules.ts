import type { ClosureRule } from '@lintel/core/rules/closures';
import { formatUnixRange, hasOverlap, type TimeRange } from '@lintel/core/rules/time-ranges';
import { defineState, type FakeContext } from '../context';

export type StoredClosure = Omit<ClosureRule, 'range'> &
  TimeRange & { id: string; buildingId: string };

export const getClosures = defineState(() => new Map<string, StoredClosure>());

/** Earliest first. */
export function listClosures(context: FakeContext, buildingId: string) {
  return [...getClosures(context).values()]
    .filter((closure) => closure.buildingId === buildingId)
    .sort((a, b) => a.start.getTime() - b.start.getTime());
}

export function listClosureRules(context: FakeContext, buildingId: string, window: TimeRange) {
  return listClosures(context, buildingId)
    .filter((closure) => hasOverlap(closure, window))
    .map((closure) => ({ ...closure, range: formatUnixRange(closure) }));
}
