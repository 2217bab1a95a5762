import { addFavourite, favouriteTrainSchema, setSavedTimetable } from '@/domain/trains';
import { buildFavourite, buildFavourites, FETCHED_AT, PANDIAN_TIMETABLE } from '@tests/fixtures/trains';

const FAVOURITE = buildFavourite('12637');

test('puts the twentieth favourite first', () => {
  expect(addFavourite(buildFavourites(19), FAVOURITE)).toEqual([FAVOURITE, ...buildFavourites(19)]);
});

test('does not add a twenty-first favourite', () => {
  expect(addFavourite(buildFavourites(20), FAVOURITE)).toEqual(buildFavourites(20));
});

test('restores a favourite behind newer ones', () => {
  const newerFavourite = { ...buildFavourite('12007'), addedAt: '2027-02-01T00:00:00.000Z' };

  expect(addFavourite([newerFavourite], FAVOURITE)).toEqual([newerFavourite, FAVOURITE]);
});

test('does not add a train twice', () => {
  expect(addFavourite([FAVOURITE], FAVOURITE)).toEqual([FAVOURITE]);
});

test('saves a timetable with its own train only', () => {
  const savedTimetable = { timetable: PANDIAN_TIMETABLE, fetchedAt: FETCHED_AT };

  const favourites = setSavedTimetable([FAVOURITE, buildFavourite('12007')], savedTimetable);

  expect(favourites.map((favourite) => favourite.savedTimetable)).toEqual([savedTimetable, null]);
});

test('keeps a favourite whose saved timetable is unreadable', () => {
  expect(favouriteTrainSchema.parse({ ...FAVOURITE, savedTimetable: { stops: 3 } })).toEqual(FAVOURITE);
});
