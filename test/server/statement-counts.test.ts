import { endpoints, type EndpointName, type RequestInput } from '@lintel/core/contract/api';
import { addLocalDays } from '@lintel/core/rules/building-time';
import type { ServerContext } from '@lintel/server/context';
import { createPool, getDatabase } from '@lintel/server/db/connection';
import { authorizeCall } from '@lintel/server/access';
import { endpointHandlers } from '@lintel/server/handlers';
import { jobHandlers } from '@lintel/server/jobs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { bookResource } from '../support/booking-scenario';
import { createDeskCsv } from '../support/csv';
import { insertTestBuilding } from '../support/deletion';
import type { TestBuilding, TestUser } from '../support/factories';
import { fileHelpRequest, HELP_FIELDS } from '../support/help';
import { uploadPhoto } from '../support/media';
import { runInParallel } from '../support/outcomes';
import { addService, requestService } from '../support/services';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember } from '../support/stored-users';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

type Operation = (context: ServerContext) => Promise<unknown>;

interface Case {
  name: string;
  /** Selects the rows that the operation writes, one for each item of the list. */
  writtenRows: string;
  createOperation(building: TestBuilding, itemCount: number): Promise<Operation>;
}

const FIRST_DATE = '2027-06-14';
const MORNING = getMorning(0);

function getMorning(dayIndex: number) {
  return getParisRange('09:00', '10:00', addLocalDays(FIRST_DATE, dayIndex));
}

function getDailySeries(buildingId: string, dayCount: number) {
  const lastDate = addLocalDays(FIRST_DATE, dayCount - 1);
  const weekdays = [1, 2, 3, 4, 5, 6, 7];
  return { buildingId, ...MORNING, weekdays, intervalWeeks: 1 as const, lastDate };
}

function createCall<Name extends EndpointName>(
  user: TestUser,
  name: Name,
  input: RequestInput<Name>,
): Operation {
  return async (context) => {
    const caller = await authorizeCall(context, endpoints[name], user.tokens.accessToken, input);
    return endpointHandlers[name](
      context,
      caller as never,
      endpoints[name].input.parse(input) as never,
    );
  };
}

/** The server's own clock stays, so its worker does not compete for the due rows. */
function createJobRun(name: string, time: string): Operation {
  const clock = { now: () => new Date(getParisInstant(time, FIRST_DATE)) };
  return (context) => jobHandlers.find((job) => job.name === name)!.run({ ...context, clock }, {});
}

function addBookedDesks({ buildingId, addRoom }: TestBuilding, deskCount: number) {
  return runInParallel(deskCount, async (index) => {
    const desk = await addRoom(`Desk ${index + 1}`, { type: 'office', floor: '3', capacity: 1 });
    await bookResource(await insertTestMember(server, buildingId), desk, MORNING);
  });
}

function fillWaitlist({ buildingId }: TestBuilding, entryCount: number) {
  return runInParallel(entryCount, async () => {
    const member = await insertTestMember(server, buildingId);
    await member.call('joinWaitlist', { buildingId, ...MORNING });
  });
}

