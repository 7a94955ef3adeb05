import { isUtf8 } from 'node:buffer';

import { foldText } from '@atrium/domain/search/fold';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

/** Decodes a text file, and turns every line end into `\n`. A byte order mark overrides the encoding. */
export function decodeText(file: Uint8Array, legacyEncoding = 'windows-1252'): string {
  return legacyHookDecode(file, isUtf8(file) ? 'utf-8' : legacyEncoding).replaceAll(/\r\n?/g, '\n');
}

/** Makes names compare equal that differ only in case, accents or spacing. */
export function foldName(name: string): string {
  return foldText(name).replaceAll(/\s+/g, ' ').trim();
}

/** Makes "E-mail Address", "email_address" and "EmailAddress" compare equal. */
export function foldHeading(heading: string): string {
  return foldText(heading).replaceAll(/[^\p{L}\p{M}\p{N}]/gu, '');
}
