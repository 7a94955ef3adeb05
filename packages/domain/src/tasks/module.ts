import type { DomainModule } from '../engine/registry.ts';
import { taskCommands } from './commands.ts';
import { taskKind } from './rows.ts';

export const tasksDomain: DomainModule = {
  name: 'tasks',
  kinds: [taskKind],
  commands: Object.values(taskCommands),
};