const CASES: Case[] = [
  {
    name: 'the dates of a room series',
    writtenRows: 'bookings WHERE series_id IS NOT NULL',
    createOperation: async ({ buildingId, manager, addRoom }, itemCount) => {
      const { id: resourceId } = await addRoom();
      return createCall(manager, 'createSeries', {
        ...getDailySeries(buildingId, itemCount),
        resourceId,
      });
    },
  },
  {
    name: 'the dates of a series of any free space',
    writtenRows: 'bookings WHERE series_id IS NOT NULL',
    createOperation: async ({ buildingId, manager, addParkingSpace }, itemCount) => {
      await addParkingSpace();
      return createCall(manager, 'createSeries', getDailySeries(buildingId, itemCount));
    },
  },
  {
    name: 'the owners of a deactivated resource',
    writtenRows: `notifications WHERE kind = 'resource_deactivated'`,
    createOperation: async ({ buildingId, manager, addRoom }, itemCount) => {
      const room = await addRoom();
      await runInParallel(itemCount, async (index) =>
        bookResource(await insertTestMember(server, buildingId), room, getMorning(index)),
      );
      return createCall(manager, 'updateResource', {
        buildingId,
        resourceId: room.id,
        active: false,
      });
    },
  },
  {
    name: 'the booked desks that an import deactivates',
    writtenRows: `notifications WHERE kind = 'resource_deactivated'`,
    createOperation: async (building, itemCount) => {
      await addBookedDesks(building, itemCount);
      const csv = createDeskCsv(itemCount, 'no');
      return createCall(building.manager, 'importResources', { buildingId: building.id, csv });
    },
  },
  {
    name: 'the bookings that a closure cancels',
    writtenRows: `notifications WHERE kind = 'booking_cancelled'`,
    createOperation: async (building, itemCount) => {
      await addBookedDesks(building, itemCount);
      return createCall(building.manager, 'createClosure', {
        buildingId: building.id,
        ...MORNING,
        reason: 'repairs',
        cancelBookings: true,
      });
    },
  },
  {
    name: 'the applicants of a bulk approval',
    writtenRows: `notifications WHERE kind = 'membership_approved'`,
    createOperation: async ({ buildingId, manager }, itemCount) => {
      const applicants = await runInParallel(itemCount, () =>
        insertTestMember(server, buildingId, { status: 'pending' }),
      );
      const userIds = applicants.map(({ id }) => id);
      return createCall(manager, 'reviewJoinRequests', { buildingId, userIds, status: 'active' });
    },
  },
  {
    name: 'the waitlist entries that are granted',
    writtenRows: `notifications WHERE kind = 'space_granted'`,
    createOperation: async (building, itemCount) => {
      await fillWaitlist(building, itemCount);
      const csv = createDeskCsv(itemCount).replaceAll('office', 'parking');
      return createCall(building.manager, 'importResources', { buildingId: building.id, csv });
    },
  },
  {
    name: 'the waitlist entries that expire',
    writtenRows: `notifications WHERE kind = 'waitlist_expired'`,
    createOperation: async (building, itemCount) => {
      await fillWaitlist(building, itemCount);
      return createJobRun('serve_waitlists', '10:00');
    },
  },
  {
    name: 'the reminders that are due',
    writtenRows: `notifications WHERE kind = 'booking_reminder'`,
    createOperation: async ({ manager, addRoom }, itemCount) => {
      const range = getParisRange('06:00', '07:00', FIRST_DATE);
      await runInParallel(itemCount, async (index) =>
        bookResource(manager, await addRoom(`Room ${index}`), range),
      );
      return createJobRun('send_booking_reminders', '05:50');
    },
  },
  {
    name: 'the renewal offers that are due',
    writtenRows: `notifications WHERE kind = 'series_ending'`,
    createOperation: async ({ buildingId, addParkingSpace }, itemCount) => {
      // The job covers every building, so this clears the offers of earlier tests.
      const sendOffers = createJobRun('send_renewal_offers', '00:00');
      await sendOffers(server.context);
      await runInParallel(itemCount, async (index) => {
        await addParkingSpace(`P${index}`);
        const member = await insertTestMember(server, buildingId);
        await member.call('createSeries', getDailySeries(buildingId, 1));
      });
      return sendOffers;
    },
  },
  {
    name: 'the photos of a help request',
    writtenRows: 'media_files WHERE record_id IS NOT NULL',
    createOperation: async ({ buildingId, manager }, itemCount) => {
      const photoUrls = await runInParallel(itemCount, () => uploadPhoto(manager));
      return createCall(manager, 'createHelpRequest', { buildingId, ...HELP_FIELDS, photoUrls });
    },
  },
  {
    name: 'the bookings and requests of a member who asks for deletion',
    writtenRows: `notifications WHERE kind = 'help_requester_deleted'`,
    createOperation: async (building, itemCount) => {
      const [room, service] = [await building.addRoom(), await addService(building)];
      const member = await insertTestMember(server, building.id);
      await runInParallel(itemCount, async (index) => {
        await bookResource(member, room, getMorning(index));
        await fileHelpRequest(member, building.id);
        await requestService(member, service);
      });
      return createCall(member, 'requestDeletion', {});
    },
  },
];

async function countStatements({ writtenRows, createOperation }: Case, itemCount: number) {
  const building = await insertTestBuilding(server);
  const operation = await createOperation(building, itemCount);

  // A connection of its own leaves out the statements of the job worker.
  const pool = createPool(server.context.config.databaseUrl, 1, server.context.logger);
  onTestFinished(() => pool.end());
  const client = await pool.connect();
  const querySpy = vi.spyOn(client, 'query');
  client.release();
  await operation({ ...server.context, pool, db: getDatabase(pool) });

  const statementCount = querySpy.mock.calls.length;
  const { rowCount } = await pool.query(`SELECT FROM ${writtenRows} AND building_id = $1`, [
    building.id,
  ]);
  return { statementCount, rowCount };
}

test.each(CASES)('the statement count does not grow with $name', async (testCase) => {
  const { statementCount } = await countStatements(testCase, 1);

  expect(await countStatements(testCase, 3)).toEqual({ statementCount, rowCount: 3 });
});
