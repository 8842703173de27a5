import { createPool, getDatabase } from '@lintel/server/db/connection';
import { listNewsPosts } from '@lintel/server/domains/news/queries';
import { markNotificationsRead } from '@lintel/server/domains/notifications/operations/inbox';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { insertTestBuilding, runErasure, signInAgain } from '../support/deletion';
import type { TestBuilding, TestUser } from '../support/factories';
import { downloadMedia, uploadPhoto } from '../support/media';
import { POST_FIELDS, publishPost } from '../support/news';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember } from '../support/stored-users';

const server = setUpServer();

let building: TestBuilding;
let buildingId: string;
let manager: TestUser;
let employee: TestUser;

beforeEach(async () => {
  building = await insertTestBuilding(server);
  ({ buildingId, manager } = building);
  employee = await insertTestMember(server, buildingId);
});

async function listEmployeeInbox() {
  return (await employee.call('listNotifications', {})).items;
}

test('members are notified only when the manager chooses so', async () => {
  await publishPost(building);
  const { id } = await publishPost(building, { notify: true });

  expect(await listEmployeeInbox()).toMatchObject([{ kind: 'news_published', path: `news/${id}` }]);
});

test('an edited title is corrected in the inbox, where it stays read', async () => {
  const { id: postId } = await publishPost(building, { notify: true });
  await markNotificationsRead(server.context, employee.id);

  await manager.call('updateNewsPost', { buildingId, postId, title: 'Postponed' });

  expect(await listEmployeeInbox()).toMatchObject([
    { facts: { postTitle: 'Postponed' }, readAt: expect.any(String) },
  ]);
});

test('deleting a post removes its notification and its image', async () => {
  const imageUrl = await uploadPhoto(manager);
  const { id: postId } = await publishPost(building, { imageUrl, notify: true });

  await manager.call('deleteNewsPost', { buildingId, postId });

  expect(await listEmployeeInbox()).toEqual([]);
  expect((await downloadMedia(employee, imageUrl)).status).toBe(404);
});

test('replacing an image deletes the earlier one', async () => {
  const post = await publishPost(building, { imageUrl: await uploadPhoto(manager) });
  const imageUrl = await uploadPhoto(manager);

  await manager.call('updateNewsPost', { buildingId, postId: post.id, imageUrl });

  expect((await downloadMedia(employee, post.imageUrl!)).status).toBe(404);
  expect((await downloadMedia(employee, imageUrl)).status).toBe(200);
});

test("another person's upload is refused, and nothing is published", async () => {
  const publication = publishPost(building, { imageUrl: await uploadPhoto(employee) });

  expect(await getOutcome(publication)).toBe('media_unavailable');
  expect((await employee.call('listNewsPosts', { buildingId })).items).toEqual([]);
});

test("the id of another building's post is a conflict", async () => {
  const { id } = await publishPost(await insertTestBuilding(server));

  expect(await getOutcome(publishPost(building, { id }))).toBe('id_conflict');
});

test.each([
  ['title', 120],
  ['body', 5000],
])('%s takes at most %i characters', async (field, maxLength) => {
  const publishText = (length: number) =>
    getOutcome(publishPost(building, { [field]: 'é'.repeat(length) }));

  expect(await publishText(maxLength)).toBe('success');
  expect(await publishText(maxLength + 1)).toBe('invalid_input');
});

test("erasing the building's creator keeps their posts, without author or photo", async () => {
  await publishPost(building, { imageUrl: await uploadPhoto(manager) });
  await manager.call('requestDeletion', {});

  await runErasure(server);

  await signInAgain(server, employee);
  expect((await employee.call('listNewsPosts', { buildingId })).items).toMatchObject([
    { ...POST_FIELDS, authorId: null, authorName: 'Deleted user', imageUrl: null },
  ]);
});

test('PostgreSQL reuses the plan of a page when the building has many posts', async () => {
  const { config, logger } = server.context;
  // Prepared statements and their counters belong to one connection.
  const pool = createPool(config.databaseUrl, 1, logger);
  onTestFinished(() => pool.end());
  await pool.query(
    `INSERT INTO news_posts (id, building_id, title, body, published_at)
     SELECT gen_random_uuid(), $1, 'Title', 'Body', to_timestamp(n) FROM generate_series(1, 2000) n`,
    [buildingId],
  );
  await pool.query('ANALYZE news_posts');

  // The first five executions of a prepared statement are always planned.
  for (let callIndex = 0; callIndex < 10; callIndex++) {
    await listNewsPosts(getDatabase(pool), { buildingId, limit: 3 });
  }

  const { rows } = await pool.query('SELECT generic_plans::int FROM pg_prepared_statements');
  expect(rows).toEqual([{ generic_plans: 5 }]);
});
