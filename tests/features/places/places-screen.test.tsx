import { screen } from '@testing-library/react-native';

import { buildLocality, seedDefaultPlace } from '@dev/sample-data/places';
import { findControl, openFromMore, pressControl, renderApp } from '@tests/support';

/** Saves Chennai and Kochi. Kochi is the default. */
async function openPlaces() {
  const app = await renderApp({ seeds: [seedDefaultPlace(buildLocality('Kochi', 9.94, 76.26, 'Asia/Kolkata'))] });
  await openFromMore('Saved places');
  return app;
}

describe('Places screen', () => {
  test('opens from the prompt in the month view', async () => {
    await renderApp({ place: null });
    await pressControl('Choose your place');
    expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
  });

  test('keeps a new default place after a restart', async () => {
    const { restartApp } = await openPlaces();
    await pressControl('Chennai', 'radio');
    await restartApp();
    await openFromMore('Settings');
    expect(await findControl('Default place, Chennai')).toBeOnTheScreen();
  });

  test('shows the name and zone of a fix in place of the default', async () => {
    await openPlaces();
    await pressControl('Use my location');
    expect(await screen.findByText('Chennai · IST, UTC+5:30')).toBeOnTheScreen();
    expect(await findControl('Kochi', 'radio')).not.toBeChecked();
  });

  test('deletes a place', async () => {
    await openPlaces();
    await pressControl('Delete Kochi');
    await screen.findByText('Kochi deleted');
    expect(screen.queryByRole('radio', { name: 'Kochi' })).not.toBeOnTheScreen();
  });

  test('restores a deleted default place on Undo', async () => {
    await openPlaces();
    await pressControl('Delete Kochi');
    await pressControl('Undo');
    expect(await findControl('Kochi', 'radio')).toBeChecked();
  });

  test('reports a failed write and keeps the place', async () => {
    const { storage } = await openPlaces();
    storage.setFailure('write');
    await pressControl('Delete Kochi');
    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(await findControl('Kochi', 'radio')).toBeChecked();
  });
});
