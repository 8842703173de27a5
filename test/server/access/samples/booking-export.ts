import type { AccessSamples } from '../sample';

export const bookingExportSamples: AccessSamples = {
  exportBookings: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({
      buildingId,
      firstDate: '2027-06-01',
      lastDate: '2027-06-30',
    }),
  },
};
