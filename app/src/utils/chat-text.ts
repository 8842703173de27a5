import type { Conversation, Message } from '@lintel/core/contract/chat';
import { DELETED_USER_NAME } from '@lintel/core/contract/deletion';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { t } from 'i18next';
import { formatDate, formatRelativeDate, formatTime } from './format-time';
import { formatZonedTime } from './format-timestamp';
import { getSentDate } from './messages';
import { getFirstName } from './text';

export function getConversationTitle({ type, peer }: Conversation, buildingName: string): string {
  return type === 'building' ? buildingName : (peer?.displayName ?? DELETED_USER_NAME);
}

export function getConversationSubtitle({ type, memberCount }: Conversation): string {
  return type === 'building' ? t('chat.everyone', { count: memberCount }) : t('chat.direct');
}

export function getSenderName({ senderId, senderName }: Message): string {
  return senderId ? senderName : DELETED_USER_NAME;
}

/** A message's text, or what it holds instead. */
export function describeContent({ deleted, text, photoUrl }: Message): string {
  if (deleted) return t('chat.message.deleted');
  return text ?? t(photoUrl ? 'chat.message.photo' : 'chat.message.photoRemoved');
}

export function formatPreview({ type, lastMessage }: Conversation, userId: string): string {
  if (!lastMessage) return t('chat.noMessages.title');
  const content = describeContent(lastMessage).replace(/\s+/g, ' ');
  if (lastMessage.senderId === userId) return t('chat.ownPreview', { content });
  if (type === 'direct') return content;
  const name = lastMessage.senderId ? getFirstName(lastMessage.senderName) : DELETED_USER_NAME;
  return t('chat.preview', { name, content });
}

export function formatSentTime(message: Message, timeZone: string): string {
  const date = formatDate(getSentDate(message, timeZone), 'dateWithYear');
  return `${date}, ${formatZonedTime(new Date(message.sentAt), timeZone)}`;
}

/** The time for an instant of today, and the date otherwise. */
export function formatLastMessageTime(instant: Date, now: Date, timeZone: string): string {
  const date = getLocalDate(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  if (date === today) return formatTime(instant, timeZone);
  return formatRelativeDate(date, today, 'dayAndMonth');
}
