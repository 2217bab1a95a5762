import { screen } from '@testing-library/react-native';

import { openFromMore, openTab, renderApp, selectOption } from '@tests/support';

test('switching to Hindi shows month and nakshatra names in Hindi', async () => {
  await renderApp();
  await openFromMore('Settings');

  await selectOption('Language', 'हिन्दी');

  await openTab('कैलेंडर');
  expect(screen.getByText('जनवरी 2027')).toBeOnTheScreen();
  await openTab('पंचांग');
  expect(screen.getByText('उत्तराभाद्रपद')).toBeOnTheScreen();
});
