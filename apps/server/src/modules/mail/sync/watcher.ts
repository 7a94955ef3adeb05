import { setTimeout } from 'node:timers/promises';

import type { MailAccount } from '@atrium/domain/mail/rows';
import { noop } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { MailboxSession, MailLogin } from '#ports/mailbox';

import { getConnectionFailure } from '../failures.ts';
import { findLogin } from '../logins.ts';
import { type OwnerContext, runOwnerTransaction, writeStatus } from '../owner.ts';
import { pullChanges } from './pull.ts';
import { pushChanges } from './push.ts';

/** IDLE covers only the inbox. */
const POLL_INTERVAL_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 120_000;
const FETCH_FAILURE_TTL_MS = 30 * 60_000;

/** Keeps one mailbox in sync over one IMAP connection, until `stop`. */
export class Watcher {
  private readonly completion: Promise<void>;
  private session: MailboxSession | undefined;
  /** Aborted to request another pass. */
  private passRequest = new AbortController();
  private readonly stopRequest = new AbortController();
  private readonly fetchFailureCounts = new LRUCache<string, number>({
    max: 1000,
    ttl: FETCH_FAILURE_TTL_MS,
  });
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(private readonly context: OwnerContext) {
    this.completion = this.run();
  }

  readonly requestPass = (): void => this.passRequest.abort();

  stop(): Promise<void> {
    this.stopRequest.abort();
    this.requestPass();
    this.session?.close();
    return this.completion;
  }

  private get isStopped(): boolean {
    return this.stopRequest.signal.aborted;
  }

  private async run(): Promise<void> {
    while (!this.isStopped) {
      try {
        const login = await findLogin(this.context);
        if (!login) return await this.reportStatus('disconnected');

        await this.syncMailbox(login);
      } catch (error) {
        if (this.isStopped) return;

        const failure = getConnectionFailure(error);
        this.logFailure(error);
        await this.reportStatus(failure);
        // Repeating a wrong password would get the account locked. A new login starts a new watcher.
        if (failure === 'wrong_password') return;

        await setTimeout(this.retryDelayMs, undefined, { signal: this.stopRequest.signal }).catch(noop);
        this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
      }
    }
  }

  private async syncMailbox(login: MailLogin): Promise<void> {
    const session = await this.context.platform.ports.mailbox.openSession(login, this.requestPass);
    const mailboxKey = `${login.username}@${login.servers.imapHost}`;
    const context = {
      ...this.context,
      session,
      mailboxKey,
      refusedVersions: new Set<string>(),
      fetchFailureCounts: this.fetchFailureCounts,
    };
    let nextPollTime = 0;
    this.session = session;

    try {
      while (!this.isStopped) {
        this.passRequest = new AbortController();
        const { signal } = this.passRequest;
        const isPoll = Date.now() >= nextPollTime;

        await pushChanges(context);
        const isSettled = await pullChanges(context, { isPoll, shouldYield: () => signal.aborted });
        if (isPoll) nextPollTime = Date.now() + POLL_INTERVAL_MS;
        if (!isSettled) continue;

        this.retryDelayMs = MIN_RETRY_DELAY_MS;
        await setTimeout(Math.max(nextPollTime - Date.now(), 0), undefined, { signal }).catch(noop);
      }
    } finally {
      session.close();
    }
  }

  private async reportStatus(status: MailAccount['status']): Promise<void> {
    await runOwnerTransaction(this.context, (transaction) =>
      writeStatus(transaction, this.context.ownerId, status),
    ).catch((error: unknown) => this.logFailure(error));
  }

  private logFailure(error: unknown): void {
    this.context.platform.logger.warn({ err: error, ownerId: this.context.ownerId }, 'Mail sync failed');
  }
}
