import { buildTimedSchedule } from '@tests/support/events';
import { createSyncFixture } from '@tests/support/sync-fixture';

const ALL_DAY_SCHEDULE = { allDay: true, start: '2027-03-05', end: '2027-03-05' };

let app;

beforeEach(async () => {
  app = await createSyncFixture();
});

async function uploadEdit(event, overrides) {
  await app.editEvent(event, overrides);
  await app.runSync();
  return app.calendar.getEvent(event.remoteId);
}

describe('the exclusive end of an all-day event', () => {
  test('is uploaded as the day after the last day', async () => {
    const event = await app.createSyncedEvent(ALL_DAY_SCHEDULE);
    expect(app.calendar.getEvent(event.remoteId).end).toEqual({ date: '2027-03-06' });
  });

  test('is imported as the day before', async () => {
    const event = await app.importEvent({ start: { date: '2027-02-27' }, end: { date: '2027-03-01' } });
    expect(event).toMatchObject({ allDay: true, start: '2027-02-27', end: '2027-02-28' });
  });
});

test('switches an event from all-day to timed and back', async () => {
  const event = await app.createSyncedEvent(ALL_DAY_SCHEDULE);

  const timedCopy = await uploadEdit(event, buildTimedSchedule('2027-03-05T10:00Z', '2027-03-05T11:00Z'));
  const allDayCopy = await uploadEdit(event, ALL_DAY_SCHEDULE);

  expect(timedCopy.start).toEqual({ dateTime: '2027-03-05T10:00:00.000Z' });
  expect(allDayCopy.start).toEqual({ date: '2027-03-05' });
});

describe.each([
  ['a missing', undefined],
  ['a 500-character', 'a'.repeat(500)],
])('%s remote title', (_description, summary) => {
  test('is imported and loads after a restart', async () => {
    await app.importEvent({ summary });
    await app.restartApp();
    expect(app.listEvents()).toMatchObject([{ title: summary ?? '' }]);
  });

  test('stays unchanged in Google when the notes are edited', async () => {
    const copy = await uploadEdit(await app.importEvent({ summary }), { notes: 'Room 4' });
    expect([copy.summary, copy.description]).toEqual([summary, 'Room 4']);
  });
});

test('keeps an HTML description in Google when the title is edited', async () => {
  const description = '<b>Agenda</b><br>Budget';
  const copy = await uploadEdit(await app.importEvent({ description }), { title: 'Review' });
  expect(copy).toMatchObject({ summary: 'Review', description });
});
