import type { Handlers } from '@lintel/core/contract/handlers';
import type { usageEndpoints } from '@lintel/core/contract/usage';
import { computeUsage } from '@lintel/core/rules/usage';
import type { ServerContext } from '../../context';
import { getUsageRecords, listUnmetParking } from './queries';

export const usageHandlers: Handlers<ServerContext, typeof usageEndpoints> = {
  getUsage: async ({ db }, { buildingId }, period) => ({
    ...computeUsage(await getUsageRecords(db, buildingId, period)),
    unmetParking: await listUnmetParking(db, buildingId, period),
  }),
};
