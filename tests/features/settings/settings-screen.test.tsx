import { screen } from '@testing-library/react-native';

import { COLORS } from '@/shared/theme';
import { findControl, openFromMore, renderApp, selectOption } from '@tests/support';

test('the first supported device language is the initial language', async () => {
  await renderApp({ device: { languageCodes: ['fr', 'ml', 'en'] } });
  expect(await screen.findByText('ജനുവരി 2027')).toBeOnTheScreen();
});

test('the dark theme applies at once', async () => {
  await renderApp();
  await openFromMore('Settings');
  await selectOption('Theme', 'Dark');
  expect(screen.getByText('Theme')).toHaveStyle({ color: COLORS.dark.text });
});

test('a setting survives a restart', async () => {
  const app = await renderApp();
  await openFromMore('Settings');
  await selectOption('Week starts on', 'Monday');

  await app.restartApp();
  await openFromMore('Settings');

  expect(await findControl('Week starts on, Monday')).toBeOnTheScreen();
});

test('a failed write shows a toast and keeps the stored value', async () => {
  const app = await renderApp();
  await openFromMore('Settings');
  app.storage.setFailure('write');

  await selectOption('Week starts on', 'Monday');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Couldn't save/);
  expect(await findControl('Week starts on, Sunday')).toBeOnTheScreen();
});

test('About credits the city data with its licence', async () => {
  await renderApp();
  await openFromMore('About');
  expect(screen.getByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});
