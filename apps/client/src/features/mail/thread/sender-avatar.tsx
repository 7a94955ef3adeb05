import { getAddressKey, getDisplayName } from '@atrium/domain/mail/addresses';
import { userKind } from '@atrium/domain/organisation/rows';
import type { ReactNode } from 'react';

import { useAddressOwner } from '#platform/people/address-lookup.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Avatar } from '#ui/avatar.tsx';

export function SenderAvatar({ sender, size }: { sender: string; size: number }): ReactNode {
  const owner = useAddressOwner(getAddressKey(sender));
  if (owner?.kind === userKind.name) return <UserAvatar userId={owner.id} size={size} />;

  return <Avatar id={owner?.id ?? getAddressKey(sender)} name={getDisplayName(sender)} size={size} />;
}
