import { screen } from '@testing-library/react-native';

import { pickMonth, pressControl, renderApp } from '@tests/support';

test('Previous month changes nothing in January 1900', async () => {
  await renderApp();
  await pressControl('Choose a month');
  await pickMonth('1900-01-01');
  await pressControl('Apply');

  await pressControl('Previous month');

  expect(screen.getByText('January 1900')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Monday, 1 January 1900/ })).toBeOnTheScreen();
});
