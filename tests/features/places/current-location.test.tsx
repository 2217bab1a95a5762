import { act, screen } from '@testing-library/react-native';

import { createFakeLocation } from '@dev/stand-ins/location';
import {
  findControl,
  openDay,
  openFromMore,
  openTab,
  pressControl,
  renderApp,
  returnToForeground,
} from '@tests/support';

const MADURAI_COORDINATES = { lat: 9.92, lon: 78.12 };

async function requestLocationOnAlmanac(status) {
  const app = await renderApp({ place: null }, { location: createFakeLocation({ status }) });
  await openTab('Almanac');
  await pressControl('Use my location');
  return app;
}

async function revokePermissionAfterFix() {
  const app = await requestLocationOnAlmanac('granted');
  await findControl('Chennai, Current location');
  app.location.values.status = 'denied';
  return app;
}

describe('current location', () => {
  test('names a fix after the nearest city', async () => {
    await requestLocationOnAlmanac('granted');
    expect(await findControl('Chennai, Current location')).toBeOnTheScreen();
  });

  test('follows the device on return to the foreground', async () => {
    const { location } = await requestLocationOnAlmanac('granted');
    location.values.coordinates = MADURAI_COORDINATES;
    await returnToForeground();
    expect(await findControl('Madurai, Current location')).toBeOnTheScreen();
  });

  test.each([
    ['denied', "Udaya doesn't have permission to use your location."],
    ['blocked', "Location is blocked for Udaya in your phone's settings."],
    ['timeout', 'Finding your location took too long.'],
    ['unavailable', "Couldn't find you. Check that location is switched on."],
  ])('explains the status %s and offers a saved city', async (status, expectedMessage) => {
    await requestLocationOnAlmanac(status);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await findControl('Use a saved city')).toBeOnTheScreen();
  });

  test('links to the system settings when the permission is blocked', async () => {
    const { device } = await requestLocationOnAlmanac('blocked');
    await pressControl('Open settings');
    expect(device.systemSettingsOpenCount).toBe(1);
  });

  test('takes a fix once the permission is granted in the system settings', async () => {
    const { location } = await requestLocationOnAlmanac('blocked');
    location.values.status = 'granted';
    await returnToForeground();
    expect(await findControl('Chennai, Current location')).toBeOnTheScreen();
  });

  test('replaces the default place once a blocked request is granted in the system settings', async () => {
    const { location } = await renderApp({}, { location: createFakeLocation({ status: 'blocked' }) });
    await openFromMore('Saved places');
    await pressControl('Use my location');
    await pressControl('Open settings');

    Object.assign(location.values, { status: 'granted', coordinates: MADURAI_COORDINATES });
    await returnToForeground();

    expect(await findControl('Current location')).toHaveTextContent(/Madurai/);
  });

  test('takes a fix on Retry after a timeout', async () => {
    const { location } = await requestLocationOnAlmanac('timeout');
    location.values.status = 'granted';
    await pressControl('Retry');
    expect(await findControl('Chennai, Current location')).toBeOnTheScreen();
  });

  test('hides the banner once a city is chosen', async () => {
    await requestLocationOnAlmanac('denied');
    await pressControl('Use a saved city');
    await pressControl('Pune');
    await findControl('Pune, Change place');
    expect(screen.queryByText('Use a saved city')).not.toBeOnTheScreen();
  });

  test('keeps a city that was chosen while the fix was pending', async () => {
    const { location } = await renderApp();
    let resolvePosition;
    location.requestPosition = () => new Promise((resolve) => (resolvePosition = resolve));
    await openFromMore('Saved places');
    await pressControl('Use my location');
    await screen.findByText('Finding your location…');
    await pressControl('Add a city');
    await pressControl('Pune');

    await act(() => resolvePosition({ status: 'granted', coordinates: MADURAI_COORDINATES }));

    await findControl('Use my location');
    expect(await findControl('Pune', 'radio')).toBeChecked();
  });
});

describe('a permission that was revoked after a fix', () => {
  test('stops calling the last place current', async () => {
    await revokePermissionAfterFix();
    await returnToForeground();
    expect(await findControl('Chennai, Change place')).toBeOnTheScreen();
  });

  test('can be requested again from the banner', async () => {
    const { location } = await revokePermissionAfterFix();
    await returnToForeground();
    await findControl('Use a saved city');
    location.values.status = 'granted';
    await pressControl('Allow');
    expect(await findControl('Chennai, Current location')).toBeOnTheScreen();
  });

  test('shows the banner in the Day view after a restart', async () => {
    const { restartApp } = await revokePermissionAfterFix();
    await restartApp();
    await openDay('2027-01-14');
    expect(await screen.findByText(/Last known place: Chennai/)).toBeOnTheScreen();
  });
});
