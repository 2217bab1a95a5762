import EventBusyIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackendClient } from '@/api/backend-context';
import { createBookingQuery } from '@/api/trains';
import { FailureView, StaleBanner, useAsOfText } from '@/features/feeds';
import { isNotFoundError } from '@/features/trains/not-found';
import { useRecentPnrs } from '@/features/trains/use-recent-pnrs';
import { useIsOnline } from '@/platform';
import { EmptyView, Text } from '@/shared/ui';

import { BookingDetails } from './BookingDetails';
import { BookingSkeleton } from './Skeletons';

/** A status changes by the hour, so it is dated even when it is current. */
function FetchTime({ fetchedAt, isFetching }: { fetchedAt: string; isFetching: boolean }): ReactElement {
  const { t } = useTranslation();
  const asOf = useAsOfText(fetchedAt);

  return (
    <Text aria-live="polite" variant="caption" color="textMuted">
      {t(isFetching ? 'trains.pnr.updating' : 'trains.pnr.current', { asOf })}
    </Text>
  );
}

export function PnrResult({ pnr }: { pnr: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The offline copy is the recent PNR, which expires and can be removed, and not the response cache.
  const query = useQuery(createBookingQuery(useBackendClient(), pnr));
  const savedResult = useRecentPnrs().find((recentPnr) => recentPnr.pnr === pnr);
  const result = query.data ?? savedResult;

  if (isNotFoundError(query.error)) {
    return (
      <EmptyView
        icon={EventBusyIcon}
        tone="moon"
        title={t('trains.pnr.notFoundTitle')}
        message={t('trains.pnr.notFoundMessage')}
      />
    );
  }
  if (result === undefined) return query.isPending ? <BookingSkeleton /> : <FailureView query={query} />;

  return (
    <>
      {isOnline && !query.isError ? (
        <FetchTime fetchedAt={result.fetchedAt} isFetching={query.isFetching} />
      ) : (
        <StaleBanner query={query} fetchedAt={result.fetchedAt} />
      )}
      <BookingDetails pnr={pnr} booking={result.booking} fetchedAt={result.fetchedAt} />
    </>
  );
}
