import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { helpEndpoints, HelpRequestRecord } from '@lintel/core/contract/help';
import { listAllowedStatuses, type HelpStatus } from '@lintel/core/rules/help-status';
import { isActiveManager } from '@lintel/core/rules/membership-rules';
import { defineState, type FakeContext, type FakeHandlers } from '../context';
import { createPage } from '../pagination';
import { getUser } from './accounts';
import { listMemberships } from './memberships';

const getRequests = defineState(() => new Map<string, HelpRequestRecord>());

/** Newest first. */
export function listHelpRequests(context: FakeContext, buildingId: string) {
  return [...getRequests(context).values()]
    .filter((request) => request.buildingId === buildingId)
    .reverse();
}

function listVisibleRequests(
  context: FakeContext,
  { buildingId, userId, role }: MemberCaller,
  { status, category, assignee, requester }: Partial<ParsedInput<'listHelpRequests'>> = {},
) {
  return listHelpRequests(context, buildingId)
    .filter((request) => request.userId === userId || (role === 'manager' && !requester))
    .filter((request) => !status || request.status === status)
    .filter((request) => !category || request.category === category)
    .filter((request) => !assignee || request.assigneeId === (assignee === 'me' ? userId : null));
}

function getVisibleRequest(context: FakeContext, caller: MemberCaller, requestId: string) {
  const request = listVisibleRequests(context, caller).find(({ id }) => id === requestId);
  if (!request) throw new ApiError('not_found', `The caller can see no help request ${requestId}`);
  return request;
}

function saveRequest(context: FakeContext, request: HelpRequestRecord) {
  const { id, buildingId, userId } = request;
  getRequests(context).set(id, request);
  for (const audience of [{ buildingId, managersOnly: true }, { userIds: [userId!] }]) {
    context.publishEvent(audience, 'help-requests:changed', { buildingId });
  }
  return request;
}

export const fakeHelpHandlers: FakeHandlers<typeof helpEndpoints> = {
  listHelpRequests: (context, caller, input) =>
    createPage(listVisibleRequests(context, caller, input), input),

  countHelpRequests: (context, caller, filter) => {
    const getCount = (status: HelpStatus) =>
      listVisibleRequests(context, caller, { ...filter, status }).length;
    return {
      open: getCount('open'),
      in_progress: getCount('in_progress'),
      resolved: getCount('resolved'),
      closed: getCount('closed'),
    };
  },

  listHelpAssignees: (context, { buildingId }) => ({
    assignees: listMemberships(context)
      .filter((membership) => membership.buildingId === buildingId && isActiveManager(membership))
      .map(({ userId }) => ({ userId, displayName: getUser(context, userId).displayName })),
  }),

  getHelpRequest: (context, caller, { requestId }) => getVisibleRequest(context, caller, requestId),

  createHelpRequest: (context, caller, { id = randomUUID(), ...fields }) => {
    if (getRequests(context).has(id)) return getVisibleRequest(context, caller, id);
    const requester = getUser(context, caller.userId);
    return saveRequest(context, {
      ...fields,
      id,
      userId: requester.id,
      requesterName: requester.displayName,
      requesterPhotoUrl: requester.photoUrl,
      status: 'open',
      assigneeId: null,
      assigneeName: null,
      createdAt: context.clock.now(),
      updatedAt: context.clock.now(),
      resolvedAt: null,
      statusChanges: [],
    });
  },

  updateHelpRequest: (context, caller, { requestId, status, note, assigneeId }) => {
    const now = context.clock.now();
    const request = { ...getVisibleRequest(context, caller, requestId), updatedAt: now };
    const actor = { userId: caller.userId, isManager: caller.role === 'manager' };
    if (status) {
      if (!listAllowedStatuses(request, actor, now).includes(status)) {
        throw new ApiError('invalid_transition', `Cannot change ${request.status} to ${status}`);
      }
      const actorName = getUser(context, caller.userId).displayName;
      request.status = status;
      request.statusChanges = [
        ...request.statusChanges,
        { status, actorName, note: note || null, createdAt: now },
      ];
      if (status === 'resolved') request.resolvedAt = now;
    }
    if (assigneeId !== undefined) {
      request.assigneeId = assigneeId;
      request.assigneeName = assigneeId && getUser(context, assigneeId).displayName;
    }
    return saveRequest(context, request);
  },
};
