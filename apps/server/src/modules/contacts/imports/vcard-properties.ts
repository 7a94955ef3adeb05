import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import ICAL from 'ical.js';
import { decode as decodeQuotedPrintable } from 'libqp';

import { decodeText } from '#platform/imports/parsing/text';

/** The others are never parsed, so that a damaged photo or key cannot refuse its card. */
const USED_PROPERTY =
  /^(?:[\w-]+\.)?(FN|N|NICKNAME|ORG|TITLE|TEL|EMAIL|ADR|NOTE|URL|BDAY)((?:;(?:"[^"]*"|[^";:])*)*):(.*)$/is;
const PARAMETER = /(?:"[^"]*"|[^";])+/g;
/** Thunderbird and Google write these in plain text, where ical.js leaves them. */
const REMAINING_ESCAPE = /\\(?=[;:])/g;
const QUOTED_PRINTABLE_LINE = /^[^:\n]{0,200}QUOTED-PRINTABLE[^:\n]{0,200}:(?:.*=[ \t]*\n)+/gim;

/** The name, parameters, value type and value, as in RFC 7095. */
type JCardProperty = [string, { type?: string | string[] }, string, string | (string | string[])[]];

export interface VCardProperty {
  /** In lower case, like `types`. */
  readonly name: string;
  readonly types: string;
  readonly isPreferred: boolean;
  /** The components of a structured value, or else the whole value. */
  readonly parts: readonly string[];
}

export function findCharset(text: string): string | undefined {
  return normalizeEncoding(/CHARSET="?([\w-]+)/i.exec(text)?.[1] ?? '') ?? undefined;
}

/** Rewrites what only vCard 2.1 has, since ical.js does not read it: bare types and quoted-printable values. */
function toModernLine(name: string, parameterText: string, value: string): string {
  const parameters = parameterText.toLowerCase().match(PARAMETER) ?? [];
  const types = parameters
    .filter((parameter) => /^(?:type=|pref=1$|[^=]*$)/.test(parameter))
    .map((parameter) => parameter.replaceAll(/^type=|=1$|"/g, ''));
  const text = /quoted-printable/i.test(parameterText)
    ? decodeText(decodeQuotedPrintable(value), findCharset(parameterText)).replaceAll('\n', String.raw`\n`)
    : value;

  return `${name};VALUE=text;TYPE="${types.join(',')}":${text}`;
}

/** Throws when a line of `card` is malformed. */
export function parseProperties(card: string): VCardProperty[] {
  const lines = card
    .replaceAll(QUOTED_PRINTABLE_LINE, (line) => line.replaceAll(/=[ \t]*\n/g, ''))
    .replaceAll(/\n[ \t]/g, '')
    .split('\n');

  return lines.flatMap((line) => {
    const [, rawName, parameterText = '', rawValue = ''] = USED_PROPERTY.exec(line) ?? [];
    if (!rawName) return [];

    const modernLine = toModernLine(rawName, parameterText, rawValue);
    const [name, { type = '' }, , value] = ICAL.parse.property(
      modernLine,
      ICAL.design.vcard,
    ) as JCardProperty;
    const types = [type].flat();
    const parts = [value]
      .flat()
      .map((part) => [part].flat().join(', ').replaceAll(REMAINING_ESCAPE, '').trim());
    return { name, parts, types: types.join(' '), isPreferred: types.includes('pref') };
  });
}
