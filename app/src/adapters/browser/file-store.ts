import axios, { HttpStatusCode } from 'axios';
import type { DownloadRequest, FileStore, LocalFile } from '../../file-store';
import { ConnectionError } from '../../utils/errors';

const CACHE_NAME = 'lintel-files';
const KEY_PREFIX = '/local-files/';

const objectUrlByPath = new Map<string, string>();

function getCacheKey(path: string): string {
  return KEY_PREFIX + encodeURIComponent(path);
}

async function writeBlob({ path, mimeType }: LocalFile, blob: Blob): Promise<void> {
  const headers = { 'content-type': mimeType, date: new Date().toUTCString() };
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), new Response(blob, { headers }));
}

function readResponse(path: string): Promise<Response | undefined> {
  return caches.match(getCacheKey(path), { cacheName: CACHE_NAME });
}

/** Returns the stored paths that equal `parentPath` or are below it. */
async function listPaths(parentPath: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests
    .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(KEY_PREFIX.length)))
    .filter((path) => `${path}/`.startsWith(`${parentPath}/`));
}

function revokeObjectUrl(path: string): void {
  const objectUrl = objectUrlByPath.get(path);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlByPath.delete(path);
}

async function deleteFile(path: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(getCacheKey(path));
  revokeObjectUrl(path);
}

async function getUri({ path }: LocalFile): Promise<string | null> {
  const blob = await (await readResponse(path))?.blob();
  if (!blob) return null;
  const objectUrl = objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
  objectUrlByPath.set(path, objectUrl);
  return objectUrl;
}

async function downloadFile(
  file: LocalFile,
  { url, headers, signal, onProgress }: DownloadRequest,
): Promise<number> {
  const { status, data } = await axios
    .get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ progress }) => progress && onProgress?.(progress),
    })
    .catch((error: unknown) => {
      throw new ConnectionError('The download failed', { cause: error });
    });
  if (status === HttpStatusCode.Ok) await writeBlob(file, data);
  return status;
}

async function followLink(file: LocalFile, attributes: Partial<HTMLAnchorElement>): Promise<void> {
  const href = await getUri(file);
  if (!href) throw new Error('file is not in the file store');
  Object.assign(document.createElement('a'), { href, ...attributes }).click();
}

function saveToDownloads(file: LocalFile): Promise<void> {
  return followLink(file, { download: file.path.split('/').at(-1) });
}

/** A browser without a PDF viewer would download the link's target, named by its random URL. */
function openFile(file: LocalFile): Promise<void> {
  if (!navigator.pdfViewerEnabled) return saveToDownloads(file);
  return followLink(file, { target: '_blank' });
}

export const browserFileStore: FileStore = {
  download: downloadFile,
  getUri,
  importTemporaryFile: async (uri, file) => {
    const blob = await (await fetch(uri)).blob();
    await writeBlob(file, blob);
    URL.revokeObjectURL(uri);
    return blob.size;
  },
  readTemporaryFile: async (uri) => (await fetch(uri)).arrayBuffer(),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  appendToForm: async (form, fieldName, { path }) => {
    const response = await readResponse(path);
    if (!response) throw new Error('file is not in the file store');
    form.append(fieldName, await response.blob());
  },
  share: saveToDownloads,
  open: openFile,
  listEntries: async (directory) => {
    const paths = await listPaths(directory);
    return [...new Set(paths.flatMap((path) => path.slice(directory.length + 1).split('/', 1)))];
  },
  deletePath: async (path) => {
    await Promise.all((await listPaths(path)).map(deleteFile));
  },
  deleteOlderFiles: async (directory, cutoffMs) => {
    for (const path of await listPaths(directory)) {
      const storedAt = (await readResponse(path))?.headers.get('date');
      if (storedAt && Date.parse(storedAt) < cutoffMs) await deleteFile(path);
    }
  },
  clear: async () => {
    for (const path of objectUrlByPath.keys()) revokeObjectUrl(path);
    // Cache Storage exists only in a secure context.
    if (window.isSecureContext) await caches.delete(CACHE_NAME);
  },
};
