import { HOLIDAY_COUNTRY_CODES, loadHolidayTable } from '@/domain/holidays';
import { HOLIDAY_NAMES, mergeEntries } from '@/features/festivals/merge-entries';

const HOLIDAY = { id: 'Diwali', kind: 'holiday', date: '2026-11-08', title: 'दिवाली', description: 'Public holiday' };
const FESTIVAL = {
  id: 'diwali',
  kind: 'festival',
  date: '2026-11-08',
  description: 'Festival',
  renderSheet: jest.fn(),
};

test('a festival on the date of its holiday becomes one entry with both labels and the sheet', () => {
  expect(mergeEntries([HOLIDAY], [FESTIVAL])).toEqual([
    { ...HOLIDAY, description: 'Public holiday · Festival', renderSheet: FESTIVAL.renderSheet },
  ]);
});

test('a festival on another date than its holiday stays separate', () => {
  const festival = { ...FESTIVAL, date: '2026-11-09' };
  expect(mergeEntries([HOLIDAY], [festival])).toEqual([HOLIDAY, festival]);
});

test('a festival on the date of an unrelated holiday stays separate', () => {
  const festival = { ...FESTIVAL, id: 'kaliPuja' };
  expect(mergeEntries([HOLIDAY], [festival])).toEqual([HOLIDAY, festival]);
});

test.each([
  ['mahaShivaratri', 'Maha Sivarathri Day'],
  ['holi', 'Fagu Poornima'],
  ['sankranti', 'Makar Sankranti'],
])('%s on the date of the holiday %s is not repeated', (occasionId, holidayId) => {
  expect(mergeEntries([{ ...HOLIDAY, id: holidayId }], [{ ...FESTIVAL, id: occasionId }])).toHaveLength(1);
});

test('each holiday name that is matched occurs in a holiday table', async () => {
  const tables = await Promise.all(HOLIDAY_COUNTRY_CODES.map(loadHolidayTable));
  const tableNames = new Set(tables.flatMap(({ names }) => names.map(({ en }) => en)));
  const matchedNames = Object.values(HOLIDAY_NAMES).flat();
  expect(matchedNames.filter((name) => !tableNames.has(name))).toEqual([]);
});
