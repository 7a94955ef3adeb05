import {
  type SessionCookie,
  type SessionReference,
  SESSIONS_PATH,
  type SessionTokens,
  type SignInInput,
} from '@atrium/domain/auth/protocol';
import type { Command } from '@atrium/domain/engine/command';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { MAX_PAGE_SIZE } from '@atrium/domain/engine/limits';
import { hasProblemCode, ProblemError } from '@atrium/domain/engine/problem';
import { API_PATH } from '@atrium/domain/engine/protocol';
import type { OnlineRequest } from '@atrium/domain/engine/request';
import type { z } from 'zod';

import { fetchJson, type HttpOptions } from './http.ts';

const EXPIRY_MARGIN_SECONDS = 60;

export interface RefreshTokenStore {
  readToken(): Promise<string | undefined>;
  writeToken(token: string | undefined): Promise<void>;
}

/** Where the refresh token lives: in a store of the device, or in an HttpOnly cookie. */
export type Credentials = RefreshTokenStore | SessionCookie;

export type SessionUser = SessionTokens['user'];

export interface RowPage<TRow> {
  readonly items: TRow[];
  readonly next: string | null;
}

/** The REST API for one session. It renews the access token as needed. */
export class ApiClient {
  private tokens: SessionTokens | undefined;
  private expiresAt = 0;
  private pendingRefresh: Promise<SessionTokens> | undefined;

  /** `userId` guards a stored account against a cookie that another sign-in has since replaced. */
  constructor(
    readonly serverUrl: string,
    private readonly credentials: Credentials,
    private userId?: string,
  ) {}

  async signIn(input: Omit<SignInInput, 'cookie'>): Promise<SessionUser> {
    const cookie = typeof this.credentials === 'string' ? this.credentials : undefined;
    this.userId = undefined;
    return (await this.requestTokens(SESSIONS_PATH, { ...input, cookie })).user;
  }

  /** Continues the session of the stored refresh token. */
  async resumeSession(): Promise<SessionUser> {
    return (await this.getTokens()).user;
  }

  async signOut(): Promise<void> {
    const body = await this.getSessionReference();
    this.tokens = undefined;
    if (typeof this.credentials !== 'string') await this.credentials.writeToken(undefined);
    await fetchJson(`${this.serverUrl}${SESSIONS_PATH}/revoke`, { body });
  }

  async getAccessToken(): Promise<string> {
    return (await this.getTokens()).accessToken;
  }

  discardAccessToken(): void {
    this.tokens = undefined;
  }

  /** `path` is relative to the API's root. */
  async fetchAuthorized(path: string, options: HttpOptions = {}): Promise<unknown> {
    const fetchOnce = async (): Promise<unknown> => {
      const headers = { ...options.headers, authorization: `Bearer ${await this.getAccessToken()}` };
      return fetchJson(`${this.serverUrl}${API_PATH}${path}`, { ...options, headers });
    };

    try {
      return await fetchOnce();
    } catch (error) {
      if (!hasProblemCode(error, 'token_invalid')) throw error;
      this.discardAccessToken();
      return fetchOnce();
    }
  }

  async sendRequest<TInput extends z.ZodType, TOutput extends z.ZodType>(
    request: OnlineRequest<TInput, TOutput>,
    input: z.input<TInput>,
  ): Promise<z.output<TOutput>> {
    return (await this.fetchAuthorized(`/commands/${request.name}`, { body: input })) as z.output<TOutput>;
  }

  /** Runs a command online. The app uses its outbox instead. */
  async sendCommand<TInput extends z.ZodType>(
    command: Command<TInput>,
    input: z.input<TInput>,
  ): Promise<void> {
    await this.fetchAuthorized(`/commands/${command.name}`, { body: input });
  }

  async fetchPage<TRow extends Row>(
    kind: RowKind<TRow>,
    parameters: Record<string, string> = {},
  ): Promise<RowPage<TRow>> {
    return (await this.fetchAuthorized(
      `/${kind.collection}?${new URLSearchParams(parameters).toString()}`,
    )) as RowPage<TRow>;
  }

  async fetchAllRows<TRow extends Row>(
    kind: RowKind<TRow>,
    parameters: Record<string, string> = {},
  ): Promise<TRow[]> {
    const rows: TRow[] = [];
    let cursor: string | null = null;
    do {
      const page: RowPage<TRow> = await this.fetchPage(kind, {
        ...parameters,
        limit: String(MAX_PAGE_SIZE),
        ...(cursor && { cursor }),
      });
      rows.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return rows;
  }

  private async getTokens(): Promise<SessionTokens> {
    if (this.tokens && Date.now() < this.expiresAt) return this.tokens;

    this.pendingRefresh ??= this.getSessionReference()
      .then((reference) => this.requestTokens(`${SESSIONS_PATH}/refresh`, reference))
      .finally(() => {
        this.pendingRefresh = undefined;
      });
    return this.pendingRefresh;
  }

  private async getSessionReference(): Promise<SessionReference> {
    return typeof this.credentials === 'string'
      ? { cookie: this.credentials }
      : { refreshToken: await this.credentials.readToken() };
  }

  private async requestTokens(path: string, body: unknown): Promise<SessionTokens> {
    const tokens = (await fetchJson(`${this.serverUrl}${path}`, { body })) as SessionTokens;
    this.userId ??= tokens.user.id;
    if (tokens.user.id !== this.userId) {
      throw new ProblemError('session_expired', 'Someone else has signed in on this browser. Sign in again.');
    }

    if (typeof this.credentials !== 'string') await this.credentials.writeToken(tokens.refreshToken);
    this.tokens = tokens;
    this.expiresAt = Date.now() + (tokens.expiresInSeconds - EXPIRY_MARGIN_SECONDS) * 1000;
    return tokens;
  }
}
