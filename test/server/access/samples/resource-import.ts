import type { AccessSamples } from '../sample';

export const resourceImportSamples: AccessSamples = {
  importResources: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({ buildingId, csv: 'type,name,floor\nparking,P01,-1' }),
  },
  exportResources: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  getResourceTemplate: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
};
