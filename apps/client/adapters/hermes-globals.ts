// Hermes lacks Intl.PluralRules, which i18next needs, and Web Crypto, which uuid needs.
import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';

globalThis.crypto ??= { getRandomValues } as Crypto;
