import type { SignInInput } from '@atrium/domain/auth/protocol';
import { type Problem, ProblemError, toProblem } from '@atrium/domain/engine/problem';
import type { Registry } from '@atrium/domain/engine/registry';
import { ApiClient, type SessionUser } from '@atrium/sync/api/api-client';
import { resolveSignInStep, type SignInStep } from '@atrium/sync/api/sign-in-steps';
import { SyncClient } from '@atrium/sync/client';
import { createStore } from 'zustand';

import type { Ports } from '#ports/ports.ts';

import type { Feature } from '../feature.ts';
import { t } from '../translations.ts';
import { watchForUpdates } from '../updates.ts';
import { type Account, getStorageName, readAccount, writeAccount } from './account.ts';
import { parseWorkspaceAddress } from './workspace-address.ts';

export type SessionState =
  | { readonly phase: 'starting' }
  | { readonly phase: 'signedOut'; readonly endProblem?: Problem }
  | { readonly phase: 'signedIn'; readonly client: SyncClient };

/** Owns the signed-in account's sync client, outside React. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ phase: 'starting' }));
  /** A new session waits for it, since it would delete the new storage or revoke the new cookie. */
  private cleanup: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly ports: Ports,
    private readonly registry: Registry,
    private readonly features: readonly Feature[],
  ) {
    ports.guardExit?.(() => {
      const state = this.store.getState();
      return state.phase === 'signedIn' && state.client.replica.storage.hasUnstoredWork();
    });
    ports.onNetworkChange(() => {
      const state = this.store.getState();
      if (state.phase === 'signedIn') state.client.reconnect();
      else this.finishSignOut();
    });
  }

  /** Opens the stored account without waiting for the network. */
  async restoreSession(): Promise<void> {
    const account = readAccount(this.ports.preferences);
    if (account?.status !== 'active') {
      this.finishSignOut();
      return this.setState({ phase: 'signedOut' });
    }

    await this.openSession(account, this.createApi(account)).catch((error: unknown) =>
      this.setState({ phase: 'signedOut', endProblem: toProblem(error) }),
    );
  }

  /** Opens the session, or returns the step that the sign-in still needs. */
  async signIn(input: SignInInput): Promise<SignInStep | undefined> {
    await this.cleanup;
    const { serverUrl, domain } = parseWorkspaceAddress(input.workspace, this.ports);
    const api = new ApiClient(serverUrl, this.ports.credentials);
    const request = { ...input, workspace: domain, deviceName: this.ports.deviceName };

    let user: SessionUser;
    try {
      user = await api.signIn(request);
    } catch (error) {
      return resolveSignInStep(serverUrl, request, error);
    }

    const account: Account = {
      serverUrl,
      workspace: input.workspace.trim(),
      email: user.email,
      userId: user.id,
      workspaceId: user.workspaceId,
      status: 'active',
    };
    writeAccount(this.ports.preferences, account);
    await this.openSession(account, api);
    return undefined;
  }

  /** Clears the device at once, in every tab. Offline, the server is told later. */
  signOut(): void {
    const state = this.store.getState();
    if (state.phase !== 'signedIn') return;

    this.updateAccountStatus(state.client.replica.viewer.userId, 'active', 'revoking');
    state.client.endSession(new ProblemError('session_revoked', t('signedOut')).problem);
    this.finishSignOut();
  }

  private async openSession(account: Account, api: ApiClient): Promise<void> {
    const { ports, registry } = this;
    const name = getStorageName(account);
    const client = await SyncClient.open({
      registry,
      account,
      api,
      storage: await ports.openStorage(name),
      files: ports.openFileStore(`${name}-files`),
      tabs: ports.openTabGroup(name),
      openSocket: ports.openSocket,
      getCurrentTime: () => new Date(),
    });

    const stops = this.features.flatMap((feature) => feature.start?.(client, ports) ?? []);
    stops.push(watchForUpdates(client, ports));
    const unsubscribe = client.subscribe(() => {
      const { endProblem } = client.status;
      if (!endProblem || endProblem.code === 'client_outdated') return;

      for (const stop of [unsubscribe, ...stops]) stop();
      this.closeSession(client, endProblem);
    });
    this.setState({ phase: 'signedIn', client });
  }

  private closeSession(client: SyncClient, endProblem: Problem): void {
    const isExpired = endProblem.code === 'session_expired';
    this.updateAccountStatus(client.replica.viewer.userId, 'active', isExpired ? 'expired' : 'revoking');
    this.addCleanup(client.close(isExpired ? 'keep' : 'destroy'));
    this.setState({ phase: 'signedOut', endProblem });
  }

  private finishSignOut(): void {
    const account = readAccount(this.ports.preferences);
    if (account?.status !== 'revoking') return;

    this.addCleanup(
      this.createApi(account)
        .signOut()
        .then(() => this.updateAccountStatus(account.userId, 'revoking', 'signedOut')),
    );
  }

  /** Does nothing if another tab has changed the stored account meanwhile. */
  private updateAccountStatus(
    userId: string,
    expectedStatus: Account['status'],
    status: Account['status'],
  ): void {
    const account = readAccount(this.ports.preferences);
    if (account?.userId === userId && account.status === expectedStatus) {
      writeAccount(this.ports.preferences, { ...account, status });
    }
  }

  private createApi(account: Account): ApiClient {
    return new ApiClient(account.serverUrl, this.ports.credentials, account.userId);
  }

  private addCleanup(work: Promise<void>): void {
    this.cleanup = Promise.allSettled([this.cleanup, work]);
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
