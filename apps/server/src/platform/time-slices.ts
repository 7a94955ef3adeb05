import { setImmediate } from 'node:timers/promises';

import type { Coroutine } from '@atrium/domain/engine/coroutine';

/** A few milliseconds, at one row per step. */
const STEPS_PER_SLICE = 500;

/** Lets the event loop run between slices of `coroutine`. A short one completes without a pause. */
export async function runInSlices<TResult>(coroutine: Coroutine<TResult>): Promise<TResult> {
  for (let stepCount = 1; ; stepCount += 1) {
    const step = coroutine.next();
    if (step.done) return step.value;
    if (stepCount % STEPS_PER_SLICE === 0) await setImmediate();
  }
}
