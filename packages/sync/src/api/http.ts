import { ProblemError, problemSchema, toProblemError } from '@atrium/domain/engine/problem';

const REQUEST_TIMEOUT_MS = 60_000;
const FILE_REQUEST_TIMEOUT_MS = 600_000;

export interface HttpOptions {
  /** Its presence makes the request a POST. */
  readonly body?: unknown;
  /** Posted as it is, in place of a JSON `body`. */
  readonly file?: BodyInit;
  readonly headers?: Record<string, string>;
}

function createUnavailableError(): ProblemError {
  return new ProblemError('unavailable', "Can't reach the server. Check your connection and try again.");
}

function buildRequest({ body, file, headers }: HttpOptions): RequestInit {
  if (body === undefined && file === undefined) return { headers };

  const contentType = file === undefined ? 'application/json' : 'application/octet-stream';
  return {
    method: 'POST',
    headers: { ...headers, 'content-type': contentType },
    body: file ?? JSON.stringify(body),
  };
}

/** Rejects only with a `ProblemError`. Anything but an answer from an Atrium server is `unavailable`. */
export async function fetchJson(url: string, options: HttpOptions): Promise<unknown> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    options.file ? FILE_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  const request = buildRequest(options);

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
