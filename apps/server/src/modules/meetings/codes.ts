import { randomInt } from 'node:crypto';

import { updateRow } from '@atrium/domain/engine/writes';
import { CODE_ALPHABET, CODE_LENGTH, formatCode } from '@atrium/domain/meetings/codes';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { meetingKind } from '@atrium/domain/meetings/rows';

import { extendCommand } from '#platform/commands/steps';

function generateCode(): string {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return formatCode(characters.join(''));
}

export const assignCodeStep = extendCommand(meetingCommands.create, ({ transaction, input }) =>
  transaction.write([updateRow(meetingKind, input.id, { code: generateCode() })]),
);
