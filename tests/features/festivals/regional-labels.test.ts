import { computeRegionalDate } from '@/domain/almanac/regional';
import { formatRegionalDate, formatRegionalMonths } from '@/features/festivals/regional-labels';
import { CHENNAI } from '@tests/fixtures/locations';

import { createTextContext, normalizeSpaces } from './helpers';

test.each([
  ['amanta', 'en', '2027-01-14', 'Pausha Shukla Shashthi, Shaka 1948'],
  ['amanta', 'en', '2026-05-31', 'Adhika Jyeshtha Purnima, Shaka 1948'],
  ['purnimanta', 'hi', '2027-01-07', 'पौष अमावस्या, विक्रम संवत 2083'],
  ['tamil', 'en', '2027-01-15', 'Thai 1, Parabhava year'],
  ['tamil', 'ta', '2027-01-15', 'தை 1, பராபவ ஆண்டு'],
  ['malayalam', 'ml', '2027-04-15', 'മേടം 1, കൊല്ലവർഷം 1202'],
  ['bengali', 'bn', '2027-04-15', '1 বৈশাখ, 1434 বঙ্গাব্দ'],
])('formats a %s date in %s', async (tradition, language, date, expectedLabel) => {
  const context = await createTextContext(CHENNAI, language);
  const label = formatRegionalDate(computeRegionalDate(date, tradition, CHENNAI), context.t, context);
  expect(normalizeSpaces(label)).toBe(expectedLabel);
});

test.each([
  ['tamil', '2027-01', 'Margazhi – Thai, Parabhava year'],
  ['amanta', '2027-04', 'Phalguna – Chaitra, Shaka 1948 – 1949'],
  ['amanta', '2026-05', 'Vaishakha – Adhika Jyeshtha, Shaka 1948'],
])('formats the %s months of %s', async (tradition, month, expectedLabel) => {
  const { t } = await createTextContext(CHENNAI);
  const dates = [`${month}-01`, `${month}-30`].map((date) => computeRegionalDate(date, tradition, CHENNAI));
  expect(normalizeSpaces(formatRegionalMonths(dates, t))).toBe(expectedLabel);
});
