import { describe, expect, jest, test } from '@jest/globals';
import { queueHelpRequest } from '@lintel/app/src/services/help';
import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { act, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createResponseDelay, dropRequest, dropResponse } from '../../fakes/network';
import { addDocument, uploadPdf } from '../../support/documents';
import { createBuilding } from '../../support/factories';
import { HELP_FIELDS } from '../../support/help';
import { advanceTime, fillField, pressButton, pressControl, setOnline } from '../support/actions';
import { mockDocumentPicker } from '../support/document-picker';
import { listDeviceFiles } from '../support/photos';
import { renderAppAs, restartApp } from '../support/render-app';

async function openDocuments(role: 'employee' | 'manager', titles = ['First aid']) {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  const documents = await Promise.all(titles.map((title) => addDocument(building, { title })));
  const { buildingId, manager } = building;
  const device = await renderAppAs(
    backend,
    role === 'manager' ? manager : await building.addEmployee(),
  );
  await pressButton('Documents');
  return { device, manager, buildingId, documentKey: { buildingId, documentId: documents[0]!.id } };
}

async function uploadManual() {
  mockDocumentPicker({ size: MAX_UPLOAD_BYTES.document });
  await pressButton('Upload');
  await pressButton(/^Choose a file/);
  await pressControl('radio', 'Manuals');
  await pressButton('Upload');
}

function listFileNames() {
  return listDeviceFiles().map(({ name }) => decodeURIComponent(name));
}

describe('a download', () => {
  test('opens in the system viewer after an offline restart', async () => {
    const { device } = await openDocuments('employee');
    await pressButton('Download First aid');
    await setOnline(device, false);
    await restartApp(device);
    await pressButton('Documents');

    await pressButton(/^First aid/);

    await screen.findByText('Open PDF');
    const { uri, contentUri } = listDeviceFiles()[0]!;
    const viewerCalls = [shareAsync, startActivityAsync].flatMap(
      (open) => jest.mocked(open).mock.calls as unknown[],
    );
    expect(viewerCalls).toEqual([
      Platform.select<unknown>({
        ios: [uri, { mimeType: 'application/pdf' }],
        android: [
          'android.intent.action.VIEW',
          { data: contentUri, type: 'application/pdf', flags: 1 },
        ],
      }),
    ]);
  });

  test('of two titles that differ only in non-Latin letters gives two files', async () => {
    await openDocuments('employee', ['Évacuation 避難.pdf', 'Évacuation 消防.pdf']);

    await pressButton('Download Évacuation 避難.pdf');
    await pressButton('Download Évacuation 消防.pdf');

    expect(listFileNames().sort()).toEqual(['Évacuation 消防.pdf', 'Évacuation 避難.pdf']);
    expect(screen.getAllByText('Saved on this device')).toHaveLength(2);
  });

  test('leaves nothing behind when it is interrupted', async () => {
    const { device } = await openDocuments('employee');
    device.network.interceptCalls('getMedia', dropResponse);

    await pressButton('Download First aid');

    expect(screen.queryByText('Saved on this device')).toBeNull();
    expect(listFileNames()).toEqual([]);
  });

  test('is flagged when the file is replaced, and updating keeps only the new file', async () => {
    const { manager, documentKey } = await openDocuments('employee');
    await pressButton('Download First aid');
    await pressButton('Saved');
    const fileUrl = await uploadPdf(manager);

    await act(() => manager.call('updateDocument', { ...documentKey, fileUrl }));

    expect(await screen.findByText('Newer version available')).toBeOnTheScreen();
    await pressButton('Update your copy of First aid');
    expect(listDeviceFiles().map(({ uri }) => uri)).toEqual([
      expect.stringContaining(fileUrl.split('/').at(-1)!),
    ]);
  });

  test('is deleted on reconnecting if its document was deleted meanwhile', async () => {
    const { device, manager, documentKey } = await openDocuments('employee');
    await pressButton('Download First aid');
    await setOnline(device, false);
    await manager.call('deleteDocument', documentKey);

    await setOnline(device, true);
    await advanceTime();

    expect(listFileNames()).toEqual([]);
  });

  test('can be removed', async () => {
    await openDocuments('employee');
    await pressButton('Download First aid');

    await pressButton('Remove download of First aid');
    await pressButton('Remove download');

    expect(screen.queryByText('Saved on this device')).toBeNull();
    expect(listFileNames()).toEqual([]);
  });
});

