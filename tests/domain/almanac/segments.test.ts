import { getAbhijitMuhurta, getBrahmaMuhurta, getSegmentQuality, listDaySegments } from '@/domain/almanac';

const INTERVAL = { start: 0, end: 1200 };
const MONDAY = 1;
const WEDNESDAY = 3;
const THURSDAY = 4;

describe('listDaySegments', () => {
  test('divides the daylight into eight equal parts', () => {
    expect(listDaySegments(INTERVAL, MONDAY).map(({ start, end }) => end - start)).toEqual(Array(8).fill(150));
  });

  test.each([
    [0, { rahuKalam: 8, yamagandam: 5, gulika: 7 }],
    [1, { rahuKalam: 2, yamagandam: 4, gulika: 6 }],
    [2, { rahuKalam: 7, yamagandam: 3, gulika: 5 }],
    [3, { rahuKalam: 5, yamagandam: 2, gulika: 4 }],
    [4, { rahuKalam: 6, yamagandam: 1, gulika: 3 }],
    [5, { rahuKalam: 4, yamagandam: 7, gulika: 2 }],
    [6, { rahuKalam: 3, yamagandam: 6, gulika: 1 }],
  ])('assigns the kalams of weekday %i', (weekday, expectedIndices) => {
    const kalamSegments = listDaySegments(INTERVAL, weekday).filter(({ kalam }) => kalam !== null);
    expect(Object.fromEntries(kalamSegments.map(({ kalam, index }) => [kalam, index]))).toEqual(expectedIndices);
  });

  test('marks only Rahu Kalam as inauspicious', () => {
    expect(listDaySegments(INTERVAL, MONDAY).filter(({ inauspicious }) => inauspicious)).toMatchObject([
      { kalam: 'rahuKalam' },
    ]);
  });

  test("follows the choghadiya cycle from the weekday's first one", () => {
    const choghadiyas = listDaySegments(INTERVAL, MONDAY).map(({ choghadiya }) => choghadiya);
    expect(choghadiyas).toEqual(['amrit', 'kaal', 'shubh', 'rog', 'udveg', 'char', 'labh', 'amrit']);
  });
});

test.each([
  ['amrit', null, 'good'],
  ['amrit', 'gulika', 'good'],
  ['amrit', 'rahuKalam', 'overridden'],
  ['shubh', 'yamagandam', 'overridden'],
  ['udveg', 'yamagandam', 'bad'],
])('getSegmentQuality rates %s in kalam %s as %s', (choghadiya, kalam, expectedQuality) => {
  expect(getSegmentQuality({ choghadiya, kalam })).toBe(expectedQuality);
});

describe('getAbhijitMuhurta', () => {
  test('runs from 7/15 to 8/15 of the daylight', () => {
    expect(getAbhijitMuhurta(INTERVAL, THURSDAY)).toEqual({ start: 560, end: 640 });
  });

  test('returns null on Wednesday', () => {
    expect(getAbhijitMuhurta(INTERVAL, WEDNESDAY)).toBeNull();
  });
});

test('getBrahmaMuhurta runs from 13/15 to 14/15 of the night', () => {
  expect(getBrahmaMuhurta(INTERVAL)).toEqual({ start: 1040, end: 1120 });
});
