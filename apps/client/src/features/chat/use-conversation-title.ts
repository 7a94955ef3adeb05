import type { Conversation } from '@atrium/domain/chat/rows';

import { useUserId } from '#platform/data/viewer.ts';
import { getFirstName, useUserNames } from '#platform/people/directory.ts';

import { t } from './translations.ts';

export function useConversationTitle({ type, title, previewMemberIds, memberCount }: Conversation): string {
  const userId = useUserId();
  const otherNames = useUserNames(previewMemberIds.filter((id) => id !== userId));

  if (title) return title;
  if (otherNames.length === 0) return t(type === 'direct' ? 'notesToSelf' : 'onlyYou');
  if (type === 'direct') return otherNames.join();

  const names = otherNames.map(getFirstName).join(', ');
  const unnamedCount = memberCount - otherNames.length - 1;
  return unnamedCount > 0 ? t('namesAndMore', { names, count: unnamedCount }) : names;
}
