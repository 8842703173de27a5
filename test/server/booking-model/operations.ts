import { hasErrorCode } from '@lintel/core/contract/errors';
import type { ResourceType } from '@lintel/core/contract/resources';
import fc from 'fast-check';
import { createBookingScenario } from '../../support/booking-scenario';
import { addClosure } from '../../support/closures';
import type { TestUser } from '../../support/factories';
import { setMembership } from '../../support/stored-users';
import type { TestServer } from '../../support/test-server';
import { getParisInstant } from '../../support/time';
import { CANCELLING_REASON, type State } from './invariants';

const DATES = ['2027-06-08', '2027-06-09', '2027-06-10'];
const USER_COUNT = 14;
const HOUR_MS = 3_600_000;

const RESOURCES: { name: string; type: ResourceType; floor: string; equipment: string[] }[] = [
  { name: 'Birch', type: 'room', floor: '0', equipment: [] },
  { name: 'P1', type: 'parking', floor: '-1', equipment: [] },
  { name: 'P2', type: 'parking', floor: '-1', equipment: ['EV charger'] },
  { name: 'P3', type: 'parking', floor: '0', equipment: ['Accessible'] },
];

/** Few resources and dates for many users, so that most operations compete. */
export async function createWorld(server: TestServer) {
  const scenario = await createBookingScenario(server);
  return {
    ...scenario,
    readmitMember: ({ id }: { id: string }) => setMembership(server, scenario.buildingId, id),
    users: await Promise.all(Array.from({ length: USER_COUNT }, () => scenario.addMember())),
    resources: await Promise.all(RESOURCES.map((fields) => scenario.addRoom(fields.name, fields))),
  };
}
type World = Awaited<ReturnType<typeof createWorld>>;

const parametersArbitrary = fc.record({
  userIndex: fc.nat(USER_COUNT - 1),
  resourceIndex: fc.nat(RESOURCES.length - 1),
  /** Selects an existing booking or waitlist entry. */
  recordIndex: fc.nat(100),
  date: fc.constantFrom(...DATES),
  startTime: fc.constantFrom('05:00', '08:00', '09:30', '13:00', '22:00'),
  durationHours: fc.constantFrom(1, 4, 9, 10),
  feature: fc.constantFrom(null, null, 'evCharger', 'accessible'),
});
type StepParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function resolveParameters(world: World, state: State, parameters: StepParameters) {
  const start = getParisInstant(parameters.startTime, parameters.date);
  const end = new Date(Date.parse(start) + parameters.durationHours * HOUR_MS).toISOString();

  /** Calls `operation` with one of `records` and its owner, unless there are none. */
  async function applyToRecord<Item extends { userId: string | null }>(
    records: Item[],
    operation: (owner: TestUser, record: Item) => Promise<unknown>,
  ) {
    const record = records[parameters.recordIndex % records.length];
    return (
      record &&
      operation(
        world.users.find(({ id }) => id === record.userId)!,
        record,
      )
    );
  }

  return {
    ...world,
    user: world.users[parameters.userIndex]!,
    resource: world.resources[parameters.resourceIndex]!,
    range: { start, end },
    feature: parameters.feature,
    futureBookings: state.bookings.filter((booking) => booking.start > state.now),
    entries: state.entries,
    closure: state.closures[parameters.recordIndex % state.closures.length],
    applyToRecord,
  };
}

type Operation = (input: ReturnType<typeof resolveParameters>) => Promise<unknown>;

const RECURRENCE = { weekdays: [2, 3, 4], intervalWeeks: 1 as const, lastDate: '2027-06-10' };

