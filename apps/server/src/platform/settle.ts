/** Like `Promise.all`, but rejects only once every promise has settled, so that no work outlives a failure. */
export async function settleAll<TPromises extends readonly unknown[] | []>(
  promises: TPromises,
): Promise<{ -readonly [TIndex in keyof TPromises]: Awaited<TPromises[TIndex]> }> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
