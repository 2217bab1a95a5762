import { useStore } from 'zustand';

import { addRecentJourney, addRecentTrain, type JourneySearch, type RecentSearches, type Train } from '@/domain/trains';
import { useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

type RecentSearchesState = RecentSearches & {
  saveJourney: (search: JourneySearch) => void;
  saveTrain: (train: Train) => void;
  clearList: (listName: keyof RecentSearches) => void;
};

export function useRecentSearches(): RecentSearchesState {
  const { value, updateValue } = useStore(useStores().trains.recentTrainSearches);
  const guardWrite = useWriteGuard();

  return {
    ...value,
    saveJourney: (search) => void guardWrite(updateValue((searches) => addRecentJourney(searches, search))),
    saveTrain: (train) => void guardWrite(updateValue((searches) => addRecentTrain(searches, train))),
    clearList: (listName) => void guardWrite(updateValue((searches) => ({ ...searches, [listName]: [] }))),
  };
}
