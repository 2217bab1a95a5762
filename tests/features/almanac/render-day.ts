import { screen } from '@testing-library/react-native';

import { toInstant, toIsoString } from '@/domain/time';
import { buildLocality } from '@dev/sample-data/places';
import { CHENNAI } from '@tests/fixtures/locations';
import { openDay, openTab, renderApp } from '@tests/support';

/** A phone at `location`, in its zone, whose clock reads `localDateTime`. The place is named "Home". */
export function buildScenario(localDateTime = '2027-01-14T09:41', { lat, lon, timeZone } = CHENNAI) {
  return {
    now: toIsoString(toInstant(localDateTime, timeZone)),
    place: buildLocality('Home', lat, lon, timeZone),
    device: { timeZone },
  };
}

/** Opens the Day view at 09:41 on `date`. */
export async function renderDayView(date = '2027-01-14', location = CHENNAI) {
  const app = await renderApp(buildScenario(`${date}T09:41`, location));
  await openDay(date);
  await screen.findByTestId('day-pager');
  return app;
}

/** Opens the Almanac tab at 09:41 on `date`. */
export async function renderAlmanac(date = '2027-01-14', location = CHENNAI) {
  const app = await renderApp(buildScenario(`${date}T09:41`, location));
  await openTab('Almanac');
  return app;
}
