import SearchOffIcon from '@material-symbols/svg-400/rounded/search_off.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CityTable, searchTimeZones } from '@/domain/places';
import { useNow } from '@/platform';
import { formatZoneName } from '@/shared/i18n';
import { EmptyView, FullScreenModal, OptionRow } from '@/shared/ui';

import { SearchList } from './SearchList';

type Props = { table: CityTable; value: string; onSelect: (timeZone: string) => void; onClose: () => void };

export function TimeZonePicker({ table, value, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [query, setQuery] = useState('');

  function selectAndClose(timeZone: string): void {
    onSelect(timeZone);
    onClose();
  }

  return (
    <FullScreenModal title={t('places.coordinates.timeZone')} onClose={onClose}>
      <SearchList
        label={t('places.coordinates.searchZone')}
        query={query}
        onChangeQuery={setQuery}
        data={searchTimeZones(table, query)}
        keyExtractor={(timeZone) => timeZone}
        renderItem={({ item: timeZone }) => (
          <OptionRow
            label={timeZone}
            description={formatZoneName(now, timeZone)}
            language="en"
            isSelected={timeZone === value}
            onPress={() => selectAndClose(timeZone)}
          />
        )}
        ListEmptyComponent={
          <EmptyView
            icon={SearchOffIcon}
            title={t('places.picker.noMatchTitle')}
            message={t('places.coordinates.noZoneMessage')}
          />
        }
      />
    </FullScreenModal>
  );
}
