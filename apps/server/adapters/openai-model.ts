import OpenAI, { APIError } from 'openai';

import { type LanguageModel, ModelError, type ModelFailure } from '#ports/language-model';

const FAILURES_BY_STATUS: Readonly<Record<number, ModelFailure>> = {
  401: 'invalidKey',
  403: 'invalidKey',
  404: 'unknownModel',
  413: 'promptTooLong',
  429: 'overloaded',
  503: 'overloaded',
};

/** OpenAI says `context_length_exceeded`, llama.cpp `exceed_context_size_error`, and others only a sentence. */
const CONTEXT_LIMIT = /context[ _](length|size|window)/i;

function classifyError(error: unknown): ModelFailure {
  if (!(error instanceof APIError)) return 'unreachable';
  if (CONTEXT_LIMIT.test(`${error.code} ${error.type} ${error.message}`)) return 'promptTooLong';

  return FAILURES_BY_STATUS[Number(error.status)] ?? 'unreachable';
}

export const openAiModel: LanguageModel = {
  async *streamAnswer({ baseUrl, apiKey, model }, messages, signal) {
    // The SDK demands a key, and takes whatever is omitted from the environment, which all workspaces share.
    const client = new OpenAI({
      baseURL: baseUrl,
      apiKey: apiKey || 'none',
      organization: null,
      project: null,
      maxRetries: 0,
    });

    try {
      const stream = await client.chat.completions.create(
        { model, messages: [...messages], stream: true },
        { signal },
      );
      for await (const chunk of stream) yield chunk.choices[0]?.delta.content ?? '';
    } catch (error) {
      if (!signal.aborted) throw new ModelError(classifyError(error), { cause: error });
    }
    // The SDK ends an aborted stream as if it were complete.
    signal.throwIfAborted();
  },
};
