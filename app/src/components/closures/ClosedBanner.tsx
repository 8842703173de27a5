import { findSharedClosedRange, type ResourceSchedule } from '@lintel/core/rules/schedules';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { formatClosureReason } from '../../utils/closure-text';
import { Banner } from '../ui/Banner';

interface ClosedBannerProps {
  schedules: ResourceSchedule[];
  slot: TimeRange;
  /** Rendered instead unless all of `schedules` are closed. */
  fallback?: ReactNode;
}

/** Gives the reason for which all of `schedules` are closed during `slot`. */
export function ClosedBanner({ schedules, slot, fallback }: ClosedBannerProps): ReactNode {
  const closedRange = findSharedClosedRange(schedules, slot);
  if (!closedRange) return fallback;
  return <Banner icon="ban-outline" text={formatClosureReason(closedRange)} />;
}
