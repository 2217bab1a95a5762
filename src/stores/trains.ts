import { z } from 'zod';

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
} from '@/domain/trains';
import type { Services } from '@/platform';

import { type DocumentStore, loadDocumentStore } from './persistence';

/** Every list is newest first. */
export type TrainStores = {
  favouriteTrains: DocumentStore<FavouriteTrain[]>;
  recentTrainSearches: DocumentStore<RecentSearches>;
  recentPnrs: DocumentStore<RecentPnr[]>;
};

type TrainServices = Pick<Services, 'storage' | 'clock'>;

/** Deletes the expired PNRs from the phone. After a failed write, the next launch deletes them. */
async function loadRecentPnrsStore({ storage, clock }: TrainServices): Promise<DocumentStore<RecentPnr[]>> {
  const store = await loadDocumentStore(storage, {
    key: 'recent-pnrs',
    version: 1,
    schema: z.array(recentPnrSchema),
    defaultValue: [],
  });
  const { value: storedPnrs, updateValue } = store.getState();
  const currentPnrs = removeExpiredPnrs(storedPnrs, toLocalDate(clock.getNow(), RAIL_TIME_ZONE));
  if (currentPnrs.length < storedPnrs.length) await updateValue(() => currentPnrs).catch(() => undefined);
  return store;
}

export async function loadTrainStores(services: TrainServices): Promise<TrainStores> {
  const [favouriteTrains, recentTrainSearches, recentPnrs] = await Promise.all([
    loadDocumentStore(services.storage, {
      key: 'favourite-trains',
      version: 1,
      schema: z.array(favouriteTrainSchema),
      defaultValue: [],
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
