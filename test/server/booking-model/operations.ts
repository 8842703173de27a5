import type { ResourceType } from '@lintel/core/contract/resources';
import fc from 'fast-check';
import { createBookingScenario } from '../../support/booking-scenario';
import type { TestUser } from '../../support/factories';
import { setMembership } from '../../support/stored-users';
import type { TestServer } from '../../support/test-server';
import { getParisInstant } from '../../support/time';
import type { State } from './invariants';

const DATES = ['2027-06-08', '2027-06-09', '2027-06-10'];
const USER_COUNT = 14;
const HOUR_MS = 3_600_000;

const RESOURCES: { name: string; type: ResourceType; equipment: string[] }[] = [
  { name: 'Birch', type: 'room', equipment: [] },
  { name: 'P1', type: 'parking', equipment: [] },
  { name: 'P2', type: 'parking', equipment: ['EV charger'] },
  { name: 'P3', type: 'parking', equipment: ['Accessible'] },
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
    applyToRecord,
  };
}

type Operation = (input: ReturnType<typeof resolveParameters>) => Promise<unknown>;

const RECURRENCE = { weekdays: [2, 3, 4], intervalWeeks: 1 as const, lastDate: '2027-06-10' };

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

  deactivateResource: ({ resource, setResourceActive }) => setResourceActive(resource, false),

  reactivateResource: ({ resource, setResourceActive }) => setResourceActive(resource, true),

  removeMember: ({ user, removeMember }) => removeMember(user),

  readmitMembers: ({ users, readmitMember }) => Promise.all(users.map(readmitMember)),
} satisfies Record<string, Operation>;

export const OPERATION_NAMES = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];

// These are drawn more often, so that most resources are active and the waitlist is rarely empty.
const FREQUENT_NAMES = [
  'joinWaitlist',
  'joinWaitlist',
  'createSeries',
  'reactivateResource',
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
