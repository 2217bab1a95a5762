import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { toIsoString } from '@/domain/time';
import {
  addFavourite,
  type FavouriteTrain,
  findFavourite,
  MAX_FAVOURITE_COUNT,
  removeFavourite,
  type Train,
} from '@/domain/trains';
import { useServices } from '@/platform';
import { useToast, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

export function useFavourites(): FavouriteTrain[] {
  return useStore(useStores().trains.favouriteTrains, (state) => state.value);
}

export function useFavourite(trainNumber: string): FavouriteTrain | undefined {
  return useStore(useStores().trains.favouriteTrains, (state) => findFavourite(state.value, trainNumber));
}

/** Returns a function that stars a train or, with Undo, removes its star. A full list is reported in a toast. */
export function useToggleFavourite(): (train: Train) => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { getState } = useStores().trains.favouriteTrains;
  const showToast = useToast();
  const guardWrite = useWriteGuard();

  async function starTrain(favourite: FavouriteTrain): Promise<void> {
    const isWritten = await guardWrite(getState().updateValue((favourites) => addFavourite(favourites, favourite)));
    if (isWritten && !findFavourite(getState().value, favourite.trainNumber)) {
      showToast(t('trains.favourites.limitReached', { limit: MAX_FAVOURITE_COUNT }));
    }
  }

  async function unstarTrain(favourite: FavouriteTrain): Promise<void> {
    if (await guardWrite(getState().updateValue((favourites) => removeFavourite(favourites, favourite.trainNumber)))) {
      showToast(t('trains.favourites.removed'), { label: t('common.undo'), onPress: () => void starTrain(favourite) });
    }
  }

  return ({ number, name }) => {
    const favourite = findFavourite(getState().value, number);
    if (favourite) return unstarTrain(favourite);
    return starTrain({ trainNumber: number, name, addedAt: toIsoString(clock.getNow()), savedTimetable: null });
  };
}