describe('a manager', () => {
  test.each([
    [
      { name: 'tour.mp4', mimeType: 'video/mp4' },
      "tour.mp4 isn't a PDF or a JPEG, PNG or WebP image.",
    ],
    [{ name: 'big.pdf', size: MAX_UPLOAD_BYTES.document + 1 }, 'big.pdf is larger than 20 MB.'],
    [{ name: 'blank.pdf', size: 0 }, 'blank.pdf is empty.'],
  ])('is told before any upload why %j is refused', async (asset, expectedMessage) => {
    const { device } = await openDocuments('manager');
    mockDocumentPicker(asset);
    await pressButton('Upload');

    await pressButton(/^Choose a file/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(device.network.listCalls('uploadMedia')).toEqual([]);
    expect(listFileNames()).toEqual([]);
  });

  test.each([
    ['uploadMedia', dropRequest, 2],
    ['createDocument', dropResponse, 1],
  ] as const)(
    'publishes one document after a failed %s and a restart',
    async (name, interceptor, expectedUploadCount) => {
      const { device, manager, buildingId } = await openDocuments('manager');
      const stopIntercepting = device.network.interceptCalls(name, interceptor);
      await uploadManual();
      await setOnline(device, false);
      stopIntercepting();
      await restartApp(device);
      await pressButton('Documents');
      expect(await screen.findByText('Sending…')).toBeOnTheScreen();

      await setOnline(device, true);

      const { items } = await manager.call('listDocuments', { buildingId, folder: 'manuals' });
      expect(items).toMatchObject([{ title: 'Lift manual' }]);
      expect(device.network.listCalls('uploadMedia')).toHaveLength(expectedUploadCount);
      expect(listFileNames()).toEqual([]);
    },
  );

  test('publishes nothing after discarding a running upload', async () => {
    const { device } = await openDocuments('manager');
    const { delayResponse, releaseResponse } = createResponseDelay();
    device.network.interceptCalls('uploadMedia', delayResponse);
    await uploadManual();

    await pressButton('Discard');
    await pressButton('Discard');
    releaseResponse();
    await advanceTime();

    expect(device.network.listCalls('createDocument')).toEqual([]);
    expect(listFileNames()).toEqual([]);
  });

  test('sends a help request while a document is still being uploaded', async () => {
    const { device, buildingId } = await openDocuments('manager');
    device.network.interceptCalls('uploadMedia', createResponseDelay().delayResponse);
    await uploadManual();

    await act(async () => queueHelpRequest(buildingId, HELP_FIELDS, []));
    await advanceTime();

    expect(device.network.listCalls('createHelpRequest')).toHaveLength(1);
  });

  test('renames and moves a document', async () => {
    await openDocuments('manager');
    await pressButton('Edit First aid');
    await fillField('Title', 'Defibrillator');
    await pressControl('radio', 'Manuals');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Defibrillator' })).toHaveTextContent(
      /Manuals/,
    );
  });

  test('deletes a document after confirming', async () => {
    await openDocuments('manager');
    await pressButton('Edit First aid');

    await pressButton('Delete document');
    await pressButton('Delete');

    expect(await screen.findByText('No documents here yet')).toBeOnTheScreen();
  });
});

test('an employee can neither upload nor edit', async () => {
  await openDocuments('employee');

  expect(await screen.findByText('First aid')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Upload|Edit/ })).toBeNull();
});

describe('offline, the cached list', () => {
  test('names a document that was never opened', async () => {
    const { device } = await openDocuments('employee');
    await setOnline(device, false);

    await pressButton(/^First aid/);

    expect(await screen.findByRole('heading', { name: 'First aid' })).toBeOnTheScreen();
  });

  test('fills a folder that was never opened', async () => {
    const { device } = await openDocuments('employee');
    await setOnline(device, false);

    await pressButton('Safety');

    expect(screen.getByText('First aid')).toBeOnTheScreen();
  });
});
