import { randomUUID } from 'node:crypto';
import type { ParsedInput, SocketEvents } from '@lintel/core/contract/api';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { NewsPostRecord, PostScope } from '@lintel/core/contract/news';
import type { Transaction } from '../../context';
import { insertIdempotently } from '../../db/idempotent-insert';
import { targetMembers } from '../../socket/audience';
import { deleteAttachments, setAttachments } from '../media/operations/attach-media';
import { retractNotification, updateNotificationFacts } from '../notifications/operations/inbox';
import { sendNotification } from '../notifications/operations/send-notification';
import { newsImageAttachment } from './attachments';
import { getNewsPost, matchPost, requirePost } from './queries';
import { newsPosts } from './tables';

async function setPostImage(
  transaction: Transaction,
  { buildingId, userId }: MemberCaller,
  postId: string,
  imageUrl: string | null,
): Promise<void> {
  const attachments = { recordId: postId, buildingId, userId, urls: imageUrl ? [imageUrl] : [] };
  await setAttachments(transaction, newsImageAttachment, attachments);
}

function publishNewsChange(
  { publishEvent }: Transaction,
  change: SocketEvents['news:changed'],
): void {
  publishEvent(targetMembers(change.buildingId), 'news:changed', change);
}

/** A repeat of `id` by the same author returns the stored post. */
export async function createNewsPost(
  transaction: Transaction,
  caller: MemberCaller,
  { id = randomUUID(), buildingId, title, body, imageUrl, notify }: ParsedInput<'createNewsPost'>,
): Promise<NewsPostRecord> {
  const { db, clock } = transaction;
  const scope = { buildingId, postId: id };
  const post = { id, buildingId, authorId: caller.userId, title, body, publishedAt: clock.now() };
  const { row, isRetry } = await insertIdempotently(db, newsPosts, post, [
    'buildingId',
    'authorId',
  ]);
  if (isRetry) return getNewsPost(db, scope);

  if (imageUrl) await setPostImage(transaction, caller, id, imageUrl);
  publishNewsChange(transaction, { buildingId });
  if (notify) {
    await sendNotification(transaction, {
      id: row.notificationId,
      kind: 'news_published',
      facts: { postId: id, postTitle: title },
      buildingId,
      to: 'members',
      actorId: caller.userId,
    });
  }
  return getNewsPost(db, scope);
}

export async function updateNewsPost(
  transaction: Transaction,
  caller: MemberCaller,
  { title, body, imageUrl, ...scope }: ParsedInput<'updateNewsPost'>,
): Promise<NewsPostRecord> {
  const { db, clock } = transaction;
  const { buildingId, postId } = scope;
  const rows = await db
    .update(newsPosts)
    .set({ title, body, editedAt: clock.now() })
    .where(matchPost(scope))
    .returning();
  const row = requirePost(rows, scope);

  if (imageUrl !== undefined) await setPostImage(transaction, caller, postId, imageUrl);
  const facts = { postId, postTitle: row.title };
  await updateNotificationFacts(transaction, row.notificationId, 'news_published', facts);
  publishNewsChange(transaction, { buildingId });
  return getNewsPost(db, scope);
}

export async function deleteNewsPost(transaction: Transaction, scope: PostScope): Promise<void> {
  const rows = await transaction.db.delete(newsPosts).where(matchPost(scope)).returning();
  const { notificationId } = requirePost(rows, scope);

  await deleteAttachments(transaction, newsImageAttachment, scope.postId);
  await retractNotification(transaction, notificationId);
  publishNewsChange(transaction, { buildingId: scope.buildingId, deletedPostId: scope.postId });
}
