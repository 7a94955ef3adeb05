import type { ReactNode } from 'react';

import { Avatar } from '#ui/avatar.tsx';

import { useAttachmentSource } from '../attachments/use-attachment-source.ts';
import { PresenceMark } from '../presence/presence-mark.tsx';
import { useUserName, useUserPhoto } from './directory.ts';

interface UserAvatarProps {
  userId: string;
  size?: number;
  showPresence?: boolean;
}

export function UserAvatar({ userId, size, showPresence }: UserAvatarProps): ReactNode {
  const photo = useAttachmentSource(useUserPhoto(userId), 'small');

  return (
    <Avatar id={userId} name={useUserName(userId)} size={size} photo={photo}>
      {showPresence && <PresenceMark userId={userId} />}
    </Avatar>
  );
}
