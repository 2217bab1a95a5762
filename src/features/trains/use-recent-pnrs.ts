import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { addRecentPnr, RAIL_TIME_ZONE, type RecentPnr, removeExpiredPnrs, removeRecentPnr } from '@/domain/trains';
import { useToday } from '@/platform';
import { useToast, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

export function useRecentPnrs(): RecentPnr[] {
  const storedPnrs = useStore(useStores().trains.recentPnrs, (state) => state.value);
  return removeExpiredPnrs(storedPnrs, useToday(RAIL_TIME_ZONE));
}

/** Keeps the result on screen among the recent PNRs, where it is also the offline copy. */
export function useSaveRecentPnr({ pnr, booking, fetchedAt, arrivalDate }: RecentPnr): void {
  const { updateValue } = useStores().trains.recentPnrs.getState();

  useEffect(() => {
    const recentPnr = { pnr, booking, fetchedAt, arrivalDate };
    // The user asked for the status and has it, so a failed write of the copy is not reported.
    updateValue((recentPnrs) => addRecentPnr(recentPnrs, recentPnr)).catch(() => undefined);
  }, [updateValue, pnr, booking, fetchedAt, arrivalDate]);
}

/** Returns a function that removes a recent PNR and offers Undo. */
export function useRemoveRecentPnr(): (recentPnr: RecentPnr) => Promise<void> {
  const { t } = useTranslation();
  const { updateValue } = useStores().trains.recentPnrs.getState();
  const showToast = useToast();
  const guardWrite = useWriteGuard();

  return async (recentPnr) => {
    if (await guardWrite(updateValue((recentPnrs) => removeRecentPnr(recentPnrs, recentPnr.pnr)))) {
      showToast(t('trains.pnr.removed'), {
        label: t('common.undo'),
        onPress: () => void guardWrite(updateValue((recentPnrs) => addRecentPnr(recentPnrs, recentPnr))),
      });
    }
  };
}
