import { HttpStatusCode } from 'axios';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { DownloadRequest, FileStore, LocalFile } from '../../file-store';
import { ConnectionError } from '../../utils/errors';

const ROOT_NAME = 'lintel';
/** Where Expo's modules leave a picked file if the app is ended before it has taken it. */
const PICKER_CACHE_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];
const FLAG_GRANT_READ_URI_PERMISSION = 1;
/** expo-file-system reports an HTTP error status only in the error's message. */
const STATUS_IN_MESSAGE = /status:? (\d{3})/;

function resolveUri(path: string): string {
  return Paths.join(path.split('/')[0] === 'cache' ? Paths.cache : Paths.document, ROOT_NAME, path);
}

function deleteEntry(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

function listDirectory(uri: string): (Directory | File)[] {
  const directory = new Directory(uri);
  return directory.exists ? directory.list() : [];
}

function deleteOlderFiles(directoryUri: string, cutoffMs: number): void {
  for (const entry of listDirectory(directoryUri)) {
    if (entry instanceof Directory) deleteOlderFiles(entry.uri, cutoffMs);
    else if ((entry.lastModified ?? 0) < cutoffMs) entry.delete();
  }
}

async function importTemporaryFile(uri: string, { path }: LocalFile): Promise<number> {
  const destination = new File(resolveUri(path));
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).move(destination, { overwrite: true });
  return destination.size;
}

async function downloadFile(
  file: LocalFile,
  { url, headers, signal, onProgress }: DownloadRequest,
): Promise<number> {
  // Android leaves a partial file behind when a download fails.
  const partialFile = new File(resolveUri(`cache/account/partial/${randomUUID()}`));
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await File.downloadFileAsync(url, partialFile, {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
      },
    });
  } catch (error) {
    deleteEntry(partialFile.uri);
    const status = STATUS_IN_MESSAGE.exec(String(error))?.[1];
    if (status) return Number(status);
    throw new ConnectionError('The download failed', { cause: error });
  }
  await importTemporaryFile(partialFile.uri, file);
  return HttpStatusCode.Ok;
}

function shareFile({ path, mimeType }: LocalFile): Promise<void> {
  return shareAsync(resolveUri(path), { mimeType });
}

/** The iOS share sheet has a preview. Android's has none, so it serves only if no viewer exists. */
async function openFile(file: LocalFile): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(resolveUri(file.path)).contentUri,
    type: file.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareFile(file));
}

export const phoneFileStore: FileStore = {
  download: downloadFile,
  importTemporaryFile,
  readTemporaryFile: (uri) => new File(uri).arrayBuffer(),
  deleteTemporaryFile: deleteEntry,
  // Android's calendars import a file that they open, and are not in the share sheet.
  share: (file) => (file.mimeType === 'text/calendar' ? openFile(file) : shareFile(file)),
  open: openFile,
  getUri: async ({ path }) => {
    const file = new File(resolveUri(path));
    return file.exists ? file.uri : null;
  },
  appendToForm: async (form, fieldName, { path, mimeType }) => {
    // React Native reads a part of this shape from the disk; the DOM's types do not describe it.
    const part = { uri: resolveUri(path), name: 'upload', type: mimeType };
    form.append(fieldName, part as unknown as Blob);
  },
  listEntries: async (directory) => listDirectory(resolveUri(directory)).map(({ name }) => name),
  deletePath: async (path) => deleteEntry(resolveUri(path)),
  deleteOlderFiles: async (directory, cutoffMs) =>
    deleteOlderFiles(resolveUri(directory), cutoffMs),
  clear: async () => {
    deleteEntry(Paths.join(Paths.document, ROOT_NAME));
    for (const name of [ROOT_NAME, ...PICKER_CACHE_NAMES]) {
      deleteEntry(Paths.join(Paths.cache, name));
    }
  },
};
