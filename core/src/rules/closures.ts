import type { Resource } from '../contract/resources';
import { isSameFloor } from './floors';
import type { UnixRange } from './time-ranges';

export const CLOSURE_REASONS = [
  'repairs',
  'cleaning',
  'holiday',
  'event',
  'visitor',
  'member',
  'other',
] as const;
export type ClosureReason = (typeof CLOSURE_REASONS)[number];

/** Shared by the app and by the reason that the server stores on a booking that it cancels. */
export const CLOSURE_REASON_TEXTS = {
  repairs: 'Closed for repairs',
  cleaning: 'Closed for cleaning',
  holiday: 'Closed for a holiday',
  event: 'Closed for an event',
  visitor: 'Held for a visitor',
  member: 'Held for a member',
  other: 'Closed',
} satisfies Record<ClosureReason, string>;

/** One resource, one floor or, if both are null, the whole building. */
export interface ClosureScope {
  resourceId: string | null;
  floor: string | null;
}

/** The fields of a closure that decide who can book what. */
export interface ClosureRule extends ClosureScope {
  range: UnixRange;
  reason: ClosureReason;
  note: string;
  heldForUserId: string | null;
}

/** A closure of one resource, as one member may see it. It identifies no other member. */
export interface ResourceClosure extends Pick<ClosureRule, 'range' | 'reason' | 'note'> {
  isHeldForCaller: boolean;
}

export function coversResource(
  { resourceId, floor }: ClosureScope,
  resource: Pick<Resource, 'id' | 'floor'>,
): boolean {
  if (resourceId !== null) return resourceId === resource.id;
  return floor === null || isSameFloor(floor, resource.floor);
}

/** Without `userId`, returns what every member sees for whom nothing is held. */
export function listResourceClosures(
  closures: ClosureRule[],
  resource: Pick<Resource, 'id' | 'floor'>,
  userId?: string,
): ResourceClosure[] {
  return closures
    .filter((closure) => coversResource(closure, resource))
    .map(({ range, reason, note, heldForUserId }) => ({
      range,
      reason,
      note,
      isHeldForCaller: heldForUserId === userId,
    }));
}
