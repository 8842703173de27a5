import type { HandlerResult } from '@lintel/core/contract/api';
import { and, eq } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Database } from '../../../context';
import { users } from '../../accounts/tables';
import { shownUserJoin } from '../../members/queries';
import { memberships } from '../../members/tables';
import { helpRequests } from '../tables';

/** The active managers of every building. */
export const assignees = new QueryBuilder({ casing: 'snake_case' })
  .select({
    buildingId: memberships.buildingId,
    userId: memberships.userId,
    displayName: users.displayName,
  })
  .from(memberships)
  .innerJoin(users, shownUserJoin)
  .where(and(eq(memberships.status, 'active'), eq(memberships.role, 'manager')))
  .as('assignees');

/** As a left join, it makes a request unassigned once its assignee is no longer a manager. */
export const assigneeJoin = and(
  eq(assignees.buildingId, helpRequests.buildingId),
  eq(assignees.userId, helpRequests.assigneeId),
);

export function listAssignees(
  db: Database,
  buildingId: string,
): Promise<HandlerResult<'listHelpAssignees'>['assignees']> {
  return db
    .select({ userId: assignees.userId, displayName: assignees.displayName })
    .from(assignees)
    .where(eq(assignees.buildingId, buildingId))
    .orderBy(assignees.displayName);
}
