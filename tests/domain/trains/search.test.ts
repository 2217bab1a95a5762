import { addRecentStationPair, addRecentTrain, listDistinctStations, toRailQuery } from '@/domain/trains';
import { EGMORE, MADURAI, PANDIAN } from '@tests/fixtures/trains';

const OUTBOUND_PAIR = { from: EGMORE, to: MADURAI };
const RETURN_PAIR = { from: MADURAI, to: EGMORE };

test.each([
  ['  Pandian   EXPRESS ', 'pandian express'],
  ['१२६३७', '12637'],
  ['a'.repeat(61), 'a'.repeat(60)],
])('converts "%s" to the query "%s"', (text, expectedQuery) => {
  expect(toRailQuery(text)).toBe(expectedQuery);
});

test('moves a repeated station pair to the front', () => {
  const searches = addRecentStationPair({ stationPairs: [RETURN_PAIR, OUTBOUND_PAIR], trains: [] }, OUTBOUND_PAIR);

  expect(searches.stationPairs).toEqual([OUTBOUND_PAIR, RETURN_PAIR]);
});

test('keeps the six newest trains', () => {
  const trains = Array.from({ length: 6 }, (_, index) => ({ number: `2000${index}`, name: 'Express' }));

  expect(addRecentTrain({ stationPairs: [], trains }, PANDIAN).trains).toEqual([PANDIAN, ...trains.slice(0, 5)]);
});

test('lists each recent station once', () => {
  expect(listDistinctStations([OUTBOUND_PAIR, RETURN_PAIR])).toEqual([EGMORE, MADURAI]);
});
