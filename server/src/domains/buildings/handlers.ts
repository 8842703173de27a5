import type { buildingCommands, buildingEndpoints } from '@lintel/core/contract/buildings';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { getBuildingRoom } from '../../socket/audience';
import type { SocketContext } from '../../socket/types';
import { deleteBuildingAsOnlyMember } from '../../workflows/delete-building';
import { updateBuilding } from '../../workflows/update-building';
import {
  runBuildingTransaction,
  runLockedTransaction,
} from '../bookings/operations/building-transaction';
import { createBuilding, joinBuilding, regenerateInviteCode } from './operations';
import { listBuildings } from './queries';

export const buildingHandlers: Handlers<ServerContext, typeof buildingEndpoints> = {
  listBuildings: ({ db }, { userId }, input) => listBuildings(db, userId, input),
  createBuilding,
  updateBuilding: (context, { buildingId }, input) =>
    runBuildingTransaction(context, buildingId, (transaction) =>
      updateBuilding(transaction, input),
    ),
  deleteBuilding: (context, caller) =>
    runLockedTransaction(context, caller.buildingId, (transaction) =>
      deleteBuildingAsOnlyMember(transaction, caller),
    ),
  joinBuilding,
  regenerateInviteCode,
};

export const buildingCommandHandlers: Handlers<SocketContext, typeof buildingCommands> = {
  'building:subscribe': ({ socket }, { buildingId }) => socket.join(getBuildingRoom(buildingId)),
};
