/** A computation that yields after each small unit of work, such as a row, so that its caller can pause it. */
export type Coroutine<TResult = void> = Generator<void, TResult, void>;

export function runToCompletion<TResult>(coroutine: Coroutine<TResult>): TResult {
  for (;;) {
    const step = coroutine.next();
    if (step.done) return step.value;
  }
}
