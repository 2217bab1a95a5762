import { screen } from '@testing-library/react-native';

import { findControl, pressControl } from '@tests/support';
import {
  renderTrainsTab,
  restartOnTrainsTab,
  searchTrains,
  serveRailData,
  serveRailError,
  suspendRailRequests,
} from '@tests/support/trains';

const RESULT_NAME = '12637 Pandian Express, Chennai Egmore to Madurai Jn';

test('searches as the user types, with Western digits', async () => {
  await renderTrainsTab();
  const requests = serveRailData('/trains/search');

  await searchTrains(' १२६३७ ');

  expect(await findControl(RESULT_NAME)).toBeOnTheScreen();
  expect(requests).toEqual([{ q: '12637' }]);
});

test('shows a skeleton while the first results load', async () => {
  await renderTrainsTab();
  suspendRailRequests('/trains/search');

  await searchTrains();

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('says when no train matches', async () => {
  await renderTrainsTab();
  serveRailData('/trains/search', { trains: [] });

  await searchTrains('99999');

  expect(await screen.findByText('No trains found')).toBeOnTheScreen();
});

test('does not repeat an empty result while the next search loads', async () => {
  await renderTrainsTab();
  serveRailData('/trains/search', { trains: [] });
  await searchTrains('99999');
  await screen.findByText('No trains found');
  suspendRailRequests('/trains/search');

  await searchTrains('12637');

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('loads the results on Retry after a refusal', async () => {
  await renderTrainsTab();
  serveRailError('/trains/search', 'unavailable');
  await searchTrains();
  await screen.findByText('Service unavailable, try later');
  serveRailData('/trains/search');

  await pressControl('Retry');

  expect(await findControl(RESULT_NAME)).toBeOnTheScreen();
});

test('shows cached results with their time after a restart and a refusal', async () => {
  const app = await renderTrainsTab();
  await searchTrains();
  await findControl(RESULT_NAME);
  serveRailError('/trains/search', 'unavailable');
  await restartOnTrainsTab(app);

  await searchTrains();

  expect(await screen.findByText('Service unavailable, try later · as of 8:05 AM')).toBeOnTheScreen();
  expect(await findControl(RESULT_NAME)).toBeOnTheScreen();
});

describe('recent searches', () => {
  async function renderWithRecentTrain() {
    const app = await renderTrainsTab();
    await searchTrains();
    await pressControl(RESULT_NAME);
    await restartOnTrainsTab(app);
  }

  test('lists a train that was opened', async () => {
    await renderWithRecentTrain();

    expect(await findControl('12637 Pandian Express')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await renderWithRecentTrain();

    await pressControl('Clear all');

    expect(await screen.findByText('Find a train')).toBeOnTheScreen();
  });
});
