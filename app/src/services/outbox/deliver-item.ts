import { hasErrorCode } from '@lintel/core/contract/errors';
import { uploadFile } from '../media';
import {
  getKindDefinition,
  removeOutboxItem,
  updateOutboxItem,
  useUploadStore,
  type OutboxItem,
} from './queue';

/** Stores each URL as it arrives, so that a later attempt uploads only the remaining files. */
async function uploadFiles(item: OutboxItem, signal: AbortSignal): Promise<string[]> {
  const { purpose } = getKindDefinition(item);
  let { fileUrls } = item;
  const reportProgress = (fileProgress: number): void =>
    useUploadStore.setState({ [item.id]: (fileUrls.length + fileProgress) / item.files.length });
  try {
    for (const file of item.files.slice(fileUrls.length)) {
      const { url } = await uploadFile(file, purpose, { onProgress: reportProgress, signal });
      fileUrls = [...fileUrls, url];
      updateOutboxItem(item.id, { fileUrls });
    }
    return fileUrls;
  } finally {
    useUploadStore.setState({ [item.id]: undefined });
  }
}

/** Uploads the item's files, sends it and removes it, unless `signal` aborts first. */
export async function deliverItem(item: OutboxItem, signal: AbortSignal): Promise<void> {
  const fileUrls = await uploadFiles(item, signal);
  if (signal.aborted) return;
  try {
    await getKindDefinition(item).sendItem({ ...item, fileUrls });
    removeOutboxItem(item.id);
  } catch (error) {
    // The server deletes an upload that stays unused for a day. The next attempt repeats it.
    const hasExpiredUploads = hasErrorCode(error, 'media_unavailable') && item.fileUrls.length > 0;
    if (!hasExpiredUploads) throw error;
    updateOutboxItem(item.id, { fileUrls: [] });
  }
}
