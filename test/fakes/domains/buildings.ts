import { randomInt, randomUUID } from 'node:crypto';
import type {
  Building,
  buildingCommands,
  buildingEndpoints,
} from '@lintel/core/contract/buildings';
import { ApiError } from '@lintel/core/contract/errors';
import type { MembershipRecord } from '@lintel/core/contract/members';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@lintel/core/rules/invite-codes';
import { isActiveManager } from '@lintel/core/rules/membership-rules';
import type { BuildingHours } from '@lintel/core/rules/opening-hours';
import type { PastVersion } from '@lintel/core/rules/versions';
import {
  defineState,
  type FakeCommandHandlers,
  type FakeContext,
  type FakeHandlers,
  type ScopeResolvers,
} from '../context';
import { createPage } from '../pagination';
import { findMembership, listMemberships, saveMembership } from './memberships';

export const getBuildings = defineState(() => new Map<string, Omit<Building, 'role' | 'status'>>());
export const getBuildingHistory = defineState(
  (): PastVersion<BuildingHours & { id: string }>[] => [],
);

function generateInviteCode() {
  const generateSymbol = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, generateSymbol).join('');
}

function serializeBuilding(context: FakeContext, membership: MembershipRecord): Building {
  const building = getBuildings(context).get(membership.buildingId)!;
  const inviteCode = isActiveManager(membership) ? building.inviteCode : undefined;
  return { ...building, inviteCode, role: membership.role, status: membership.status };
}

export const fakeBuildingHandlers: FakeHandlers<typeof buildingEndpoints> = {
  listBuildings: (context, { userId }, page) => {
    const buildings = listMemberships(context)
      .filter((membership) => membership.userId === userId)
      .map((membership) => serializeBuilding(context, membership))
      .sort((a, b) => a.name.localeCompare(b.name));
    return createPage(buildings, page);
  },

  createBuilding: (context, { userId }, fields) => {
    const id = randomUUID();
    const inviteCode = generateInviteCode();
    getBuildings(context).set(id, {
      ...fields,
      id,
      inviteCode,
      createdBy: userId,
      personalDataRevision: 0,
      openingHours: null,
      maxParkingDaysPerWeek: null,
    });
    const membership = saveMembership(context, {
      buildingId: id,
      userId,
      role: 'manager',
      status: 'active',
      joinedAt: context.clock.now(),
    });
    return serializeBuilding(context, membership);
  },

  updateBuilding: (context, caller, { buildingId, ...changes }) => {
    const building = getBuildings(context).get(buildingId)!;
    getBuildingHistory(context).push({ ...building, validUntil: context.clock.now() });
    Object.assign(building, changes);
    context.publishEvent({ buildingId }, 'building:changed', { buildingId });
    return serializeBuilding(context, findMembership(context, caller)!);
  },

  deleteBuilding: (context, { buildingId }) => {
    const members = listMemberships(context).filter((member) => member.buildingId === buildingId);
    if (members.filter(({ status }) => status === 'active').length > 1) {
      throw new ApiError('has_other_members', `Building ${buildingId} has another active member`);
    }
    for (const member of members) saveMembership(context, { ...member, status: 'removed' });
    getBuildings(context).delete(buildingId);
  },

  joinBuilding: (context, { userId }, { code }) => {
    const building = [...getBuildings(context).values()].find(
      ({ inviteCode }) => inviteCode === code,
    );
    if (!building) throw new ApiError('not_found', `No building has the invite code ${code}`);
    const key = { buildingId: building.id, userId };
    const existing = findMembership(context, key);
    if (existing && existing.status !== 'removed') return existing;
    const joinedAt = context.clock.now();
    return saveMembership(context, { ...key, role: 'employee', status: 'pending', joinedAt });
  },

  regenerateInviteCode: (context, { buildingId }) => {
    const inviteCode = generateInviteCode();
    getBuildings(context).get(buildingId)!.inviteCode = inviteCode;
    context.publishEvent({ buildingId, managersOnly: true }, 'building:changed', { buildingId });
    return { inviteCode };
  },
};

export const fakeBuildingCommandHandlers: FakeCommandHandlers<typeof buildingCommands> = {
  'building:subscribe': ({ subscribedBuildingIds }, { buildingId }) => {
    subscribedBuildingIds.add(buildingId);
    return {};
  },
};

export const fakeBuildingScopes: ScopeResolvers = {
  buildingId: (context, id) => getBuildings(context).get(id)?.id,
};
