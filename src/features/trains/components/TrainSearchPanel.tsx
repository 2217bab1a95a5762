import SearchOffIcon from '@material-symbols/svg-400/rounded/search_off.svg';
import TrainIcon from '@material-symbols/svg-400/rounded/train.svg';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackendClient } from '@/api/backend-context';
import { createTrainSearchQuery, type TrainSummary } from '@/api/trains';
import { MIN_TRAIN_QUERY_LENGTH, toTrainQuery } from '@/domain/trains';
import { useCachedQuery } from '@/features/feeds';
import { formatRoute } from '@/features/trains/train-text';
import { useRecentSearches } from '@/features/trains/use-recent-searches';
import { useSearchQuery } from '@/features/trains/use-search-query';
import { EmptyView, SearchField, Text } from '@/shared/ui';

import { ListSection } from './ListSection';
import { ResultList } from './ResultList';
import { TrainRow } from './TrainRow';

function TrainSummaryRow({ train }: { train: TrainSummary }): ReactElement {
  const { t } = useTranslation();
  if (train.origin === null || train.destination === null) return <TrainRow train={train} />;

  const route = formatRoute(t, train.origin, train.destination);
  return (
    <TrainRow train={train} detailLabels={[route]}>
      <Text variant="caption" color="textMuted">
        {route}
      </Text>
    </TrainRow>
  );
}

function RecentTrains(): ReactElement {
  const { t } = useTranslation();
  const { trains, clearList } = useRecentSearches();
  if (trains.length === 0) {
    return (
      <EmptyView icon={TrainIcon} title={t('trains.search.introTitle')} message={t('trains.search.introMessage')} />
    );
  }

  return (
    <ListSection title={t('trains.search.recent')} onClear={() => clearList('trains')}>
      {trains.map((train) => (
        <TrainRow key={train.number} train={train} />
      ))}
    </ListSection>
  );
}

export function TrainSearchPanel(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const debouncedQuery = toTrainQuery(useSearchQuery(text));
  const isSearching = debouncedQuery.length >= MIN_TRAIN_QUERY_LENGTH;
  const query = useCachedQuery({
    ...createTrainSearchQuery(useBackendClient(), debouncedQuery),
    enabled: isSearching,
    placeholderData: isSearching ? keepPreviousData : undefined,
  });

  return (
    <ResultList
      query={query}
      items={query.data?.trains}
      getKey={(train) => train.number}
      renderItem={(train) => <TrainSummaryRow train={train} />}
      header={<SearchField label={t('trains.search.label')} value={text} onChangeText={setText} />}
      emptyView={
        isSearching ? (
          <EmptyView
            icon={SearchOffIcon}
            title={t('trains.search.noMatchTitle')}
            message={t('trains.search.noMatchMessage')}
          />
        ) : (
          <RecentTrains />
        )
      }
    />
  );
}
