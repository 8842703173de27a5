import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { runTransaction } from '@lintel/server/db/transaction';
import type { AttachmentType } from '@lintel/server/domains/media/attachment-type';
import { setAttachments } from '@lintel/server/domains/media/operations/attach-media';
import { selectMediaUrls } from '@lintel/server/domains/media/queries';
import { attachmentTypes } from '@lintel/server/domains/media/registry';
import { resources } from '@lintel/server/domains/resources/tables';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import type { ApiClient } from '../support/api-client';
import { createBuilding, createUser, type TestBuilding, type TestUser } from '../support/factories';
import {
  createPdf,
  downloadMedia,
  listStoredFiles,
  uploadFile,
  uploadPhoto,
} from '../support/media';
import { setUpServer } from '../support/set-up-server';

// Rooms have no files in the product. Here they stand for any record of a building.
const roomPhoto: AttachmentType = {
  name: 'room_photo',
  purpose: 'photo',
  recordIdColumn: resources.id,
  canView: () => true,
};
const roomDocument: AttachmentType = {
  name: 'room_document',
  purpose: 'document',
  recordIdColumn: resources.id,
  canView: (_db, { isManager }) => isManager,
};
attachmentTypes.push(roomPhoto, roomDocument);

const UNAVAILABLE = { code: 'media_unavailable' };

const server = setUpServer();
let building: TestBuilding;
let manager: TestUser;
let employee: TestUser;
let roomId: string;

beforeEach(async () => {
  building = await createBuilding(server);
  manager = building.manager;
  employee = await building.addEmployee();
  roomId = (await building.addRoom()).id;
});

function attachAsEmployee(urls: string[], type = roomPhoto, recordId = roomId) {
  return runTransaction(server.context, (transaction) =>
    setAttachments(transaction, type, {
      recordId,
      buildingId: building.id,
      userId: employee.id,
      urls,
    }),
  );
}

async function addRoomPhoto() {
  const url = await uploadPhoto(employee);
  await attachAsEmployee([url]);
  return url;
}

async function addRoomDocument() {
  const { url } = await uploadFile(employee, 'document', createPdf());
  await attachAsEmployee([url], roomDocument);
  return url;
}

async function setProfilePhoto(user: TestUser) {
  const photoUrl = await uploadPhoto(user);
  await user.call('updateProfile', { photoUrl });
  return photoUrl;
}

async function listRoomPhotoUrls() {
  const [row] = await server.context.db
    .select({ urls: selectMediaUrls(roomPhoto) })
    .from(resources)
    .where(eq(resources.id, roomId));
  return row.urls;
}

async function getStatus(client: ApiClient, url: string) {
  return (await downloadMedia(client, url)).status;
}

async function eraseUsers(...users: TestUser[]) {
  for (const user of users) await user.call('requestDeletion', {});
  await runJobAfter('erase_due_accounts', 7 * 24);
}

async function runJobAfter(name: string, elapsedHours: number) {
  server.clock.set(addHours(server.clock.now(), elapsedHours).toISOString());
  await server.runPeriodicJob(name);
}

describe('visibility', () => {
  test('an unattached upload is served only to its uploader', async () => {
    const url = await uploadPhoto(employee);
    expect([await getStatus(employee, url), await getStatus(manager, url)]).toEqual([200, 404]);
  });

  test("an attached file follows its type's rule, even for its uploader", async () => {
    const url = await addRoomDocument();
    expect([await getStatus(employee, url), await getStatus(manager, url)]).toEqual([404, 200]);
  });

  test("a building's file needs an active membership in that building", async () => {
    const url = await addRoomPhoto();
    const applicant = await building.addApplicant();
    const otherManager = (await createBuilding(server)).manager;
    await employee.call('leaveBuilding', { buildingId: building.id });

    const viewers = [manager, applicant, otherManager, employee];
    expect(await Promise.all(viewers.map((viewer) => getStatus(viewer, url)))).toEqual([
      200, 404, 404, 404,
    ]);
  });

  test('a profile photo is served to fellow members only', async () => {
    const url = await setProfilePhoto(manager);
    const viewers = [employee, await building.addApplicant(), await createUser(server)];
    expect(await Promise.all(viewers.map((viewer) => getStatus(viewer, url)))).toEqual([
      200, 404, 404,
    ]);
  });

  test("an applicant's profile photo is served to managers only", async () => {
    const url = await setProfilePhoto(await building.addApplicant());
    expect([await getStatus(employee, url), await getStatus(manager, url)]).toEqual([404, 200]);
  });

  test('the photos of a user who awaits deletion are neither listed nor served', async () => {
    const url = await addRoomPhoto();
    await employee.call('requestDeletion', {});
    expect([await listRoomPhotoUrls(), await getStatus(manager, url)]).toEqual([[], 404]);
  });
});

