import { z } from 'zod';

import { ACCESS_LEVELS, type Rights } from './access.ts';
import { idField } from './fields.ts';
import type { Link, RowRecord } from './kind.ts';
import { MAX_PAGE_SIZE } from './limits.ts';
import type { Problem } from './problem.ts';
import { type PageCursor, pageCursorSchema, rowQuerySchema } from './query.ts';

export const PROTOCOL_VERSION = 1;
export const API_PATH = '/api/v1';
export const SOCKET_PATH = `${API_PATH}/socket`;

const nameSchema = z.string().max(100);
const counterSchema = z.int().nonnegative();

/** A position in a workspace's change log. `id` detects a log that was restored from a backup. */
const feedCursorSchema = z.object({ sequence: counterSchema, id: idField });

const helloSchema = z.object({
  type: z.literal('hello'),
  protocolVersion: z.int(),
  accessToken: z.string().max(2000),
  deviceId: idField,
  /** The state that the device has stored. */
  cursor: feedCursorSchema.nullable(),
  rights: z.record(nameSchema, z.enum(ACCESS_LEVELS)),
  acknowledgedNumber: counterSchema,
});

const numberedCommandSchema = z.object({
  type: z.literal('command'),
  number: counterSchema,
  name: nameSchema,
  input: z.unknown(),
  /** The device gave up: the server refuses the command with `send_failed` unless it already ran. */
  isAbandoned: z.boolean().optional(),
});

export const pageRequestSchema = z.object({
  kind: nameSchema,
  query: rowQuerySchema,
  after: pageCursorSchema.nullable(),
  limit: z.int().min(1).max(MAX_PAGE_SIZE),
});

export const clientMessageSchema = z.discriminatedUnion('type', [
  helloSchema,
  numberedCommandSchema,
  z.object({ type: z.literal('page'), id: counterSchema, request: z.unknown() }),
  z.object({ type: z.literal('request'), id: counterSchema, name: nameSchema, input: z.unknown() }),
  z.object({ type: z.literal('signal'), name: nameSchema, payload: z.unknown() }),
  z.object({ type: z.literal('ping') }),
]);

export type FeedCursor = z.infer<typeof feedCursorSchema>;
export type Hello = z.infer<typeof helloSchema>;
export type NumberedCommand = z.infer<typeof numberedCommandSchema>;
export type PageRequest = z.infer<typeof pageRequestSchema>;
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export interface Refusal {
  readonly number: number;
  readonly problem: Problem;
}

/** Every command of the device up to `number` has run or is listed in `refusals`. */
export interface Acknowledgement {
  readonly number: number;
  readonly refusals: readonly Refusal[];
}

export interface Page {
  /** The rows of the requested kind, then their children that load with them. */
  readonly records: readonly RowRecord[];
  /** `null` on the last page. */
  readonly next: PageCursor | null;
}

export interface ViewerAccess {
  readonly keys: readonly string[];
  readonly rights: Rights;
}

/** Takes a device from its previous cursor to `cursor`. A device applies it atomically. */
export interface Frame {
  readonly type: 'frame';
  readonly cursor: FeedCursor;
  readonly records: readonly RowRecord[];
  readonly removals: readonly Link[];
  /** Present when it may have changed. The device drops the rows that it no longer covers. */
  readonly access?: ViewerAccess;
  /** The device drops its rows of these kinds and pages them again. */
  readonly staleKinds?: readonly string[];
  readonly acknowledgement?: Acknowledgement;
  readonly page?: Page & { readonly id: number };
}

export interface SignalMessage {
  readonly type: 'signal';
  readonly name: string;
  readonly payload: unknown;
  /** `null` when the server is the sender. */
  readonly senderId: string | null;
}

export type ServerMessage =
  | Frame
  | SignalMessage
  /** The command failed unexpectedly. The server dropped it and every later one. */
  | { readonly type: 'commandError'; readonly number: number }
  | { readonly type: 'response'; readonly id: number; readonly result?: unknown; readonly problem?: Problem }
  /** The reason why the server is about to close the socket. */
  | { readonly type: 'closing'; readonly problem: Problem }
  | { readonly type: 'pong' };
