import { randomInt } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller, UserCaller } from '@lintel/core/contract/handlers';
import type { MembershipRecord } from '@lintel/core/contract/members';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@lintel/core/rules/invite-codes';
import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { requireFirstRow } from '../../db/errors';
import { runTransaction } from '../../db/transaction';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../rate-limits/counters';
import { targetManagers } from '../../socket/audience';
import { lockActiveUser } from '../accounts/queries';
import { runLockedTransaction } from '../bookings/operations/building-transaction';
import { publishMembershipChange, requestMembership } from '../members/operations';
import { countActiveManagers, upsertMembership } from '../members/queries';
import { findBuildingByInviteCode, serializeBuilding } from './queries';
import { buildings } from './tables';

const NEW_BUILDINGS_PER_USER: RateLimit = {
  name: 'new_buildings',
  maxAttempts: 30,
  windowSeconds: secondsInDay,
};

const WRONG_INVITE_CODES_PER_USER: RateLimit = {
  name: 'wrong_invite_codes',
  maxAttempts: 10,
  windowSeconds: 15 * secondsInMinute,
};

function generateInviteCode(): string {
  const generateSymbol = (): string =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, generateSymbol).join('');
}

export async function createBuilding(
  context: ServerContext,
  { userId }: UserCaller,
  input: ParsedInput<'createBuilding'>,
): Promise<Building> {
  await consumeRateLimit(context, NEW_BUILDINGS_PER_USER, userId);
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await lockActiveUser(db, userId);
    const building = requireFirstRow(
      await db
        .insert(buildings)
        .values({ ...input, inviteCode: generateInviteCode(), createdBy: userId })
        .returning(),
    );
    const membership = await upsertMembership(db, {
      buildingId: building.id,
      userId,
      role: 'manager',
      status: 'active',
      joinedAt: clock.now(),
    });
    publishMembershipChange(transaction, building.id, [userId]);
    return serializeBuilding(building, membership);
  });
}

export async function joinBuilding(
  context: ServerContext,
  { userId }: UserCaller,
  { code }: ParsedInput<'joinBuilding'>,
): Promise<MembershipRecord> {
  await consumeRateLimit(context, WRONG_INVITE_CODES_PER_USER, userId);
  const building = await findBuildingByInviteCode(context.db, code);
  if (!building) throw new ApiError('not_found', `No building has the invite code ${code}`);
  await refundRateLimit(context, WRONG_INVITE_CODES_PER_USER, userId);

  return runLockedTransaction(context, building.id, async (transaction) => {
    await lockActiveUser(transaction.db, userId);
    if ((await countActiveManagers(transaction.db, building.id)) === 0) {
      throw new ApiError('not_found', `The building with the invite code ${code} awaits erasure`);
    }
    return requestMembership(transaction, { buildingId: building.id, userId });
  });
}

export async function regenerateInviteCode(
  { db, publishEvent }: ServerContext,
  { buildingId }: MemberCaller,
): Promise<{ inviteCode: string }> {
  const inviteCode = generateInviteCode();
  await db.update(buildings).set({ inviteCode }).where(eq(buildings.id, buildingId));
  publishEvent(targetManagers(buildingId), 'building:changed', { buildingId });
  return { inviteCode };
}
