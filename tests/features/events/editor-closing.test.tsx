import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import * as openEventModule from '@/features/events/use-open-event';
import { useAppNavigation } from '@/shared/navigation';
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

describe('save', () => {
  it('stores one event after a second press during the write', async () => {
    const app = await renderApp();
    await startNewEvent('Dentist');
    const { setMany } = app.storage;
    let finishWrite;
    const writeDelay = new Promise((resolve) => (finishWrite = resolve));
    jest.spyOn(app.storage, 'setMany').mockImplementationOnce((entries) => writeDelay.then(() => setMany(entries)));

    await pressControl('Save');
    await pressControl('Save');
    await act(finishWrite);

    await waitUntilEditorCloses();
    expect(await listStoredEvents(app)).toHaveLength(1);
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

describe('an event that a sync removed between the tap and the first render', () => {
  function useOpenRemovedEvent() {
    const navigation = useAppNavigation();
    return () => navigation.navigate('EventEditor', { eventId: 'removed' });
  }

  afterEach(() => openEventModule.useOpenEvent.mockRestore());

  it('is reported as no longer in the calendar', async () => {
    jest.spyOn(openEventModule, 'useOpenEvent').mockImplementation(useOpenRemovedEvent);
    await renderAppWithEvent();
    await pressControl('Dentist');
    expect(await screen.findByText('This event is no longer in your calendar')).toBeOnTheScreen();
  });
});
