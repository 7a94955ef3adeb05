import type { ReactNode } from 'react';

import { Avatar } from '#ui/avatar.tsx';

import { useUserName } from './directory.ts';

export function UserAvatar({ userId, size }: { userId: string; size?: number }): ReactNode {
  return <Avatar id={userId} name={useUserName(userId)} size={size} />;
}
