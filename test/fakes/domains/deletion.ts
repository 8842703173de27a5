import type { deletionEndpoints, DeletionRequestRecord } from '@lintel/core/contract/deletion';
import { ApiError } from '@lintel/core/contract/errors';
import type { UserCaller } from '@lintel/core/contract/handlers';
import { getErasureTime } from '@lintel/core/rules/deletion-rules';
import { isActiveManager } from '@lintel/core/rules/membership-rules';
import { defineState, type FakeContext, type FakeHandlers } from '../context';
import { getUser, updateUser } from './accounts';
import { getBuildings } from './buildings';
import { findMembership, listMemberships, saveMembership } from './memberships';
import { endSessions } from './sessions';

// Covers the request and its undo. Only the server erases.

const getRequests = defineState(() => new Map<string, DeletionRequestRecord>());
export const getRetryCallers = defineState(() => new Map<string | undefined, UserCaller>());

function listOwnMemberships(context: FakeContext, userId: string) {
  return listMemberships(context).filter((membership) => membership.userId === userId);
}

function listSuccessions(context: FakeContext, userId: string) {
  return listOwnMemberships(context, userId)
    .filter(isActiveManager)
    .flatMap(({ buildingId }) => {
      const others = listMemberships(context)
        .filter((other) => other.buildingId === buildingId && other.status === 'active')
        .filter((other) => other.userId !== userId && !getRequests(context).has(other.userId));
      if (others.some(isActiveManager)) return [];
      const [successor = null] = others
        .map((other) => getUser(context, other.userId))
        .map(({ id, displayName, photoUrl }) => ({ userId: id, displayName, photoUrl }));
      return { buildingId, buildingName: getBuildings(context).get(buildingId)!.name, successor };
    });
}

function setDeletionTime(context: FakeContext, userId: string, deletionRequestedAt: Date | null) {
  for (const { buildingId } of listOwnMemberships(context, userId)) {
    getBuildings(context).get(buildingId)!.personalDataRevision++;
    context.publishEvent({ buildingId }, 'personal-data:changed', { buildingId });
  }
  return updateUser(context, userId, { deletionRequestedAt });
}

function revokeAllSessions(context: FakeContext, caller: UserCaller) {
  endSessions(context, ({ userId, sessionId, expiryByAccessToken }) => {
    if (sessionId === caller.sessionId) {
      for (const token of expiryByAccessToken.keys()) getRetryCallers(context).set(token, caller);
    }
    return userId === caller.userId;
  });
}

export const fakeDeletionHandlers: FakeHandlers<typeof deletionEndpoints> = {
  previewDeletion: (context, { userId }) => ({
    eraseAt: getErasureTime(context.clock.now()),
    counts: { devices: 1, memberships: listOwnMemberships(context, userId).length || undefined },
    successions: listSuccessions(context, userId),
  }),

  requestDeletion: (context, caller, { successors }) => {
    const { userId } = caller;
    const pendingRequest = getRequests(context).get(userId);
    if (pendingRequest) return pendingRequest;

    for (const { buildingId, successor } of listSuccessions(context, userId)) {
      const chosen = successors.find((choice) => choice.buildingId === buildingId) ?? successor;
      const membership = chosen && findMembership(context, { buildingId, userId: chosen.userId });
      if (membership) saveMembership(context, { ...membership, role: 'manager' });
    }
    const deletionRequestedAt = context.clock.now();
    const request = { deletionRequestedAt, eraseAt: getErasureTime(deletionRequestedAt) };
    getRequests(context).set(userId, request);
    setDeletionTime(context, userId, deletionRequestedAt);
    revokeAllSessions(context, caller);
    return request;
  },

  getDeletionRequest: (context, { userId }) => ({
    request: getRequests(context).get(userId) ?? null,
  }),

  cancelDeletionRequest: (context, { userId }) => {
    getRequests(context).delete(userId);
    for (const [token, caller] of getRetryCallers(context)) {
      if (caller.userId === userId) getRetryCallers(context).delete(token);
    }
    return setDeletionTime(context, userId, null);
  },

  expediteErasure: (context, caller) => {
    const request = getRequests(context).get(caller.userId);
    if (!request) throw new ApiError('not_found', 'The account has no pending deletion request');
    revokeAllSessions(context, caller);
    return Object.assign(request, { eraseAt: context.clock.now() });
  },
};
