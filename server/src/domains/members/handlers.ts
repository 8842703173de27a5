import { ApiError } from '@lintel/core/contract/errors';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { memberEndpoints } from '@lintel/core/contract/members';
import { isActiveManager } from '@lintel/core/rules/membership-rules';
import type { ServerContext } from '../../context';
import { changeMembership } from '../../workflows/change-membership';
import {
  runBuildingTransaction,
  runLockedTransaction,
} from '../bookings/operations/building-transaction';
import { reviewJoinRequests } from './operations';
import { countMembers, findMembership, listMembers } from './queries';

export const memberHandlers: Handlers<ServerContext, typeof memberEndpoints> = {
  listMembers: ({ db }, { role }, input) => {
    if (input.status === 'pending' && role !== 'manager') {
      throw new ApiError('manager_only', 'status=pending requires the manager role');
    }
    return listMembers(db, role, input);
  },

  countMembers: ({ db }, { buildingId }) => countMembers(db, buildingId),

  updateMember: (context, caller, { buildingId, userId, status, role }) =>
    runBuildingTransaction(context, buildingId, async (transaction) => {
      // Read under the lock: a request that waited for it could undo the caller's own demotion.
      const callerMembership = await findMembership(transaction.db, caller);
      if (!callerMembership || !isActiveManager(callerMembership)) {
        throw new ApiError('manager_only', 'The caller lost the manager role during the request');
      }
      return changeMembership(transaction, { buildingId, userId }, { status, role }, caller);
    }),

  reviewJoinRequests: (context, caller, input) =>
    runLockedTransaction(context, caller.buildingId, (transaction) =>
      reviewJoinRequests(transaction, caller, input),
    ),

  leaveBuilding: (context, { userId }, { buildingId }) =>
    runBuildingTransaction(context, buildingId, (transaction) =>
      changeMembership(transaction, { buildingId, userId }, { status: 'removed' }),
    ),
};
