import HistoryIcon from '@material-symbols/svg-400/rounded/history.svg';
import RouteIcon from '@material-symbols/svg-400/rounded/route.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clampDate, type IsoDate } from '@/domain/time';
import type { JourneySearch } from '@/domain/trains';
import { formatRoute } from '@/features/trains/train-text';
import { useRecentSearches } from '@/features/trains/use-recent-searches';
import { useFormatters } from '@/shared/i18n';
import { EmptyView, Icon, ListRow } from '@/shared/ui';

import { ListSection } from './ListSection';

type Props = { today: IsoDate; onSelect: (search: JourneySearch) => void };

/** A search whose date has passed is offered for `today`. */
export function RecentJourneys({ today, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { journeys, clearList } = useRecentSearches();
  if (journeys.length === 0) {
    return (
      <EmptyView icon={RouteIcon} title={t('trains.journey.introTitle')} message={t('trains.journey.introMessage')} />
    );
  }

  const searches = journeys.map((journey) => ({ ...journey, date: clampDate(journey.date, today) }));
  return (
    <ListSection title={t('trains.search.recent')} onClear={() => clearList('journeys')}>
      {searches.map((search) => (
        <ListRow
          key={`${search.from.code}/${search.to.code}`}
          leading={<Icon source={HistoryIcon} size={22} color="textMuted" />}
          title={formatRoute(t, search.from, search.to)}
          subtitle={formatRelativeDate(search.date, today)}
          onPress={() => onSelect(search)}
        />
      ))}
    </ListSection>
  );
}
