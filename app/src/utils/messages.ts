import type { Message } from '@lintel/core/contract/chat';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { millisecondsInMinute } from 'date-fns/constants';

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute;

type MessageOrigin = Pick<Message, 'senderId' | 'sentAt'>;

/** `messages` are in ascending order of `sequence`, here and below. */
export function getLastSequence(messages: Message[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** Keeps an existing copy, which may already be marked as deleted. */
export function insertMessage(messages: Message[], message: Message): Message[] {
  if (messages.some(({ id }) => id === message.id)) return messages;
  return [...messages, message].sort((first, second) => first.sequence - second.sequence);
}

export function eraseIfMatching(message: Message, deletedId: string): Message {
  if (message.id !== deletedId) return message;
  return { ...message, deleted: true, text: null, photoUrl: null };
}

export function getSentDate({ sentAt }: Pick<Message, 'sentAt'>, timeZone: string): LocalDate {
  return getLocalDate(new Date(sentAt), timeZone);
}

/** Whether two consecutive messages share one name and time. Deleted users cannot be told apart. */
export function isSameGroup(
  first: MessageOrigin | undefined,
  second: MessageOrigin | undefined,
  timeZone: string,
): boolean {
  if (!first?.senderId || first.senderId !== second?.senderId) return false;
  return (
    Date.parse(second.sentAt) - Date.parse(first.sentAt) < MAX_GROUP_GAP_MS &&
    getSentDate(first, timeZone) === getSentDate(second, timeZone)
  );
}
