import { addDocument, uploadPdf } from '../../../support/documents';
import type { AccessSamples, SampleContext } from '../sample';

async function createDocumentKey(building: SampleContext) {
  const { id: documentId, buildingId } = await addDocument(building);
  return { buildingId, documentId };
}

export const documentSamples: AccessSamples = {
  listDocuments: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  findDocuments: {
    allowed: 'members',
    createInput: async (building) => {
      const { buildingId, documentId } = await createDocumentKey(building);
      return { buildingId, documentIds: [documentId] };
    },
    ignoresForeignIds: true,
  },
  getDocument: { allowed: 'members', createInput: createDocumentKey },
  createDocument: {
    allowed: 'managers',
    createInput: async ({ buildingId, caller }) => ({
      buildingId,
      folder: 'safety',
      title: 'Fire and evacuation',
      fileUrl: await uploadPdf(caller),
    }),
  },
  updateDocument: {
    allowed: 'managers',
    createInput: async (building) => ({ ...(await createDocumentKey(building)), folder: 'plans' }),
  },
  deleteDocument: { allowed: 'managers', createInput: createDocumentKey },
};
