import SearchOffIcon from '@material-symbols/svg-400/rounded/search_off.svg';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBackendClient } from '@/api/backend-context';
import { createStationSearchQuery } from '@/api/trains';
import { listDistinctStations, POPULAR_STATIONS, type Station } from '@/domain/trains';
import { useRecentSearches } from '@/features/trains/use-recent-searches';
import { useSearchQuery } from '@/features/trains/use-search-query';
import { EmptyView, FullScreenModal, ListRow, SearchField } from '@/shared/ui';

import { ListSection } from './ListSection';
import { ResultList } from './ResultList';

type Props = { title: string; onSelect: (station: Station) => void; onClose: () => void };

function StationSuggestions({ renderStation }: { renderStation: (station: Station) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const recentStations = listDistinctStations(useRecentSearches().journeys);
  const popularStations = POPULAR_STATIONS.filter(
    ({ code }) => !recentStations.some((station) => station.code === code),
  );

  return (
    <View>
      {recentStations.length > 0 && (
        <ListSection title={t('trains.stations.recent')}>{recentStations.map(renderStation)}</ListSection>
      )}
      <ListSection title={t('trains.stations.popular')}>{popularStations.map(renderStation)}</ListSection>
    </View>
  );
}

/** A full-screen station search. It is open while it is mounted. */
export function StationPicker({ title, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const debouncedQuery = useSearchQuery(text);
  const isSearching = debouncedQuery !== '';
  const query = useQuery({
    ...createStationSearchQuery(useBackendClient(), debouncedQuery),
    enabled: isSearching,
    placeholderData: isSearching ? keepPreviousData : undefined,
  });

  function renderStation(station: Station): ReactElement {
    return (
      <ListRow
        key={station.code}
        title={station.name}
        value={station.code}
        hasChevron={false}
        onPress={() => onSelect(station)}
      />
    );
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <ResultList
        query={query}
        items={query.data?.stations}
        getKey={(station) => station.code}
        renderItem={renderStation}
        header={<SearchField autoFocus label={t('trains.stations.searchLabel')} value={text} onChangeText={setText} />}
        emptyView={
          isSearching ? (
            <EmptyView
              icon={SearchOffIcon}
              title={t('trains.stations.noMatchTitle')}
              message={t('trains.stations.noMatchMessage')}
            />
          ) : (
            <StationSuggestions renderStation={renderStation} />
          )
        }
      />
    </FullScreenModal>
  );
}
