import type { Conversation, Message } from '@lintel/core/contract/chat';
import type { ReactNode } from 'react';
import { UserAvatar } from '../accounts/UserAvatar';
import { Avatar, type AvatarProps } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Stack';

type SizeProps = Pick<AvatarProps, 'size'>;

function DeletedUserAvatar({ size }: SizeProps): ReactNode {
  return (
    <Avatar name="" size={size}>
      <Column align="center" justify="center" fills>
        <Icon name="person-outline" color="secondary" />
      </Column>
    </Avatar>
  );
}

export function SenderAvatar({ message, size }: SizeProps & { message: Message }): ReactNode {
  if (!message.senderId) return <DeletedUserAvatar size={size} />;
  const sender = { displayName: message.senderName, photoUrl: message.senderPhotoUrl };
  return <UserAvatar user={sender} size={size} />;
}

export function ConversationAvatar({ conversation }: { conversation: Conversation }): ReactNode {
  if (conversation.type === 'building') return <IconTile icon="people-outline" />;
  return conversation.peer ? <UserAvatar user={conversation.peer} /> : <DeletedUserAvatar />;
}
