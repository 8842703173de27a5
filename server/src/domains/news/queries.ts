import type { NewsPostRecord, PostScope } from '@lintel/core/contract/news';
import { ApiError } from '@lintel/core/contract/errors';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../context';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
  type PageValues,
} from '../../db/pagination';
import { definePreparedQuery, hideFromPlanner, type Placeholders } from '../../db/prepared-query';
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

interface PostFilter extends PageValues {
  buildingId: string;
  postId?: string;
}

const SORT_COLUMNS = [newsPosts.publishedAt, newsPosts.id];

/**
 * For a hidden limit PostgreSQL expects a tenth of the rows. The limit is therefore in a subquery
 * that reads only the index: on the joins, that estimate would lead to hashing and JIT compilation.
 */
function matchPage(filter: Placeholders<PostFilter>): SQL {
  const condition = and(
    eq(newsPosts.buildingId, filter.buildingId),
    filter.postId && eq(newsPosts.id, filter.postId),
    matchNextRows(SORT_COLUMNS, 'descending', filter),
  );
  return sql`${newsPosts.id} = any(array(
    select ${newsPosts.id} from ${newsPosts} where ${condition}
    order by ${newsPosts.publishedAt} desc, ${newsPosts.id} desc
    limit ${hideFromPlanner(filter.rowLimit, 'integer')}))`;
}

const postsQuery = definePreparedQuery('list_news_posts', (db, filter: Placeholders<PostFilter>) =>
  db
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
    .where(matchPage(filter))
    .orderBy(...SORT_COLUMNS.map(desc)),
);

async function loadPosts(db: Database, filter: PostFilter): Promise<NewsPostRecord[]> {
  const rows = await postsQuery(db, filter);
  return rows.map(({ imageUrls, ...post }) => ({ ...post, imageUrl: imageUrls[0] ?? null }));
}

export async function getNewsPost(db: Database, scope: PostScope): Promise<NewsPostRecord> {
  const { buildingId, postId } = scope;
  return requirePost(await loadPosts(db, { buildingId, postId, rowLimit: 1 }), scope);
}

export async function listNewsPosts(
  db: Database,
  { buildingId, cursor, limit }: PageInput & { buildingId: string },
): Promise<Page<NewsPostRecord>> {
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const posts = await loadPosts(db, { buildingId, ...page });
  return createPage(posts, limit, (post) => [post.publishedAt, post.id]);
}
