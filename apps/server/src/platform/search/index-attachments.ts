import { buffer } from 'node:stream/consumers';

import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { Link } from '@atrium/domain/engine/kind';
import { replaceUnstorableCharacters } from '@atrium/domain/engine/text';
import { MAX_INDEXED_TEXT_LENGTH } from '@atrium/domain/search/document';
import { sql } from 'kysely';

import { readAttachment } from '../blobs/attachments.ts';
import { decodeText } from '../imports/parsing/text.ts';
import { defineJob } from '../jobs/job.ts';
import type { WorkspaceContext } from '../platform.ts';
import { selectLinkedRecords } from '../rows/select.ts';
import { parseInSubprocess } from '../subprocess.ts';
import { findTextFormat, listTextAttachments } from './attachment-formats.ts';
import { attachmentIndexJob } from './attachment-jobs.ts';
import { buildDocuments, selectAttachmentTexts } from './documents.ts';
import { buildIndexUpsert } from './index-rows.ts';

const EXTRACTOR_SCRIPT = new URL('./extract-text.process.ts', import.meta.url);
const MAX_PLAIN_TEXT_BYTES = 4 * MAX_INDEXED_TEXT_LENGTH;
const UTF8_CONTINUATION_PREFIX = 0b10;

async function readPlainText({ platform }: WorkspaceContext, attachment: Attachment): Promise<string> {
  const end = Math.min(attachment.size, MAX_PLAIN_TEXT_BYTES);
  const bytes = await buffer(await readAttachment(platform, attachment, { start: 0, end }));
  if (end === attachment.size) return decodeText(bytes);

  // A character that the range cuts in two would make the whole text invalid as UTF-8.
  const lastCharacterOffset = bytes.findLastIndex((byte) => byte >> 6 !== UTF8_CONTINUATION_PREFIX);
  return decodeText(bytes.subarray(0, lastCharacterOffset));
}

/** A damaged, encrypted or oversized document has no text, and is still found by its name. */
async function extractText(context: WorkspaceContext, attachment: Attachment): Promise<string> {
  const format = findTextFormat(attachment);
  if (format === 'plain') return readPlainText(context, attachment);

  const file = await buffer(await readAttachment(context.platform, attachment));
  return parseInSubprocess<string>(EXTRACTOR_SCRIPT, { format, file }).catch((error: unknown) => {
    context.platform.logger.info({ err: error, blobId: attachment.id }, 'Cannot extract text');
    return '';
  });
}

async function storeText(context: WorkspaceContext, attachment: Attachment): Promise<void> {
  const extractedText = await extractText(context, attachment);
  const text = replaceUnstorableCharacters(extractedText.slice(0, MAX_INDEXED_TEXT_LENGTH), ' ');

  await context.platform.database.queryWorkspace(
    context.workspaceId,
    sql`insert into attachment_texts (blob_id, text) values (${attachment.id}, ${text}) on conflict do nothing`,
  );
}

async function indexRow(context: WorkspaceContext, link: Link): Promise<void> {
  const { platform, workspaceId } = context;
  const { registry, database } = platform;
  const kind = registry.getKind(link.kind);

  const unreadAttachments = await database.readSnapshot(workspaceId, async (connection) => {
    const records = await selectLinkedRecords(connection, registry, [link]);
    const attachments = records.flatMap(({ row }) => listTextAttachments(kind, row));
    const textsById = await selectAttachmentTexts(connection, attachments);
    return attachments.filter(({ id }) => !textsById.has(id));
  });
  for (const attachment of unreadAttachments) await storeText(context, attachment);

  // The row is read again under its module's lock, so that an older text or audience cannot win.
  await platform.runTransaction({ workspaceId, module: kind.module }, async (transaction) => {
    const [record] = await selectLinkedRecords(transaction, registry, [link]);
    if (!record) return;

    const documents = await buildDocuments(transaction, registry, [record]);
    await transaction.query(
      buildIndexUpsert(documents.map((document) => ({ document, audience: record.audience }))),
    );
  });
}

export const indexAttachmentsJob = defineJob({
  ...attachmentIndexJob,
  async run(context, links) {
    // One unavailable blob must not keep the other rows from being indexed.
    const errors: unknown[] = [];
    for (const link of links) await indexRow(context, link).catch((error: unknown) => errors.push(error));
    if (errors.length > 0) throw errors[0];
  },
});