/** An operation of the same batch can have deleted the closure or removed the member. */
function ignoreNotFound(error: unknown) {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

/** Each resolves to undefined if there is no record to apply it to. */
const OPERATIONS = {
  createBooking: ({ user, resource, range }) =>
    user.call('createBooking', { resourceId: resource.id, ...range }),

  bookAnySpace: ({ user, buildingId, feature, range }) =>
    user.call('bookAnySpace', { buildingId, feature, ...range }),

  changeBooking: ({ futureBookings, resource, range, applyToRecord }) =>
    applyToRecord(futureBookings, (owner, { id: bookingId }) =>
      owner.call('changeBooking', { bookingId, resourceId: resource.id, ...range }),
    ),

  createSeries: ({ user, buildingId, resource, range }) =>
    user.call('createSeries', { buildingId, resourceId: resource.id, ...range, ...RECURRENCE }),

  createAnySpaceSeries: ({ user, buildingId, feature, range }) =>
    user.call('createSeries', { buildingId, feature, ...range, ...RECURRENCE }),

  cancelBooking: ({ futureBookings, applyToRecord }) =>
    applyToRecord(futureBookings, (owner, { id: bookingId }) =>
      owner.call('cancelBooking', { bookingId }),
    ),

  cancelFollowing: ({ futureBookings, applyToRecord }) =>
    applyToRecord(
      futureBookings.filter(({ seriesId }) => seriesId),
      (owner, { id: bookingId }) => owner.call('cancelBooking', { bookingId, scope: 'following' }),
    ),

  joinWaitlist: ({ user, buildingId, feature, range }) =>
    user.call('joinWaitlist', { buildingId, feature, ...range }),

  leaveWaitlist: ({ buildingId, entries, applyToRecord }) =>
    applyToRecord(entries, (owner, { id: entryId }) =>
      owner.call('leaveWaitlist', { buildingId, entryId }),
    ),

  createMemberBooking: ({ manager, user, resource, range }) =>
    manager.call('createMemberBooking', { userId: user.id, resourceId: resource.id, ...range }),

  moveMemberBooking: ({ manager, futureBookings, resource, range, applyToRecord }) =>
    applyToRecord(futureBookings, (_owner, { id: bookingId }) =>
      manager.call('moveMemberBooking', {
        bookingId,
        resourceId: resource.id,
        ...range,
        reason: 'A leak',
      }),
    ),

  cancelMemberBooking: ({ manager, futureBookings, applyToRecord }) =>
    applyToRecord(futureBookings, (_owner, { id: bookingId }) =>
      manager.call('cancelMemberBooking', { bookingId, reason: 'A leak' }),
    ),

  closeResourceAndKeep: ({ resource, range, ...world }) =>
    addClosure(world, { resourceId: resource.id, ...range }),

  closeFloorAndCancel: ({ resource, range, ...world }) =>
    addClosure(world, {
      floor: resource.floor,
      ...range,
      reason: CANCELLING_REASON,
      cancelBookings: true,
    }),

  holdResource: ({ user, resource, range, ...world }) =>
    addClosure(world, {
      resourceId: resource.id,
      ...range,
      heldForUserId: user.id,
      reason: CANCELLING_REASON,
      cancelBookings: true,
    }).catch(ignoreNotFound),

  endClosure: async ({ manager, buildingId, closure }) =>
    closure &&
    manager.call('endClosure', { buildingId, closureId: closure.id }).catch(ignoreNotFound),

  deactivateResource: ({ resource, setResourceActive }) => setResourceActive(resource, false),

  reactivateResource: ({ resource, setResourceActive }) => setResourceActive(resource, true),

  removeMember: ({ user, removeMember }) => removeMember(user),

  readmitMembers: ({ users, readmitMember }) => Promise.all(users.map(readmitMember)),
} satisfies Record<string, Operation>;

export const OPERATION_NAMES = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];

// These are drawn more often, so that most resources are usable and the waitlist is rarely empty.
const FREQUENT_NAMES = [
  'joinWaitlist',
  'joinWaitlist',
  'createSeries',
  'reactivateResource',
  'endClosure',
  'endClosure',
] as const;

export const stepArbitrary = fc.record({
  name: fc.constantFrom(...OPERATION_NAMES, ...FREQUENT_NAMES),
  parameters: parametersArbitrary,
});

/** `state` is from before the batch, so operations of one batch can race for the same record. */
export function runOperation(
  world: World,
  state: State,
  name: keyof typeof OPERATIONS,
  parameters: StepParameters,
): Promise<unknown> {
  return OPERATIONS[name](resolveParameters(world, state, parameters));
}
