import { addZone } from '../../../support/feedback';
import type { AccessSamples, SampleContext } from '../sample';

async function createZoneScope({ manager, buildingId }: SampleContext) {
  const zone = await addZone(manager, buildingId);
  return { buildingId, zoneId: zone.id };
}

export const feedbackSamples: AccessSamples = {
  listZones: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  createZone: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({ buildingId, name: 'Library', floor: '3' }),
  },
  updateZone: {
    allowed: 'managers',
    createInput: async (context) => ({ ...(await createZoneScope(context)), active: false }),
  },
  createFeedback: {
    allowed: 'members',
    createInput: async (context) => ({
      ...(await createZoneScope(context)),
      topic: 'noise',
      rating: 2,
    }),
  },
  getFeedbackSummary: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  getFeedbackTrend: { allowed: 'managers', createInput: createZoneScope },
  listFeedbackComments: { allowed: 'managers', createInput: createZoneScope },
};
