import type { ConnectionDefinition, ConnectionSettings } from '@atrium/domain/connections/definition';
import type { Viewer } from '@atrium/domain/engine/access';

import type { Foundation } from '../foundation.ts';

export interface ConnectionTestContext<TSettings = ConnectionSettings> {
  readonly platform: Foundation;
  readonly viewer: Viewer;
  readonly settings: TSettings;
  /** Aborts when the test times out. */
  readonly signal: AbortSignal;
}

export interface ConnectionHandler<TSettings extends ConnectionSettings = ConnectionSettings> {
  readonly name: string;
  readonly definition: ConnectionDefinition<TSettings>;
  /** The administrator sees the sentence that it resolves to, or the message of the error that it throws. */
  test(context: ConnectionTestContext<TSettings>): Promise<string | void>;
}

export function handleConnection<TSettings extends ConnectionSettings>(
  definition: ConnectionDefinition<TSettings>,
  test: ConnectionHandler<TSettings>['test'],
): ConnectionHandler<TSettings> {
  return { name: definition.name, definition, test };
}
