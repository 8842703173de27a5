import { MAX_CSV_BYTES } from '@lintel/core/contract/endpoint';
import { ApiError } from '@lintel/core/contract/errors';
import type { ImportResult } from '@lintel/core/contract/resource-import';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { getPorts } from '../ports';
import { callApi } from './client/api';
import { MEMORY_ONLY } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import { reloadResources } from './resources';

/** Android and Windows label CSV files with any of these. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export interface CsvFile {
  /** Differs for each pick, since the file can have been edited in between. */
  id: string;
  name: string;
  /** Left undecoded, so that the server can refuse an encoding that would be garbled. */
  bytes: ArrayBuffer;
}

/** Returns undefined if the user cancels. */
export async function pickCsvFile(): Promise<CsvFile | undefined> {
  const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES, base64: false });
  const asset = assets?.[0];
  if (!asset) return undefined;

  const { fileStore } = getPorts();
  try {
    if ((asset.size ?? 0) > MAX_CSV_BYTES) {
      throw new ApiError('too_large', `The file has more than ${MAX_CSV_BYTES} bytes`);
    }
    const bytes = await fileStore.readTemporaryFile(asset.uri);
    return { id: randomUUID(), name: asset.name, bytes };
  } finally {
    fileStore.deleteTemporaryFile(asset.uri);
  }
}

export function useImportPreview(buildingId: string, file: CsvFile): UseQueryResult<ImportResult> {
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'import-preview', file.id),
    queryFn: () => callApi('importResources', { buildingId, csv: file.bytes, preview: 'true' }),
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

export async function importResources(buildingId: string, file: CsvFile): Promise<ImportResult> {
  const result = await callApi('importResources', { buildingId, csv: file.bytes });
  await reloadResources({ buildingId });
  return result;
}
