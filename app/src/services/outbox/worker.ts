import { ApiError, hasErrorCode, type ErrorBody } from '@lintel/core/contract/errors';
import type { MediaPurpose } from '@lintel/core/contract/media';
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import type { Unsubscribe } from '../../ports';
import { showToast } from '../../stores/toast';
import { ConnectionError, describeError, reportUnexpectedError } from '../../utils/errors';
import { useSocketStore } from '../client/socket';
import { deliverItem } from './deliver-item';
import {
  findOutboxItem,
  getKindDefinition,
  updateOutboxItem,
  useOutboxStore,
  type OutboxItem,
} from './queue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** An item that keeps failing on the server is refused, so that it cannot block the queue. */
const MAX_INTERNAL_ERROR_COUNT = 6;

export function describeRefusal(
  item: OutboxItem,
  { code, message, ...details }: ErrorBody,
): string {
  const describeReason = getKindDefinition(item).describeError ?? describeError;
  return t('outbox.refused', { reason: describeReason(new ApiError(code, message, details)) });
}

function refuseItem(item: OutboxItem, refusal: ErrorBody): void {
  updateOutboxItem(item.id, { refusal });
  showToast(describeRefusal(item, refusal), { tone: 'danger' });
}

/** Sends the items of `purpose` one at a time, oldest first, until the returned function is called. */
export function startOutboxWorker(purpose: MediaPurpose): Unsubscribe {
  let isStopped = false;
  let currentAttempt: AbortController | undefined;
  let isSending = false;
  let internalErrorCount = 0;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextItem(): OutboxItem | undefined {
    // A socket can stay open for a while after the device has gone offline.
    if (isStopped || !onlineManager.isOnline()) return undefined;
    return useOutboxStore
      .getState()
      .items.find((item) => !item.refusal && getKindDefinition(item).purpose === purpose);
  }

  /** Returns undefined for an error after which the item should be sent again. */
  function classifyError(error: unknown): ErrorBody | undefined {
    if (error instanceof ConnectionError || hasErrorCode(error, 'signed_out')) return undefined;
    if (hasErrorCode(error, 'unavailable')) return undefined;
    if (error instanceof ApiError && error.status < 500) return error.toJSON();
    reportUnexpectedError(error);
    internalErrorCount += 1;
    if (internalErrorCount < MAX_INTERNAL_ERROR_COUNT) return undefined;
    return { code: 'internal_error', message: `Delivery failed ${internalErrorCount} times` };
  }

  /** Returns whether the item is settled: sent, refused or discarded. */
  async function attemptDelivery(item: OutboxItem): Promise<boolean> {
    const attempt = new AbortController();
    currentAttempt = attempt;
    const unsubscribe = useOutboxStore.subscribe(() => {
      if (!findOutboxItem(item.id)) attempt.abort();
    });
    try {
      await deliverItem(item, attempt.signal);
      return true;
    } catch (error) {
      if (attempt.signal.aborted) return true;
      const refusal = classifyError(error);
      if (refusal) refuseItem(item, refusal);
      return refusal !== undefined;
    } finally {
      unsubscribe();
    }
  }

  async function sendQueuedItems(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    for (let item = findNextItem(); item; item = findNextItem()) {
      const wasConnected = useSocketStore.getState().isConnected;
      const isSettled = await attemptDelivery(item);
      if (!isSettled) {
        // A connection that came up during the attempt could not start a new one.
        const hasReconnected = !wasConnected && useSocketStore.getState().isConnected;
        retryTimer = setTimeout(sendQueuedItems, hasReconnected ? 0 : retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        break;
      }
      internalErrorCount = 0;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    isSending = false;
  }

  const subscriptions = [
    useOutboxStore.subscribe(sendQueuedItems),
    useSocketStore.subscribe(sendQueuedItems),
    onlineManager.subscribe(sendQueuedItems),
  ];
  void sendQueuedItems();

  return () => {
    isStopped = true;
    currentAttempt?.abort();
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
