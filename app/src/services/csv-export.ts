import type { RequestInput } from '@lintel/core/contract/api';
import { exportFile } from './downloads';

const mimeType = 'text/csv';

export function exportResources(buildingId: string): Promise<void> {
  return exportFile('exportResources', { buildingId }, { fileName: 'resources.csv', mimeType });
}

export function exportResourceTemplate(buildingId: string): Promise<void> {
  const fileName = 'resources-template.csv';
  return exportFile('getResourceTemplate', { buildingId }, { fileName, mimeType });
}

export function exportBookings(input: RequestInput<'exportBookings'>): Promise<void> {
  const fileName = `bookings-${input.firstDate}-to-${input.lastDate}.csv`;
  return exportFile('exportBookings', input, { fileName, mimeType });
}
