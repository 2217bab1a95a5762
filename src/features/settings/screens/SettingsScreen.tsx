import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { type Settings, THEME_PREFERENCES } from '@/domain/settings';
import { ObservanceSettings, TraditionSettingRow } from '@/features/festivals';
import { HolidaySettings } from '@/features/holidays';
import { DefaultPlaceSettingRow } from '@/features/places';
import { SyncSettings } from '@/features/sync';
import { BackHeader, RowCard, Screen, ScrollBody, SectionTitle, SelectRow, useWriteGuard } from '@/shared/ui';
import { useSetting, useUpdateSettings } from '@/stores';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language], language }));

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const guardWrite = useWriteGuard();
  const language = useSetting('language');
  const theme = useSetting('theme');
  const weekStart = useSetting('weekStart');

  const saveChanges = (changes: Partial<Settings>): void => void guardWrite(updateSettings(changes));

  return (
    <Screen>
      <BackHeader title={t('settings.more.settings.title')} />
      <ScrollBody>
        <RowCard>
          <SelectRow
            title={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => saveChanges({ language: value })}
          />
          <SelectRow
            title={t('settings.theme')}
            options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => saveChanges({ theme: value })}
          />
        </RowCard>
        <SectionTitle>{t('common.tabs.calendar')}</SectionTitle>
        <RowCard>
          <DefaultPlaceSettingRow />
          <TraditionSettingRow />
          <SelectRow
            title={t('settings.weekStart')}
            options={[
              { value: 'sun', label: t('dates.weekdays.0') },
              { value: 'mon', label: t('dates.weekdays.1') },
            ]}
            value={weekStart}
            onChange={(value) => saveChanges({ weekStart: value })}
          />
          <HolidaySettings />
        </RowCard>
        <SyncSettings />
        <ObservanceSettings />
      </ScrollBody>
    </Screen>
  );
}
