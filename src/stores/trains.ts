import { toLocalDate } from '@/domain/time';
import {
  type FavouriteTrain,
  favouriteTrainSchema,
  RAIL_TIME_ZONE,
  type RecentPnr,
  recentPnrSchema,
  type RecentSearches,
  recentSearchesSchema,
  removeExpiredPnrs,
  sortFavourites,
  sortRecentPnrs,
} from '@/domain/trains';
import type { Services } from '@/platform';

import { type DocumentStore, loadDocumentStore } from './persistence';
import { loadSortedListStore } from './sorted-list-store';

/** Every list is newest first. */
export type TrainStores = {
  favouriteTrains: DocumentStore<FavouriteTrain[]>;
  recentTrainSearches: DocumentStore<RecentSearches>;
  recentPnrs: DocumentStore<RecentPnr[]>;
};

type TrainServices = Pick<Services, 'storage' | 'clock'>;

/** Deletes the expired PNRs from the phone. After a failed write, the next launch deletes them. */
async function loadRecentPnrsStore({ storage, clock }: TrainServices): Promise<DocumentStore<RecentPnr[]>> {
  const store = await loadSortedListStore(storage, {
    name: 'recent-pnrs',
    version: 1,
    schema: recentPnrSchema,
    getId: (recentPnr) => recentPnr.pnr,
    sortRecords: sortRecentPnrs,
  });
  const { value: storedPnrs, updateValue } = store.getState();
  const currentPnrs = removeExpiredPnrs(storedPnrs, toLocalDate(clock.getNow(), RAIL_TIME_ZONE));
  if (currentPnrs.length < storedPnrs.length) await updateValue(() => currentPnrs).catch(() => undefined);
  return store;
}

export async function loadTrainStores(services: TrainServices): Promise<TrainStores> {
  const [favouriteTrains, recentTrainSearches, recentPnrs] = await Promise.all([
    loadSortedListStore(services.storage, {
      name: 'favourite-trains',
      version: 1,
      schema: favouriteTrainSchema,
      getId: (favourite) => favourite.trainNumber,
      sortRecords: sortFavourites,
    }),
    loadDocumentStore(services.storage, {
      key: 'recent-train-searches',
      version: 1,
      schema: recentSearchesSchema,
      defaultValue: { journeys: [], trains: [] },
    }),
    loadRecentPnrsStore(services),
  ]);
  return { favouriteTrains, recentTrainSearches, recentPnrs };
}
