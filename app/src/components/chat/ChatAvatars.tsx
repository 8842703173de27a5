import type { Conversation, Message } from '@lintel/core/contract/chat';
import { DELETED_USER_NAME } from '@lintel/core/contract/deletion';
import type { ReactNode } from 'react';
import { UserAvatar } from '../accounts/UserAvatar';
import { Avatar, type AvatarProps } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { subjectIcons } from '../ui/subject-icons';

interface SenderAvatarProps extends Pick<AvatarProps, 'size'> {
  message: Message;
}

export function SenderAvatar({ message, size }: SenderAvatarProps): ReactNode {
  const sender = { displayName: message.senderName, photoUrl: message.senderPhotoUrl };
  return <UserAvatar user={sender} size={size} />;
}

export function ConversationAvatar({ conversation }: { conversation: Conversation }): ReactNode {
  const { type, peer } = conversation;
  if (type === 'building') return <IconTile {...subjectIcons.chat} />;
  return peer ? <UserAvatar user={peer} /> : <Avatar name={DELETED_USER_NAME} />;
}
