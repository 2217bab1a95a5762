import CricketIcon from '@material-symbols/svg-400/rounded/sports_cricket.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { useBackendClient } from '@/api/backend-context';
import { createMatchListQuery } from '@/api/cricket';
import { MatchList } from '@/features/cricket/components/MatchList';
import { MatchSkeleton } from '@/features/cricket/components/MatchSkeleton';
import { UpdateTime } from '@/features/cricket/components/UpdateTime';
import { usePolledQuery } from '@/features/cricket/use-polled-query';
import { useRefreshProps } from '@/features/cricket/use-refresh-props';
import { FailureView, StaleBanner } from '@/features/feeds';
import { useIsOnline } from '@/platform';
import { EmptyView, Screen, ScrollBody, TabHeader } from '@/shared/ui';

export function CricketScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePolledQuery(createMatchListQuery(useBackendClient()));
  const refreshProps = useRefreshProps(query.refetch);
  const isOnline = useIsOnline();
  const { data } = query;
  // Offline or after a failure, the banner states the time.
  const updateTime = isOnline && query.isSuccess && <UpdateTime fetchedAt={query.data.fetchedAt} />;

  const emptyView = (
    <EmptyView
      icon={CricketIcon}
      title={t('cricket.empty.title')}
      message={t('cricket.empty.message')}
      action={{ label: t('cricket.empty.action'), isBusy: query.isFetching, onPress: () => void query.refetch() }}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.cricket')} right={updateTime} />
      {data === undefined ? (
        <ScrollBody>{query.isPending ? <MatchSkeleton cardCount={3} /> : <FailureView query={query} />}</ScrollBody>
      ) : (
        <MatchList
          {...data}
          banner={<StaleBanner query={query} fetchedAt={data.fetchedAt} />}
          emptyView={emptyView}
          refreshControl={<RefreshControl {...refreshProps} />}
        />
      )}
    </Screen>
  );
}
