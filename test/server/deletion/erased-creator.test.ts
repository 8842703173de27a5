import { endpoints, type EndpointName } from '@lintel/core/contract/api';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { bookResource } from '../../support/booking-scenario';
import { getChannelScope, openDirectScope } from '../../support/chat';
import { sendMessage } from '../../support/chat-server';
import { addClosure } from '../../support/closures';
import { DEFAULT_ERASE_AT, insertTestBuilding, runErasure } from '../../support/deletion';
import { addDocument } from '../../support/documents';
import type { TestUser } from '../../support/factories';
import { addZone, rateZone } from '../../support/feedback';
import { addPinnedRoom } from '../../support/floor-plans';
import { fileHelpRequest, resolveHelpRequest } from '../../support/help';
import { downloadMedia } from '../../support/media';
import { POST_FIELDS, publishPost } from '../../support/news';
import { getOutcome } from '../../support/outcomes';
import { addService, requestService } from '../../support/services';
import { setUpServer } from '../../support/set-up-server';
import { insertTestMember } from '../../support/stored-users';
import { getParisRange } from '../../support/time';

// A building's creator uses every feature and is erased. Their successor then reads everything.

const server = setUpServer();

const DATE = '2027-06-08';
const RUNNING_RANGE = getParisRange('07:00', '08:00');
/** What the lists require between them. Each ignores the other fields. */
const QUERY = {
  type: 'room',
  date: DATE,
  from: DATE,
  to: DATE,
  firstDate: DATE,
  lastDate: DATE,
  ...RUNNING_RANGE,
};
const LIST_NAMES = Object.entries(endpoints)
  .filter(
    ([, { method, path }]) =>
      method === 'GET' && !/:(?!buildingId|conversationId|zoneId)/.test(path),
  )
  .map(([name]) => name as EndpointName);

let successor: TestUser;
let scope: { buildingId: string; conversationId: string; zoneId: string };

beforeAll(async () => {
  const building = await insertTestBuilding(server);
  const { buildingId, manager: creator } = building;
  successor = await insertTestMember(server, buildingId);
  const zone = await addZone(creator, buildingId);
  scope = { ...(await openDirectScope(creator, buildingId, successor)), zoneId: zone.id };

  await bookResource(creator, (await addPinnedRoom(building)).room, RUNNING_RANGE);
  await addClosure(building);
  await publishPost(building, { notify: true });
  await addDocument(building, { folder: 'safety' });
  await rateZone(creator, zone, { comment: 'Too cold' });
  await requestService(creator, await addService(building));
  await fileHelpRequest(creator, buildingId);
  await resolveHelpRequest(creator, await fileHelpRequest(successor, buildingId));
  await sendMessage(server, creator, scope);
  await sendMessage(server, creator, await getChannelScope(creator, buildingId));

  await creator.call('requestDeletion', {});
  await runErasure(server);
});

beforeEach(() => server.clock.set(DEFAULT_ERASE_AT));

test('the building and its rooms stay', async () => {
  expect((await successor.call('listBuildings', {})).items).toMatchObject([
    { id: scope.buildingId, createdBy: null },
  ]);
  expect((await successor.call('listResources', scope)).items).toMatchObject([{ name: 'Birch' }]);
});

test('its news stays', async () => {
  expect((await successor.call('listNewsPosts', scope)).items).toMatchObject([POST_FIELDS]);
});

test('its safety documents stay, with their files', async () => {
  const { items } = await successor.call('listDocuments', { ...scope, folder: 'safety' });

  expect(String((await downloadMedia(successor, items[0].fileUrl)).data)).toBe('%PDF-1.7\n');
});

test.each(LIST_NAMES)('%s loads', async (name) => {
  expect(await getOutcome(successor.call(name, { ...QUERY, ...scope }))).toBe('success');
});
