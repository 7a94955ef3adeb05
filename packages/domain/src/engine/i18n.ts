// The texts are in i18next's format, which translation tools read. The library itself would add 16 kB to the
// web app's first download, and several milliseconds to each screen.

const LANGUAGE = 'en';

/** Sentences from the server and from validation are their own keys in this namespace. */
const MESSAGE_NAMESPACE = 'messages';

/** `{{name}}`, or `{{name, number}}`. */
const PLACEHOLDER = /\{\{(\w+)(, number)?\}\}/g;

/** Numbers inside sentences follow the device's locale, whatever the language of the text. */
const numberFormat = new Intl.NumberFormat();
const pluralRules = new Intl.PluralRules(LANGUAGE);
const textsByNamespace = new Map<string, ReadonlyMap<string, string>>();

type WithoutPluralSuffix<TKey> = TKey extends `${infer TBase}_${'one' | 'other'}` ? TBase : TKey;

type Values = Record<string, string | number>;

export type Translate<TKey extends string> = (key: TKey, values?: Values) => string;

function getText(namespace: string, key: string, count?: string | number): string {
  const texts = textsByNamespace.get(namespace);
  const pluralText =
    typeof count === 'number' ? texts?.get(`${key}_${pluralRules.select(count)}`) : undefined;

  return pluralText ?? texts?.get(key) ?? key;
}

function interpolateValues(text: string, values: Values): string {
  return text.replace(PLACEHOLDER, (_placeholder, name: string, numberSuffix: string | undefined) => {
    const value = values[name] ?? '';
    return numberSuffix ? numberFormat.format(Number(value)) : String(value);
  });
}

/** Registers a namespace's English text, and returns its typed `t` function. */
export function defineTranslations<TKey extends string>(
  namespace: string,
  english: Record<TKey, string>,
): Translate<WithoutPluralSuffix<TKey>> {
  const registeredTexts = textsByNamespace.get(namespace) ?? [];
  textsByNamespace.set(namespace, new Map([...registeredTexts, ...Object.entries<string>(english)]));

  return (key, values = {}) => interpolateValues(getText(namespace, key, values.count), values);
}

export function translateMessage(message: string): string {
  return getText(MESSAGE_NAMESPACE, message);
}
