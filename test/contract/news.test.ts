import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { publishPost } from '../support/news';
import { getParisInstant } from '../support/time';
import { describeBackends } from './support/backends';

describeBackends((backend) => {
  test('pages posts newest first', async () => {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const olderPost = await publishPost(building);
    backend.clock.set(getParisInstant('07:05'));
    const newerPost = await publishPost(building);

    const firstPage = await manager.call('listNewsPosts', { buildingId, limit: 1 });
    const secondPage = await manager.call('listNewsPosts', {
      buildingId,
      cursor: firstPage.nextCursor!,
    });

    expect(firstPage.items).toEqual([newerPost]);
    expect(secondPage).toEqual({ items: [olderPost], nextCursor: null });
  });

  test('a repeated id publishes once', async () => {
    const building = await createBuilding(backend);
    const post = await publishPost(building, { id: randomUUID() });

    expect(await publishPost(building, { id: post.id, title: 'Again' })).toEqual(post);
  });

  test('an edit keeps the date and the other fields', async () => {
    const building = await createBuilding(backend);
    const post = await publishPost(building);
    const editedAt = getParisInstant('07:05');
    backend.clock.set(editedAt);

    const editedPost = await building.manager.call('updateNewsPost', {
      buildingId: post.buildingId,
      postId: post.id,
      title: 'Postponed',
    });

    expect(editedPost).toEqual({ ...post, title: 'Postponed', editedAt });
  });

  test('a deleted post is not found', async () => {
    const building = await createBuilding(backend);
    const scope = { buildingId: building.id, postId: (await publishPost(building)).id };

    await building.manager.call('deleteNewsPost', scope);

    await expect(building.manager.call('getNewsPost', scope)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
