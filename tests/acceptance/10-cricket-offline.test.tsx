import { screen } from '@testing-library/react-native';

import { openTab } from '@tests/support';
import { renderMatchList } from '@tests/support/cricket';

test('in airplane mode, the Cricket tab shows the scores of an earlier load with their time', async () => {
  const app = await renderMatchList();

  await app.setOnline(false);
  await app.setNow('2027-01-14T11:00:00+05:30');
  await app.restartApp();
  await openTab('Cricket');

  expect(await screen.findByText("You're offline · as of 9:40 AM")).toBeVisible();
  expect(screen.getByText('214/4')).toBeVisible();
});
