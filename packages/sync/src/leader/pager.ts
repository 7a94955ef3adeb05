import { hasLevel } from '@atrium/domain/engine/access';
import { MAX_PAGE_SIZE } from '@atrium/domain/engine/limits';
import type { Problem } from '@atrium/domain/engine/problem';
import type { ClientMessage } from '@atrium/domain/engine/protocol';
import { completeQuery } from '@atrium/domain/engine/query';

import { getCoverageKey } from '../store/coverage.ts';
import type { PageDemand } from '../store/live-query.ts';
import type { Replica } from '../store/replica.ts';
import type { SentPageRequest } from './frame-update.ts';

const MAX_PAGES_IN_FLIGHT = 8;

/** The server answers in order, so few background pages may stand before one that a screen waits for. */
const MAX_BACKGROUND_PAGES_IN_FLIGHT = 3;

const RETRY_DELAY_MS = 3000;

/** Fetches the pages that screens ask for and, in the background, every kind that syncs whole. */
export class Pager {
  private readonly waitingDemands = new Map<string, PageDemand>();
  private readonly prefetchDemands = new Map<string, PageDemand>();
  private readonly unstoredKeys = new Set<string>();
  private readonly sentRequests = new Map<number, SentPageRequest>();
  private readonly backgroundDemands: readonly (readonly [string, PageDemand])[];
  private sendMessage: ((message: ClientMessage) => void) | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastRequestId = 0;

  constructor(private readonly replica: Replica) {
    this.backgroundDemands = replica.registry.kinds
      .filter((kind) => !kind.paging)
      .map((kind) => ({ kind: kind.name, query: completeQuery(kind, {}), limit: MAX_PAGE_SIZE }))
      .map((demand) => [getDemandKey(demand), demand]);
  }

  /** A demand made offline waits for the next connection. */
  addDemand(demand: PageDemand): void {
    const key = getDemandKey(demand);
    if (!this.isInFlight(key)) this.waitingDemands.set(key, demand);
    this.sendRequests();
  }

  addPrefetch(demand: PageDemand): void {
    this.prefetchDemands.set(getDemandKey(demand), demand);
    this.sendRequests();
  }

  start(sendMessage: (message: ClientMessage) => void): void {
    this.sendMessage = sendMessage;
    this.sendRequests();
  }

  stop(): void {
    this.sendMessage = undefined;
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;

    for (const request of this.sentRequests.values()) this.waitingDemands.set(getDemandKey(request), request);
    this.sentRequests.clear();
  }

  /** Call `sendRequests` once the page has been applied. */
  takeRequest(id: number): SentPageRequest | undefined {
    const request = this.sentRequests.get(id);
    this.sentRequests.delete(id);
    return request;
  }

  /** Holds back the kind's next background page, so that a command never queues behind many pages for storage. */
  async pauseUntilStored(request: SentPageRequest): Promise<void> {
    const key = getDemandKey(request);
    this.unstoredKeys.add(key);
    await this.replica.storage.flush();
    this.unstoredKeys.delete(key);
    this.sendRequests();
  }

  handleProblem(id: number, problem: Problem): void {
    const request = this.takeRequest(id);
    if (request && problem.status >= 500) this.waitingDemands.set(getDemandKey(request), request);

    this.retryTimer ??= setTimeout(
      () => {
        this.retryTimer = undefined;
        this.sendRequests();
      },
      problem.status === 403 ? 0 : RETRY_DELAY_MS,
    );
  }

  sendRequests(): void {
    if (!this.sendMessage || this.retryTimer !== undefined) return;

    for (const [key, demand] of this.waitingDemands) {
      if (this.sentRequests.size >= MAX_PAGES_IN_FLIGHT) return;
      this.waitingDemands.delete(key);
      this.sendRequest(key, demand);
    }
    for (const [key, demand] of this.backgroundDemands) {
      if (this.sentRequests.size >= MAX_BACKGROUND_PAGES_IN_FLIGHT) return;
      if (!this.unstoredKeys.has(key)) this.sendRequest(key, demand);
    }
    for (const [key, demand] of this.prefetchDemands) {
      if (this.sentRequests.size > 0) return;
      this.prefetchDemands.delete(key);
      if (!this.replica.state.coverage[key]) this.sendRequest(key, demand);
    }
  }

  private sendRequest(key: string, { kind, query, limit }: PageDemand): void {
    const { registry, state, viewer } = this.replica;
    const after = state.coverage[key]?.next;
    if (after === null || this.isInFlight(key) || !hasLevel(viewer, registry.getKind(kind).module, 'read')) {
      return;
    }

    const request = { kind, query, limit, after: after ?? null };
    this.lastRequestId += 1;
    this.sentRequests.set(this.lastRequestId, request);
    this.sendMessage?.({ type: 'page', id: this.lastRequestId, request });
  }

  private isInFlight(key: string): boolean {
    return [...this.sentRequests.values()].some((request) => getDemandKey(request) === key);
  }
}

function getDemandKey({ kind, query }: PageDemand): string {
  return getCoverageKey(kind, query);
}
