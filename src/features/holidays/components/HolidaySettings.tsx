import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listHolidayCountries, listSubdivisions, type Region } from '@/domain/holidays';
import { useHolidayTable } from '@/features/holidays/use-holiday-table';
import { useLanguage } from '@/shared/i18n';
import { type Option, RowList, SelectRow, useWriteGuard } from '@/shared/ui';
import { useSetting, useUpdateSettings } from '@/stores';

function toOption({ code, name }: Region): Option<string> {
  return { value: code, label: name };
}

/** The country row, and the state row for a country whose holidays differ by state. */
export function HolidaySettings(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateSettings = useUpdateSettings();
  const guardWrite = useWriteGuard();
  const countryCode = useSetting('holidayCountry');
  const subdivisionCode = useSetting('holidaySubdivision');
  const table = useHolidayTable();
  const subdivisions = table ? listSubdivisions(table, language) : [];

  function changeCountry(holidayCountry: string): void {
    if (holidayCountry !== countryCode) void guardWrite(updateSettings({ holidayCountry, holidaySubdivision: null }));
  }

  return (
    <RowList>
      <SelectRow
        title={t('holidays.country')}
        options={listHolidayCountries(language).map(toOption)}
        value={countryCode}
        onChange={changeCountry}
      />
      {subdivisions.length > 0 && (
        <SelectRow
          title={t('holidays.state')}
          options={[{ value: null, label: t('holidays.nationalOnly') }, ...subdivisions.map(toOption)]}
          value={subdivisionCode}
          onChange={(holidaySubdivision) => void guardWrite(updateSettings({ holidaySubdivision }))}
        />
      )}
    </RowList>
  );
}
