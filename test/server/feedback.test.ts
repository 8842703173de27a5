import { describe, expect, test } from 'vitest';
import { insertTestBuilding, signInAgain } from '../support/deletion';
import { addZone, rateZone } from '../support/feedback';
import { countOutcomes, getOutcome, runInParallel } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember } from '../support/stored-users';
import { getParisInstant } from '../support/time';

const server = setUpServer();

async function createScenario() {
  const { buildingId, manager } = await insertTestBuilding(server);
  const zone = await addZone(manager, buildingId);

  async function addRatings(ratings: number[]) {
    for (const rating of ratings) {
      await rateZone(await insertTestMember(server, buildingId), zone, { rating });
    }
  }

  async function getSummary() {
    return (await manager.call('getFeedbackSummary', { buildingId })).items;
  }

  return {
    buildingId,
    manager,
    zone,
    scope: { buildingId, zoneId: zone.id },
    addRatings,
    getSummary,
  };
}

describe('the hourly limit', () => {
  test('accepts one of 20 simultaneous ratings', async () => {
    const { manager, scope, getSummary } = await createScenario();

    const responses = await runInParallel(20, () =>
      manager.send('createFeedback', { ...scope, topic: 'noise', rating: 1 }),
    );

    expect(countOutcomes(responses)).toEqual({ success: 1, try_later: 19 });
    expect(await getSummary()).toMatchObject([{ count: 1 }]);
  });

  test.each([
    ['08:49:59', 'try_later'],
    ['08:50', 'success'],
  ])('after a rating at 07:50, answers one at %s with %s', async (time, expectedOutcome) => {
    const { manager, zone } = await createScenario();
    server.clock.set(getParisInstant('07:50'));
    await rateZone(manager, zone);

    server.clock.set(getParisInstant(time));

    expect(await getOutcome(rateZone(manager, zone))).toBe(expectedOutcome);
  });

  test('applies to each zone and topic separately', async () => {
    const { buildingId, manager, zone, getSummary } = await createScenario();

    await rateZone(manager, zone);
    await rateZone(manager, zone, { topic: 'noise' });
    await rateZone(manager, await addZone(manager, buildingId, 'Lobby'));

    expect(await getSummary()).toHaveLength(3);
  });
});

describe('results', () => {
  test.each([
    { name: 'two ratings', ratings: [2, 4], average: null },
    { name: '2, 4 and 5', ratings: [2, 4, 5], average: 3.7 },
    { name: '20 ratings that total 41', ratings: [3, ...Array(19).fill(2)], average: 2.1 },
  ])('averages $name as $average', async ({ ratings, average }) => {
    const { addRatings, getSummary } = await createScenario();

    await addRatings(ratings);

    expect(await getSummary()).toMatchObject([{ count: ratings.length, average }]);
  });

  test('drops a rating from the summary when it is 30 days old', async () => {
    const { manager, addRatings, getSummary } = await createScenario();
    await addRatings([1]);
    server.clock.set(getParisInstant('07:01'));
    await addRatings([5, 5, 5]);

    server.clock.set(getParisInstant('07:00', '2027-07-08'));
    await signInAgain(server, manager);

    expect(await getSummary()).toMatchObject([{ count: 3, average: 5 }]);
  });

  test('averages each week of the trend separately', async () => {
    const { manager, scope, addRatings } = await createScenario();
    await addRatings([1, 2, 3]);
    server.clock.set(getParisInstant('07:00', '2027-06-23'));
    await addRatings([4, 5, 5]);

    const { weeks } = await manager.call('getFeedbackTrend', scope);

    expect(weeks.map(({ average }) => average)).toEqual([
      null,
      null,
      null,
      null,
      null,
      2,
      null,
      4.7,
    ]);
  });

  test('lists a comment without its author or time of day', async () => {
    const { manager, zone, scope, addRatings } = await createScenario();
    await addRatings([5]);
    const { id } = await rateZone(manager, zone, { comment: 'Too cold' });

    expect((await manager.call('listFeedbackComments', scope)).items).toEqual([
      { id, topic: 'temperature', rating: 3, comment: 'Too cold', date: '2027-06-08' },
    ]);
  });

  test('pages from the newest comment to the oldest', async () => {
    const { manager, zone, scope } = await createScenario();
    await rateZone(manager, zone, { comment: 'Too cold' });
    server.clock.set(getParisInstant('07:01'));
    await rateZone(manager, zone, { topic: 'noise', comment: 'Too loud' });

    const firstPage = await manager.call('listFeedbackComments', { ...scope, limit: 1 });
    const lastPage = await manager.call('listFeedbackComments', {
      ...scope,
      cursor: firstPage.nextCursor!,
    });

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { comment: 'Too loud' },
      { comment: 'Too cold' },
    ]);
  });
});

describe('zones', () => {
  test('rejects a name that the floor already has in another case', async () => {
    const { buildingId, manager } = await createScenario();

    expect(await getOutcome(addZone(manager, buildingId, 'LIBRARY'))).toBe('duplicate_zone');
  });

  test('rejects feedback on a deactivated zone', async () => {
    const { manager, zone, scope } = await createScenario();
    await manager.call('updateZone', { ...scope, active: false });

    expect(await getOutcome(rateZone(manager, zone))).toBe('zone_inactive');
  });

  test('lists a deactivated zone to managers only', async () => {
    const { buildingId, manager, zone, scope } = await createScenario();
    const employee = await insertTestMember(server, buildingId);
    await manager.call('updateZone', { ...scope, active: false });

    expect((await manager.call('listZones', { buildingId })).items).toEqual([
      { ...zone, active: false },
    ]);
    expect((await employee.call('listZones', { buildingId })).items).toEqual([]);
  });
});
