import type { documentEndpoints } from '@lintel/core/contract/documents';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { createDocument, deleteDocument, updateDocument } from './operations';
import { findDocuments, getDocument, listDocuments } from './queries';

export const documentHandlers: Handlers<ServerContext, typeof documentEndpoints> = {
  listDocuments: ({ db }, _caller, input) => listDocuments(db, input),
  findDocuments: ({ db }, _caller, input) => findDocuments(db, input),
  getDocument: ({ db }, _caller, input) => getDocument(db, input),

  createDocument: (context, { userId }, input) =>
    runTransaction(context, (transaction) => createDocument(transaction, userId, input)),

  updateDocument: (context, { userId }, input) =>
    runTransaction(context, (transaction) => updateDocument(transaction, userId, input)),

  deleteDocument: (context, _caller, input) =>
    runTransaction(context, (transaction) => deleteDocument(transaction, input)),
};
