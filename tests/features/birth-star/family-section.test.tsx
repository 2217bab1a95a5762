import { screen } from '@testing-library/react-native';

import { listIntegers } from '@/domain/arrays';
import { seedProfiles } from '@dev/sample-data/birth-star';
import { findControl, openTab, pressControl, renderApp } from '@tests/support';
import { buildProfile, buildUntimedBirth } from '@tests/support/birth-star';

const MEERA = buildProfile('Meera');
const CHANDRASHTAMA_RANGE = '2 Feb, 9:22 AM – 4 Feb, 10:19 PM';

async function openAlmanac(profiles, scenario = {}) {
  await renderApp({ ...scenario, seeds: [seedProfiles(profiles)] });
  await openTab('Almanac');
}

test('shows the tara for each star of the day', async () => {
  await openAlmanac([MEERA]);
  expect(await screen.findByLabelText('Pratyak · Take care, until 11:19 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sadhana · Good, from 11:19 PM')).toBeOnTheScreen();
});

test('shows the start and end of the next chandrashtama', async () => {
  await openAlmanac([MEERA]);
  expect(await screen.findByText(`Next chandrashtama: ${CHANDRASHTAMA_RANGE}`)).toBeOnTheScreen();
});

test('marks a chandrashtama that overlaps the selected date', async () => {
  await openAlmanac([MEERA], { now: '2027-02-01T09:41+05:30' });
  await pressControl('Next day');
  expect(await screen.findByLabelText(`Chandrashtama, ${CHANDRASHTAMA_RANGE}`)).toBeOnTheScreen();
});

test('gives no chandrashtama for an uncertain moon sign', async () => {
  await openAlmanac([buildProfile('Paati', buildUntimedBirth('1990-08-14', 3))]);
  expect(await screen.findByText('Chandrashtama needs the moon sign or the birth time.')).toBeOnTheScreen();
});

test('shows a ninth profile on request', async () => {
  await openAlmanac(listIntegers(1, 9).map((index) => buildProfile(`Person ${index}`)));
  await findControl('Person 8');
  expect(screen.queryByText('Person 9')).toBeNull();

  await pressControl('Show more');

  expect(await findControl('Person 9')).toBeOnTheScreen();
});

test('opens the finder when there is no profile', async () => {
  await openAlmanac([]);
  await pressControl('Add a person');
  expect(await findControl('Birth star finder', 'heading')).toBeOnTheScreen();
});
