import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { expect, onTestFinished } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { getChannelScope } from '../../support/chat';
import { createBuilding, type TestUser } from '../../support/factories';
import { HELP_FIELDS } from '../../support/help';
import { runInParallel } from '../../support/outcomes';
import { connectSocket } from '../../support/socket-client';
import { waitUntil } from '../../support/wait';
import type { Cluster } from './cluster';
import type { ReleaseServer } from './release-server';

const MEMBER_COUNT = 3;
const ROUND_INTERVAL_MS = 50;
export const RECOVERY_TIMEOUT_MS = 45_000;

const RETRYABLE_OUTCOMES = ['unavailable', 'no_response'];
const FINAL_OUTCOMES = ['success', 'overlap', 'parking_limit', 'try_later'];

const STORED_IDS_QUERY = `
  SELECT id FROM bookings WHERE building_id = $1
  UNION ALL SELECT id FROM help_requests WHERE building_id = $1
  UNION ALL SELECT id FROM messages WHERE conversation_id = $2`;

const OVERLAPS_QUERY = `
  SELECT a.id FROM bookings a JOIN bookings b USING (resource_id)
  WHERE a.id < b.id AND a.starts_at < b.ends_at AND b.starts_at < a.ends_at`;

async function sendCall(server: ReleaseServer, member: TestUser, name, input: object) {
  if (name !== 'message:send') {
    return (await createApiClient(server, member.tokens).send(name, input)).data;
  }
  const { socket } = await connectSocket(server, member);
  return socket.emitWithAck(name, input).finally(() => socket.disconnect());
}

/** Resolves to "success", "no_response" or the error code, also that of a socket handshake. */
function attemptCall(...parameters: Parameters<typeof sendCall>): Promise<string> {
  return sendCall(...parameters).then(
    (body) => body.code ?? 'success',
    (error) => error.data?.code ?? 'no_response',
  );
}

/** One hour of the ten days from tomorrow. All members compete for it in the same round. */
function getRoundRange(roundIndex: number) {
  const tomorrowMs =
    Math.ceil(Date.now() / millisecondsInHour) * millisecondsInHour + millisecondsInDay;
  const startMs = tomorrowMs + ((roundIndex * 7) % 240) * millisecondsInHour;
  return {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + millisecondsInHour).toISOString(),
  };
}

/**
 * Members of a new building book, chat and file help requests until `stopAndVerify`. Like the app,
 * they repeat an unanswered call with the same id. Attempts alternate between the processes.
 */
export async function startMixedLoad({ servers, pool }: Cluster) {
  const building = await createBuilding(servers[0]);
  const { buildingId } = building;
  const { conversationId } = await getChannelScope(building.manager, buildingId);
  const resources = [await building.addRoom(), await building.addParkingSpace()];
  const members = await runInParallel(MEMBER_COUNT, () => building.addEmployee());

  const outcomes: string[] = [];
  const acknowledgedIds: string[] = [];
  let attemptCount = 0;
  let isRunning = true;

  async function createRecord(member: TestUser, name: string, fields: object) {
    const id = randomUUID();
    async function attemptCreation() {
      const server = servers[attemptCount++ % servers.length];
      const outcome = await attemptCall(server, member, name, { id, ...fields });
      outcomes.push(outcome);
      if (outcome === 'success') acknowledgedIds.push(id);
      return !RETRYABLE_OUTCOMES.includes(outcome);
    }
    await waitUntil(`a final answer to ${name}`, attemptCreation, RECOVERY_TIMEOUT_MS);
  }

  async function runRounds(member: TestUser) {
    for (let roundIndex = 0; isRunning; roundIndex += 1) {
      await Promise.all([
        ...resources.map(({ id }) =>
          createRecord(member, 'createBooking', { resourceId: id, ...getRoundRange(roundIndex) }),
        ),
        createRecord(member, 'message:send', { conversationId, text: 'Hello' }),
        createRecord(member, 'createHelpRequest', { buildingId, ...HELP_FIELDS }),
        sleep(ROUND_INTERVAL_MS),
      ]);
    }
  }

  const completion = Promise.all(members.map(runRounds));
  onTestFinished(() => void (isRunning = false));

  /** Waits for a call that ends with `outcome` from now on. */
  async function waitForOutcome(outcome: string) {
    const startIndex = outcomes.length;
    await waitUntil(
      `the outcome ${outcome}`,
      () => outcomes.includes(outcome, startIndex),
      RECOVERY_TIMEOUT_MS,
    );
  }

  /** Asserts that exactly the acknowledged records are stored, and that every error was clear. */
  async function stopAndVerify() {
    await waitForOutcome('success');
    isRunning = false;
    await completion;
    const { rows } = await pool.query(STORED_IDS_QUERY, [buildingId, conversationId]);
    expect(rows.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
    expect((await pool.query(OVERLAPS_QUERY)).rows).toEqual([]);
    for (const outcome of new Set(outcomes)) {
      expect(outcome).toBeOneOf([...FINAL_OUTCOMES, ...RETRYABLE_OUTCOMES]);
    }
  }

  await waitForOutcome('success');
  return { building, conversationId, waitForOutcome, stopAndVerify };
}
