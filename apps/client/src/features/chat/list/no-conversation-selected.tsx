import MessagesSquare from '@lucide/icons/icons/messages-square';
import type { ReactNode } from 'react';

import { EmptyState } from '#ui/empty-state.tsx';

import { t } from '../translations.ts';
import { useConversations } from './use-conversations.ts';

export function NoConversationSelected(): ReactNode {
  const { summaries } = useConversations();
  return (
    summaries.length > 0 && (
      <EmptyState icon={MessagesSquare} title={t('selectTitle')} message={t('selectMessage')} />
    )
  );
}
