import { screen } from '@testing-library/react-native';

import { seedFavouriteTrains } from '@dev/sample-data/trains';
import { findControl, pressControl } from '@tests/support';
import { renderTrainsTab, restartOnTrainsTab, searchTrains } from '@tests/support/trains';

test('a starred train is first in favourites after a restart', async () => {
  const app = await renderTrainsTab({ seeds: [seedFavouriteTrains([{ number: '12007', name: 'Mysuru Shatabdi' }])] });
  await searchTrains();
  await pressControl('Add 12637 to favourites');
  await findControl('Remove 12637 from favourites');

  await restartOnTrainsTab(app);

  const [firstChip, secondChip] = await screen.findAllByRole('button', { name: /^Favourite:/ });
  expect(firstChip).toHaveTextContent('12637 Pandian Express');
  expect(secondChip).toHaveTextContent('12007 Mysuru Shatabdi');
});
