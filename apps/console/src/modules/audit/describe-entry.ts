import type { AuditEntry } from '@atrium/domain/audit/requests';
import { truncateText } from '@atrium/domain/engine/text';

import { t, translateAction } from './translations.ts';

const MAX_DETAILS_LENGTH = 600;

export type NamesById = ReadonlyMap<string, string>;

/** `phoneExtension` gives "phone extension". */
function splitIntoWords(identifier: string): string {
  return identifier.replaceAll(/\.|(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase();
}

export function describeAction(action: string): string {
  const label = translateAction(action);
  return label === action ? splitIntoWords(action).replace(/^./, (letter) => letter.toUpperCase()) : label;
}

/** Ids are shown as names, so `roleIds` gives "roles". */
function describeField(field: string): string {
  return splitIntoWords(field.replace(/Id(s?)$/, '$1').replace(/^is(?=[A-Z])/, ''));
}

function describeValue(value: unknown, names: NamesById): string {
  if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return names.get(value) ?? value;
  if (Array.isArray(value)) return value.map((element) => describeValue(element, names)).join(', ');

  return Object.entries(value ?? {})
    .map(([field, child]) => `${describeField(field)}: ${describeValue(child, names) || t('none')}`)
    .join(' · ');
}

/** Leaves out a value that only repeats the target's name. */
export function describeDetails({ details, targetName }: AuditEntry, names: NamesById): string {
  const entries = Object.entries(details).filter(([, value]) => targetName === null || value !== targetName);
  return truncateText(describeValue(Object.fromEntries(entries), names), MAX_DETAILS_LENGTH);
}
