import { z } from 'zod';

import { type FetchedTimetable, fetchedTimetableSchema } from './timetable';

export const MAX_FAVOURITE_COUNT = 20;

export const favouriteTrainSchema = z.object({
  trainNumber: z.string().length(5),
  name: z.string(),
  addedAt: z.iso.datetime(),
  /** The offline copy. `null` until it is downloaded; an unreadable copy is downloaded again. */
  savedTimetable: fetchedTimetableSchema.nullable().catch(null),
});

export type FavouriteTrain = z.infer<typeof favouriteTrainSchema>;

/** Newest first. */
export function sortFavourites(favourites: FavouriteTrain[]): FavouriteTrain[] {
  return [...favourites].sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt));
}

export function findFavourite(favourites: FavouriteTrain[], trainNumber: string): FavouriteTrain | undefined {
  return favourites.find((favourite) => favourite.trainNumber === trainNumber);
}

export function removeFavourite(favourites: FavouriteTrain[], trainNumber: string): FavouriteTrain[] {
  return favourites.filter((favourite) => favourite.trainNumber !== trainNumber);
}

/** Inserts `favourite` in order, unless `favourites` has that train or MAX_FAVOURITE_COUNT trains. */
export function addFavourite(favourites: FavouriteTrain[], favourite: FavouriteTrain): FavouriteTrain[] {
  if (favourites.length >= MAX_FAVOURITE_COUNT || findFavourite(favourites, favourite.trainNumber)) return favourites;
  return sortFavourites([favourite, ...favourites]);
}

export function setSavedTimetable(favourites: FavouriteTrain[], savedTimetable: FetchedTimetable): FavouriteTrain[] {
  return favourites.map((favourite) =>
    favourite.trainNumber === savedTimetable.timetable.number ? { ...favourite, savedTimetable } : favourite,
  );
}
