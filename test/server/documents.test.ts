import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { beforeEach, expect, test } from 'vitest';
import { addDocument, uploadPdf } from '../support/documents';
import { createBuilding, type TestBuilding, type TestUser } from '../support/factories';
import { createPdf, downloadMedia, listStoredFiles, uploadPhoto } from '../support/media';
import { setUpServer } from '../support/set-up-server';

const server = setUpServer();
let building: TestBuilding;
let buildingId: string;
let manager: TestUser;

beforeEach(async () => {
  building = await createBuilding(server);
  ({ buildingId, manager } = building);
});

test('an employee downloads a document of exactly 20 MB', async () => {
  const content = createPdf(MAX_UPLOAD_BYTES.document);
  const document = await addDocument(building, { fileUrl: await uploadPdf(manager, content) });

  const { data } = await downloadMedia(await building.addEmployee(), document.fileUrl);

  expect(document).toMatchObject({ mimeType: 'application/pdf', sizeBytes: 20_971_520 });
  expect(content.equals(data)).toBe(true);
});

test('a pending member cannot download a document', async () => {
  const { fileUrl } = await addDocument(building);

  expect((await downloadMedia(await building.addApplicant(), fileUrl)).status).toBe(404);
});

test('an upload with the purpose "photo" does not become a document', async () => {
  const creation = addDocument(building, { fileUrl: await uploadPhoto(manager) });

  await expect(creation).rejects.toMatchObject({ code: 'media_unavailable' });
  expect((await manager.call('listDocuments', { buildingId })).items).toEqual([]);
});

test("the id of another building's document is refused, and that document keeps its file", async () => {
  const { id, fileUrl } = await addDocument(building);

  const creation = addDocument(await createBuilding(server), { id });

  await expect(creation).rejects.toMatchObject({ code: 'id_conflict' });
  expect((await downloadMedia(manager, fileUrl)).status).toBe(200);
});

test('a replaced file is removed from the disk', async () => {
  const { id: documentId, fileUrl } = await addDocument(building);

  await manager.call('updateDocument', {
    buildingId,
    documentId,
    fileUrl: await uploadPdf(manager),
  });

  await expect.poll(() => listStoredFiles(server, fileUrl)).toEqual([]);
});

test("a deleted document's file is removed from the disk", async () => {
  const { id: documentId, fileUrl } = await addDocument(building);

  await manager.call('deleteDocument', { buildingId, documentId });

  await expect.poll(() => listStoredFiles(server, fileUrl)).toEqual([]);
});

test('concurrent replacements leave one file', async () => {
  const { id: documentId } = await addDocument(building);
  const fileUrls = await Promise.all(Array.from({ length: 5 }, () => uploadPdf(manager)));

  await Promise.all(
    fileUrls.map((fileUrl) => manager.call('updateDocument', { buildingId, documentId, fileUrl })),
  );

  const responses = await Promise.all(fileUrls.map((url) => downloadMedia(manager, url)));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});
