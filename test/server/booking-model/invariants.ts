import { bookings, waitlistEntries } from '@lintel/server/domains/bookings/tables';
import { memberships } from '@lintel/server/domains/members/tables';
import { resources } from '@lintel/server/domains/resources/tables';
import { and, eq } from 'drizzle-orm';
import type { TestServer } from '../../support/test-server';
import { DEFAULT_TIME_ZONE } from '../../support/time';

// The model: the booking rules, restated over raw rows without the code under test.

const QUARTER_HOUR_MS = 900_000;

interface Range {
  start: Date;
  end: Date;
}

export async function readState({ context: { db }, clock }: TestServer, buildingId: string) {
  return {
    now: clock.now(),
    bookings: await db
      .select()
      .from(bookings)
      .where(and(eq(bookings.buildingId, buildingId), eq(bookings.status, 'confirmed'))),
    entries: await db
      .select()
      .from(waitlistEntries)
      .where(eq(waitlistEntries.buildingId, buildingId)),
    spaces: await db
      .select()
      .from(resources)
      .where(and(eq(resources.buildingId, buildingId), eq(resources.type, 'parking'))),
    members: await db.select().from(memberships).where(eq(memberships.buildingId, buildingId)),
  };
}
export type State = Awaited<ReturnType<typeof readState>>;

function hasOverlap(a: Range, b: Range) {
  return a.start < b.end && b.start < a.end;
}

function getStartDate({ start }: Range) {
  return start.toLocaleDateString('en', { timeZone: DEFAULT_TIME_ZONE });
}

function violatesParkingLimit(a: Range, b: Range) {
  return getStartDate(a) === getStartDate(b) || hasOverlap(a, b);
}

function listPairs<Item>(items: Item[]) {
  return items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b] as const));
}

function listParking(state: State) {
  return state.bookings.filter(({ resourceId }) =>
    state.spaces.some(({ id }) => id === resourceId),
  );
}

function matchesFeature(equipment: string[], feature: string | null) {
  if (equipment.includes('Accessible')) return feature === 'accessible';
  return feature === null || (feature === 'evCharger' && equipment.includes('EV charger'));
}

function isGrantable(state: State, entry: State['entries'][number]) {
  const nextQuarterMs = (Math.floor(state.now.getTime() / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS;
  const range = {
    start: entry.start >= state.now ? entry.start : new Date(nextQuarterMs),
    end: entry.end,
  };
  const parking = listParking(state);
  const isAtLimit = parking.some(
    (held) => held.userId === entry.userId && violatesParkingLimit(held, range),
  );
  const hasFreeSpace = state.spaces.some(
    ({ id, active, equipment }) =>
      active &&
      matchesFeature(equipment, entry.feature) &&
      !parking.some((held) => held.resourceId === id && hasOverlap(held, range)),
  );
  return entry.expiresAt > state.now && !isAtLimit && hasFreeSpace;
}

/** Each returns the rows that violate it. */
const INVARIANTS: Record<string, (state: State) => unknown[]> = {
  'no two bookings of a resource overlap': (state) =>
    listPairs(state.bookings).filter(([a, b]) => a.resourceId === b.resourceId && hasOverlap(a, b)),

  'no user has two parking bookings on a day or at a time': (state) =>
    listPairs(listParking(state)).filter(
      ([a, b]) => a.userId === b.userId && violatesParkingLimit(a, b),
    ),

  'no user waits while a fitting space is free': (state) =>
    state.entries.filter((entry) => isGrantable(state, entry)),

  'a removed member has no future booking and no waitlist entry': (state) =>
    [...state.bookings.filter(({ start }) => start > state.now), ...state.entries].filter((row) =>
      state.members.some(({ userId, status }) => userId === row.userId && status === 'removed'),
    ),
};

export function listViolations(state: State) {
  return Object.entries(INVARIANTS).flatMap(([invariant, findRows]) =>
    findRows(state).map((rows) => ({ invariant, rows })),
  );
}
