import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const LIBRARY_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('expo-callkit-telecom/package.json'),
);
export const KOTLIN_DIRECTORY = 'android/src/main/java/expo/modules/callkittelecom';

export function readNativeSource(path) {
  return readFileSync(join(LIBRARY_DIRECTORY, path), 'utf8');
}

/**
 * Swift and Kotlin both read a field as `name["key"] as? Type`. They default a required one to "", and then refuse it.
 * Returns the fields that `source` reads from `dictionaryName`.
 */
export function listParsedFields(source, dictionaryName) {
  const pattern = /(\w+)\["(\w+)"\] as\? (String|Bool)?\w*( \?[?:] ""|,\s+!\w+\.isEmpty)?/g;

  return [...source.matchAll(pattern)]
    .filter(([, name]) => name === dictionaryName)
    .map(([, , key, nativeType, requirement]) => ({
      key,
      type: { String: 'string', Bool: 'boolean' }[nativeType] ?? 'object',
      isRequired: requirement !== undefined,
    }));
}
