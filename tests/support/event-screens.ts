import { screen, waitFor, within } from '@testing-library/react-native';

import { loadEventsStore } from '@/stores/events';
import { seedEvents } from '@dev/sample-data/events';

import { buildEvent } from './events';
import { fillField, openTab, pressControl } from './interactions';
import { renderApp } from './render-app';
import { signInFromSettings } from './sync-interactions';

/** Renders the app with one stored event, by default "Dentist" on 15 January 2027, 10:00-10:45. */
export function renderAppWithEvent(eventOverrides = {}, standInOverrides = {}) {
  return renderApp({ seeds: [seedEvents([buildEvent(eventOverrides)])] }, standInOverrides);
}

export async function startNewEvent(title) {
  await pressControl('Add event');
  await fillField('Title', title);
}

export async function waitUntilEditorCloses() {
  await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
}

export async function saveEvent() {
  await pressControl('Save');
  await waitUntilEditorCloses();
}

export async function signInAndOpenCalendar() {
  await signInFromSettings();
  await openTab('Calendar');
}

export function queryEventDot(date) {
  return within(screen.getByTestId(`day-cell-${date}`)).queryByTestId('event-dot');
}

export async function listStoredEvents(app) {
  return (await loadEventsStore(app)).getState().events.listEvents();
}

export async function expectScheduledNotifications(app, expectedNotifications) {
  await waitFor(() => expect(app.notifier.store.getState().scheduled).toMatchObject(expectedNotifications));
}
