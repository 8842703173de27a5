import type { RequestInput } from '@lintel/core/contract/api';
import type { ApiClient } from './api-client';

/** Returns the URL of a new, unattached PDF. It avoids `./media`, whose sharp does not load in Jest. */
export async function uploadPdf(client: ApiClient, content: Uint8Array | string = '%PDF-1.7\n') {
  const data = new FormData();
  data.append('purpose', 'document');
  data.append('file', new Blob([Buffer.from(content)]));
  return (await client.call('uploadMedia', { purpose: 'document', file: content }, { data })).url;
}

export async function addDocument(
  { buildingId, manager }: { buildingId: string; manager: ApiClient },
  fields: Partial<RequestInput<'createDocument'>> = {},
) {
  return manager.call('createDocument', {
    buildingId,
    folder: 'safety',
    title: 'Fire and evacuation',
    ...fields,
    fileUrl: fields.fileUrl ?? (await uploadPdf(manager)),
  });
}
