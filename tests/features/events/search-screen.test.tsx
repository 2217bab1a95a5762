import { screen } from '@testing-library/react-native';

import { seedSampleEvents } from '@dev/sample-data/events';
import { fillField, findControl, pressControl, renderApp } from '@tests/support';
import { renderAppWithEvent, saveEvent } from '@tests/support/event-screens';

async function searchSampleEvents(query) {
  await renderApp({ seeds: [seedSampleEvents] });
  await pressControl('Search events');
  await fillField('Search titles and notes', query);
}

describe('event search', () => {
  it('matches titles and notes, whatever the case and spacing', async () => {
    await searchSampleEvents('  DENTIST ');
    expect(await findControl('Dentist')).toBeOnTheScreen();
    expect(await findControl('Tooth X-ray')).toBeOnTheScreen();
    expect(screen.queryByText('Train to Madurai')).not.toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchSampleEvents('passport');
    expect(await screen.findByText('No events found')).toBeOnTheScreen();
  });

  it('shows an edit on return from the editor', async () => {
    await searchSampleEvents('music');
    await pressControl('Music class');
    await fillField('Title', 'Music exam');
    await saveEvent();
    expect(await findControl('Music exam')).toBeOnTheScreen();
  });

  it('offers to add an event when none is upcoming', async () => {
    await renderApp();
    await pressControl('Search events');
    await pressControl('Add event');
    expect(screen.getByText('New event')).toBeOnTheScreen();
  });

  it('reports a corrupt stored record and lists the other events', async () => {
    const app = await renderAppWithEvent();
    await app.storage.setMany({ 'events/corrupt': '{' });
    await app.restartApp();
    await pressControl('Search events');
    expect(screen.getByText(/Some saved events couldn.t be read/)).toBeOnTheScreen();
    expect(await findControl('Dentist')).toBeOnTheScreen();
  });
});
