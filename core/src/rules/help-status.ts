import { addElapsedDays } from './time-ranges';

/** In the order in which a request passes through them. */
export const HELP_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export type HelpStatus = (typeof HELP_STATUSES)[number];

export const REOPEN_WINDOW_DAYS = 7;

interface RequestState {
  userId: string | null;
  status: HelpStatus;
  resolvedAt: Date | string | null;
}

function getNextStatus(status: HelpStatus): HelpStatus | undefined {
  return HELP_STATUSES[HELP_STATUSES.indexOf(status) + 1];
}

export function getReopenDeadline(resolvedAt: Date | string): Date {
  return addElapsedDays(new Date(resolvedAt), REOPEN_WINDOW_DAYS);
}

/** Managers move a request one status forward. Only its requester reopens it. */
export function listAllowedStatuses(
  { userId, status, resolvedAt }: RequestState,
  actor: { userId: string; isManager: boolean },
  now: Date,
): HelpStatus[] {
  const allowedStatuses: HelpStatus[] = [];
  const nextStatus = getNextStatus(status);
  if (actor.isManager && nextStatus) allowedStatuses.push(nextStatus);

  const isInReopenWindow =
    status === 'resolved' && resolvedAt !== null && now < getReopenDeadline(resolvedAt);
  if (actor.userId === userId && isInReopenWindow) allowedStatuses.push('open');
  return allowedStatuses;
}
