import { createBuilding } from '../../support/factories';
import { expect } from '../support/fixtures';
import { listShownNotifications, pressLastNotification, test } from './fixtures';

test('the local gateway shows a notification that opens its subject', async ({
  server,
  openAppWithPush,
}) => {
  const { manager, addApplicant } = await createBuilding(server);
  const page = await openAppWithPush(manager);

  await addApplicant({ displayName: 'Elena Rossi' });

  await expect
    .poll(() => listShownNotifications(page))
    .toEqual([{ title: 'New request to join', body: 'Elena Rossi asked to join Alder House.' }]);
  await pressLastNotification(page);
  await expect(page.getByRole('button', { name: 'Approve Elena Rossi' })).toBeVisible();
});

test('the local gateway records the device token', async ({ server, openAppWithPush }) => {
  const { manager } = await createBuilding(server);

  await openAppWithPush(manager);

  const query = 'SELECT platform FROM device_tokens WHERE user_id = $1';
  await expect
    .poll(async () => (await server.context.pool.query(query, [manager.id])).rows)
    .toEqual([{ platform: 'web' }]);
});
