import { expect, test } from 'vitest';

import { omitCopies } from './threads.ts';

const sent = { id: 'sent', internetId: '<1@larkspur.example>', text: 'Book the room\n' };
const received = { ...sent, id: 'received', text: 'Book the room' };

test.each([sent, received])('of two copies, the preferred one stays: $id', (preferred) => {
  expect(omitCopies([sent, received], preferred.id)).toEqual([preferred]);
});

test('another text under the same Message-ID stays', () => {
  const other = { ...received, text: 'Cancel the room' };

  expect(omitCopies([sent, other], sent.id)).toEqual([sent, other]);
});
