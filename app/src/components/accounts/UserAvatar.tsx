import type { User } from '@lintel/core/contract/accounts';
import type { ReactNode } from 'react';
import { Avatar, type AvatarProps } from '../ui/Avatar';

interface UserAvatarProps extends Pick<AvatarProps, 'size'> {
  user: Pick<User, 'displayName' | 'photoUrl'>;
}

export function UserAvatar({ user, size }: UserAvatarProps): ReactNode {
  return <Avatar name={user.displayName} size={size} />;
}
