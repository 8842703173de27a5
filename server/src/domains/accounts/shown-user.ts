import { DELETED_USER_NAME } from '@lintel/core/contract/deletion';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from './tables';

// How other people see a user. Queries left-join `users`, or an alias of it, and select these.

type UserColumns = Record<'id' | 'displayName' | 'photoUrl' | 'deletionRequestedAt', PgColumn>;

/** False from the deletion request on, and when the join found no user. */
export function isUserShown(user: UserColumns = users): SQL<boolean> {
  return sql`(${user.id} is not null and ${user.deletionRequestedAt} is null)`;
}

/** `column` while its user is shown, and null otherwise. */
export function selectIfUserShown(column: PgColumn, user: UserColumns = users): SQL<string | null> {
  return sql`case when ${isUserShown(user)} then ${column} end`;
}

export function selectShownName(user: UserColumns = users): SQL<string> {
  return sql`coalesce(${selectIfUserShown(user.displayName, user)}, ${DELETED_USER_NAME})`;
}

export function selectShownPhotoUrl(user: UserColumns = users): SQL<string | null> {
  return selectIfUserShown(user.photoUrl, user);
}
