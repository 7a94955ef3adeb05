import { ProblemError, problemSchema, toProblemError } from '@atrium/domain/engine/problem';

const REQUEST_TIMEOUT_MS = 60_000;

export interface HttpOptions {
  /** Its presence makes the request a POST. */
  readonly body?: unknown;
  readonly headers?: Record<string, string>;
}

function createUnavailableError(): ProblemError {
  return new ProblemError('unavailable', "Can't reach the server. Check your connection and try again.");
}

/** Rejects only with a `ProblemError`. Anything but an answer from an Atrium server is `unavailable`. */
export async function fetchJson(url: string, { body, headers }: HttpOptions): Promise<unknown> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const request: RequestInit =
    body === undefined
      ? { headers }
      : {
          method: 'POST',
          headers: { ...headers, 'content-type': 'application/json' },
          body: JSON.stringify(body),
        };

  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    const json: unknown = await response.json();
    if (!response.ok) throw toProblemError(problemSchema.parse(json));
    return json;
  } catch (error) {
    throw error instanceof ProblemError ? error : createUnavailableError();
  } finally {
    clearTimeout(timer);
  }
}
