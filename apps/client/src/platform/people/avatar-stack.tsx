import type { ReactNode } from 'react';

import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { UserAvatar } from './user-avatar.tsx';

const MAX_AVATAR_COUNT = 4;

export function AvatarStack({ userIds }: { userIds: readonly string[] }): ReactNode {
  const distinctIds = [...new Set(userIds)];
  const hiddenCount = distinctIds.length - MAX_AVATAR_COUNT;

  return (
    <Row aria-hidden gap={2}>
      {distinctIds.slice(0, MAX_AVATAR_COUNT).map((userId) => (
        <UserAvatar key={userId} userId={userId} size={24} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="text3">
          +{hiddenCount.toLocaleString()}
        </Text>
      )}
    </Row>
  );
}
