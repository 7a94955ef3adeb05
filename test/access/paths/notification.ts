import { sendNotifications } from '@atrium/server/platform/notify/send-notifications';

import { openTab } from '../../support/presence.ts';

export const paths = [
  {
    name: 'notification',
    async prepare(server, person) {
      const tab = await openTab(server, person);

      return async ({ kind, id, secret }) => {
        await tab.takeAlerts();
        await sendNotifications({ platform: server.platform, workspaceId: person.workspaceId }, [
          { link: { kind: kind.name, id }, title: secret, text: '', recipients: [{ userId: person.id }] },
        ]);
        return (await tab.takeAlerts()).some((alert) => alert.title === secret && alert.text === '');
      };
    },
  },
];
