import { z } from 'zod';

import { restrictToUsers } from '../engine/access.ts';
import { idField } from '../engine/fields.ts';
import { defineKind } from '../engine/kind.ts';
import { moduleNameField } from '../organisation/rows.ts';

export const NOTIFICATIONS = 'notifications';

/** A user's notification toggles. Its id is the user's. Without the row, every module notifies. */
export const notificationSettingKind = defineKind({
  name: 'notificationSetting',
  collection: 'notificationSettings',
  module: NOTIFICATIONS,
  schema: z.object({ id: idField, disabledModules: z.array(moduleNameField).max(100) }),
  keyTypes: ['user'],
  getAccess: ({ id }) => restrictToUsers(id),
});
