import { describe, expect, jest, test } from '@jest/globals';
import { downloadFile, exportFile } from '@lintel/app/src/services/downloads';
import { defineLocalFile } from '@lintel/app/src/services/files';
import { act } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { dropRequest } from '../../fakes/network';
import { installFakeDevice, openMore } from '../support/media';
import { listDeviceFiles } from '../support/photos';

describe('downloads', () => {
  const pdf = { fileName: 'Plan.pdf', mimeType: 'application/pdf' };

  function definePdf(fileName = pdf.fileName) {
    return defineLocalFile({ ...pdf, area: 'saved', buildingId: null, key: 'safety', fileName });
  }

  test('names that differ only in non-Latin letters are two files', async () => {
    const { mediaId } = await openMore();
    const fileNames = ['Évacuation 避難.pdf', 'Évacuation 消防.pdf'];

    for (const fileName of fileNames) {
      await downloadFile('getMedia', { mediaId }, definePdf(fileName));
    }

    expect(new Set(listDeviceFiles().map((file) => file.name))).toEqual(new Set(fileNames));
  });

  test('a name cannot leave its directory', () => {
    expect(definePdf('../Floor 1/2.pdf').path).toBe('saved/account/safety/_._Floor 1_2.pdf');
  });

  test('an interrupted download leaves no file', async () => {
    const { device, mediaId } = await openMore();
    device.network.interceptCalls('getMedia', dropRequest);

    await expect(downloadFile('getMedia', { mediaId }, definePdf())).rejects.toMatchObject({
      name: 'ConnectionError',
    });

    expect(listDeviceFiles()).toEqual([]);
  });

  test('an export refreshes an expired token and opens the share sheet', async () => {
    const { mediaId } = await openMore();
    jest.setSystemTime(addHours(Date.now(), 1));

    await act(() => exportFile('getMedia', { mediaId }, pdf));

    const [uri] = jest.mocked(shareAsync).mock.lastCall!;
    expect(new File(uri).textSync()).toBe(`full of ${mediaId}`);
  });

  test('a file opens by a view intent on Android, and in the share sheet on iOS', async () => {
    const { fileStore } = installFakeDevice();

    await fileStore.open(definePdf());

    const callCounts = [startActivityAsync, shareAsync].map(
      (mock) => jest.mocked(mock).mock.calls.length,
    );
    expect(callCounts).toEqual(Platform.select({ android: [1, 0], ios: [0, 1] }));
  });

  test('a file opens in the share sheet if no viewer is installed', async () => {
    const { fileStore } = installFakeDevice();
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

    await fileStore.open(definePdf());

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Plan\.pdf$/), {
      mimeType: pdf.mimeType,
    });
  });
});
