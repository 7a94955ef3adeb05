import { planMemberAddition } from '@atrium/domain/chat/membership';
import { joinConversation } from '@atrium/domain/chat/requests';

import { handleRequest } from '#platform/commands/requests';

export const joinHandler = handleRequest(joinConversation, ({ input, viewer, runTransaction }) =>
  runTransaction(async (transaction) => {
    const writes = await transaction.read((rows) =>
      planMemberAddition(rows, input.id, viewer.userId, transaction.now),
    );
    await transaction.write(writes);
    return {};
  }),
);
