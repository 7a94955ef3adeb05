import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { createFieldError } from '../engine/problem.ts';
import { requireReadable } from '../engine/references.ts';
import { updateRow, upsertRow } from '../engine/writes.ts';
import { canCallOutside, findUserByNumber } from './numbers.ts';
import { callKind, CALLS, dialNumberField, FORWARD_MODES, forwardRuleKind } from './rows.ts';

export const markCallHeard = defineCommand({
  name: 'call.markHeard',
  summary: 'Marks a voicemail as heard, or a missed call as seen.',
  module: CALLS,
  level: 'read',
  input: z.strictObject({ id: requireReadable(callKind) }),
  getBatchKey: (_input, userId) => userId,
  apply: ({ input }) => [updateRow(callKind, input.id, { heard: true })],
});

export const setForwardRule = defineCommand({
  name: 'forwardRule.set',
  summary: "Sets when and where the caller's calls are forwarded. An outside target needs the write level.",
  module: CALLS,
  level: 'read',
  input: z.strictObject({ enabled: z.boolean(), target: dialNumberField, mode: z.enum(FORWARD_MODES) }),
  apply({ input, viewer, rows }) {
    const targetUser = findUserByNumber(rows, input.target);

    if (input.enabled && targetUser?.id === viewer.userId) {
      throw createFieldError('invalid_input', 'target', 'This is your own number.');
    }
    if (input.enabled && !targetUser && !canCallOutside(viewer)) {
      throw createFieldError('no_access', 'target', 'Your role allows forwarding to colleagues only.');
    }
    return [upsertRow(forwardRuleKind, { id: viewer.userId, ...input })];
  },
});
