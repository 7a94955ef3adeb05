import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { upsertRow } from '../engine/writes.ts';
import { moduleNameField } from '../organisation/rows.ts';
import { NOTIFICATIONS, notificationSettingKind } from './rows.ts';

export const setModuleNotifications = defineCommand({
  name: 'notificationSetting.setModuleEnabled',
  summary: "Switches the caller's notifications from one module on or off, on all their devices.",
  module: NOTIFICATIONS,
  input: z.strictObject({ module: moduleNameField, isEnabled: z.boolean() }),
  getBatchKey: (_input, userId) => userId,
  apply: ({ input, rows, viewer }) => {
    const setting = rows.find(notificationSettingKind, viewer.userId);
    const otherModules = setting?.disabledModules.filter((module) => module !== input.module) ?? [];
    const disabledModules = input.isEnabled ? otherModules : [...otherModules, input.module];

    return [upsertRow(notificationSettingKind, { id: viewer.userId, disabledModules })];
  },
});
