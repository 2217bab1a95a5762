// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';

import type { Language } from '@/domain/language';

import type english from './locales/en';

type Locale = typeof english;

/** i18next reads an array item by its index, as in `dates.months.0`, but its key types describe objects only. */
type WithIndexKeys<Node> = Node extends string[]
  ? Record<`${number}`, string>
  : { [Key in keyof Node]: WithIndexKeys<Node[Key]> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: WithIndexKeys<Locale> };
  }
}

/** A locale is evaluated on first use. One that lacks an English key fails the type check. */
const LOCALE_LOADERS: Record<Language, () => Promise<{ default: Locale }>> = {
  en: () => import('./locales/en'),
  hi: () => import('./locales/hi'),
  ta: () => import('./locales/ta'),
  te: () => import('./locales/te'),
  ml: () => import('./locales/ml'),
  kn: () => import('./locales/kn'),
  mr: () => import('./locales/mr'),
  bn: () => import('./locales/bn'),
};

export async function createI18n(initialLanguage: Language): Promise<I18n> {
  const i18n = createInstance().use(resourcesToBackend((language: Language) => LOCALE_LOADERS[language]()));
  // React Native renders text, not HTML, so interpolated values need no escaping.
  await i18n.init({
    lng: initialLanguage,
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
