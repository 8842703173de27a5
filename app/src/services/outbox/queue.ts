import type { ApiError, ErrorBody } from '@lintel/core/contract/errors';
import type { MediaPurpose } from '@lintel/core/contract/media';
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
  /** The item is discarded when this membership ends. Null for an item of the whole account. */
  buildingId: string | null;
  payload: Payload;
  /** The outbox owns these files, and deletes them with the item. */
  files: LocalFile[];
  /** The URLs of the `files` that have been uploaded so far. */
  fileUrls: string[];
  createdAt: string;
  /** Why the item was not accepted. It is skipped until the user retries or discards it. */
  refusal?: ErrorBody;
}

interface KindDefinition<Payload> {
  name: string;
  /** What the files are uploaded as. Items are sent in order among those of the same purpose. */
  purpose: MediaPurpose;
  /**
   * Runs once all of the item's files have been uploaded. Must be idempotent, and put the server's
   * record into the query cache before it resolves.
   */
  sendItem(item: OutboxItem<Payload>): Promise<void>;
  /** Replaces the general wording of a refusal. */
  describeError?(error: ApiError): string;
}

interface OutboxKind<Payload> {
  enqueue(item: Pick<OutboxItem<Payload>, 'buildingId' | 'payload' | 'files'>): void;
  /** The building's unsent items of this kind, oldest first. */
  selectItems(items: OutboxItem[], buildingId: string | null): OutboxItem<Payload>[];
}

export const OUTBOX_STORE_KEY = 'outbox';

export const useOutboxStore = createUserStore<{ items: OutboxItem[] }>(OUTBOX_STORE_KEY, {
  items: [],
});

/** The progress of each running upload, from 0 to 1, by item id. It changes too often to persist. */
export const useUploadStore = create<Record<string, number | undefined>>(() => ({}));

const definitionByKind = new Map<string, KindDefinition<unknown>>();

/** Call it at module level, in a module that is loaded when the app starts. */
export function defineOutboxKind<Payload>(
  definition: KindDefinition<Payload>,
): OutboxKind<Payload> {
  const kind = definition.name;
  definitionByKind.set(kind, definition);
  return {
    enqueue: (content) => {
      const createdAt = new Date().toISOString();
      const item = { ...content, id: randomUUID(), kind, fileUrls: [], createdAt };
      useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
    },
    selectItems: (items, buildingId) =>
      items.filter(
        (item): item is OutboxItem<Payload> => item.kind === kind && item.buildingId === buildingId,
      ),
  };
}

export function useOutboxItems<Payload>(
  kind: OutboxKind<Payload>,
  buildingId: string | null,
): OutboxItem<Payload>[] {
  return useOutboxStore(useShallow(({ items }) => kind.selectItems(items, buildingId)));
}

/** Undefined unless the item's files are being uploaded. */
export function useUploadProgress(itemId: string): number | undefined {
  return useUploadStore((progressById) => progressById[itemId]);
}

export function getKindDefinition({ kind }: OutboxItem): KindDefinition<unknown> {
  const definition = definitionByKind.get(kind);
  if (!definition) throw new Error(`Outbox kind ${kind} is not defined`);
  return definition;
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
  const files = findOutboxItem(itemId)?.files ?? [];
  useOutboxStore.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
  for (const file of files) deleteLocalFile(file).catch(reportUnexpectedError);
}
