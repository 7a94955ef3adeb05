import { getOrCreate } from '../engine/collections.ts';
import type { User } from '../organisation/rows.ts';
import { foldText } from '../search/fold.ts';

export const EVERYONE_ALIAS = 'all';
export const MAX_MENTION_COUNT = 500;

const MAX_ALIAS_LENGTH = 100;

/** Hyphens and dots join words, so that "@all-hands" is not "@all". */
const WORD = /[\p{L}\p{M}\p{N}]+(?:[-_.][\p{L}\p{M}\p{N}]+)*/gu;

/** Matches code and the paths of URLs in order to skip them, and each @ that is not part of an e-mail address. */
const SKIPPED_TEXT_OR_AT_SIGN =
  /```[^]*?```|`[^`\n]*`|(?::\/|\.[a-z]+)\/[!-~]*|(?<![A-Za-z0-9@])@(?=[\p{L}\p{N}])/gu;

export type Mentionable = Pick<User, 'id' | 'name' | 'email'>;

/** User ids by folded alias. The alias of @all has none. */
export type AliasIndex = ReadonlyMap<string, readonly string[]>;

interface Mention {
  readonly start: number;
  readonly end: number;
  /** Everyone who has the typed name. Empty for @all. */
  readonly userIds: readonly string[];
}

/** In order of preference. */
function listAliases({ name, email }: Mentionable): string[] {
  return [name.split(/\s/)[0] ?? name, name, email.split('@')[0] ?? email];
}

function foldAlias(alias: string): string {
  return foldText(alias).match(WORD)?.join(' ') ?? '';
}

export function indexAliases(people: readonly Mentionable[]): AliasIndex {
  const index = new Map<string, string[]>();
  for (const person of people) {
    for (const alias of new Set(listAliases(person).map(foldAlias))) {
      getOrCreate(index, alias, () => []).push(person.id);
    }
  }
  return index.set(EVERYONE_ALIAS, []);
}

/** The text after the @ that names `person` and no one else. */
export function getUniqueAlias(person: Mentionable, index: AliasIndex): string {
  return listAliases(person).find((alias) => index.get(foldAlias(alias))?.length === 1) ?? person.name;
}

/** The indexes at which a mention can start. */
export function listAtSignIndexes(text: string): number[] {
  if (!text.includes('@')) return [];
  return [...text.matchAll(SKIPPED_TEXT_OR_AT_SIGN)]
    .filter((match) => match[0] === '@')
    .map((match) => match.index);
}

/** The longest alias wins, so that "@Sam Reyes" does not also mention Sam Whitlock. */
function findMentionAt(text: string, start: number, index: AliasIndex): Mention | undefined {
  const [candidate = ''] = text.slice(start + 1, start + 1 + MAX_ALIAS_LENGTH).split(/[@\n]/, 1);

  for (const word of [...candidate.matchAll(WORD)].reverse()) {
    const length = word.index + word[0].length;
    const userIds = index.get(foldAlias(candidate.slice(0, length)));
    if (userIds) return { start, end: start + 1 + length, userIds };
  }
  return undefined;
}

export function findMentions(text: string, index: AliasIndex): Mention[] {
  return listAtSignIndexes(text).flatMap((start) => findMentionAt(text, start, index) ?? []);
}

export function listMentionedIds(text: string, index: AliasIndex): string[] {
  return [...new Set(findMentions(text, index).flatMap((mention) => mention.userIds))];
}

const EVERYONE_INDEX = indexAliases([]);

export function hasEveryoneMention(text: string): boolean {
  return findMentions(text, EVERYONE_INDEX).length > 0;
}
