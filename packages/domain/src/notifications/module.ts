import type { DomainModule } from '../engine/registry.ts';
import { setModuleNotifications } from './commands.ts';
import { NOTIFICATIONS, notificationSettingKind } from './rows.ts';
import { alertSignal, dismissalSignal } from './signals.ts';

export const notificationsDomain: DomainModule = {
  name: NOTIFICATIONS,
  isAlwaysOn: true,
  kinds: [notificationSettingKind],
  commands: [setModuleNotifications],
  signals: [alertSignal, dismissalSignal],
};
