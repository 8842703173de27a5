import type { ActivityEntryRecord } from '@lintel/core/contract/activity';
import type { ParsedInput } from '@lintel/core/contract/api';
import { instantSchema, type Page } from '@lintel/core/contract/schemas';
import { and, desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Database } from '../../context';
import { createPage, getPageValues, matchNextRows } from '../../db/pagination';
import { selectIfUserShown, selectShownName } from '../accounts/shown-user';
import { users } from '../accounts/tables';
import { resources } from '../resources/tables';
import { activityEntries } from './tables';

const cursorSchema = z.tuple([instantSchema, z.int()]);

const actors = alias(users, 'actors');
const previousResources = alias(resources, 'previous_resources');

export async function listActivity(
  db: Database,
  { buildingId, subject, cursor, limit }: ParsedInput<'listActivity'>,
): Promise<Page<ActivityEntryRecord>> {
  const page = getPageValues({ cursor, limit }, cursorSchema);
  const { id, sequence, action, facts, createdAt } = activityEntries;
  const rows = await db
    .select({
      sequence,
      entry: {
        id,
        action,
        actorName: selectShownName(actors),
        memberName: selectIfUserShown(users.displayName),
        resourceName: resources.name,
        previousResourceName: previousResources.name,
        facts,
        createdAt,
      },
    })
    .from(activityEntries)
    .leftJoin(actors, eq(actors.id, activityEntries.actorId))
    .leftJoin(users, eq(users.id, activityEntries.memberId))
    .leftJoin(resources, eq(resources.id, activityEntries.resourceId))
    .leftJoin(previousResources, eq(previousResources.id, activityEntries.previousResourceId))
    .where(
      and(
        eq(activityEntries.buildingId, buildingId),
        subject && eq(activityEntries.subject, subject),
        matchNextRows([createdAt, sequence], 'descending', page),
      ),
    )
    .orderBy(desc(createdAt), desc(sequence))
    .limit(page.rowLimit);
  const { items, nextCursor } = createPage(rows, limit, (row) => [
    row.entry.createdAt,
    row.sequence,
  ]);
  return { items: items.map(({ entry }) => entry), nextCursor };
}
