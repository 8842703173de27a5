import type { User } from '@lintel/core/contract/accounts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaImage } from '../media/MediaImage';
import { Avatar, type AvatarProps } from '../ui/Avatar';

interface UserAvatarProps extends Pick<AvatarProps, 'size'> {
  user: Pick<User, 'displayName' | 'photoUrl'>;
}

export function UserAvatar({ user, size }: UserAvatarProps): ReactNode {
  return (
    <Avatar name={user.displayName} size={size}>
      {user.photoUrl !== null && (
        <MediaImage source={user.photoUrl} placeholder={null} style={StyleSheet.absoluteFill} />
      )}
    </Avatar>
  );
}
