import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';

/** The row that `task.create` would insert, for tests that write many at once. */
export function buildTask(person, fields = {}) {
  const input = taskCommands.create.input.parse({ id: createId(), title: 'Task', ...fields });
  const [insert] = taskCommands.create.apply({
    input,
    viewer: { userId: person.id },
    now: new Date().toISOString(),
  });
  return insert.row;
}
