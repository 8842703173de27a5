import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { mediaUrlSchema } from './media';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageFields,
} from './schemas';

export const MAX_NEWS_BODY_LENGTH = 5000;

export const newsFieldsSchema = z.object({
  title: createTextSchema(120).min(1),
  body: createTextSchema(MAX_NEWS_BODY_LENGTH).min(1),
  imageUrl: mediaUrlSchema.nullish(),
});

export const newsPostSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  /** Null once the author has requested deletion. */
  authorId: idSchema.nullable(),
  authorName: z.string(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: instantSchema,
  editedAt: instantSchema.nullable(),
});
export type NewsPost = z.input<typeof newsPostSchema>;
export type NewsPostRecord = z.output<typeof newsPostSchema>;

const postScopeSchema = buildingScopeSchema.extend({ postId: idSchema });
export type PostScope = z.infer<typeof postScopeSchema>;

export const newsEndpoints = {
  listNewsPosts: {
    summary: 'Lists news posts, newest first.',
    method: 'GET',
    path: '/buildings/:buildingId/news',
    access: 'member',
    input: buildingScopeSchema.extend(pageFields),
    output: createPageSchema(newsPostSchema),
  },
  getNewsPost: {
    summary: 'Returns one news post.',
    method: 'GET',
    path: '/buildings/:buildingId/news/:postId',
    access: 'member',
    input: postScopeSchema,
    output: newsPostSchema,
    errors: ['not_found'],
  },
  createNewsPost: {
    summary: 'Publishes a post and, with `notify`, notifies every member.',
    method: 'POST',
    path: '/buildings/:buildingId/news',
    status: 201,
    access: 'manager',
    input: newsFieldsSchema.extend({
      buildingId: idSchema,
      id: idSchema.optional(),
      notify: z.boolean().default(false),
    }),
    output: newsPostSchema,
    errors: ['id_conflict', 'media_unavailable'],
  },
  updateNewsPost: {
    summary: 'Edits a post, which keeps its author and date. A null `imageUrl` deletes its image.',
    method: 'PATCH',
    path: '/buildings/:buildingId/news/:postId',
    access: 'manager',
    input: newsFieldsSchema.partial().extend(postScopeSchema.shape),
    output: newsPostSchema,
    errors: ['not_found', 'media_unavailable'],
  },
  deleteNewsPost: {
    summary: 'Deletes a post with its image and its notifications.',
    method: 'DELETE',
    path: '/buildings/:buildingId/news/:postId',
    access: 'manager',
    input: postScopeSchema,
    output: emptySchema,
    errors: ['not_found'],
  },
} as const satisfies EndpointTable;

export interface NewsEvents {
  'news:changed': { buildingId: string; deletedPostId?: string };
}
