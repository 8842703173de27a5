import { expect, test } from 'vitest';
import { bookResource } from '../support/booking-scenario';
import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { describeBackends } from './support/backends';

describeBackends((backend) => {
  test("returns a resource's booked time and nothing about who booked it", async () => {
    const { buildingId, manager, addRoom } = await createBuilding(backend);
    const room = await addRoom('Birch');
    await bookResource(manager, room, getParisRange('09:00', '12:00'));

    const { types } = await manager.call('getUsage', {
      buildingId,
      from: '2027-06-08',
      to: '2027-06-08',
    });

    expect(types.room.resources).toEqual([
      {
        id: room.id,
        type: 'room',
        name: 'Birch',
        floor: '2',
        status: 'active',
        bookedMinutes: 180,
        share: 0.3,
      },
    ]);
  });
});
