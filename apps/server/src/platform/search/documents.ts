import type { Attachment } from '@atrium/domain/attachments/attachment';
import { getRecordKey } from '@atrium/domain/engine/change-set';
import type { Link, Row, RowRecord } from '@atrium/domain/engine/kind';
import type { Registry } from '@atrium/domain/engine/registry';
import { type SearchDocument, toSearchDocument } from '@atrium/domain/search/document';
import { listContextIds, type TitleLookup } from '@atrium/domain/search/hits';
import { sql } from 'kysely';

import type { Connection } from '../db/connection.ts';
import { selectReadableRecords } from '../rows/select.ts';
import { listTextAttachments } from './attachment-formats.ts';
import type { SearchScope, TimeRange } from './criteria.ts';
import { findLinks } from './entries.ts';

/** Leaves out the attachments that have not been read yet. */
export async function selectAttachmentTexts(
  connection: Connection,
  attachments: readonly Attachment[],
): Promise<Map<string, string>> {
  if (attachments.length === 0) return new Map();

  const rows = await connection.query(sql<{ blobId: string; text: string }>`
    select blob_id, text from attachment_texts where blob_id = any(${attachments.map(({ id }) => id)})`);
  return new Map(rows.map(({ blobId, text }) => [blobId, text]));
}

/** Each body ends with the text of the row's attachments. Checks no access. */
export async function buildDocuments(
  connection: Connection,
  registry: Registry,
  records: readonly RowRecord[],
): Promise<SearchDocument[]> {
  const listAttachments = ({ kind, row }: RowRecord): Attachment[] =>
    listTextAttachments(registry.getKind(kind), row);
  const textsById = await selectAttachmentTexts(connection, records.flatMap(listAttachments));

  return records.flatMap((record) => {
    const document = toSearchDocument(registry.getKind(record.kind), record.row);
    const attachmentTexts = listAttachments(record).flatMap(({ id }) => textsById.get(id) ?? []);
    return document ? { ...document, body: [document.body, ...attachmentTexts].join('\n') } : [];
  });
}

/** Gives a series the time of its first occurrence in the range, or returns `undefined` if it has none. */
function resolveOccurrence(
  { recurrences }: SearchScope,
  document: SearchDocument,
  row: Row,
  { from, to }: TimeRange,
): SearchDocument | undefined {
  if (!from || !document.facets.isRecurring) return document;

  const occurrence = recurrences.find(({ kind }) => kind.name === document.kind)?.findOccurrence(row, from);
  if (!occurrence || (to && occurrence.start >= to)) return undefined;

  return { ...document, facets: { ...document.facets, at: occurrence.start, endsAt: occurrence.end } };
}

/** Keeps the order of `links`, and leaves out those that the viewer may not read. */
export async function loadDocuments(
  scope: SearchScope,
  links: readonly Link[],
  range: TimeRange = {},
): Promise<SearchDocument[]> {
  const { connection, registry, viewer } = scope;
  const records = await selectReadableRecords(connection, registry, viewer, links);
  const documents = await buildDocuments(connection, registry, records);
  const documentsByKey = new Map(
    documents.map((document) => [getRecordKey(document.kind, document.id), document]),
  );
  const rowsByKey = new Map(records.map(({ kind, row }) => [getRecordKey(kind, row.id), row]));

  return links.flatMap(({ kind, id }) => {
    const document = documentsByKey.get(getRecordKey(kind, id));
    const row = rowsByKey.get(getRecordKey(kind, id));
    return (document && row && resolveOccurrence(scope, document, row, range)) ?? [];
  });
}

export async function loadDocumentsById(
  scope: SearchScope,
  ids: readonly string[],
): Promise<SearchDocument[]> {
  return ids.length === 0 ? [] : loadDocuments(scope, await findLinks(scope, ids));
}

/** Loads the readable titles of what `documents` belong to. */
export async function loadContextTitles(
  scope: SearchScope,
  documents: readonly SearchDocument[],
): Promise<TitleLookup> {
  const relatedDocuments = await loadDocumentsById(scope, documents.flatMap(listContextIds));
  const titlesById = new Map(relatedDocuments.map(({ id, title }) => [id, title]));
  return (id) => titlesById.get(id);
}
