import { getTeamCode, translateStatusText } from '@/features/cricket/match-text';
import { createI18n } from '@/shared/i18n';

test.each([
  ['en', 'Kerala won by 1 wkt', 'Kerala won by 1 wicket'],
  ['en', 'Kerala need 2 runs in 1 balls', 'Kerala need 2 runs in 1 ball'],
  ['en', 'Day 3: Lunch Break - Bengal trail by 12 runs', 'Day 3 · Lunch · Bengal trail by 12 runs'],
  ['en', 'Day 4: 2nd Session - Bengal need 90 runs', 'Day 4 · Session 2 · Bengal need 90 runs'],
  ['hi', 'No result due to rain', 'बारिश के कारण कोई नतीजा नहीं'],
  ['hi', 'India A won by an innings and 8 runs', 'India A की पारी और 8 रन से जीत'],
  ['hi', 'India need 74 runs in 70 balls', 'India को 70 गेंदों में 74 रन चाहिए'],
  ['hi', 'India won by 5 runs (DLS method)', 'India की 5 रन से जीत · DLS method'],
  ['ta', 'Bengal opt to bowl', 'Bengal பந்துவீச்சு தேர்வு'],
  ['ta', 'Toss delayed by fog', 'Toss delayed by fog'],
])('in %s, translates "%s" as "%s"', async (language, statusText, expectedText) => {
  const { t } = await createI18n(language);

  expect(translateStatusText(t, statusText)).toBe(expectedText);
});

test.each([
  [{ name: 'South Africa', shortName: 'RSA' }, 'RSA'],
  [{ name: 'Tamil Nadu', shortName: null }, 'TN'],
  [{ name: 'Kerala', shortName: null }, 'KER'],
  [{ name: null, shortName: null }, '?'],
])('abbreviates %j as %s', (team, expectedCode) => {
  expect(getTeamCode(team)).toBe(expectedCode);
});
