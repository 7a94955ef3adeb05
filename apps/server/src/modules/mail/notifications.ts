import { idField } from '@atrium/domain/engine/fields';
import { defineTranslations } from '@atrium/domain/engine/i18n';
import { getDisplayName } from '@atrium/domain/mail/addresses';
import { type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import { z } from 'zod';

import { defineJob } from '#platform/jobs/job';
import { notifyFromRows } from '#platform/notify/notify-from-rows';
import type { Notification } from '#platform/notify/send-notifications';

const t = defineTranslations('mailNotifications', {
  failed: 'Your mail was not sent',
  unknown: 'Your mail may not have been sent',
  partial: 'Your mail did not reach everyone',
});

function buildNotification({ id, ownerId, from, subject, preview, sendState }: MailMessage): Notification {
  const hasSendProblem = sendState === 'failed' || sendState === 'unknown' || sendState === 'partial';

  return {
    link: { kind: mailMessageKind.name, id },
    title: hasSendProblem ? t(sendState) : getDisplayName(from),
    text: subject || preview,
    recipients: [{ userId: ownerId }],
  };
}

/** Tells the owner of new mail, or of a problem with a mail that they sent. */
export const notifyOwnerJob = defineJob({
  name: 'mail.notify',
  payload: z.object({ ids: z.array(idField) }),
  run: (context, { ids }) =>
    notifyFromRows(context, (rows) =>
      ids.flatMap((id) => rows.find(mailMessageKind, id) ?? []).map(buildNotification),
    ),
});
