import 'fake-indexeddb/auto';
import { setTimeout } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { holdDatabaseLock } from './database-lock.ts';

test('holders that ask at once take turns', async () => {
  const steps = [];
  const work = async () => {
    steps.push('acquire');
    await setTimeout(20);
    steps.push('release');
  };

  await Promise.all([1, 2, 3].map(() => holdDatabaseLock('lock', work)));

  expect(steps).toEqual(['acquire', 'release', 'acquire', 'release', 'acquire', 'release']);
});
