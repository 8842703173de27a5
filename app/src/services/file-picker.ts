import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { getPorts } from '../ports';
import { defineLocalFile, deleteLocalFile, type LocalFile } from './files';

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

function checkAsset(
  { mimeType = '', size }: DocumentPickerAsset,
  mimeTypes: string[],
): FileRejection | undefined {
  if (!mimeTypes.includes(mimeType)) return 'unsupported_type';
  return size ? checkSize(size) : undefined;
}

/** Returns null if the user cancels. The caller deletes an accepted file after use. */
export async function pickFile(
  buildingId: string,
  mimeTypes: string[],
): Promise<PickResult | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const { fileStore } = getPorts();
  const { uri, name, mimeType = '' } = asset;
  const assetRejection = checkAsset(asset, mimeTypes);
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
