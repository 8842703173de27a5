import { POST_FIELDS, publishPost } from '../../../support/news';
import type { AccessSamples, SampleContext } from '../sample';

async function createPostScope(context: SampleContext) {
  return { buildingId: context.buildingId, postId: (await publishPost(context)).id };
}

export const newsSamples: AccessSamples = {
  listNewsPosts: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  getNewsPost: { allowed: 'members', createInput: createPostScope },
  createNewsPost: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({ buildingId, ...POST_FIELDS }),
  },
  updateNewsPost: {
    allowed: 'managers',
    createInput: async (context) => ({ ...(await createPostScope(context)), title: 'Postponed' }),
  },
  deleteNewsPost: { allowed: 'managers', createInput: createPostScope },
};
