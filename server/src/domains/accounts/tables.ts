import type { Device } from '@lintel/core/contract/account-security';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Trimmed and in lower case. */
    email: text().notNull().unique(),
    emailConfirmed: boolean().notNull().default(false),
    passwordHash: text(),
    displayName: text().notNull().default(''),
    /** `normalizeSearchText(displayName)`; stored so that search ignores the database's locale. */
    searchName: text().notNull().default(''),
    photoUrl: text(),
    plate: text(),
    createdAt: defineInstantColumn().notNull(),
    deletionRequestedAt: defineInstantColumn(),
  },
  (table) => [
    // In a building that has most of the users, a page of members then needs no sort of them all.
    index('users_search_name_index').on(table.searchName, table.id),
    index('users_awaiting_deletion_index')
      .on(table.id)
      .where(sql`${table.deletionRequestedAt} is not null`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export interface Rotation {
  tokenHash: string;
  usedAtMs: number;
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Hash of the prefix that all of the session's refresh tokens share. */
    familyHash: text().notNull().unique('sessions_family_hash_unique'),
    /** Hash of the one refresh token that has not been used yet. */
    refreshTokenHash: text().notNull(),
    /** The refresh tokens that were used within the grace period before the last rotation. */
    recentRotations: jsonb().$type<Rotation[]>().notNull().default([]),
    device: jsonb().$type<Device>(),
    createdAt: defineInstantColumn().notNull(),
    refreshedAt: defineInstantColumn().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** A session has one access token per browser tab, since tabs share only the refresh cookie. */
export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [index('access_tokens_session_index').on(table.sessionId)],
);

export type CodePurpose = 'sign_in' | 'confirm_email' | 'reset_password';

export const verificationCodes = pgTable(
  'verification_codes',
  {
    id: uuid().primaryKey(),
    /** Not a reference to a user: a sign-in code can precede its account. */
    email: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    /** Null until the mail job has generated the code. */
    codeHash: text(),
    failureCount: integer().notNull(),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [unique('verification_codes_email_purpose_unique').on(table.email, table.purpose)],
);

/** One row per wrong code, for the limit over a rolling day. */
export const verificationFailures = pgTable(
  'verification_failures',
  { emailHash: text().notNull(), failedAt: defineInstantColumn().notNull() },
  (table) => [index('verification_failures_email_index').on(table.emailHash, table.failedAt)],
);
