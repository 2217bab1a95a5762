import { birthStarProfileSchema, sortProfiles } from '@/domain/birth-star';
import { buildProfile, buildUntimedBirth } from '@tests/support/birth-star';

const TIMED_PROFILE = buildProfile('Meera');
const UNTIMED_PROFILE = buildProfile('Paati', buildUntimedBirth('1990-08-14', 3));

describe('birthStarProfileSchema', () => {
  test.each([TIMED_PROFILE, UNTIMED_PROFILE])('round-trips a profile with birthTime $birthTime', (profile) => {
    expect(birthStarProfileSchema.parse(JSON.parse(JSON.stringify(profile)))).toEqual(profile);
  });

  test('trims the label', () => {
    expect(birthStarProfileSchema.parse({ ...TIMED_PROFILE, label: '  Meera ' }).label).toBe('Meera');
  });

  test.each([
    ['a blank label', { ...TIMED_PROFILE, label: '  ' }],
    ['nakshatra 28', { ...TIMED_PROFILE, nakshatraIndex: 28 }],
    ['a time without an instant', { ...TIMED_PROFILE, birthAt: null }],
    ['a pada without a time', { ...UNTIMED_PROFILE, pada: 2 }],
    ['an unknown zone', { ...TIMED_PROFILE, place: { ...TIMED_PROFILE.place, timeZone: 'Asia/Nowhere' } }],
  ])('rejects %s', (_, profile) => {
    expect(birthStarProfileSchema.safeParse(profile).success).toBe(false);
  });
});

test('sortProfiles orders by label, ignoring case and diacritics', () => {
  const profiles = ['meera', 'Ravi', 'Ānand'].map((label) => buildProfile(label));
  expect(sortProfiles(profiles).map(({ label }) => label)).toEqual(['Ānand', 'meera', 'Ravi']);
});
