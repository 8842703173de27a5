import { hasErrorCode } from '@lintel/core/contract/errors';
import { uploadFile } from '../media';
import {
  findOutboxItem,
  getItemSender,
  removeOutboxItem,
  updateOutboxItem,
  useUploadStore,
  type OutboxItem,
} from './queue';

/** Stores each URL as it arrives, so that a later attempt uploads only the remaining photos. */
async function uploadPhotos(item: OutboxItem, signal: AbortSignal): Promise<string[]> {
  let { photoUrls } = item;
  const reportProgress = (fileProgress: number): void =>
    useUploadStore.setState({
      itemId: item.id,
      progress: (photoUrls.length + fileProgress) / item.photos.length,
    });
  try {
    for (const photo of item.photos.slice(photoUrls.length)) {
      const { url } = await uploadFile(photo, 'photo', { onProgress: reportProgress, signal });
      photoUrls = [...photoUrls, url];
      updateOutboxItem(item.id, { photoUrls });
    }
    return photoUrls;
  } finally {
    useUploadStore.setState({ itemId: null });
  }
}

/** Uploads the item's photos, sends it and removes it. `signal` aborts when its user signs out. */
export async function deliverItem(item: OutboxItem, signal: AbortSignal): Promise<void> {
  const photoUrls = await uploadPhotos(item, signal);
  if (signal.aborted || !findOutboxItem(item.id)) return;
  try {
    await getItemSender(item)({ ...item, photoUrls });
    removeOutboxItem(item.id);
  } catch (error) {
    // The server deletes an upload that stays unused for a day. The next attempt repeats it.
    const hasExpiredUploads = hasErrorCode(error, 'media_unavailable') && item.photoUrls.length > 0;
    if (!hasExpiredUploads) throw error;
    updateOutboxItem(item.id, { photoUrls: [] });
  }
}
