import type { ErrorBody } from '@lintel/core/contract/errors';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createUserStore } from '../../stores/user-stores';
import { reportUnexpectedError } from '../../utils/errors';
import { deleteLocalFile, type LocalFile } from '../files';

export interface OutboxItem<Payload = unknown> {
  /** Also the id of the record on the server, which therefore stores a resent item once. */
  id: string;
  kind: string;
  buildingId: string;
  payload: Payload;
  /** The outbox owns these files, and deletes them with the item. */
  photos: LocalFile[];
  /** The URLs of the `photos` that have been uploaded so far. */
  photoUrls: string[];
  createdAt: string;
  /** Why the item was not accepted. It is skipped until the user retries or discards it. */
  refusal?: ErrorBody;
}

/** Must be idempotent, and put the server's record into the query cache before it resolves. */
type SendItem<Payload> = (item: OutboxItem<Payload>) => Promise<void>;

interface OutboxKind<Payload> {
  /** Returns the id that the record will have. */
  enqueue(item: { buildingId: string; payload: Payload; photos?: LocalFile[] }): string;
  /** The building's unsent items of this kind, oldest first. */
  selectItems(items: OutboxItem[], buildingId: string): OutboxItem<Payload>[];
}

export const OUTBOX_STORE_KEY = 'outbox';

export const useOutboxStore = createUserStore<{ items: OutboxItem[] }>(OUTBOX_STORE_KEY, {
  items: [],
});

/** Not persisted, since it changes many times a second. `progress` runs from 0 to 1. */
export const useUploadStore = create<{ itemId: string | null; progress: number }>(() => ({
  itemId: null,
  progress: 0,
}));

const senderByKind = new Map<string, SendItem<unknown>>();

/** Call it at module level. `sendItem` runs once all of the item's photos have been uploaded. */
export function defineOutboxKind<Payload>(
  kind: string,
  sendItem: SendItem<Payload>,
): OutboxKind<Payload> {
  senderByKind.set(kind, sendItem as SendItem<unknown>);
  return {
    enqueue: ({ buildingId, payload, photos = [] }) => {
      const id = randomUUID();
      const createdAt = new Date().toISOString();
      const item = { id, kind, buildingId, payload, photos, photoUrls: [], createdAt };
      useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
      return id;
    },
    selectItems: (items, buildingId) =>
      items.filter(
        (item): item is OutboxItem<Payload> => item.kind === kind && item.buildingId === buildingId,
      ),
  };
}

export function useOutboxItems<Payload>(
  kind: OutboxKind<Payload>,
  buildingId: string,
): OutboxItem<Payload>[] {
  return useOutboxStore(useShallow(({ items }) => kind.selectItems(items, buildingId)));
}

export function getItemSender({ kind }: OutboxItem): SendItem<unknown> {
  const sendItem = senderByKind.get(kind);
  if (!sendItem) throw new Error(`Outbox kind ${kind} is not defined`);
  return sendItem;
}

export function findOutboxItem(itemId: string): OutboxItem | undefined {
  return useOutboxStore.getState().items.find(({ id }) => id === itemId);
}

export function updateOutboxItem(itemId: string, changes: Partial<OutboxItem>): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  }));
}

export function retryOutboxItem(itemId: string): void {
  updateOutboxItem(itemId, { refusal: undefined });
}

export function removeOutboxItem(itemId: string): void {
  const photos = findOutboxItem(itemId)?.photos ?? [];
  useOutboxStore.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
  for (const photo of photos) deleteLocalFile(photo).catch(reportUnexpectedError);
}
