import type { NewsPost } from '@lintel/core/contract/news';
import type { TransferOptions } from '../../file-store';
import type { Unsubscribe } from '../../ports';
import { createUserStore } from '../../stores/user-stores';
import { callApi } from '../client/api';
import { sendIdempotently } from '../client/idempotency';
import { startDraftCleanup } from '../draft-cleanup';
import { deleteLocalFile } from '../files';
import { uploadFile, type ImageSource } from '../media';
import { reloadNews, storeNewsPosts } from './posts';

export interface NewsDraft {
  title: string;
  body: string;
  image: ImageSource | null;
  notify: boolean;
}

/** Without `postId`, the draft is the building's new post. */
interface DraftScope {
  buildingId: string;
  postId?: string;
}

/** Holds only the edited fields, so that an old draft does not undo another manager's edits. */
type StoredDraft = DraftScope & { changes: Partial<NewsDraft> };

const useDraftStore = createUserStore<{ drafts: StoredDraft[] }>('news-drafts', { drafts: [] });

function hasScope(draft: StoredDraft, { buildingId, postId }: DraftScope): boolean {
  return draft.buildingId === buildingId && draft.postId === postId;
}

export function getNewsDraftChanges(scope: DraftScope): Partial<NewsDraft> {
  return useDraftStore.getState().drafts.find((draft) => hasScope(draft, scope))?.changes ?? {};
}

export function saveNewsDraftChanges(scope: DraftScope, changes: Partial<NewsDraft>): void {
  useDraftStore.setState(({ drafts }) => {
    const others = drafts.filter((draft) => !hasScope(draft, scope));
    const isEmpty = Object.keys(changes).length === 0;
    return { drafts: isEmpty ? others : [...others, { ...scope, changes }] };
  });
}

export function discardNewsDraft(scope: DraftScope): void {
  const { image } = getNewsDraftChanges(scope);
  if (image && typeof image !== 'string') void deleteLocalFile(image);
  saveNewsDraftChanges(scope, {});
}

async function resolveImageUrl(
  image: ImageSource | null | undefined,
  options: TransferOptions,
): Promise<string | null | undefined> {
  if (!image || typeof image === 'string') return image;
  return (await uploadFile(image, 'photo', options)).url;
}

async function sendDraft(scope: DraftScope, options: TransferOptions): Promise<NewsPost> {
  const { buildingId, postId } = scope;
  const changes = getNewsDraftChanges(scope);
  if (postId) {
    const { title, body, image } = changes;
    const imageUrl = await resolveImageUrl(image, options);
    return callApi('updateNewsPost', { buildingId, postId, title, body, imageUrl });
  }
  // The id is tied to the local file, because each attempt uploads it under a new URL.
  const draft = { buildingId, ...createNewsDraft(), ...changes };
  return sendIdempotently(draft, async ({ image, ...fields }) =>
    callApi('createNewsPost', { ...fields, imageUrl: await resolveImageUrl(image, options) }),
  );
}

/** The editor's values before any change. */
export function createNewsDraft(post?: NewsPost): NewsDraft {
  const { title = '', body = '', imageUrl = null } = post ?? {};
  return { title, body, image: imageUrl, notify: true };
}

/** Creates or updates the post. After a failure, the draft and its image stay. */
export async function publishNewsDraft(
  scope: DraftScope,
  options: TransferOptions,
): Promise<NewsPost> {
  const post = await sendDraft(scope, options);
  discardNewsDraft(scope);
  storeNewsPosts([post]);
  void reloadNews(scope);
  return post;
}

export function startNewsDraftService(): Unsubscribe {
  return startDraftCleanup(useDraftStore);
}
