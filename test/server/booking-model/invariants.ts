import { bookings, waitlistEntries } from '@lintel/server/domains/bookings/tables';
import { buildings } from '@lintel/server/domains/buildings/tables';
import { closures } from '@lintel/server/domains/closures/tables';
import { memberships } from '@lintel/server/domains/members/tables';
import { resources } from '@lintel/server/domains/resources/tables';
import { and, eq } from 'drizzle-orm';
import type { TestServer } from '../../support/test-server';
import { DEFAULT_TIME_ZONE } from '../../support/time';

// The model: the booking rules, restated over raw rows without the code under test.

const QUARTER_HOUR_MS = 900_000;
const PARIS_SUMMER_OFFSET_MS = 7_200_000;

/** Marks the closures that were created with `cancelBookings`. */
export const CANCELLING_REASON = 'event';

interface Range {
  start: Date;
  end: Date;
}

export async function readState({ context: { db }, clock }: TestServer, buildingId: string) {
  const [building] = await db.select().from(buildings).where(eq(buildings.id, buildingId));
  const allResources = await db
    .select()
    .from(resources)
    .where(eq(resources.buildingId, buildingId));
  return {
    now: clock.now(),
    building: building!,
    closures: await db.select().from(closures).where(eq(closures.buildingId, buildingId)),
    bookings: await db
      .select()
      .from(bookings)
      .where(and(eq(bookings.buildingId, buildingId), eq(bookings.status, 'confirmed'))),
    entries: await db
      .select()
      .from(waitlistEntries)
      .where(eq(waitlistEntries.buildingId, buildingId)),
    resources: allResources,
    spaces: allResources.filter(({ type }) => type === 'parking'),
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

/** All dates of the model lie in one week. */
function countRemainingParkingDays(state: State, userId: string) {
  const usedDayCount = listParking(state).filter((booking) => booking.userId === userId).length;
  return (state.building.maxParkingDaysPerWeek ?? Infinity) - usedDayCount;
}

function isOpen({ building: { openingHours } }: State, { start, end }: Range) {
  if (!openingHours) return true;
  for (let timeMs = start.getTime(); timeMs < end.getTime(); timeMs += QUARTER_HOUR_MS) {
    const wallClock = new Date(timeMs + PARIS_SUMMER_OFFSET_MS);
    const minute = wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
    const hours = openingHours.find(({ weekday }) => weekday === wallClock.getUTCDay());
    if (!hours || minute < hours.startMinute || minute >= hours.endMinute) return false;
  }
  return true;
}

function listBlockingClosures(
  state: State,
  booking: Range & { resourceId: string; userId: string | null },
) {
  const resource = state.resources.find(({ id }) => id === booking.resourceId)!;
  return state.closures
    .filter(({ resourceId, floor }) => resourceId === resource.id || floor === resource.floor)
    .filter((closure) => closure.heldForUserId !== booking.userId && hasOverlap(closure, booking));
}

function listNewOrMovedBookings(state: State, previousState: State) {
  return state.bookings.filter(
    ({ id, revision }) =>
      !previousState.bookings.some((booking) => booking.id === id && booking.revision === revision),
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
      listBlockingClosures(state, { ...range, resourceId: id, userId: entry.userId }).length ===
        0 &&
      !parking.some((held) => held.resourceId === id && hasOverlap(held, range)),
  );
  const hasDaysLeft = countRemainingParkingDays(state, entry.userId) > 0;
  return entry.expiresAt > state.now && !isAtLimit && hasDaysLeft && hasFreeSpace;
}

/** Each returns the rows that violate it. */
const INVARIANTS: Record<string, (state: State, previousState: State) => unknown[]> = {
  'no two bookings of a resource overlap': (state) =>
    listPairs(state.bookings).filter(([a, b]) => a.resourceId === b.resourceId && hasOverlap(a, b)),

  'no user has two parking bookings on a day or at a time': (state) =>
    listPairs(listParking(state)).filter(
      ([a, b]) => a.userId === b.userId && violatesParkingLimit(a, b),
    ),

  'no user parks on more days than the weekly limit': (state) =>
    state.members.filter(({ userId }) => countRemainingParkingDays(state, userId) < 0),

  'every booking and waitlist entry is within the opening hours': (state) =>
    [...state.bookings, ...state.entries].filter((range) => !isOpen(state, range)),

  'nothing is booked or moved into a closure that outlasts the batch': (state, previousState) =>
    listNewOrMovedBookings(state, previousState).filter((booking) =>
      listBlockingClosures(state, booking).some((closure) =>
        previousState.closures.some(({ id }) => id === closure.id),
      ),
    ),

  'a cancelling closure contains no future booking, even one that raced it': (state) =>
    state.bookings.filter(
      (booking) =>
        booking.start > state.now &&
        listBlockingClosures(state, booking).some(({ reason }) => reason === CANCELLING_REASON),
    ),

  'no user waits while a fitting space is free': (state) =>
    state.entries.filter((entry) => isGrantable(state, entry)),

  'a removed member has no future booking and no waitlist entry': (state) =>
    [...state.bookings.filter(({ start }) => start > state.now), ...state.entries].filter((row) =>
      state.members.some(({ userId, status }) => userId === row.userId && status === 'removed'),
    ),
};

export function listViolations(state: State, previousState: State) {
  return Object.entries(INVARIANTS).flatMap(([invariant, findRows]) =>
    findRows(state, previousState).map((rows) => ({ invariant, rows })),
  );
}
