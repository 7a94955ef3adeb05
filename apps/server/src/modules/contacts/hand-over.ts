import { companyKind, contactKind, type Party } from '@atrium/domain/contacts/rows';
import type { RowKind } from '@atrium/domain/engine/kind';
import { updateRow } from '@atrium/domain/engine/writes';

import { defineHandOver } from '#platform/organisation/hand-over';

export const handOverListeners = [contactKind, companyKind].map((kind: RowKind<Party>) =>
  defineHandOver({
    kind,
    userField: 'ownerId',
    planWrites: ({ id }, { successorId }) => [updateRow(kind, id, { ownerId: successorId })],
  }),
);
