import type { DomainModule } from '../engine/registry.ts';
import { setPresence } from './commands.ts';
import { PRESENCE, presenceChoiceKind } from './rows.ts';
import { activitySignal, presenceSignal } from './signals.ts';

export const presenceDomain: DomainModule = {
  name: PRESENCE,
  isAlwaysOn: true,
  kinds: [presenceChoiceKind],
  commands: [setPresence],
  signals: [activitySignal, presenceSignal],
};
