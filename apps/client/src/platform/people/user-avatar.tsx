import type { ReactNode } from 'react';

import { Avatar } from '#ui/avatar.tsx';

import { PresenceMark } from '../presence/presence-mark.tsx';
import { useUserName } from './directory.ts';

interface UserAvatarProps {
  userId: string;
  size?: number;
  showPresence?: boolean;
}

export function UserAvatar({ userId, size, showPresence }: UserAvatarProps): ReactNode {
  return (
    <Avatar id={userId} name={useUserName(userId)} size={size}>
      {showPresence && <PresenceMark userId={userId} />}
    </Avatar>
  );
}
