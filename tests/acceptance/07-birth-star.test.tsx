import { screen } from '@testing-library/react-native';

import { fillField, findControl, pressControl } from '@tests/support';
import { fillBirthDetails, openFinder } from '@tests/support/birth-star-screens';

test('a birth in Chennai on 15 Aug 1990 at 05:30 shows Rohini, pada 2 and Vrishabha, and is saved to the list', async () => {
  await openFinder();
  await fillBirthDetails('1990-08-15', 'Chennai', '05:30');
  await pressControl('Find birth star');

  expect(await findControl('Rohini', 'heading')).toBeOnTheScreen();
  expect(screen.getByText('Pada 2')).toBeOnTheScreen();
  expect(screen.getByText('Vrishabha 15° 58′')).toBeOnTheScreen();

  await pressControl('Save to profiles');
  await fillField('Name', 'Meera');
  await pressControl('Save');

  expect(await findControl('Meera, Rohini · Pada 2 · Vrishabha, 15 Aug 1990, 5:30 AM · Chennai')).toBeOnTheScreen();
});
