import { screen, waitFor } from '@testing-library/react-native';

import { seedFavouriteTrains } from '@dev/sample-data/trains';
import { PANDIAN } from '@tests/fixtures/trains';
import { findControl, pressControl } from '@tests/support';
import { renderTrainsTab, restartOnTrainsTab, searchTrains } from '@tests/support/trains';

const CHIP_NAME = 'Favourite: 12637 Pandian Express';

function waitForOfflineCopy({ storage }) {
  return waitFor(() => expect(storage.entries.get('favourite-trains/12637')).toContain('Dindigul Jn'));
}

function evictResponseCache({ storage }) {
  return storage.removeMany([...storage.entries.keys()].filter((key) => key.startsWith('response-cache/')));
}

test('opens a train that was starred in a list offline, without the response cache', async () => {
  const app = await renderTrainsTab();
  await searchTrains();
  await pressControl('Add 12637 to favourites');
  await waitForOfflineCopy(app);
  await evictResponseCache(app);
  await app.setOnline(false);
  await restartOnTrainsTab(app);

  await pressControl(CHIP_NAME);

  expect(await findControl('Dindigul Jn', 'group')).toBeOnTheScreen();
  expect(screen.getByText("You're offline · as of 8:05 AM")).toBeOnTheScreen();
});

test('downloads the timetable of a train that was starred offline on reconnection', async () => {
  const app = await renderTrainsTab();
  await searchTrains();
  await findControl('Add 12637 to favourites');
  await app.setOnline(false);
  await pressControl('Add 12637 to favourites');
  await findControl(CHIP_NAME);

  await app.setOnline(true);

  await waitForOfflineCopy(app);
});

test('omits the origin from a long name in its chip', async () => {
  await renderTrainsTab({ seeds: [seedFavouriteTrains([{ number: '06001', name: 'Tambaram - Nagercoil Special' }])] });

  expect(await findControl('Favourite: 06001 Nagercoil Special')).toHaveTextContent('06001 Nagercoil Special');
});

test('refuses a twenty-first favourite with a message', async () => {
  const trains = Array.from({ length: 20 }, (_, index) => ({ number: String(20000 + index), name: 'Express' }));
  await renderTrainsTab({ seeds: [seedFavouriteTrains(trains)] });
  await searchTrains();

  await pressControl('Add 12637 to favourites');

  expect(await screen.findByText(/You can keep up to 20 favourites/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: CHIP_NAME })).toBeNull();
});

test('restores a removed favourite on Undo', async () => {
  await renderTrainsTab({ seeds: [seedFavouriteTrains([PANDIAN])] });
  await pressControl(CHIP_NAME);
  await pressControl('Remove 12637 from favourites');
  await findControl('Add 12637 to favourites');

  await pressControl('Undo');

  expect(await findControl('Remove 12637 from favourites')).toBeOnTheScreen();
});

test('removes a favourite that the provider no longer lists', async () => {
  await renderTrainsTab({ seeds: [seedFavouriteTrains([{ number: '06001', name: 'Special' }])] });
  await pressControl('Favourite: 06001 Special');
  await screen.findByText("This train isn't listed");

  await pressControl('Remove 06001 from favourites');

  expect(await screen.findByText('Removed from favourites')).toBeOnTheScreen();
});

test('reports a failed write and leaves the train without a star', async () => {
  const { storage } = await renderTrainsTab();
  await searchTrains();
  storage.setFailure('write');

  await pressControl('Add 12637 to favourites');

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: CHIP_NAME })).toBeNull();
});
