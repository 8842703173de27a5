import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDocument, uploadPdf } from '../support/documents';
import { createBuilding } from '../support/factories';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  test('lists one folder by title, page by page', async () => {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const firstAid = await addDocument(building, { title: 'First aid' });
    const evacuation = await addDocument(building, { title: 'évacuation' });
    await addDocument(building, { folder: 'plans', title: 'Floor 2' });
    const input = { buildingId, folder: 'safety', limit: 1 } as const;

    const firstPage = await manager.call('listDocuments', input);
    const lastPage = await manager.call('listDocuments', {
      ...input,
      cursor: firstPage.nextCursor!,
    });

    expect(firstPage.items).toEqual([evacuation]);
    expect(lastPage).toEqual({ items: [firstAid], nextCursor: null });
  });

  test.each([
    ['EVACUATION', ['Évacuation 避難']],
    ['避', ['Évacuation 避難']],
    ['safe 100', ['100% <b>safe</b>']],
    ['safe evacuation', []],
    ['%', ['100% <b>safe</b>']],
  ])('a search for "%s" finds %j', async (search, expectedTitles) => {
    const building = await createBuilding(backend);
    await addDocument(building, { title: 'Évacuation 避難' });
    await addDocument(building, { title: '100% <b>safe</b>' });

    const { items } = await building.manager.call('listDocuments', {
      buildingId: building.id,
      search,
    });

    expect(items.map(({ title }) => title)).toEqual(expectedTitles);
  });

  test('a repeated id returns the first document', async () => {
    const building = await createBuilding(backend);
    const id = randomUUID();
    const document = await addDocument(building, { id });

    expect(await addDocument(building, { id, title: 'Another title' })).toEqual(document);
  });

  test('renames, moves and replaces a document', async () => {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const { id: documentId } = await addDocument(building);
    const changes = {
      title: 'Lift',
      folder: 'manuals',
      fileUrl: await uploadPdf(manager),
    } as const;

    await manager.call('updateDocument', { buildingId, documentId, ...changes });

    const { items } = await manager.call('listDocuments', { buildingId, search: 'lift' });
    expect(items).toMatchObject([{ id: documentId, ...changes }]);
  });

  test('a lookup omits a deleted document', async () => {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const keptDocument = await addDocument(building);
    const { id: documentId } = await addDocument(building);

    await manager.call('deleteDocument', { buildingId, documentId });

    const documentIds = [keptDocument.id, documentId];
    expect((await manager.call('findDocuments', { buildingId, documentIds })).items).toEqual([
      keptDocument,
    ]);
  });

  test('sends documents:changed to a subscribed member', async () => {
    const building = await createBuilding(backend);
    const { buildingId } = building;
    const socket = await openSocket(backend, await building.addEmployee());
    await socket.emitCommand('building:subscribe', { buildingId });

    await addDocument(building);

    await expect.poll(() => socket.listPayloads('documents:changed')).toEqual([{ buildingId }]);
  });
});
