import { expect, test } from 'vitest';
import { insertTestBuilding } from '../support/deletion';
import { addDocument } from '../support/documents';
import { listStoredFiles } from '../support/media';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember } from '../support/stored-users';

const server = setUpServer();

test('deleting a building removes its files from the disk, and no others', async () => {
  const building = await insertTestBuilding(server);
  const deleted = await addDocument(building);
  const kept = await addDocument(await insertTestBuilding(server));

  await building.manager.call('deleteBuilding', { buildingId: building.id });
  await server.waitForJobs();

  expect(await listStoredFiles(server, deleted.fileUrl)).toEqual([]);
  expect(await listStoredFiles(server, kept.fileUrl)).toHaveLength(1);
});

test('a member who can still keep their account prevents the deletion', async () => {
  const { buildingId, manager } = await insertTestBuilding(server);
  const member = await insertTestMember(server, buildingId);
  await member.call('requestDeletion', {});

  const deletion = manager.call('deleteBuilding', { buildingId });

  expect(await getOutcome(deletion)).toBe('has_other_members');
});

test('of a simultaneous approval and deletion, exactly one succeeds', async () => {
  const { buildingId, manager } = await insertTestBuilding(server);
  const { id: userId } = await insertTestMember(server, buildingId, { status: 'pending' });

  const responses = await Promise.all([
    manager.send('deleteBuilding', { buildingId }),
    manager.send('updateMember', { buildingId, userId, status: 'active' }),
  ]);

  expect(countOutcomes(responses).success).toBe(1);
  expect(countOutcomes(responses)).not.toHaveProperty('internal_error');
});

// Without one, PostgreSQL scans the referencing table once for each row that a cascade deletes.
test('every foreign key has an index, except those to the one deleted building', async () => {
  const { rows } = await server.context.pool.query(`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND confrelid <> 'buildings'::regclass AND NOT EXISTS (
      SELECT FROM pg_index
      WHERE indrelid = conrelid AND indkey[0] = ANY (conkey)
        AND coalesce(pg_get_expr(indpred, indrelid) ~ '^\\(\\w+ IS NOT NULL\\)$', true)
    )`);

  expect(rows).toEqual([]);
});
