import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';

export const cases = [
  {
    kind: taskKind,
    audience: 'shared',
    async create({ owner, reader, secret }) {
      const id = await owner.createRow(taskCommands.create, { title: secret, assigneeId: reader.id });
      return {
        id,
        edit: (person) => person.sendCommand(taskCommands.update, { id, column: 'done' }),
        revoke: () => owner.sendCommand(taskCommands.update, { id, assigneeId: owner.id }),
      };
    },
  },
  {
    kind: taskKind,
    audience: 'shared',
    async create({ workspace, owner, reader, secret }) {
      const teamId = await workspace.administrator.createRow(teamCommands.create, {
        name: 'Task readers',
        memberIds: [reader.id],
      });
      const id = await owner.createRow(taskCommands.create, { title: secret, teamId });
      return {
        id,
        edit: (person) => person.sendCommand(taskCommands.move, { id, column: 'doing' }),
        revoke: () => workspace.administrator.sendCommand(teamCommands.delete, { id: teamId }),
      };
    },
  },
];
