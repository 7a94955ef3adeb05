import type { ModelSettings } from '@atrium/domain/assistant/connection';

export interface PromptMessage {
  readonly role: 'system' | 'user' | 'assistant';
  readonly content: string;
}

export type ModelFailure = 'invalidKey' | 'unknownModel' | 'promptTooLong' | 'overloaded' | 'unreachable';

export class ModelError extends Error {
  constructor(
    readonly failure: ModelFailure,
    options?: ErrorOptions,
  ) {
    super(`The language model request failed: ${failure}`, options);
  }
}

export interface LanguageModel {
  /** Yields the answer in pieces, which are empty while the model reasons. Throws a `ModelError`, or `signal.reason`. */
  streamAnswer(
    settings: ModelSettings,
    messages: readonly PromptMessage[],
    signal: AbortSignal,
  ): AsyncIterable<string>;
}
