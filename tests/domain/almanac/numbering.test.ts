import { getKaranaNumber, getKetuLongitude, getLunarDayNumber, getPaksha, getSignIndex } from '@/domain/almanac';

test.each([
  [1, 1],
  [15, 15],
  [16, 1],
  [29, 14],
  [30, 30],
])('getLunarDayNumber maps tithi %i to %i', (tithiIndex, expectedNumber) => {
  expect(getLunarDayNumber(tithiIndex)).toBe(expectedNumber);
});

test.each([
  [15, 'shukla'],
  [16, 'krishna'],
])('getPaksha maps tithi %i to %s', (tithiIndex, expectedPaksha) => {
  expect(getPaksha(tithiIndex)).toBe(expectedPaksha);
});

test.each([
  [1, 11],
  [2, 1],
  [8, 7],
  [9, 1],
  [57, 7],
  [58, 8],
  [60, 10],
])('getKaranaNumber maps karana %i to name %i', (karanaIndex, expectedNumber) => {
  expect(getKaranaNumber(karanaIndex)).toBe(expectedNumber);
});

test.each([
  [0, 1],
  [30, 2],
  [359.999, 12],
])('getSignIndex maps %d° to sign %i', (longitude, expectedIndex) => {
  expect(getSignIndex(longitude)).toBe(expectedIndex);
});

test('getKetuLongitude wraps at 360°', () => {
  expect(getKetuLongitude(300)).toBe(120);
});
