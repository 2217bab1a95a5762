import { screen, within } from '@testing-library/react-native';

import { pressControl, renderApp } from '@tests/support';

test('a fresh install shows the current month with holiday dots and no events', async () => {
  await renderApp({ isFreshInstall: true });
  await pressControl('Not now');

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
  expect(await within(screen.getByTestId('day-cell-2027-01-26')).findByTestId('holiday-dot')).toBeOnTheScreen();
  expect(screen.queryByTestId('event-dot')).not.toBeOnTheScreen();
});
