import { endpoints, socketCommands } from '@lintel/core/contract/api';
import type { Procedure } from '@lintel/core/contract/endpoint';
import { ApiError, parseInput } from '@lintel/core/contract/errors';
import { fileResponseSchema } from '@lintel/core/contract/schemas';
import type { FakeContext } from './context';
import { getUser } from './domains/accounts';
import { getBuildings } from './domains/buildings';
import { getRetryCallers } from './domains/deletion';
import { findMembership } from './domains/memberships';
import { authenticateToken } from './domains/sessions';
import { commandHandlers, endpointHandlers, scopeResolvers } from './registry';

interface Call {
  /** An endpoint or a socket command. */
  name: string;
  accessToken: string | undefined;
  rawInput: Record<string, unknown>;
}

const procedures: Record<string, Procedure> = { ...endpoints, ...socketCommands };
const handlers = { ...endpointHandlers, ...commandHandlers };

function authorizeCall(context: FakeContext, { name, accessToken, rawInput }: Call) {
  const { access, scopeField = 'buildingId' } = procedures[name];
  if (access === 'public') return { ipAddress: '127.0.0.1' };

  const retryCaller = getRetryCallers(context).get(accessToken);
  if (retryCaller && procedures[name].acceptsTokenRevokedByDeletion) return retryCaller;

  const caller = authenticateToken(context, accessToken);
  if (access === 'session') return caller;

  if (getUser(context, caller.userId).deletionRequestedAt) {
    throw new ApiError('deletion_pending', 'The account has a pending deletion request');
  }
  if (access === 'user') return caller;

  const buildingId = scopeResolvers[scopeField]?.(context, String(rawInput[scopeField]));
  if (!buildingId && scopeField !== 'buildingId') {
    throw new ApiError('not_found', `No record has ${scopeField} ${rawInput[scopeField]}`);
  }
  const membership = buildingId ? findMembership(context, { ...caller, buildingId }) : undefined;
  if (membership?.status === 'pending') {
    throw new ApiError('membership_pending', 'The membership has not been approved yet');
  }
  if (membership?.status !== 'active') {
    throw new ApiError('not_member', 'The caller is not a member of the building');
  }
  if (access === 'manager' && membership.role !== 'manager') {
    throw new ApiError('manager_only', 'The call requires the manager role');
  }

  const { timezone } = getBuildings(context).get(membership.buildingId)!;
  return { ...caller, buildingId, timezone, role: membership.role };
}

/** Authorizes, validates and handles `call`. Returns the output as JSON, or throws `ApiError`. */
export async function executeCall(context: FakeContext, call: Call) {
  const { input, output } = procedures[call.name];
  const handler = handlers[call.name];
  // Like an older server, so a screen that gains another domain's query still renders the rest.
  if (!handler) throw new ApiError('not_found', `The fake has no handler for ${call.name}`);

  const caller = authorizeCall(context, call);
  const result = await handler(context, caller, parseInput(input, call.rawInput));
  return output === fileResponseSchema ? result.body : JSON.parse(JSON.stringify(result ?? {}));
}
