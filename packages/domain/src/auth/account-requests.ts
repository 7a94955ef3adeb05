/** Requests about the caller's own account. */
import { z } from 'zod';

import { idField, timestampField, uncheckedId } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION } from '../organisation/rows.ts';
import { currentPasswordField, newPasswordField, twoStepCodeSchema, twoStepSetupSchema } from './protocol.ts';

export const changePassword = defineRequest({
  name: 'password.change',
  summary: "Changes the caller's password and revokes their other sessions.",
  module: ORGANISATION,
  input: z.strictObject({ password: currentPasswordField, newPassword: newPasswordField }),
  output: z.object({}),
});

const sessionSummarySchema = z.object({
  id: idField,
  deviceName: z.string().nullable(),
  clientAddress: z.string().nullable(),
  createdAt: timestampField,
  lastActiveAt: timestampField,
  isCurrent: z.boolean(),
});

export const listSessions = defineRequest({
  name: 'session.list',
  summary: "Lists the caller's active sessions, the current one first.",
  module: ORGANISATION,
  input: z.strictObject({}),
  output: z.object({ sessions: z.array(sessionSummarySchema) }),
});

export const revokeSession = defineRequest({
  name: 'session.revoke',
  summary: "Revokes one of the caller's sessions, which clears its device.",
  module: ORGANISATION,
  input: z.strictObject({ id: uncheckedId }),
  output: z.object({}),
});

const twoStepStatusSchema = z.object({
  isEnabled: z.boolean(),
  isRequired: z.boolean(),
  recoveryCodeCount: z.int(),
});

export const getTwoStepStatus = defineRequest({
  name: 'twoStep.getStatus',
  summary: 'Tells whether the caller uses two-step sign-in, and whether the workspace requires it.',
  module: ORGANISATION,
  input: z.strictObject({}),
  output: twoStepStatusSchema,
});

export const startTwoStepSetup = defineRequest({
  name: 'twoStep.startSetup',
  summary: 'Creates a key and recovery codes. Earlier ones stay valid until `twoStep.enable`.',
  module: ORGANISATION,
  input: z.strictObject({ password: currentPasswordField }),
  output: twoStepSetupSchema,
});

export const enableTwoStep = defineRequest({
  name: 'twoStep.enable',
  summary: 'Confirms the key of `twoStep.startSetup` with a code from the authenticator app.',
  module: ORGANISATION,
  input: twoStepCodeSchema,
  output: z.object({}),
});

export const disableTwoStep = defineRequest({
  name: 'twoStep.disable',
  summary: "Turns off the caller's two-step sign-in, unless the workspace requires it.",
  module: ORGANISATION,
  input: z.strictObject({ password: currentPasswordField }),
  output: z.object({}),
});

export type SessionSummary = z.infer<typeof sessionSummarySchema>;
export type TwoStepStatus = z.infer<typeof twoStepStatusSchema>;
