import { createInstance } from 'i18next';

import { getOrCreate } from './collections.ts';
import { isRightToLeft } from './text.ts';

const LANGUAGE = 'en';
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Numbers inside sentences follow it, whatever the language of the text. */
const DEVICE_LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

/** Sentences from the server and from validation are their own keys in this namespace. */
const MESSAGE_NAMESPACE = 'messages';

const i18n = createInstance();
// React renders strings as text, so escaping here would show as entities.
void i18n.init({ lng: LANGUAGE, resources: {}, initAsync: false, interpolation: { escapeValue: false } });

type WithoutPluralSuffix<TKey> = TKey extends `${infer TBase}_${'one' | 'other'}` ? TBase : TKey;

export type Translate<TKey extends string> = (key: TKey, values?: Record<string, string | number>) => string;

/** A right-to-left name at the start of a sentence would otherwise reverse the order of its parts. */
function keepDirection(sentence: string): string {
  return isRightToLeft(sentence) ? `${LEFT_TO_RIGHT_MARK}${sentence}` : sentence;
}

/** Registers a namespace's English text, and returns its typed `t` function. */
export function defineTranslations<TKey extends string>(
  namespace: string,
  english: Record<TKey, string>,
): Translate<WithoutPluralSuffix<TKey>> {
  i18n.addResourceBundle(LANGUAGE, namespace, english);
  const translate: Translate<string> = (key, values) =>
    i18n.t(key, {
      ns: namespace,
      count: values?.count as number | undefined,
      replace: { ...values, locale: DEVICE_LOCALE },
    });

  // A screen looks up hundreds of labels, which uncached takes several milliseconds.
  const plainTexts = new Map<string, string>();
  return (key, values) =>
    values ? keepDirection(translate(key, values)) : getOrCreate(plainTexts, key, () => translate(key));
}

export function translateMessage(message: string): string {
  return (
    (i18n.getResource(LANGUAGE, MESSAGE_NAMESPACE, message, { keySeparator: false }) as string | undefined) ??
    message
  );
}
