import CloudOffIcon from '@material-symbols/svg-400/rounded/cloud_off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedQuery } from '@/features/feeds/feed-query';
import { useAsOfText } from '@/features/feeds/use-as-of-text';
import { useFailureCause } from '@/features/feeds/use-failure-cause';
import { Banner, useAnnouncement } from '@/shared/ui';

/** Renders above cached content while the device is offline or the last request failed, and nothing otherwise. */
export function StaleBanner({ query, fetchedAt }: { query: FeedQuery; fetchedAt: string }): ReactElement | null {
  const { t } = useTranslation();
  const cause = useFailureCause(query.error);
  const asOfText = useAsOfText(fetchedAt);
  useAnnouncement(cause);
  if (cause === null) return null;

  const label = t(query.isFetching ? 'common.loading' : 'common.retry');
  return (
    <Banner
      icon={CloudOffIcon}
      message={`${cause} · ${asOfText}`}
      actions={[{ label, onPress: () => void query.refetch() }]}
    />
  );
}
