import { defineTranslations } from '@atrium/domain/engine/i18n';
import type { RowKind } from '@atrium/domain/engine/kind';
import { userKind } from '@atrium/domain/organisation/rows';
import { teamMemberKind } from '@atrium/domain/organisation/team-rows';
import { defineSharedEvent, type SharedRow } from '@atrium/domain/sharing/shares';

import type { Job } from '../jobs/job.ts';
import { defineNotifier } from '../notify/notify-from-rows.ts';

const t = defineTranslations('shareNotifications', {
  untitled: 'Untitled',
  shared: '{{name}} shared this with you.',
});

export function defineShareNotifier(kind: RowKind<SharedRow>): Job {
  return defineNotifier(
    `${kind.module}.notifyShare`,
    defineSharedEvent(kind),
    (rows, { id, granteeId, actorId }) => {
      const row = rows.find(kind, id);
      if (!row?.sharedWith.includes(granteeId)) return [];

      const grantees = row.teamIds.includes(granteeId)
        ? rows.list(teamMemberKind, { teamId: granteeId })
        : [{ userId: granteeId }];
      return {
        link: { kind: kind.name, id },
        title: kind.getSearchText?.(row)?.title || t('untitled'),
        text: t('shared', { name: rows.get(userKind, actorId).name }),
        recipients: grantees.filter(({ userId }) => userId !== actorId && userId !== row.ownerId),
      };
    },
  );
}
