import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { AddMatchButton } from '@/features/cricket/components/AddMatchButton';
import { ChaseCard } from '@/features/cricket/components/ChaseCard';
import { InningsSection } from '@/features/cricket/components/InningsSection';
import { MatchInfoSection } from '@/features/cricket/components/MatchInfoSection';
import { MatchSkeleton } from '@/features/cricket/components/MatchSkeleton';
import { Scoreboard } from '@/features/cricket/components/Scoreboard';
import { useMatch } from '@/features/cricket/use-match';
import { useRefreshProps } from '@/features/cricket/use-refresh-props';
import { FailureView, StaleBanner } from '@/features/feeds';
import type { ScreenProps } from '@/shared/navigation';
import { BackHeader, Screen, ScrollBody } from '@/shared/ui';

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactElement {
  const { t } = useTranslation();
  const { query, result } = useMatch(route.params.matchId);
  const refreshProps = useRefreshProps(query.refetch);

  function renderContent(): ReactElement {
    if (result === undefined) return query.isPending ? <MatchSkeleton cardCount={1} /> : <FailureView query={query} />;

    const { match, fetchedAt } = result;
    return (
      <>
        <StaleBanner query={query} fetchedAt={fetchedAt} />
        <Scoreboard match={match} fetchedAt={fetchedAt} />
        <ChaseCard match={match} />
        {match.state === 'upcoming' && <AddMatchButton match={match} />}
        <InningsSection match={match} />
        <MatchInfoSection match={match} />
      </>
    );
  }

  return (
    <Screen>
      <BackHeader title={t('cricket.detailTitle')} />
      <ScrollBody testID="match-detail" refreshControl={<RefreshControl {...refreshProps} />}>
        {renderContent()}
      </ScrollBody>
    </Screen>
  );
}
