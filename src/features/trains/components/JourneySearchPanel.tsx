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
  const [draft, setDraft] = useState<JourneySearchDraft>(journeys[0] ?? { from: null, to: null, date: today });
  const [search, setSearch] = useState<JourneySearch | null>(null);
  const parameters = search && { from: search.from.code, to: search.to.code, date: search.date };
  const query = useCachedQuery(createDirectTrainsQuery(useBackendClient(), parameters));

  /** A new date updates the results on screen. A new station clears them. */
  function changeDraft(nextDraft: JourneySearchDraft): void {
    setDraft(nextDraft);
    const hasSameStations = nextDraft.from === draft.from && nextDraft.to === draft.to;
    setSearch(search && hasSameStations ? { ...search, date: nextDraft.date } : null);
  }

  function submitSearch(nextSearch: JourneySearch): void {
    setDraft(nextSearch);
    setSearch(nextSearch);
    saveJourney(nextSearch);
  }

  function renderEmptyView(): ReactElement {
    if (search === null) return <RecentJourneys today={today} onSelect={submitSearch} />;
    const nextDaySearch = { ...search, date: clampDate(addDays(search.date, 1)) };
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
          <JourneyForm
            draft={{ ...draft, date: clampDate(draft.date, today) }}
            today={today}
            onChange={changeDraft}
            onSubmit={submitSearch}
          />
          {query.data && <TimeZoneNote />}
        </>
      }
      emptyView={renderEmptyView()}
    />
  );
}
