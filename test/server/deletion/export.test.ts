import { getMediaId } from '@lintel/core/contract/media';
import { expect, test } from 'vitest';
import { createChat, sendMessage } from '../../support/chat-server';
import {
  downloadExport,
  insertTestBuilding,
  readExportedRows,
  signInAgain,
} from '../../support/deletion';
import { createUser } from '../../support/factories';
import { downloadMedia, uploadPhoto } from '../../support/media';
import { setUpServer } from '../../support/set-up-server';
import { insertTestUser } from '../../support/stored-users';
import { DEFAULT_NOW } from '../../support/time';

const server = setUpServer();

test('lists memberships with the name of their building', async () => {
  const { buildingId, manager } = await insertTestBuilding(server);

  expect(await readExportedRows(manager, 'memberships')).toEqual([
    {
      buildingId,
      buildingName: 'Alder House',
      role: 'manager',
      status: 'active',
      joinedAt: DEFAULT_NOW,
    },
  ]);
});

test('says where a message was sent', async () => {
  const { mira, direct } = await createChat(server);
  await sendMessage(server, mira, direct);

  expect(await readExportedRows(mira, 'messages')).toMatchObject([
    { conversationType: 'direct', buildingName: 'Alder House' },
  ]);
});

test('lists messages oldest first', async () => {
  const { mira, channel } = await createChat(server);
  const expectedTexts = Array.from({ length: 1001 }, (_value, index) => String(index + 1));
  await server.context.pool.query(
    `INSERT INTO messages (id, conversation_id, sequence, sender_id, text, sent_at)
    SELECT gen_random_uuid(), $1, n, $2, n, $3::timestamptz + n * interval '1 second'
    FROM generate_series(1, $4) AS n`,
    [channel.conversationId, mira.id, DEFAULT_NOW, expectedTexts.length],
  );

  const rows: { text: string }[] = await readExportedRows(mira, 'messages');

  expect(rows.map(({ text }) => text)).toEqual(expectedTexts);
});

test("holds the person's photos, also while deletion is pending", async () => {
  const user = await insertTestUser(server);
  const url = await uploadPhoto(user);
  const { data: photo } = await downloadMedia(user, url);
  await user.call('requestDeletion', {});
  await signInAgain(server, user);

  expect((await downloadExport(user))[`photos/${getMediaId(url)}.jpg`]).toEqual(photo);
});

test('holds no password hash, token hash or invite code', async () => {
  const user = await createUser(server);
  await user.call('createBuilding', { name: 'Annex', addressLabel: '', timezone: 'UTC' });
  const { rows } = await server.context.pool.query(
    `SELECT password_hash, family_hash, refresh_token_hash, token_hash, invite_code
    FROM users JOIN sessions ON user_id = users.id JOIN access_tokens ON session_id = sessions.id
    JOIN buildings ON created_by = users.id WHERE users.id = $1`,
    [user.id],
  );

  const content = Object.values(await downloadExport(user)).join('\n');

  expect(content).toContain(user.email);
  for (const secret of Object.values(rows[0])) expect(content).not.toContain(secret);
});

test.each([0, 1000, 2001])('lists each of %i rows once', async (rowCount) => {
  const { buildingId, manager } = await insertTestBuilding(server);
  await server.context.pool.query(
    `INSERT INTO notifications (id, user_id, building_id, kind, facts, count, created_at)
    SELECT gen_random_uuid(), $1, $2, 'member_promoted', '{}', n, $3 FROM generate_series(1, $4) AS n`,
    [manager.id, buildingId, DEFAULT_NOW, rowCount],
  );

  const rows: { count: number }[] = await readExportedRows(manager, 'notifications');

  expect(rows.map(({ count }) => count).sort((a, b) => a - b)).toEqual(
    Array.from({ length: rowCount }, (_value, index) => index + 1),
  );
});
