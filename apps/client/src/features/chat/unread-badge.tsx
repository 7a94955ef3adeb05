import type { ReactNode } from 'react';

import { CountBadge } from '#ui/badge.tsx';

import { useConversations } from './list/use-conversations.ts';

export function UnreadBadge(): ReactNode {
  const { summaries } = useConversations();
  return <CountBadge count={summaries.reduce((total, summary) => total + summary.badgeCount, 0)} />;
}
