import type { DomainModule } from '../engine/registry.ts';
import { taskCommands } from './commands.ts';
import { taskKind, TASKS } from './rows.ts';

export const tasksDomain: DomainModule = {
  name: TASKS,
  kinds: [taskKind],
  commands: Object.values(taskCommands),
};
