import { findOccasions } from '@/domain/almanac/regional';
import { LANGUAGES } from '@/domain/language';
import { CALENDAR_TRADITIONS, OBSERVANCE_KINDS } from '@/domain/settings';
import { getEntryText } from '@/features/festivals/occasion-text';
import { listOccasionDetails } from '@/features/festivals/occasion-details';
import { explainReason } from '@/features/festivals/reason-text';
import {
  CHENNAI,
  DELHI,
  findFestival,
  getYearRange,
  listObservances,
  TROMSO,
} from '@tests/domain/almanac/regional/helpers';

import { createTextContext, normalizeSpaces } from './helpers';

test.each([
  ['diwali', 2026, 'Amavasya covers the evening in Delhi.'],
  ['diwali', 2024, 'Amavasya covers the evening in Delhi. It does so on two days, and the second is kept.'],
  ['gudiPadwa', 2026, "Pratipada doesn't cover sunrise on either day in Delhi, so the day on which it begins is kept."],
  ['onam', 2024, 'Shravana covers the early morning in Delhi.'],
  ['holi', 2026, 'It is the day after Holika Dahan, which is on 3 Mar in Delhi.'],
  ['vaisakhi', 2027, 'The Sun enters Mesha on 14 Apr, 3:28 PM in Delhi.'],
  [
    'vishu',
    2027,
    'The Sun enters Mesha on 14 Apr, 3:28 PM in Delhi. The festival is kept at the first sunrise after that.',
  ],
])('explains %s %i', async (id, year, expectedText) => {
  const text = explainReason(findFestival(id, year, DELHI).reason, 'Delhi', await createTextContext(DELHI));
  expect(normalizeSpaces(text)).toBe(expectedText);
});

test.each([
  ['ekadashi', '2027-01-18', CHENNAI, 'End the fast: 19 Jan, 1:28 – 3:46 PM'],
  ['sankashti', '2027-01-25', CHENNAI, 'Moonrise 9:03 PM'],
  ['sankashti', '2027-04-24', TROMSO, 'No moonrise on this day'],
  ['sankranti', '2027-04-14', CHENNAI, 'Sun enters Mesha: 3:28 PM'],
])('describes %s on %s', async (kind, date, place, expectedText) => {
  const [observance] = listObservances(kind, { firstDate: date, lastDate: date }, place);
  const { description } = getEntryText(observance, 'amanta', await createTextContext(place));
  expect(normalizeSpaces(description)).toBe(expectedText);
});

test.each([
  ['amanta', 'Naraka Chaturdashi'],
  ['tamil', 'Deepavali'],
])('the %s tradition calls Ashvina 29 %s', async (tradition, expectedTitle) => {
  const festival = findFestival('narakaChaturdashi', 2027, CHENNAI);
  expect(getEntryText(festival, tradition, await createTextContext(CHENNAI)).title).toBe(expectedTitle);
});

test('a window that starts after midnight shows its date', async () => {
  const [nishitha] = listOccasionDetails(findFestival('mahaShivaratri', 2026, DELHI), await createTextContext(DELHI));
  expect(nishitha.value).toMatch(/^16\sFeb, 12:09/);
});

test('the details list no sunrise in the polar night', async () => {
  const [amavasya] = listObservances('amavasya', getYearRange(2027), TROMSO);
  const labels = listOccasionDetails(amavasya, await createTextContext(TROMSO)).map(({ label }) => label);
  expect(labels).toEqual(['Amavasya begins', 'Amavasya ends']);
});

test.each(LANGUAGES.filter((language) => language !== 'en'))('no text in %s has a Latin letter', async (language) => {
  const context = await createTextContext(CHENNAI, language);
  const texts = CALENDAR_TRADITIONS.flatMap((tradition) => {
    const options = { tradition, observanceKinds: OBSERVANCE_KINDS, ekadashiRule: 'smarta' };
    return findOccasions(getYearRange(2026), CHENNAI, options).flatMap((occasion) => {
      const { title, summary, description } = getEntryText(occasion, tradition, context);
      const labels = listOccasionDetails(occasion, context).map(({ label }) => label);
      return [title, summary, description, ...labels, explainReason(occasion.reason, '', context)];
    });
  });
  expect(texts.filter((text) => /[a-z]/i.test(text))).toEqual([]);
});
