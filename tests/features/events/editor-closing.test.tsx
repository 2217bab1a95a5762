import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { fillField, pressControl, renderApp } from '@tests/support';
import {
  listStoredEvents,
  renderAppWithEvent,
  saveEvent,
  startNewEvent,
  waitUntilEditorCloses,
} from '@tests/support/event-screens';

describe('unsaved changes', () => {
  it('closes without a question when every change was reverted', async () => {
    await renderAppWithEvent();
    await pressControl('Dentist');
    await fillField('Notes', 'X-ray');
    await fillField('Notes', '');
    await pressControl('Cancel');
    expect(screen.queryByText('Edit event')).not.toBeOnTheScreen();
  });

  it('keeps the text after "Keep editing"', async () => {
    await renderApp();
    await startNewEvent('Dentist');
    await pressControl('Cancel');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  it('stores nothing after "Discard"', async () => {
    const app = await renderApp();
    await startNewEvent('Dentist');
    await pressControl('Cancel');
    await pressControl('Discard');
    await waitUntilEditorCloses();
    expect(await listStoredEvents(app)).toEqual([]);
  });

  it('asks on Android back', async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await startNewEvent('Dentist');
    const [, handleBackPress] = listenerSpy.mock.lastCall;
    await act(() => handleBackPress());
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('storage failure', () => {
  it('keeps the form filled in, so that saving can be retried', async () => {
    const app = await renderApp();
    await startNewEvent('Dentist');
    app.storage.setFailure('write');
    await pressControl('Save');
    expect(await screen.findByText(/Couldn.t save/)).toBeOnTheScreen();

    app.storage.setFailure(null);
    await saveEvent();
    expect(await listStoredEvents(app)).toMatchObject([{ title: 'Dentist' }]);
  });

  it('keeps the editor open when a delete fails', async () => {
    const app = await renderAppWithEvent();
    await pressControl('Dentist');
    app.storage.setFailure('write');
    await pressControl('Delete event');
    await pressControl('Delete');
    expect(await screen.findByText(/Couldn.t save/)).toBeOnTheScreen();
    expect(screen.getByText('Edit event')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  it('keeps the event when the confirmation is cancelled', async () => {
    const app = await renderAppWithEvent();
    await pressControl('Dentist');
    await pressControl('Delete event');
    await pressControl('Cancel');
    expect(await listStoredEvents(app)).toHaveLength(1);
  });

  it('does not ask about unsaved changes to the deleted event', async () => {
    const app = await renderAppWithEvent();
    await pressControl('Dentist');
    await fillField('Title', 'Orthodontist');
    await pressControl('Delete event');
    await pressControl('Delete');
    await waitUntilEditorCloses();
    expect(await listStoredEvents(app)).toEqual([]);
  });
});
