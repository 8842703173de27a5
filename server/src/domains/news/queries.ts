import type { NewsPostRecord, PostScope } from '@lintel/core/contract/news';
import { ApiError } from '@lintel/core/contract/errors';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../context';
import { createPage, decodeCursor, instantCursorSchema } from '../../db/pagination';
import { selectIfUserShown, selectShownName } from '../accounts/shown-user';
import { users } from '../accounts/tables';
import { selectMediaUrls } from '../media/queries';
import { newsImageAttachment } from './attachments';
import { newsPosts } from './tables';

export function matchPost({ buildingId, postId }: PostScope): SQL | undefined {
  return and(eq(newsPosts.buildingId, buildingId), eq(newsPosts.id, postId));
}

export function requirePost<Row>([row]: Row[], { buildingId, postId }: PostScope): Row {
  if (!row) throw new ApiError('not_found', `Building ${buildingId} has no post ${postId}`);
  return row;
}

async function selectPosts(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<NewsPostRecord[]> {
  const rows = await db
    .select({
      id: newsPosts.id,
      buildingId: newsPosts.buildingId,
      authorId: selectIfUserShown(users.id),
      authorName: selectShownName(),
      title: newsPosts.title,
      body: newsPosts.body,
      imageUrls: selectMediaUrls(newsImageAttachment),
      publishedAt: newsPosts.publishedAt,
      editedAt: newsPosts.editedAt,
    })
    .from(newsPosts)
    .leftJoin(users, eq(users.id, newsPosts.authorId))
    .where(condition)
    .orderBy(desc(newsPosts.publishedAt), desc(newsPosts.id))
    .limit(limit);
  return rows.map(({ imageUrls, ...post }) => ({ ...post, imageUrl: imageUrls[0] ?? null }));
}

export async function getNewsPost(db: Database, scope: PostScope): Promise<NewsPostRecord> {
  return requirePost(await selectPosts(db, matchPost(scope), 1), scope);
}

export async function listNewsPosts(
  db: Database,
  { buildingId, cursor, limit }: PageInput & { buildingId: string },
): Promise<Page<NewsPostRecord>> {
  const key = decodeCursor(cursor, instantCursorSchema);
  const isOlder = key && sql`${[newsPosts.publishedAt, newsPosts.id]} < ${key}`;
  const posts = await selectPosts(
    db,
    and(eq(newsPosts.buildingId, buildingId), isOlder),
    limit + 1,
  );
  return createPage(posts, limit, (post) => [post.publishedAt, post.id]);
}
