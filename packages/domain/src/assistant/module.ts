import type { DomainModule } from '../engine/registry.ts';
import { deleteAssistantChat, stopAnswer } from './commands.ts';
import { ASSISTANT, assistantTurnKind } from './rows.ts';

export const assistantDomain: DomainModule = {
  name: ASSISTANT,
  kinds: [assistantTurnKind],
  commands: [stopAnswer, deleteAssistantChat],
};
