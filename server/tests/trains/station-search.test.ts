import { expect, test } from 'vitest';

import { searchStations } from '@/trains/station-search';

const DIRECTORY = Object.entries({
  BCT: 'Mumbai Central',
  CGL: 'Chengalpattu',
  HBJ: 'Habibganj',
  HWH: 'Howrah Jn',
  JHS: 'Jhansi Jn',
  MAS: 'MGR Chennai Central',
  MMCT: 'Mumbai Central',
  MS: 'Chennai Egmore',
  RKMP: 'Rani Kamalapati',
  R: 'Raipur Jn',
}).map(([code, name]) => ({ code, name }));

test.each([
  ['ranks an exact code first', 'r', ['R', 'RKMP']],
  ['ranks major stations before others', 'chen', ['MAS', 'MS', 'CGL']],
  ['ignores case, punctuation and word order', ' EGMORE,  chennai ', ['MS']],
  ['matches the start of a word only', 'ennai', []],
  ['matches the city of a station', 'kolkata', ['HWH']],
  ['matches a former city name', 'madras', ['MAS', 'MS']],
  ['matches a city name in Tamil', 'சென்னை', ['MAS', 'MS']],
  ['omits a retired code', 'mumbai central', ['MMCT']],
  ['resolves a retired code', 'bct', ['MMCT']],
  ['resolves the name of a retired code', 'habibganj', ['RKMP']],
  ['keeps a retired code whose successor is not in the directory', 'jhansi', ['JHS']],
  ['matches nothing for punctuation', '.*', []],
])('%s', (_title, query, expectedCodes) => {
  expect(searchStations(DIRECTORY, query).map((station) => station.code)).toEqual(expectedCodes);
});

test('returns at most 20 stations', () => {
  const directory = Array.from({ length: 30 }, (_, index) => ({ code: `X${index}`, name: `Halt ${index}` }));

  expect(searchStations(directory, 'halt')).toHaveLength(20);
});
