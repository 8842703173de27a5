import { ApiError } from '@lintel/core/contract/errors';
import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { getDocumentAsync } from 'expo-document-picker';
import { getPorts } from '../ports';
import { defineLocalFile, type LocalFile } from './files';

interface PickFileOptions {
  buildingId: string;
  mimeTypes: string[];
}

/**
 * Returns a copy in the file store, which the caller deletes, or null if the user cancels.
 * Throws `unsupported_type` or `too_large`.
 */
export async function pickFile({
  buildingId,
  mimeTypes,
}: PickFileOptions): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const { fileStore } = getPorts();
  const { uri, name: fileName, mimeType = '', size = 0 } = asset;
  try {
    // A browser's dialog lets the user override the type filter.
    if (!mimeTypes.includes(mimeType))
      throw new ApiError('unsupported_type', `mimeType "${mimeType}" is not in mimeTypes`);
    if (size > MAX_UPLOAD_BYTES.document)
      throw new ApiError('too_large', `size ${size} exceeds ${MAX_UPLOAD_BYTES.document} bytes`);
    const file = defineLocalFile({ area: 'saved', buildingId, fileName, mimeType });
    await fileStore.importTemporaryFile(uri, file);
    return file;
  } finally {
    fileStore.deleteTemporaryFile(uri);
  }
}
