import type { ResourceType } from '@lintel/core/contract/resources';
import fc from 'fast-check';
import { createBookingScenario } from '../../support/booking-scenario';
import { setMembership } from '../../support/stored-users';
import type { TestServer } from '../../support/test-server';
import { getParisInstant } from '../../support/time';

const DATES = ['2027-06-08', '2027-06-09'];
const USER_COUNT = 7;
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
export type World = Awaited<ReturnType<typeof createWorld>>;

const parametersArbitrary = fc.record({
  userIndex: fc.nat(USER_COUNT - 1),
  resourceIndex: fc.nat(RESOURCES.length - 1),
  /** Selects one of the user's own bookings or waitlist entries. */
  recordIndex: fc.nat(5),
  date: fc.constantFrom(...DATES),
  startTime: fc.constantFrom('05:00', '08:00', '09:30', '13:00', '22:00'),
  durationHours: fc.constantFrom(1, 4, 9, 10),
  feature: fc.constantFrom(null, null, 'evCharger', 'accessible'),
});
type StepParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function resolveParameters(world: World, parameters: StepParameters) {
  const start = getParisInstant(parameters.startTime, parameters.date);
  const end = new Date(Date.parse(start) + parameters.durationHours * HOUR_MS).toISOString();
  return {
    ...world,
    user: world.users[parameters.userIndex]!,
    resource: world.resources[parameters.resourceIndex]!,
    range: { start, end },
    feature: parameters.feature,
    pickRecord: <Item>(records: Item[]) => records[parameters.recordIndex % records.length],
  };
}

type Operation = (input: ReturnType<typeof resolveParameters>) => Promise<unknown>;

const RECURRENCE = { weekdays: [2, 3, 4], intervalWeeks: 1 as const, lastDate: '2027-06-10' };

/** Each resolves to undefined if the user has no record to apply it to. */
const OPERATIONS = {
  createBooking: ({ user, resource, range }) =>
    user.call('createBooking', { resourceId: resource.id, ...range }),

  bookAnySpace: ({ user, buildingId, feature, range }) =>
    user.call('bookAnySpace', { buildingId, feature, ...range }),

  changeBooking: async ({ user, resource, range, pickRecord, listBookings }) => {
    const bookingId = pickRecord(await listBookings(user))?.id;
    return (
      bookingId && user.call('changeBooking', { bookingId, resourceId: resource.id, ...range })
    );
  },

  createSeries: ({ user, buildingId, resource, range }) =>
    user.call('createSeries', { buildingId, resourceId: resource.id, ...range, ...RECURRENCE }),

  createAnySpaceSeries: ({ user, buildingId, feature, range }) =>
    user.call('createSeries', { buildingId, feature, ...range, ...RECURRENCE }),

  cancelBooking: async ({ user, pickRecord, listBookings }) => {
    const bookingId = pickRecord(await listBookings(user))?.id;
    return bookingId && user.call('cancelBooking', { bookingId });
  },

  cancelFollowing: async ({ user, pickRecord, listBookings }) => {
    const bookingId = pickRecord((await listBookings(user)).filter(({ series }) => series))?.id;
    return bookingId && user.call('cancelBooking', { bookingId, scope: 'following' });
  },

  joinWaitlist: ({ user, buildingId, feature, range }) =>
    user.call('joinWaitlist', { buildingId, feature, ...range }),

  leaveWaitlist: async ({ user, buildingId, pickRecord, listWaitlistEntries }) => {
    const entryId = pickRecord(await listWaitlistEntries(user))?.id;
    return entryId && user.call('leaveWaitlist', { buildingId, entryId });
  },

  deactivateResource: ({ resource, setResourceActive }) => setResourceActive(resource, false),

  reactivateResource: ({ resource, setResourceActive }) => setResourceActive(resource, true),

  removeMember: ({ user, removeMember }) => removeMember(user),

  readmitMembers: ({ users, readmitMember }) => Promise.all(users.map(readmitMember)),
} satisfies Record<string, Operation>;

export const OPERATION_NAMES = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];

export const stepArbitrary = fc.record({
  // Joining is listed again, so that the waitlist is rarely empty.
  name: fc.constantFrom(...OPERATION_NAMES, 'joinWaitlist', 'joinWaitlist'),
  parameters: parametersArbitrary,
});

export function runOperation(
  world: World,
  name: keyof typeof OPERATIONS,
  parameters: StepParameters,
): Promise<unknown> {
  return OPERATIONS[name](resolveParameters(world, parameters));
}
