import { foldText } from '@atrium/domain/search/fold';
import emojiData from 'emojibase-data/en/data.json';

/** Newer emoji show as empty boxes on devices that are a few years old. */
const MAX_EMOJI_VERSION = 14;

/** Bare skin tones and hair styles. */
const COMPONENT_GROUP = 2;

export interface EmojiEntry {
  readonly id: string;
  readonly label: string;
  readonly keywords: readonly string[];
  /** The default form, then the five skin tones if it has them. */
  readonly variants: readonly string[];
}

function listWords(text: string): string[] {
  return foldText(text).match(/[^\s:_,]+/g) ?? [];
}

const entries: readonly EmojiEntry[] = emojiData
  .filter(
    ({ group, version }) => group !== undefined && group !== COMPONENT_GROUP && version <= MAX_EMOJI_VERSION,
  )
  .sort((left, right) => (left.order ?? 0) - (right.order ?? 0))
  .map(({ hexcode, label, emoji, tags = [], skins = [] }) => ({
    id: hexcode,
    label,
    keywords: listWords([label, ...tags].join(' ')),
    variants: [emoji, ...skins.filter(({ tone }) => typeof tone === 'number').map((skin) => skin.emoji)],
  }));

/** Each word of `query` must start a keyword. The emoji of `recentIds` come first. */
export function searchEmoji(query: string, recentIds: readonly string[]): EmojiEntry[] {
  const words = listWords(query);
  const getRank = ({ id }: EmojiEntry): number =>
    recentIds.includes(id) ? recentIds.indexOf(id) : recentIds.length;

  return entries
    .filter(({ keywords }) => words.every((word) => keywords.some((keyword) => keyword.startsWith(word))))
    .sort((left, right) => getRank(left) - getRank(right));
}
