import { expect, test } from 'vitest';
import { parseCsv } from '../support/csv';
import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { describeBackends } from './support/backends';

describeBackends((backend) => {
  test('exports the bookings of a period', async () => {
    const { buildingId, manager, addRoom } = await createBuilding(backend);
    const { id: resourceId } = await addRoom('Birch');
    for (const date of ['2027-06-08', '2027-06-09']) {
      await manager.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00', date) });
    }
    const period = { firstDate: '2027-06-09', lastDate: '2027-06-30' };

    const csv = await manager.call('exportBookings', { buildingId, ...period });

    expect(parseCsv(csv)).toMatchObject([
      { start: '2027-06-09 10:00', resource: 'Birch', person: 'Tomas Okafor' },
    ]);
  });
});
