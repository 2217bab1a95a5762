import { screen } from '@testing-library/react-native';

import { enterSearchText, openFromMore, pressControl, renderApp } from '@tests/support';

test('a city in UTC+9 shows the time nine hours after UTC', async () => {
  await renderApp({ now: '2027-01-14T04:11Z', device: { timeZone: 'UTC', uses24HourClock: true } });
  await openFromMore('World clock');

  await pressControl('Add a city');
  await enterSearchText('Tokyo');
  await pressControl('Tokyo');

  expect(await screen.findByText('13:11')).toBeOnTheScreen();
  expect(screen.getByText('Thu, 14 Jan')).toBeOnTheScreen();
  expect(screen.getByText('9 h ahead')).toBeOnTheScreen();
});
