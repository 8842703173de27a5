import type { Handlers } from '@lintel/core/contract/handlers';
import type { newsEndpoints } from '@lintel/core/contract/news';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { createNewsPost, deleteNewsPost, updateNewsPost } from './operations';
import { getNewsPost, listNewsPosts } from './queries';

export const newsHandlers: Handlers<ServerContext, typeof newsEndpoints> = {
  listNewsPosts: ({ db }, _caller, input) => listNewsPosts(db, input),

  getNewsPost: ({ db }, _caller, input) => getNewsPost(db, input),

  createNewsPost: (context, caller, input) =>
    runTransaction(context, (transaction) => createNewsPost(transaction, caller, input)),

  updateNewsPost: (context, caller, input) =>
    runTransaction(context, (transaction) => updateNewsPost(transaction, caller, input)),

  deleteNewsPost: (context, _caller, input) =>
    runTransaction(context, (transaction) => deleteNewsPost(transaction, input)),
};
