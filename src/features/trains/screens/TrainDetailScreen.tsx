import SearchOffIcon from '@material-symbols/svg-400/rounded/search_off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureView, StaleBanner } from '@/features/feeds';
import { FavouriteButton } from '@/features/trains/components/FavouriteButton';
import { TimetableSkeleton } from '@/features/trains/components/Skeletons';
import { TimetableList } from '@/features/trains/components/TimetableList';
import { isNotFoundError } from '@/features/trains/not-found';
import { useFavourite } from '@/features/trains/use-favourites';
import { useTimetable } from '@/features/trains/use-timetable';
import type { ScreenProps } from '@/shared/navigation';
import { BackHeader, EmptyView, Screen, ScrollBody } from '@/shared/ui';

export function TrainDetailScreen({ navigation, route }: ScreenProps<'TrainDetail'>): ReactElement {
  const { t } = useTranslation();
  const { trainNumber } = route.params;
  const { query, result } = useTimetable(trainNumber);
  const favourite = useFavourite(trainNumber);
  // A favourite without a timetable still needs its star, which is the way to remove it.
  const name = result?.timetable.name ?? favourite?.name;

  function renderFallback(): ReactElement {
    if (query.isPending) return <TimetableSkeleton />;
    if (!isNotFoundError(query.error)) return <FailureView query={query} />;
    return (
      <EmptyView
        icon={SearchOffIcon}
        title={t('trains.timetable.notFoundTitle')}
        message={t('trains.timetable.notFoundMessage')}
        action={{ label: t('trains.search.introTitle'), onPress: () => navigation.popToTop() }}
      />
    );
  }

  return (
    <Screen>
      <BackHeader
        title={trainNumber}
        right={name !== undefined && <FavouriteButton train={{ number: trainNumber, name }} />}
      />
      {result === null ? (
        <ScrollBody>{renderFallback()}</ScrollBody>
      ) : (
        <TimetableList
          timetable={result.timetable}
          banner={<StaleBanner query={query} fetchedAt={result.fetchedAt} />}
        />
      )}
    </Screen>
  );
}
