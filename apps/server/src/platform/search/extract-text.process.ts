import { MAX_INDEXED_TEXT_LENGTH } from '@atrium/domain/search/document';
import mammoth from 'mammoth';
import { extractText, getDocumentProxy } from 'unpdf';

import { serveParser } from '../subprocess.ts';
import type { TextFormat } from './attachment-formats.ts';

async function extractPdfText(file: Uint8Array): Promise<string> {
  // PDF.js refuses a Buffer.
  const pdf = await getDocumentProxy(new Uint8Array(file), { verbosity: 0 });
  try {
    return (await extractText(pdf)).text.join('\n');
  } finally {
    await pdf.loadingTask.destroy();
  }
}

async function extractWordText(file: Uint8Array): Promise<string> {
  return (await mammoth.extractRawText({ buffer: Buffer.from(file) })).value;
}

serveParser(async ({ format, file }: { format: TextFormat; file: Uint8Array }) => {
  const text = await (format === 'pdf' ? extractPdfText(file) : extractWordText(file));
  return text.slice(0, MAX_INDEXED_TEXT_LENGTH);
});
