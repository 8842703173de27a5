import type { MembershipStatus, Role } from '../contract/members';

export interface MembershipState {
  status: MembershipStatus;
  role: Role;
}

export function isActiveManager({ status, role }: MembershipState): boolean {
  return status === 'active' && role === 'manager';
}

/** Returns the state after a manager's `change`, or null if the transition is not allowed. */
export function applyMembershipChange(
  current: MembershipState,
  change: Partial<MembershipState>,
): MembershipState | null {
  const status = change.status ?? current.status;
  // A removed user returns only by asking again with the invite code.
  if (current.status === 'removed' && status !== 'removed') return null;
  if (status === 'active') return { status, role: change.role ?? current.role };
  return change.role === 'manager' ? null : { status, role: 'employee' };
}
