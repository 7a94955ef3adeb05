import { contactLogCommands } from '@atrium/domain/crm/log-commands';
import { contactLogKind } from '@atrium/domain/crm/rows';

import type { LogType } from '#platform/contact-log/types.ts';

export const opportunityLogType: LogType = {
  kind: contactLogKind,
  recordField: 'opportunityId',
  commands: contactLogCommands,
};
