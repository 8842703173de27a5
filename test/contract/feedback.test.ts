import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { addZone, rateZone } from '../support/feedback';
import { getParisInstant } from '../support/time';
import { describeBackends } from './support/backends';

describeBackends((backend) => {
  async function createRatedZone() {
    const { buildingId, manager } = await createBuilding(backend);
    const zone = await addZone(manager, buildingId);
    return { buildingId, manager, zone, feedback: await rateZone(manager, zone) };
  }

  test('lists zones by name', async () => {
    const { buildingId, manager } = await createBuilding(backend);
    const lobby = await addZone(manager, buildingId, 'Lobby');
    const canteen = await addZone(manager, buildingId, 'Canteen');

    expect((await manager.call('listZones', { buildingId })).items).toEqual([canteen, lobby]);
  });

  test('rejects a second rating within the hour, with the remaining time', async () => {
    const { manager, zone } = await createRatedZone();
    backend.clock.set(getParisInstant('07:10'));

    await expect(rateZone(manager, zone)).rejects.toMatchObject({
      code: 'try_later',
      details: { retryAfterSeconds: 3000 },
    });
  });

  test('returns the first feedback for a repeated id', async () => {
    const { manager, zone, feedback } = await createRatedZone();

    expect(await rateZone(manager, zone, { id: feedback.id })).toEqual(feedback);
  });

  test('summarizes a single rating without an average', async () => {
    const { buildingId, manager, zone } = await createRatedZone();

    expect((await manager.call('getFeedbackSummary', { buildingId })).items).toEqual([
      { zoneId: zone.id, topic: 'temperature', count: 1, average: null, commentCount: 0 },
    ]);
  });
});
