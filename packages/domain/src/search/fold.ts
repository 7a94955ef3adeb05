/** Letters that Unicode normalisation does not decompose. */
const LETTER_FOLDS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

// Accents, and the optional vowel marks of Hebrew and Arabic. Marks that are letters in other scripts stay.
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;
const NON_ASCII = /[\u0080-\uffff]/;

/** Removes case and accents, so that "Zürich" and "zurich" compare equal. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();

  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(FOLDED_LETTER, (letter) => LETTER_FOLDS[letter] ?? letter)
    .normalize('NFC');
}

/** Tells whether `text` contains every word of `filterText`, ignoring case and accents. */
export function matchesFilterText(text: string, filterText: string): boolean {
  const foldedText = foldText(text);
  return foldText(filterText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
