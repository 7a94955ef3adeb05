import { mailFolderKind } from '@atrium/domain/mail/rows';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { CountBadge } from '#ui/badge.tsx';

export function UnreadBadge(): ReactNode {
  const [inbox] = useRows(mailFolderKind, { where: { role: 'inbox' } }).rows;
  return <CountBadge count={inbox?.unreadCount ?? 0} />;
}
