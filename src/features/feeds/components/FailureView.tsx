import CloudOffIcon from '@material-symbols/svg-400/rounded/cloud_off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedQuery } from '@/features/feeds/feed-query';
import { useFailureCause } from '@/features/feeds/use-failure-cause';
import { EmptyView, useAnnouncement } from '@/shared/ui';

/** The state of a query that failed and has no cached data. */
export function FailureView({ query }: { query: FeedQuery }): ReactElement {
  const { t } = useTranslation();
  const cause = useFailureCause(query.error) ?? t('feeds.causes.unavailable');
  useAnnouncement(cause);

  return (
    <EmptyView
      icon={CloudOffIcon}
      tone="sun"
      title={cause}
      message={t('feeds.noSavedCopy')}
      action={{ label: t('common.retry'), isBusy: query.isFetching, onPress: () => void query.refetch() }}
    />
  );
}
