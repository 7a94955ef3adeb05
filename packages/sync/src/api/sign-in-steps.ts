import {
  type AccountName,
  SESSIONS_PATH,
  type SignInInput,
  type TwoStepSetup,
} from '@atrium/domain/auth/protocol';
import { hasProblemCode } from '@atrium/domain/engine/problem';

import { fetchJson } from './http.ts';

/** What a sign-in still needs from the user. */
export type SignInStep =
  | { readonly name: 'newPassword' }
  | { readonly name: 'twoStepCode' }
  | { readonly name: 'twoStepSetup'; readonly setup: TwoStepSetup };

/** Returns the step that the refusal of `input` asks for. Any other `error` is rethrown. */
export async function resolveSignInStep(
  serverUrl: string,
  input: SignInInput,
  error: unknown,
): Promise<SignInStep> {
  if (hasProblemCode(error, 'password_change_required')) return { name: 'newPassword' };
  if (hasProblemCode(error, 'two_step_required')) return { name: 'twoStepCode' };
  if (!hasProblemCode(error, 'two_step_setup_required')) throw error;

  const setup = await fetchJson(`${serverUrl}${SESSIONS_PATH}/two-step-setup`, { body: input });
  return { name: 'twoStepSetup', setup: setup as TwoStepSetup };
}

export async function requestPasswordReset(serverUrl: string, accountName: AccountName): Promise<void> {
  await fetchJson(`${serverUrl}${SESSIONS_PATH}/password-reset`, { body: accountName });
}
