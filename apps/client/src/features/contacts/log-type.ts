import { partyLogCommands } from '@atrium/domain/contacts/log-commands';
import { partyLogKind } from '@atrium/domain/contacts/log-rows';

import type { LogType } from '#platform/contact-log/types.ts';

export const partyLogType: LogType = {
  kind: partyLogKind,
  recordField: 'partyId',
  commands: partyLogCommands,
};
