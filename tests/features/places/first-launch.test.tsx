import { screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation } from '@dev/stand-ins/location';
import { findControl, openTab, pressControl, renderApp } from '@tests/support';

const TITLE = 'Welcome to Udaya';
const DENIED_MESSAGE = "Udaya doesn't have permission to use your location.";

describe('first launch', () => {
  test("starts in the device's language", async () => {
    await renderApp({ isFreshInstall: true, device: { languageCodes: ['fr', 'ta'] } });
    expect(await findControl('தமிழ்', 'radio')).toBeChecked();
  });

  test("starts with the holidays of the device's country", async () => {
    await renderApp({ isFreshInstall: true, device: { countryCode: 'US' } });
    await pressControl('Not now');
    expect(await screen.findByText('Birthday of Martin Luther King, Jr.')).toBeOnTheScreen();
  });

  test('applies a language at once', async () => {
    await renderApp({ isFreshInstall: true });
    await pressControl('हिन्दी', 'radio');
    expect(await screen.findByText('स्वागत है')).toBeOnTheScreen();
  });

  test('makes the chosen city the place of the almanac', async () => {
    await renderApp({ isFreshInstall: true });
    await pressControl('Choose a city');
    await pressControl('Pune');
    await pressControl('Done');
    await openTab('Almanac');
    expect(await findControl('Pune, Change place')).toBeOnTheScreen();
  });

  test('leaves a prompt instead of guessing a place when it is skipped', async () => {
    await renderApp({ isFreshInstall: true });
    await pressControl('Not now');
    expect(await findControl('Choose your place')).toBeOnTheScreen();
  });

  test('reports a denied permission only after the user asks for the location', async () => {
    await renderApp({ isFreshInstall: true }, { location: createFakeLocation({ status: 'denied' }) });
    await screen.findByText(TITLE);
    expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
    await pressControl('Use my location');
    expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('does not return after a restart', async () => {
    const { restartApp } = await renderApp({ isFreshInstall: true });
    await pressControl('Not now');
    await restartApp();
    await screen.findByText('January 2027');
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  test('shows a failed write inside the sheet', async () => {
    const { storage } = await renderApp({ isFreshInstall: true });
    storage.setFailure('write');
    await pressControl('Use my location');
    expect(await screen.findByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
  });

  test('closes when the storage cannot be written', async () => {
    const { storage } = await renderApp({ isFreshInstall: true });
    storage.setFailure('write');
    await pressControl('Not now');
    await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
  });
});
