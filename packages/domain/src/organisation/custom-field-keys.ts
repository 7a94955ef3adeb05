import { foldText } from '../search/fold.ts';
import { type CustomField, getOptionLabel } from './custom-field-rows.ts';

const MAX_BASE_KEY_LENGTH = 56;

/** An option in an editor. `value` is absent for one that is not stored yet. */
export interface OptionDraft {
  readonly value?: string;
  readonly label: string;
}

function findAvailableName(baseName: string, isTaken: (name: string) => boolean): string {
  let name = baseName;
  for (let suffix = 2; isTaken(name); suffix += 1) name = `${baseName}_${suffix}`;
  return name;
}

/** Derives a readable key for API users: "Größe (m²)" gives `grosse_m2`. */
export function deriveFieldKey(label: string, takenKeys: readonly string[]): string {
  const words = foldText(label).match(/[a-z\d]+/g) ?? [];
  const baseKey = (/^[a-z]/.test(words[0] ?? '') ? words : ['field', ...words]).join('_');

  return findAvailableName(baseKey.slice(0, MAX_BASE_KEY_LENGTH), (key) => takenKeys.includes(key));
}

/** A new option's value is its label, unless records already use that value for an option with another label. */
export function resolveOptionDrafts(
  drafts: readonly OptionDraft[],
  stored: Pick<CustomField, 'optionLabels'> = { optionLabels: {} },
): Pick<CustomField, 'options' | 'optionLabels'> {
  const entries = drafts.map((draft) => {
    const label = draft.label.trim();
    const isTaken = (value: string): boolean =>
      drafts.some((other) => other.value === value) ||
      ![value, label].includes(getOptionLabel(stored, value));

    return [draft.value ?? findAvailableName(label, isTaken), label] as const;
  });

  return {
    options: entries.map(([value]) => value),
    optionLabels: Object.fromEntries(
      entries.filter(([value, label]) => label !== getOptionLabel(stored, value)),
    ),
  };
}
