import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('audit', {
  title: 'Audit log',
  description: 'Sign-ins and administrative changes, newest first.',
  actor: 'Done by',
  target: 'Done to',
  action: 'Action',
  from: 'From',
  to: 'To',
  anyone: 'Anyone',
  anyAction: 'Any action',
  noActor: 'System',
  noEntries: 'No entries match these filters.',
  showOlder: 'Show older entries',
  yes: 'yes',
  no: 'no',
  none: 'none',
});

/** Returns the action's name unchanged if it has no label. */
export const translateAction = defineTranslations<string>('auditActions', {
  'user.create': 'Added a person',
  'user.update': 'Changed a person',
  'user.disable': 'Disabled a person',
  'user.enable': 'Enabled a person',
  'user.endSessions': 'Ended a person’s sessions',
  'role.create': 'Added a role',
  'role.update': 'Changed a role',
  'role.delete': 'Deleted a role',
  'team.create': 'Added a team',
  'team.update': 'Renamed a team',
  'team.delete': 'Deleted a team',
  'team.addMembers': 'Added team members',
  'team.removeMember': 'Removed a team member',
  'customField.create': 'Added a custom field',
  'customField.update': 'Changed a custom field',
  'workspace.update': 'Changed the workspace',
  'workspace.setModuleEnabled': 'Switched a module',
  'connection.save': 'Saved a connection',
  'connection.delete': 'Removed a connection',
  'task.handOver': 'Handed over tasks',
});
