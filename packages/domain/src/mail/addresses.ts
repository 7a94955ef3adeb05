import { emailField } from '../engine/fields.ts';

const NAMED_ADDRESS = /^(.*)<([^<>]*)>$/;
const SPECIAL_CHARACTER = /[,;:<>@()[\]]/;
const LIST_TOKEN = /"[^"]*"|<[^<>]*>|[,;\n]|[^\s,;<]+|</g;

export interface NamedAddress {
  readonly name: string;
  readonly address: string;
}

export function parseAddress(text: string): NamedAddress {
  const [, name = '', address = text] = NAMED_ADDRESS.exec(text.trim()) ?? [];
  return { name: name.replaceAll('"', '').trim(), address: address.trim() };
}

export function formatAddress({ name, address }: NamedAddress): string {
  const plainName = name.replace(/["\s]+/g, ' ').trim();
  if (plainName === '' || plainName === address) return address;
  if (address === '') return plainName;

  return SPECIAL_CHARACTER.test(plainName) ? `"${plainName}" <${address}>` : `${plainName} <${address}>`;
}

/** Equal for every spelling of one mailbox. */
export function getAddressKey(text: string): string {
  return parseAddress(text).address.toLowerCase();
}

export function getDisplayName(text: string): string {
  const { name, address } = parseAddress(text);
  return name || address;
}

export function isValidAddress(text: string): boolean {
  const { address } = parseAddress(text);
  return emailField.safeParse(address).success && !/[,;<>]/.test(address);
}

/** Splits a typed or pasted list. Text that is no address stays as an entry, so that validation can name it. */
export function splitAddressList(text: string): string[] {
  const tokens: string[] = text.match(LIST_TOKEN) ?? [];
  const entries: string[] = [];
  let pendingText = '';

  function takePendingText(): string {
    const takenText = pendingText.replace(/,$/, '').trim();
    pendingText = '';
    return takenText;
  }

  for (const [index, token] of tokens.entries()) {
    if (token.startsWith('<') && token.endsWith('>')) {
      entries.push(formatAddress({ name: takePendingText(), address: token.slice(1, -1).trim() }));
    } else if (token.includes('@') && !tokens[index + 1]?.startsWith('<')) {
      entries.push(takePendingText(), token.replace(/^mailto:|"/gi, ''));
    } else if (token === ';' || token === '\n') {
      entries.push(takePendingText());
    } else if (token !== ',') {
      pendingText += ` ${token}`;
    } else if (pendingText !== '') {
      // Outlook leaves "Reyes, Dana" unquoted.
      pendingText += token;
    }
  }
  return [...entries, takePendingText()].filter((entry) => entry !== '');
}
