import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CALENDAR_TRADITIONS } from '@/domain/settings';
import { SelectRow, useWriteGuard } from '@/shared/ui';
import { useCalendarTradition, useUpdateSettings } from '@/stores';

export function TraditionSettingRow(): ReactElement {
  const { t } = useTranslation();
  const tradition = useCalendarTradition();
  const updateSettings = useUpdateSettings();
  const guardWrite = useWriteGuard();

  return (
    <SelectRow
      title={t('festivals.settings.tradition')}
      options={CALENDAR_TRADITIONS.map((value) => ({
        value,
        label: t(`festivals.traditions.${value}.label`),
        description: t(`festivals.traditions.${value}.description`),
      }))}
      value={tradition}
      onChange={(calendarTradition) => void guardWrite(updateSettings({ calendarTradition }))}
    />
  );
}
