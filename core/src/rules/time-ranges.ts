import { millisecondsInDay, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

/** A half-open range: it includes `start` and excludes `end`. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** `[start, end]` in Unix seconds: the compact form of a range on the wire. */
export type UnixRange = [number, number];

export function hasOverlap(a: TimeRange, b: TimeRange): boolean {
  return a.start.getTime() < b.end.getTime() && b.start.getTime() < a.end.getTime();
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function isSameRange(a: TimeRange, b: TimeRange): boolean {
  return a.start.getTime() === b.start.getTime() && a.end.getTime() === b.end.getTime();
}

/** The shortest range that contains all of `ranges`, which must not be empty. */
export function getEnclosingRange(ranges: TimeRange[]): TimeRange {
  return { start: min(ranges.map(({ start }) => start)), end: max(ranges.map(({ end }) => end)) };
}

export function getDurationMinutes({ start, end }: TimeRange): number {
  return (end.getTime() - start.getTime()) / millisecondsInMinute;
}

/** Days of 24 hours. date-fns's `addDays` follows the clock changes of the host's time zone. */
export function addElapsedDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() + dayCount * millisecondsInDay);
}

export function parseIsoRange({ start, end }: { start: string; end: string }): TimeRange {
  return { start: new Date(start), end: new Date(end) };
}

export function formatIsoRange({ start, end }: TimeRange): { start: string; end: string } {
  return { start: start.toISOString(), end: end.toISOString() };
}

export function formatUnixRange({ start, end }: TimeRange): UnixRange {
  return [start.getTime() / millisecondsInSecond, end.getTime() / millisecondsInSecond];
}

export function parseUnixRange([start, end]: UnixRange): TimeRange {
  return {
    start: new Date(start * millisecondsInSecond),
    end: new Date(end * millisecondsInSecond),
  };
}

/**
 * Returns the end of the last busy range that overlaps `range`, extended over adjoining busy
 * ranges, or null if `range` is free. `busyRanges` must be sorted by start.
 */
export function findBusyUntil(busyRanges: TimeRange[], range: TimeRange): Date | null {
  let busyUntil: Date | null = null;
  for (const busyRange of busyRanges) {
    const isAdjoining: boolean = busyUntil !== null && busyRange.start <= busyUntil;
    if (isAdjoining || hasOverlap(busyRange, range)) busyUntil = busyRange.end;
  }
  return busyUntil;
}
