import type { UserRecord } from '@lintel/core/contract/accounts';
import { ApiError } from '@lintel/core/contract/errors';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import { eq } from 'drizzle-orm';
import type { Database } from '../../context';
import { users, type UserRow } from './tables';

type UserValues = Omit<typeof users.$inferInsert, 'id' | 'searchName'>;

export function serializeUser(row: UserRow): UserRecord {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    photoUrl: row.photoUrl,
    plate: row.plate,
    emailConfirmed: row.emailConfirmed,
    hasPassword: row.passwordHash !== null,
    createdAt: row.createdAt,
    deletionRequestedAt: row.deletionRequestedAt,
  };
}

function requireUserRow([row]: UserRow[]): UserRow {
  if (!row) throw new ApiError('signed_out', 'The account was erased during the request');
  return row;
}

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  return requireUserRow(await db.select().from(users).where(eq(users.id, userId)));
}

/** Also blocks other updates of the user until the transaction ends. */
export async function lockUser(db: Database, userId: string): Promise<UserRow> {
  return requireUserRow(
    await db.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}

/** Like `lockUser`, and throws if a deletion request has committed since authorization. */
export async function lockActiveUser(db: Database, userId: string): Promise<void> {
  const { deletionRequestedAt } = await lockUser(db, userId);
  if (deletionRequestedAt) {
    throw new ApiError('deletion_pending', 'Deletion of the account was requested during the call');
  }
}

export async function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row;
}

/** Returns undefined if the address already has an account. */
export async function insertUser(db: Database, values: UserValues): Promise<UserRow | undefined> {
  const [row] = await db
    .insert(users)
    .values({ ...values, searchName: normalizeSearchText(values.displayName ?? '') })
    .onConflictDoNothing()
    .returning();
  return row;
}

export async function updateUser(
  db: Database,
  userId: string,
  values: Partial<UserValues>,
): Promise<UserRow> {
  const searchName = values.displayName && normalizeSearchText(values.displayName);
  // Setting `id` keeps the statement valid when `values` is empty.
  return requireUserRow(
    await db
      .update(users)
      .set({ ...values, searchName, id: userId })
      .where(eq(users.id, userId))
      .returning(),
  );
}
