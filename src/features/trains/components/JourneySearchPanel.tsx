import RouteIcon from '@material-symbols/svg-400/rounded/route.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackendClient } from '@/api/backend-context';
import { createDirectTrainsQuery } from '@/api/trains';
import { addDays, clampDate } from '@/domain/time';
import { type JourneySearch, type JourneySearchDraft, RAIL_TIME_ZONE } from '@/domain/trains';
import { useCachedQuery } from '@/features/feeds';
import { useRecentSearches } from '@/features/trains/use-recent-searches';
import { useToday } from '@/platform';
import { EmptyView } from '@/shared/ui';

import { DirectTrainRow } from './DirectTrainRow';
import { JourneyForm } from './JourneyForm';
import { RecentJourneys } from './RecentJourneys';
import { ResultList } from './ResultList';
import { TimeZoneNote } from './TimeZoneNote';

export function JourneySearchPanel(): ReactElement {
  const { t } = useTranslation();
  const today = useToday(RAIL_TIME_ZONE);
  const { journeys, saveJourney } = useRecentSearches();
  const [input, setInput] = useState<JourneySearchDraft>(journeys[0] ?? { from: null, to: null, date: today });
  const [searchedRoute, setSearchedRoute] = useState<Omit<JourneySearch, 'date'> | null>(null);
  const draft = { ...input, date: clampDate(input.date, today) };
  const parameters = searchedRoute && { from: searchedRoute.from.code, to: searchedRoute.to.code, date: draft.date };
  const query = useCachedQuery(createDirectTrainsQuery(useBackendClient(), parameters));

  /** A new date updates the results on screen. A new station clears them. */
  function changeDraft(nextDraft: JourneySearchDraft): void {
    setInput(nextDraft);
    if (nextDraft.from !== draft.from || nextDraft.to !== draft.to) setSearchedRoute(null);
  }

  function submitSearch(search: JourneySearch): void {
    setInput(search);
    setSearchedRoute(search);
    saveJourney(search);
  }

  function renderEmptyView(): ReactElement {
    if (searchedRoute === null) return <RecentJourneys today={today} onSelect={submitSearch} />;
    const nextDaySearch = { ...searchedRoute, date: clampDate(addDays(draft.date, 1)) };
    return (
      <EmptyView
        icon={RouteIcon}
        title={t('trains.journey.noTrainsTitle')}
        message={t('trains.journey.noTrainsMessage')}
        action={{
          variant: 'secondary',
          label: t('trains.journey.nextDay'),
          onPress: () => submitSearch(nextDaySearch),
        }}
      />
    );
  }

  return (
    <ResultList
      query={query}
      items={query.data?.trains}
      getKey={({ number, from, to }) => `${number}/${from.code}/${to.code}`}
      renderItem={(train) => <DirectTrainRow train={train} search={draft} />}
      header={
        <>
          <JourneyForm draft={draft} today={today} onChange={changeDraft} onSubmit={submitSearch} />
          {query.data && <TimeZoneNote />}
        </>
      }
      emptyView={renderEmptyView()}
    />
  );
}
