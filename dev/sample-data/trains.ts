import { addDays, HOUR_MS, toIsoString, toLocalDate } from '@/domain/time';
import { RAIL_TIME_ZONE, type Train } from '@/domain/trains';

import type { Seed } from './seed';

const SHATABDI = { number: '12007', name: 'Mysuru Shatabdi' };
const PANDIAN = { number: '12637', name: 'Pandian Express' };
const RAJDHANI = { number: '12951', name: 'New Delhi Tejas Rajdhani' };

/** `trains` is newest first. */
export function seedFavouriteTrains(trains: Train[]): Seed {
  return (stores, now) =>
    stores.trains.favouriteTrains.getState().updateValue(() =>
      trains.map(({ number, name }, index) => ({
        trainNumber: number,
        name,
        addedAt: toIsoString(now - (index + 1) * HOUR_MS),
        savedTimetable: null,
      })),
    );
}

export const seedSampleTrains: Seed = async (stores, now) => {
  const today = toLocalDate(now, RAIL_TIME_ZONE);
  await seedFavouriteTrains([SHATABDI, PANDIAN])(stores, now);
  await stores.trains.recentTrainSearches.getState().updateValue(() => ({
    trains: [RAJDHANI, PANDIAN],
    journeys: [
      {
        from: { code: 'MAS', name: 'Chennai Central' },
        to: { code: 'SBC', name: 'KSR Bengaluru' },
        date: addDays(today, 1),
      },
      { from: { code: 'CSMT', name: 'Mumbai CSMT' }, to: { code: 'NDLS', name: 'New Delhi' }, date: addDays(today, 9) },
    ],
  }));
};
