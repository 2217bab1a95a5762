import { createRequire } from 'node:module';

import { createInstance, type ResourceKey, type TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import type {} from '@/shared/i18n/create-i18n';

// Playwright compiles TypeScript for `require`, but not for the `import()` with which the app loads a locale.
const requireModule = createRequire(__filename);

export function createTranslator(language: Language): Promise<TFunction> {
  const locale = requireModule(`../../src/shared/i18n/locales/${language}`) as { default: ResourceKey };
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: locale.default } },
    interpolation: { escapeValue: false },
  });
}
