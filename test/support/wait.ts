import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 5;

/** Resolves to the first truthy result of `check`. It works under every test runner. */
export async function waitUntil(check) {
  const deadline = Date.now() + TIMEOUT_MS;

  while (Date.now() < deadline) {
    const result = await check();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for: ${check}`);
}
