import type { ResourceType } from '@lintel/core/contract/resources';
import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Unsubscribe } from '../ports';
import { reportUnexpectedError } from '../utils/errors';
import { invalidateQueries, queryClient } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import { sendCommand, useSocketStore } from './client/socket';

interface Topic {
  buildingId: string;
  type: ResourceType;
}

/** One item per mounted subscriber, so a topic can occur several times. */
const subscriptions = new Set<Topic>();
let lastCommand: Promise<unknown> = Promise.resolve();

export function getAvailabilityKey({ buildingId, type }: Topic): QueryKey {
  return getBuildingKey(buildingId, 'bookings', 'availability', type);
}

function listSubscribedTypes(buildingId: string): ResourceType[] {
  const topics = [...subscriptions].filter((topic) => topic.buildingId === buildingId);
  return [...new Set(topics.map(({ type }) => type))];
}

function isSubscribed({ buildingId, type }: Topic): boolean {
  return listSubscribedTypes(buildingId).includes(type);
}

/** Sends one command at a time, because the server can finish concurrent ones in any order. */
function sendSubscribedTypes(buildingId: string): Promise<unknown> {
  lastCommand = lastCommand
    .then(() =>
      sendCommand('availability:subscribe', { buildingId, types: listSubscribedTypes(buildingId) }),
    )
    .catch(reportUnexpectedError);
  return lastCommand;
}

/** Subscribes first and reloads second, so that no change falls between the two. */
async function startTopic(topic: Topic): Promise<void> {
  await sendSubscribedTypes(topic.buildingId);
  const queryKey = getAvailabilityKey(topic);
  // Invalidation alone does not restart the first fetch of a query.
  await queryClient.cancelQueries({ queryKey });
  await invalidateQueries(queryKey);
}

function addSubscription(topic: Topic, onSubscribed?: (topic: Topic) => void): Unsubscribe {
  const wasSubscribed = isSubscribed(topic);
  subscriptions.add(topic);
  if (!wasSubscribed) void startTopic(topic);
  void lastCommand.then(() => onSubscribed?.(topic));
  return () => {
    subscriptions.delete(topic);
    if (!isSubscribed(topic)) void sendSubscribedTypes(topic.buildingId);
  };
}

/**
 * Receives the type's availability events while the calling screen is focused. `onSubscribed`
 * reloads other data that these events keep current, and must be a stable function.
 */
export function useAvailabilitySubscription(
  buildingId: string,
  type: ResourceType,
  onSubscribed?: (topic: Topic) => void,
): void {
  const isConnected = useSocketStore((state) => state.isConnected);
  useFocusEffect(
    useCallback(
      () => (isConnected ? addSubscription({ buildingId, type }, onSubscribed) : undefined),
      [isConnected, buildingId, type, onSubscribed],
    ),
  );
}
