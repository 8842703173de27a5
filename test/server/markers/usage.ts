import type { MarkerSource } from './marker-source';

export const usageMarkers: MarkerSource = {
  // Usage stores no field of its own about a person: it is derived from the marked bookings.
  fillFields: () => Promise.resolve(),

  readAsOthers: ({ building: { buildingId, manager } }) =>
    manager.call('getUsage', { buildingId, from: '2027-06-01', to: '2027-06-30' }),
};
