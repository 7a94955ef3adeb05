import { expect, test, vi } from 'vitest';

import { ThrottledTask } from './throttled-task.ts';

const HOUR_MS = 3_600_000;

test('the requests during a run share one further run', async () => {
  let finishFirstRun;
  const run = vi.fn().mockImplementationOnce(() => new Promise((resolve) => (finishFirstRun = resolve)));
  const task = new ThrottledTask(run);
  const firstRequest = task.requestRun();
  await expect.poll(() => run).toHaveBeenCalled();

  const laterRequests = [task.requestRun(), task.requestRun()];
  finishFirstRun();
  await Promise.all([firstRequest, ...laterRequests]);

  expect(run).toHaveBeenCalledTimes(2);
});

test('a failed run rejects only its own requests', async () => {
  const task = new ThrottledTask(vi.fn().mockRejectedValueOnce(new Error('First run')));

  await expect(task.requestRun()).rejects.toThrow('First run');
  await expect(task.requestRun()).resolves.toBeUndefined();
});

test('closing completes a requested run without waiting for the interval', async () => {
  const run = vi.fn();
  const task = new ThrottledTask(run, HOUR_MS);
  await task.requestRun();

  void task.requestRun();
  await task.close();

  expect(run).toHaveBeenCalledTimes(2);
});

test('a closed task ignores requests', async () => {
  const run = vi.fn();
  const task = new ThrottledTask(run);

  await task.close();
  await task.requestRun();

  expect(run).not.toHaveBeenCalled();
});
