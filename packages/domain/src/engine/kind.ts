import type { z } from 'zod';

import type { Attachment } from '../attachments/attachment.ts';
import { foldText } from '../search/fold.ts';
import type { RowAccess } from './access.ts';

export interface Row {
  readonly id: string;
  readonly [field: string]: unknown;
}

export type FieldName<TRow> = keyof TRow & string;

/** Identifies a row of any kind. */
export interface Link {
  readonly kind: string;
  readonly id: string;
}

/** A row as it is stored and transmitted: with its kind and its computed access. */
export interface RowRecord<TRow extends Row = Row> extends RowAccess {
  readonly kind: string;
  readonly row: TRow;
}

export interface SearchText {
  readonly title: string;
  readonly body?: string;
}

/** What search filters, timelines and the assistant know of a row besides its text. */
export interface SearchFacets {
  /** When it happened, starts or is due. */
  readonly at?: string | null;
  /** What a timeline shows in place of the start of the search text's body. */
  readonly preview?: string;
  readonly endsAt?: string | null;
  /** Then `at` and `endsAt` are those of the first occurrence. */
  readonly isRecurring?: boolean;
  /** The people and rows that it belongs to. A hit names the first three. */
  readonly relatedIds?: readonly (string | null)[];
  /** The phone numbers and e-mail addresses that it has or involves. */
  readonly addresses?: readonly string[];
  /** The assistant reads the rows of one thread together. */
  readonly threadId?: string | null;
  /** A few words on its state, which a hit shows. */
  readonly status?: string;
  /** Further fields for the assistant's prompt. */
  readonly details?: Readonly<Record<string, unknown>>;
  /** The contacts and companies whose calls, mail and meetings its timeline shows. */
  readonly counterpartIds?: readonly string[];
  /** A timeline shows these steps in place of the row. */
  readonly history?: readonly SearchFacets[];
}

export interface KeyGrant {
  readonly userId: string;
  readonly key: string;
}

interface Paging<TField extends string> {
  /** Devices store and load the rows in groups that share this field's value. */
  readonly partitionBy: TField;
  /** A non-null field that grows with time. It is the default order, and decides which rows stay cached. */
  readonly orderBy: TField;
  /** The number of rows of one partition that a device keeps across restarts. */
  readonly cacheLimit: number;
  /** The rows arrive with each page of their parent kind, and are never paged themselves. */
  readonly loadsWithParent?: boolean;
  /** Tells whether gaining `key` can reveal rows in `partition`. Without it, any key can. */
  dependsOnKey?(partition: string, key: string): boolean;
}

interface KindDefinition<TRow extends Row, TField extends string> {
  /** Singular, in camel case. It prefixes command names. */
  readonly name: string;
  /** Plural, in camel case. It is the REST path and, in snake case, the table name. */
  readonly collection: string;
  readonly module: string;
  readonly schema: z.ZodType<TRow> & { readonly shape: z.ZodRawShape };
  /** A child is deleted with its parent, and its access is recomputed when the parent's changes. */
  readonly parent?: { readonly kind: string; readonly field: TField };
  /** Without it, every readable row syncs to every device. */
  readonly paging?: Paging<TField>;
  /** For a kind that syncs whole, it orders the rows in a device's storage. The default is the folded title. */
  getStorageOrder?(row: TRow): string;
  /** The only types of key that its audience can hold, if known. The server then looks up no other. */
  readonly keyTypes?: readonly string[];
  getAccess(row: TRow, getParentAccess: () => RowAccess): RowAccess;
  /** Makes the kind searchable and linkable. Returning `undefined` leaves the row out of both. */
  getSearchText?(row: TRow): SearchText | undefined;
  getSearchFacets?(row: TRow): SearchFacets;
  /** Whoever may read the row may download these, and they stay stored while any row holds them. */
  getAttachments?(row: TRow): readonly Attachment[];
  /** The user holds the key for as long as the row exists. */
  getKeyGrant?(row: TRow): KeyGrant | undefined;
  /** Returns the key of the user, or of the workspace, whose rights this update changes. */
  getRightsSubject?(previous: TRow, next: TRow): string | undefined;
}

export type RowKind<TRow extends Row = Row> = KindDefinition<TRow, string>;

export type RowOf<TKind> = TKind extends RowKind<infer TRow> ? TRow : never;

export function defineKind<TRow extends Row>(
  definition: KindDefinition<TRow, FieldName<NoInfer<TRow>>>,
): RowKind<TRow> {
  return definition;
}

/** The partition of a row on a device. For a kind that syncs whole it only orders the rows. */
export function getPartition(kind: RowKind, row: Row): string {
  if (kind.paging) return String(row[kind.paging.partitionBy]);
  return kind.getStorageOrder?.(row) ?? foldText(kind.getSearchText?.(row)?.title ?? '');
}
