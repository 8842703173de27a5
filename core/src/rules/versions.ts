import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { getEarliestStart } from './booking-rules';
import type { TimeRange } from './time-ranges';

/** The values that a record had until a change replaced them at `validUntil`. */
export type PastVersion<Values> = Values & { validUntil: Date };

/** A record's current values. `history` is oldest first, and empty if they never changed. */
export type Versioned<Values> = Values & { history: PastVersion<Values>[] };

export interface VersionSpan<Values> extends TimeRange {
  values: Values;
}

/**
 * Splits `range` by the values that applied, in order. A change applies from the start of the
 * quarter-hour in which it was made, because that quarter-hour can still be booked.
 */
export function listVersionSpans<Values>(
  record: Versioned<Values>,
  range: TimeRange,
): VersionSpan<Values>[] {
  const spans: VersionSpan<Values>[] = [];
  let start = range.start;
  for (const version of record.history) {
    const end = min([getEarliestStart(version.validUntil), range.end]);
    spans.push({ start, end, values: version });
    start = max([start, end]);
  }
  spans.push({ start, end: range.end, values: record });
  return spans.filter((span) => span.start < span.end);
}
