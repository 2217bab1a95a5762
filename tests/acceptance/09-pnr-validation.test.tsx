import { screen } from '@testing-library/react-native';

import { fillField, findControl, pressControl } from '@tests/support';
import { renderTrainsTab } from '@tests/support/trains';

test('a PNR of 9 digits disables Check and shows an error', async () => {
  await renderTrainsTab();
  await pressControl('PNR status');

  await fillField('10-digit PNR', '123456789');

  expect(await findControl('Check')).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('Enter exactly 10 digits');
});
