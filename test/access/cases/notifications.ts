import { setModuleNotifications } from '@atrium/domain/notifications/commands';
import { notificationSettingKind } from '@atrium/domain/notifications/rows';
import { setPresence } from '@atrium/domain/presence/commands';
import { presenceChoiceKind } from '@atrium/domain/presence/rows';

export const cases = [
  {
    kind: presenceChoiceKind,
    audience: 'owner',
    async create({ owner }) {
      await owner.sendCommand(setPresence, { presence: 'busy' });
      return { id: owner.id };
    },
  },
  {
    kind: notificationSettingKind,
    audience: 'owner',
    async create({ owner }) {
      await owner.sendCommand(setModuleNotifications, { module: 'chat', isEnabled: true });
      return { id: owner.id };
    },
  },
];
