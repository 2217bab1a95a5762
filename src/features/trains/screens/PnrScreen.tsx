import TicketIcon from '@material-symbols/svg-400/rounded/confirmation_number.svg';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useBackendClient } from '@/api/backend-context';
import { createBookingQuery } from '@/api/trains';
import { formatPnr } from '@/domain/trains';
import { PnrForm } from '@/features/trains/components/PnrForm';
import { PnrResult } from '@/features/trains/components/PnrResult';
import { RecentPnrList } from '@/features/trains/components/RecentPnrList';
import { useRecentPnrs } from '@/features/trains/use-recent-pnrs';
import { BackHeader, EmptyView, Screen, ScrollBody } from '@/shared/ui';

export function PnrScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const backendClient = useBackendClient();
  const recentPnrs = useRecentPnrs();
  const [text, setText] = useState('');
  const [checkedPnr, setCheckedPnr] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setCheckedPnr(null);
  }

  function checkPnr(pnr: string): void {
    Keyboard.dismiss();
    setText(formatPnr(pnr));
    setCheckedPnr(pnr);
    // Refreshes the result when it is already on screen.
    void queryClient.invalidateQueries({ queryKey: createBookingQuery(backendClient, pnr).queryKey });
  }

  function renderContent(): ReactElement {
    if (checkedPnr !== null) return <PnrResult pnr={checkedPnr} />;
    if (recentPnrs.length > 0) return <RecentPnrList recentPnrs={recentPnrs} onSelect={checkPnr} />;
    return <EmptyView icon={TicketIcon} title={t('trains.pnr.introTitle')} message={t('trains.pnr.introMessage')} />;
  }

  return (
    <Screen>
      <BackHeader title={t('trains.pnr.title')} />
      <ScrollBody>
        <PnrForm text={text} onChangeText={changeText} onCheck={checkPnr} />
        {renderContent()}
      </ScrollBody>
    </Screen>
  );
}
