import { selectHolidayCountry } from '@/domain/holidays';
import { selectLanguage } from '@/domain/language';
import { createDefaultSettings, type Settings, settingsSchema } from '@/domain/settings';
import type { Services } from '@/platform';

import { type DocumentStore, loadDocumentStore } from './persistence';

export function loadSettingsStore({
  storage,
  device,
}: Pick<Services, 'storage' | 'device'>): Promise<DocumentStore<Settings>> {
  const defaultValue = createDefaultSettings(
    selectLanguage(device.getLanguageCodes()),
    selectHolidayCountry(device.getCountryCode()),
  );
  return loadDocumentStore(storage, { key: 'settings', version: 1, schema: settingsSchema, defaultValue });
}