describe('attaching', () => {
  test('keeps the given order', async () => {
    const urls = [await addRoomPhoto(), await uploadPhoto(employee)].reverse();
    await attachAsEmployee(urls);
    expect(await listRoomPhotoUrls()).toEqual(urls);
  });

  test("rejects another user's upload", async () => {
    await expect(attachAsEmployee([await uploadPhoto(manager)])).rejects.toMatchObject(UNAVAILABLE);
  });

  test('rejects an upload of another purpose', async () => {
    const url = await uploadPhoto(employee);
    await expect(attachAsEmployee([url], roomDocument)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('gives a file to one of two records that compete for it', async () => {
    const url = await uploadPhoto(employee);
    const results = await Promise.allSettled(
      [roomId, randomUUID()].map((recordId) => attachAsEmployee([url], roomPhoto, recordId)),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('removal from the disk', () => {
  test('a replaced photo is removed without waiting for the sweep', async () => {
    const url = await setProfilePhoto(employee);
    await setProfilePhoto(employee);
    await server.waitForJobs();
    expect(await listStoredFiles(server, url)).toEqual([]);
  });

  test.each([
    [23, 2],
    [24, 0],
  ])('after %i hours an unattached photo has %i files', async (elapsedHours, fileCount) => {
    const url = await uploadPhoto(employee);
    await runJobAfter('sweep_media', elapsedHours);
    expect(await listStoredFiles(server, url)).toHaveLength(fileCount);
  });

  test('the sweep keeps an attached photo', async () => {
    const url = await addRoomPhoto();
    await runJobAfter('sweep_media', 48);
    expect(await listStoredFiles(server, url)).toHaveLength(2);
  });

  test('the file of a deleted row is not served, and is then swept', async () => {
    const url = await addRoomPhoto();
    await server.context.db.delete(resources).where(eq(resources.id, roomId));
    expect(await getStatus(employee, url)).toBe(404);
    await server.runPeriodicJob('sweep_media');
    expect(await listStoredFiles(server, url)).toEqual([]);
  });

  test('a removal that stopped after one variant is completed', async () => {
    const url = await uploadPhoto(employee);
    await rm((await listStoredFiles(server, url))[0]);
    await runJobAfter('sweep_media', 24);
    expect(await listStoredFiles(server, url)).toEqual([]);
  });

  test('erasure leaves nothing of three profile photos and an unused upload', async () => {
    const urls = [await uploadPhoto(employee)];
    for (let count = 0; count < 3; count++) urls.push(await setProfilePhoto(employee));
    await eraseUsers(employee);
    expect((await Promise.all(urls.map((url) => listStoredFiles(server, url)))).flat()).toEqual([]);
  });

  test('erasure finds a photo that is newer than the restored database', async () => {
    const url = await uploadPhoto(employee);
    await server.context.pool.query('DELETE FROM media_files WHERE owner_id = $1', [employee.id]);
    await eraseUsers(employee);
    expect(await listStoredFiles(server, url)).toEqual([]);
  });

  test("a building's document outlives its uploader", async () => {
    const url = await addRoomDocument();
    await eraseUsers(employee);
    await server.runPeriodicJob('sweep_media');
    expect(await listStoredFiles(server, url)).toHaveLength(1);
  });

  test("a building's document is erased with the last member", async () => {
    const url = await addRoomDocument();
    await eraseUsers(employee, manager);
    expect(await listStoredFiles(server, url)).toEqual([]);
  });
});
