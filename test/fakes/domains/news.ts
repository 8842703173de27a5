import { randomUUID } from 'node:crypto';
import { ApiError } from '@lintel/core/contract/errors';
import type { newsEndpoints, NewsPostRecord, PostScope } from '@lintel/core/contract/news';
import { defineState, type FakeContext, type FakeHandlers } from '../context';
import { createPage } from '../pagination';
import { getUser } from './accounts';

const getPosts = defineState(() => new Map<string, NewsPostRecord>());

export function listNewsPosts(context: FakeContext, buildingId: string) {
  return [...getPosts(context).values()]
    .filter((post) => post.buildingId === buildingId)
    .sort((a, b) => b.publishedAt.getTime() - a.publishedAt.getTime());
}

function getPost(context: FakeContext, { buildingId, postId }: PostScope) {
  const post = getPosts(context).get(postId);
  if (post?.buildingId !== buildingId) {
    throw new ApiError('not_found', `Building ${buildingId} has no post ${postId}`);
  }
  return post;
}

function savePost(context: FakeContext, post: NewsPostRecord) {
  const { id, buildingId } = post;
  getPosts(context).set(id, post);
  context.publishEvent({ buildingId }, 'news:changed', { buildingId });
  return post;
}

export const fakeNewsHandlers: FakeHandlers<typeof newsEndpoints> = {
  listNewsPosts: (context, { buildingId }, page) =>
    createPage(listNewsPosts(context, buildingId), page),

  getNewsPost: (context, _caller, scope) => getPost(context, scope),

  createNewsPost: (context, { userId }, { id = randomUUID(), buildingId, title, body, imageUrl }) =>
    getPosts(context).get(id) ??
    savePost(context, {
      id,
      buildingId,
      authorId: userId,
      authorName: getUser(context, userId).displayName,
      title,
      body,
      imageUrl: imageUrl ?? null,
      publishedAt: context.clock.now(),
      editedAt: null,
    }),

  updateNewsPost: (context, _caller, { postId, ...changes }) => {
    const post = getPost(context, { buildingId: changes.buildingId, postId });
    return savePost(context, { ...post, ...changes, editedAt: context.clock.now() });
  },

  deleteNewsPost: (context, { buildingId }, scope) => {
    getPosts(context).delete(getPost(context, scope).id);
    context.publishEvent({ buildingId }, 'news:changed', {
      buildingId,
      deletedPostId: scope.postId,
    });
    return {};
  },
};
