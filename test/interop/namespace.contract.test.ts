import { execa } from 'execa';
import { expect, test } from 'vitest';

test('the peers have no route out of the network namespace', async () => {
  const { stdout } = await execa`ip route show default`;

  expect(stdout).toBe('');
});
