import type { ErrorBody } from '@lintel/core/contract/errors';
import pLimit from 'p-limit';

const MAX_PENDING_COMMANDS = 1000;
/** About twice the memory of `MAX_PENDING_COMMANDS` chat messages of the maximum length. */
const MAX_PENDING_BYTES_PER_USER = 10_000_000;

const QUEUE_FULL_ERROR: ErrorBody = {
  code: 'try_later',
  message: `Unacknowledged commands are limited to ${MAX_PENDING_COMMANDS} per socket and ${MAX_PENDING_BYTES_PER_USER} bytes per user`,
};

/** `sizeBytes` is the memory that the command holds until it is acknowledged. */
type EnqueueCommand = (sizeBytes: number, runCommand: () => Promise<object>) => Promise<object>;

const pendingBytesByUserId = new Map<string, number>();

function getPendingBytes(userId: string): number {
  return pendingBytesByUserId.get(userId) ?? 0;
}

function addPendingBytes(userId: string, byteCount: number): void {
  const total = getPendingBytes(userId) + byteCount;
  if (total === 0) pendingBytesByUserId.delete(userId);
  else pendingBytesByUserId.set(userId, total);
}

/** Runs one socket's commands in turn, so that its messages are stored in the order of sending. */
export function createCommandQueue(userId: string): EnqueueCommand {
  const queue = pLimit(1);
  return async (sizeBytes, runCommand) => {
    const isFull =
      queue.pendingCount >= MAX_PENDING_COMMANDS ||
      getPendingBytes(userId) + sizeBytes > MAX_PENDING_BYTES_PER_USER;
    if (isFull) return QUEUE_FULL_ERROR;

    addPendingBytes(userId, sizeBytes);
    try {
      return await queue(runCommand);
    } finally {
      addPendingBytes(userId, -sizeBytes);
    }
  };
}
