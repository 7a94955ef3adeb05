import type { DomainModule } from '../engine/registry.ts';
import { markCallHeard, setForwardRule } from './commands.ts';
import { callKind, CALLS, forwardRuleKind } from './rows.ts';
import { callDeclinedSignal, inviteSettledSignal, pbxChangedSignal, phoneWakingSignal } from './signals.ts';

export const callsDomain: DomainModule = {
  name: CALLS,
  kinds: [callKind, forwardRuleKind],
  commands: [markCallHeard, setForwardRule],
  signals: [pbxChangedSignal, phoneWakingSignal, callDeclinedSignal, inviteSettledSignal],
};
