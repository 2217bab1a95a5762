import { screen } from '@testing-library/react-native';

import { findControl, pressControl } from '@tests/support';
import { buildTimedBirth, buildUntimedBirth } from '@tests/support/birth-star';
import { openProfile } from '@tests/support/birth-star-screens';

const NEAR_BOUNDARY_BIRTH = buildTimedBirth('1990-08-11T23:40');
const BOUNDARY_NOTICE = /About 2 min later, the result is Ashwini · Pada 1 · Mesha/;

async function shareResult({ shareSheet }) {
  await pressControl('Share');
  return shareSheet.lastSharedText.getState().replaceAll('\u00a0', ' ');
}

describe('with a known time', () => {
  test.each([
    ['1943-06-01T12:00', '1 Jun 1943, 12:00 PM · Chennai (UTC+6:30)'],
    ['1904-06-01T12:00', '1 Jun 1904, 12:00 PM · Chennai (UTC+5:21:10)'],
    ['1900-01-01T00:00', '1 Jan 1900, 12:00 AM · Chennai (UTC+5:21:10)'],
    ['2100-12-31T23:59', '31 Dec 2100, 11:59 PM · Chennai (UTC+5:30)'],
  ])('shows the offset used for %s', async (localDateTime, expectedDetails) => {
    await openProfile(buildTimedBirth(localDateTime));
    expect(screen.getByText(expectedDetails)).toBeOnTheScreen();
  });

  test('gives the time to a distant pada boundary without a notice', async () => {
    await openProfile();
    expect(screen.getByText('Pada 3 began 1 h 12 min after birth')).toBeOnTheScreen();
    expect(screen.queryByText(/Close to a boundary/)).toBeNull();
  });

  test('gives the result on the other side of a near boundary', async () => {
    await openProfile(NEAR_BOUNDARY_BIRTH);
    expect(screen.getByText(BOUNDARY_NOTICE)).toBeOnTheScreen();
  });

  test("marks the pada's syllable", async () => {
    await openProfile();
    expect(screen.getByLabelText(/, Pada 2$/)).toHaveTextContent('Va');
  });

  test("names the other regions' syllables for Shravana", async () => {
    await openProfile(buildTimedBirth('1991-01-17T12:00'));
    expect(screen.getByText('Some regions use Ju, Je, Jo, Kha')).toBeOnTheScreen();
  });
});

describe('with an unknown time', () => {
  test('shows no pada, no marked syllable and no Moon on the ring', async () => {
    await openProfile(buildUntimedBirth('1990-08-15', 4));
    expect(screen.getByText('Pada unknown')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/, Pada \d$/)).toBeNull();
    expect(screen.queryByTestId('ring-moon')).toBeNull();
  });

  test('shows both possible moon signs and when the sign changed', async () => {
    await openProfile(buildUntimedBirth('1990-08-14', 3));
    expect(screen.getByText('Mesha or Vrishabha')).toBeOnTheScreen();
    expect(screen.getByText('Changed at 2:37 AM')).toBeOnTheScreen();
  });

  test('says when the star covered the whole date', async () => {
    await openProfile(buildUntimedBirth('1990-08-28', 17));
    expect(screen.getByText(/covered the whole day/)).toBeOnTheScreen();
  });

  test('shows a star birthday for each side of a sankranti', async () => {
    await openProfile(buildUntimedBirth('1990-08-17', 6));
    expect(await findControl('Star birthday if born before 2:34 AM, Sat, 31 Jul 2027')).toBeOnTheScreen();
    expect(await findControl('Star birthday if born after 2:34 AM, Sat, 28 Aug 2027')).toBeOnTheScreen();
  });
});

describe('upcoming dates', () => {
  const TAMIL_2024 = { now: '2024-01-14T09:41+05:30', settings: { calendarTradition: 'tamil' } };

  test.each([
    ['Next star birthday, Tue, 30 Jul 2024, Tamil rule · Chennai', 'Tuesday 30'],
    ['Sunrise rule, Kerala rule, Wed, 31 Jul 2024', 'Wednesday 31'],
    ['Sunday, 21 January 2024', 'Sunday 21'],
  ])('"%s" opens its Day view', async (controlName, expectedHeading) => {
    await openProfile(buildTimedBirth(), TAMIL_2024);
    await pressControl(controlName);
    expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
  });

  test('are replaced by a prompt when there is no default place', async () => {
    await openProfile(buildTimedBirth(), { place: null });
    expect(await findControl('Choose your place')).toBeOnTheScreen();
    expect(screen.queryByText('Next Rohini days')).toBeNull();
  });
});

describe('sharing', () => {
  test('sends the result as text', async () => {
    expect((await shareResult(await openProfile())).split('\n')).toEqual([
      'Meera: Rohini · Pada 2 · Vrishabha',
      '15 Aug 1990, 5:30 AM · Chennai (UTC+5:30)',
      '',
      'Moon sign: Vrishabha 15° 58′',
      'Rohini lasted: 14 Aug, 7:28 PM – 15 Aug, 5:55 PM',
      'Name syllable: Va',
      'Lunar day: Krishna Navami',
      'Ruling planet: Moon',
      'Deity: Brahma',
      'Symbol: Chariot',
      'Next star birthday: Thu, 29 Jul 2027 (Sunrise rule · Chennai)',
    ]);
  });

  test('includes the boundary notice', async () => {
    expect(await shareResult(await openProfile(NEAR_BOUNDARY_BIRTH))).toMatch(BOUNDARY_NOTICE);
  });
});
