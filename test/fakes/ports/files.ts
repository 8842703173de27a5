import { jest } from '@jest/globals';
import { phoneFileStore } from '@lintel/app/src/adapters/phone/file-store';
import { getPorts, type Ports } from '@lintel/app/src/ports';
import axios from 'axios';
import { File, type DownloadOptions } from 'expo-file-system';

/** Like Android's native download, but over the device's fake network. */
async function downloadFromFakeNetwork(url: string, file: File, options?: DownloadOptions) {
  const { pathname, searchParams } = new URL(url);
  file.write('partial content');
  const { status, data } = await axios.get(pathname, {
    adapter: getPorts().httpAdapter,
    params: Object.fromEntries(searchParams),
    headers: options?.headers,
    validateStatus: null,
  });
  if (status !== 200) throw new Error(`Unable to download a file: response has status: ${status}`);
  file.write(data);
  return file;
}

/** The phone's real file store, emptied, over the in-memory file system of jest-expo. */
export function createFakeFilePorts(): Pick<Ports, 'fileStore'> {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(downloadFromFakeNetwork);
  void phoneFileStore.clear();
  return { fileStore: phoneFileStore };
}
