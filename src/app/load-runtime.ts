import type { i18n as I18n } from 'i18next';

import { selectLanguage } from '@/domain/language';
import type { Services } from '@/platform';
import { createI18n } from '@/shared/i18n';
import { loadStores, type Stores } from '@/stores';

/** `stores` is `null` when the storage could not be read. The app must not run on defaults, which could overwrite it. */
export type AppRuntime = { i18n: I18n; stores: Stores | null };

export async function loadRuntime(services: Services): Promise<AppRuntime> {
  const stores = await loadStores(services).catch(() => null);
  const language = stores?.settings.getState().value.language ?? selectLanguage(services.device.getLanguageCodes());
  return { stores, i18n: await createI18n(language) };
}
