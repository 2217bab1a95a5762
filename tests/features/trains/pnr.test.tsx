import { fireEvent, screen } from '@testing-library/react-native';

import { buildBooking } from '@tests/fixtures/trains';
import { findControl, pressControl } from '@tests/support';
import {
  checkPnr,
  renderTrainsTab,
  restartOnTrainsTab,
  serveRailData,
  serveRailError,
  suspendRailRequests,
} from '@tests/support/trains';

const PNR_PATH = '/pnr/1234567890';
const RECENT_PNR_NAME = 'Chennai Egmore to Madurai Jn';

async function renderBooking() {
  const app = await renderTrainsTab();
  await checkPnr();
  await screen.findByText('21:40');
  return app;
}

async function renderRecentPnrs() {
  const app = await renderBooking();
  await restartOnTrainsTab(app);
  await pressControl('PNR status');
  await findControl(RECENT_PNR_NAME);
  return app;
}

test('shows the train, date, class and chart status', async () => {
  await renderBooking();

  for (const text of ['12637 Pandian Express', 'Thu, 21 Jan 2027', 'AC 3 Tier (3A)', 'Not prepared yet']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("shows a passenger's booking and current status in words beside the codes", async () => {
  await renderBooking();

  for (const text of ['Booked as GNWL 4 · Waitlist', 'CNF · Confirmed', 'Coach B2, berth 35 · Upper']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('accepts a pasted PNR with spaces, hyphens and Indic digits', async () => {
  await renderTrainsTab();

  await checkPnr(' १२३-४५६ 7890 ');

  expect(await screen.findByText('CNF · Confirmed')).toBeOnTheScreen();
});

test('makes no request when 11 digits are submitted from the keyboard', async () => {
  await renderTrainsTab();
  const requests = serveRailData('/pnr/*', { booking: buildBooking() });
  await checkPnr('12345678901');

  await fireEvent(screen.getByLabelText('10-digit PNR'), 'submitEditing');

  expect(screen.getByText('Check your booking')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('refreshes the status when Check is pressed again', async () => {
  await renderBooking();
  serveRailData(PNR_PATH, { booking: buildBooking({ isChartPrepared: true }) });

  await pressControl('Check');

  expect(await screen.findByText('Prepared')).toBeOnTheScreen();
});

test('returns to the recent PNRs when the field is cleared', async () => {
  await renderBooking();

  await pressControl('Clear');

  expect(await findControl(RECENT_PNR_NAME)).toBeOnTheScreen();
});

test("opens the train's timetable", async () => {
  await renderBooking();

  await pressControl('View timetable');

  expect(await findControl('Dindigul Jn', 'group')).toBeOnTheScreen();
});

test.each([
  ['not_found', "This PNR has expired or doesn't exist"],
  ['unavailable', 'Service unavailable, try later'],
])('explains %s', async (errorCode, expectedText) => {
  await renderTrainsTab();
  serveRailError(PNR_PATH, errorCode);

  await checkPnr();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('Add to calendar', () => {
  async function saveJourneyEvent(app) {
    await checkPnr();
    await screen.findByRole('button', { name: 'Add to calendar', disabled: false });
    await pressControl('Add to calendar');
    await pressControl('Save');
    await findControl('Check');
    const [, storedText] = [...app.storage.entries].find(([key]) => key.startsWith('events/'));
    return JSON.parse(storedText).value;
  }

  test('creates an event from departure to arrival in Indian time', async () => {
    const app = await renderTrainsTab({ device: { timeZone: 'Europe/London' } });

    expect(await saveJourneyEvent(app)).toMatchObject({
      title: '12637 Pandian Express',
      notes: 'Chennai Egmore to Madurai Jn\nPNR 1234567890',
      start: '2027-01-21T16:10:00.000Z',
      end: '2027-01-21T23:55:00.000Z',
      reminderMinutes: 60,
    });
  });

  test('creates an all-day event when the timetable is unavailable', async () => {
    const app = await renderTrainsTab();
    serveRailError('/trains/12637', 'unavailable');

    expect(await saveJourneyEvent(app)).toMatchObject({ allDay: true, start: expect.stringMatching(/^2027-01-21/) });
  });
});

describe('a recent PNR, after a restart', () => {
  test.each([
    ['offline', (app) => app.setOnline(false), "You're offline · as of 8:05 AM"],
    ['refused', () => serveRailError(PNR_PATH, 'unavailable'), 'Service unavailable, try later · as of 8:05 AM'],
    ['slow', () => suspendRailRequests(PNR_PATH), 'Status as of 8:05 AM · Updating…'],
  ])('shows its last status and time when %s', async (_description, applyCondition, expectedText) => {
    await applyCondition(await renderRecentPnrs());

    await pressControl(RECENT_PNR_NAME);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('CNF · Confirmed')).toBeOnTheScreen();
  });

  test('leaves nothing in storage when it is removed', async () => {
    const { storage } = await renderRecentPnrs();

    await pressControl('Remove PNR 123 456 7890');

    await screen.findByText('PNR removed');
    expect(JSON.stringify([...storage.entries])).not.toContain('1234567890');
  });

  test('returns on Undo', async () => {
    await renderRecentPnrs();
    await pressControl('Remove PNR 123 456 7890');

    await pressControl('Undo');

    expect(await findControl(RECENT_PNR_NAME)).toBeOnTheScreen();
  });

  test('expires two days after the arrival', async () => {
    const app = await renderRecentPnrs();

    await app.setNow('2027-01-24T00:00+05:30');

    expect(await screen.findByText('Check your booking')).toBeOnTheScreen();
  });
});
