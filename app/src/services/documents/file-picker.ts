import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { getPorts } from '../../ports';
import { DOCUMENT_MIME_TYPES } from '../../utils/document-text';
import { defineLocalFile, deleteLocalFile, type LocalFile } from '../files';

export interface PickedFile extends LocalFile {
  name: string;
  sizeBytes: number;
}

type FileRejection = 'unsupported_type' | 'too_large' | 'empty';

type PickResult = { file: PickedFile } | { rejection: FileRejection; name: string };

function checkSize(sizeBytes: number): FileRejection | undefined {
  if (sizeBytes === 0) return 'empty';
  return sizeBytes > MAX_UPLOAD_BYTES.document ? 'too_large' : undefined;
}

function checkAsset({ mimeType = '', size }: DocumentPickerAsset): FileRejection | undefined {
  if (!DOCUMENT_MIME_TYPES.includes(mimeType)) return 'unsupported_type';
  return size ? checkSize(size) : undefined;
}

/** Returns null if the user cancels. The caller deletes an accepted file after use. */
export async function pickDocumentFile(buildingId: string): Promise<PickResult | null> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_MIME_TYPES, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const { fileStore } = getPorts();
  const { uri, name, mimeType = '' } = asset;
  const assetRejection = checkAsset(asset);
  if (assetRejection) {
    fileStore.deleteTemporaryFile(uri);
    return { rejection: assetRejection, name };
  }

  // Some Android document providers report no size, so the copy is checked as well.
  const file = defineLocalFile({ area: 'cache', buildingId, fileName: 'upload', mimeType });
  const sizeBytes = await fileStore.importTemporaryFile(uri, file);
  const rejection = checkSize(sizeBytes);
  if (!rejection) return { file: { ...file, name, sizeBytes } };
  await deleteLocalFile(file);
  return { rejection, name };
}
