import { defineTranslations } from '@atrium/domain/engine/i18n';
import { mailerConnection } from '@atrium/domain/mailer/connection';

import { handleConnection } from '../connections/connection-handler.ts';
import { queryBuilder } from '../db/connection.ts';
import type { ServerModule } from '../module.ts';

const t = defineTranslations('mailer', {
  testSubject: 'Test message from Atrium',
  testText: 'Atrium can send invitations and password links through this server.',
  testSent: 'The server accepted a test message to {{email}}.',
});

/** Sends a real message, because a server that accepts the login may still refuse the sender. */
const mailerHandler = handleConnection(mailerConnection, async ({ platform, viewer, settings }) => {
  const [user] = await platform.database.queryWorkspace(
    viewer.workspaceId,
    queryBuilder.selectFrom('users').select('email').where('id', '=', viewer.userId),
  );
  if (!user) throw new Error(`User ${viewer.userId} does not exist`);

  await platform.ports.mailer.sendMail(settings, {
    senderName: 'Atrium',
    to: user.email,
    subject: t('testSubject'),
    text: t('testText'),
  });
  return t('testSent', user);
});

export const mailerModule: ServerModule = { connections: [mailerHandler] };
