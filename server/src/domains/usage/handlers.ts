import type { Handlers } from '@lintel/core/contract/handlers';
import type { ResourceType } from '@lintel/core/contract/resources';
import type { TypeUsage, usageEndpoints } from '@lintel/core/contract/usage';
import { computeUsage, createUsageTimeline } from '@lintel/core/rules/usage';
import type { ServerContext } from '../../context';
import { getMeasuredHours, listBookedResources, listUnmetParking } from './queries';

export const usageHandlers: Handlers<ServerContext, typeof usageEndpoints> = {
  getUsage: async ({ db }, { buildingId, timezone }, period) => {
    const measuredHours = await getMeasuredHours(db, buildingId);
    const timeline = createUsageTimeline(period, timezone, measuredHours);
    const resources = await listBookedResources(db, buildingId, timeline.range);

    function computeTypeUsage(type: ResourceType): TypeUsage {
      return computeUsage(
        timeline,
        resources.filter((resource) => resource.type === type),
      );
    }

    return {
      measuredHours,
      types: {
        room: computeTypeUsage('room'),
        office: computeTypeUsage('office'),
        parking: computeTypeUsage('parking'),
      },
      unmetParking: await listUnmetParking(db, buildingId, period),
    };
  },
};
