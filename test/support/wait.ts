import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
/** Polls slow down to this, so that a short wait ends early and a long one costs little CPU time. */
const MAX_POLL_INTERVAL_MS = 20;

/** Resolves to the first truthy result of `check`. It works under every test runner. */
export async function waitUntil(check) {
  const deadline = Date.now() + TIMEOUT_MS;

  for (let pollCount = 1; Date.now() < deadline; pollCount += 1) {
    const result = await check();
    if (result) return result;
    await setTimeout(Math.min(pollCount, MAX_POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for: ${check}`);
}
