import { addRecentJourney, addRecentTrain, listDistinctStations, toRailQuery, toTrainQuery } from '@/domain/trains';
import { EGMORE, MADURAI, PANDIAN } from '@tests/fixtures/trains';

const OUTBOUND_JOURNEY = { from: EGMORE, to: MADURAI, date: '2027-01-21' };
const RETURN_JOURNEY = { from: MADURAI, to: EGMORE, date: '2027-01-24' };

test.each([
  ['  Pandian   EXPRESS ', 'pandian express'],
  ['१२६३७', '12637'],
  ['a'.repeat(61), 'a'.repeat(60)],
])('converts "%s" to the query "%s"', (text, expectedQuery) => {
  expect(toRailQuery(text)).toBe(expectedQuery);
});

test('replaces an earlier search between the same stations', () => {
  const laterJourney = { ...OUTBOUND_JOURNEY, date: '2027-02-01' };

  const searches = addRecentJourney({ journeys: [RETURN_JOURNEY, OUTBOUND_JOURNEY], trains: [] }, laterJourney);

  expect(searches.journeys).toEqual([laterJourney, RETURN_JOURNEY]);
});

test('keeps the six newest trains', () => {
  const trains = Array.from({ length: 6 }, (_, index) => ({ number: `2000${index}`, name: 'Express' }));

  expect(addRecentTrain({ journeys: [], trains }, PANDIAN).trains).toEqual([PANDIAN, ...trains.slice(0, 5)]);
});

test('lists each recent station once', () => {
  expect(listDistinctStations([OUTBOUND_JOURNEY, RETURN_JOURNEY])).toEqual([EGMORE, MADURAI]);
});

test.each([
  ['12951 rajdhani express', '12951'],
  ['train no. 12951 3a', '12951'],
  ['129 51', '12951'],
  ['1295', '1295'],
  ['1234567890', '1234567890'],
  ['vande bharat', 'vande bharat'],
])('searches for the train "%s" as "%s"', (query, expectedQuery) => {
  expect(toTrainQuery(query)).toBe(expectedQuery);
});
