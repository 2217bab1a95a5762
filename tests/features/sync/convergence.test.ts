import fc from 'fast-check';
import { HttpResponse } from 'msw';

import { addDays, HOUR_MS } from '@/domain/time';
import { buildErrorResponse } from '@dev/google';
import { buildGoogleEvent, loseResponse } from '@tests/support/google';
import { createSyncFixture } from '@tests/support/sync-fixture';

// An event is identified by its notes, which never change, and every write gives it a title that is used only once.
// `expectedTitles` holds each title until a user who sees it replaces it, deletes it or picks the other version.

function selectItem(items, selector) {
  return items[selector % items.length];
}

function buildSchedule(selector) {
  const date = addDays('2027-02-01', selector % 20);
  const start = Date.parse(date) + selector * HOUR_MS;
  return selector % 2 === 0 ? { allDay: true, start: date, end: date } : { allDay: false, start, end: start + HOUR_MS };
}

function createUserActions(app, expectedTitles) {
  let writeCount = 0;

  function replaceTitle(previousTitle) {
    const title = `Title ${++writeCount}`;
    expectedTitles.delete(previousTitle);
    expectedTitles.add(title);
    return title;
  }

  return {
    createLocally: async (selector) => {
      const title = replaceTitle();
      await app.createEvent({ title, notes: title, ...buildSchedule(selector) });
    },
    editLocally: async (selector) => {
      const event = selectItem(app.listEvents(), selector);
      if (event) await app.editEvent(event, { title: replaceTitle(event.title), ...buildSchedule(selector) });
    },
    deleteLocally: async (selector) => {
      const event = selectItem(app.listEvents(), selector);
      if (!event) return;
      expectedTitles.delete(event.title);
      await app.deleteEvent(event);
    },
    toggleSync: async (selector) => {
      const event = selectItem(app.listEvents(), selector);
      if (event) await app.editEvent(event, { syncEnabled: !event.syncEnabled }, { removeFromGoogle: true });
    },
    createRemotely: () => {
      const summary = replaceTitle();
      app.calendar.insertEvent(buildGoogleEvent({ summary, description: summary }));
    },
    editRemotely: (selector) => {
      const event = selectItem(app.calendar.listActiveEvents(), selector);
      if (event) app.calendar.patchEvent(event.id, { summary: replaceTitle(event.summary) });
    },
    deleteRemotely: (selector) => {
      const event = selectItem(app.calendar.listActiveEvents(), selector);
      if (!event) return;
      expectedTitles.delete(event.summary);
      app.calendar.deleteEvent(event.id);
    },
    resolveConflicts: async (selector) => {
      for (const event of app.getEvents().listUnsyncedEvents()) {
        if (event.syncState !== 'conflict') continue;
        const choice = selectItem(['keepLocal', 'acceptRemote'], selector);
        expectedTitles.delete(choice === 'keepLocal' ? event.conflictingVersion?.content.title : event.title);
        await app.controller.resolveConflict(event.id, choice);
      }
    },
  };
}

const NETWORK_OUTCOMES = {
  success: (respond) => respond(),
  lostRequest: () => HttpResponse.error(),
  lostResponse: loseResponse,
  serverError: () => buildErrorResponse(500, 'backendError'),
  rateLimit: () => buildErrorResponse(429, 'rateLimitExceeded'),
};

const edits = fc.record({
  action: fc.oneof(
    fc.constantFrom('editLocally', 'editRemotely'),
    fc.constantFrom('createLocally', 'createRemotely', 'deleteLocally', 'deleteRemotely', 'toggleSync'),
  ),
  selector: fc.nat(100),
});

/** What happens to one request: an edit while it is in flight, then its network outcome. */
const requestPlans = fc.record({
  concurrentEdit: fc.option(edits, { freq: 2 }),
  outcome: fc.oneof(fc.constant('success'), fc.constantFrom(...Object.keys(NETWORK_OUTCOMES))),
});

const rounds = fc.record({
  edits: fc.array(edits, { maxLength: 5 }),
  interruption: fc.constantFrom(null, null, 'restart', 'expiredSyncToken', 'expiredAccessToken'),
  requestPlans: fc.array(requestPlans, { maxLength: 5 }),
  resolutionSelector: fc.option(fc.nat(1), { freq: 2 }),
});

async function runRound(app, actions, round) {
  for (const { action, selector } of round.edits) await actions[action](selector);
  if (round.interruption === 'restart') await app.restartApp();
  if (round.interruption === 'expiredSyncToken') app.google.expireSyncTokens();
  if (round.interruption === 'expiredAccessToken') app.google.auth.expireAccessToken();

  // Resolving a conflict requests a run. Going offline defers that run until the request plans apply.
  app.connectivity.setOnline(false);
  if (round.resolutionSelector !== null) await actions.resolveConflicts(round.resolutionSelector);
  await app.runSync();
  app.connectivity.setOnline(true);

  const remainingPlans = [...round.requestPlans];
  app.google.setInterceptor(async (_request, respond) => {
    const { concurrentEdit, outcome } = remainingPlans.shift() ?? { outcome: 'success' };
    if (concurrentEdit) await actions[concurrentEdit.action](concurrentEdit.selector);
    return NETWORK_OUTCOMES[outcome](respond);
  });
  await app.runSync();
}

function describeLocalEvent({ notes, title, start }) {
  return `${notes} | ${title} | ${start}`;
}

function describeRemoteEvent({ description, summary, start }) {
  return `${description} | ${summary} | ${start.date ?? Date.parse(start.dateTime)}`;
}

test('random edits and network failures converge with nothing lost or duplicated', async () => {
  const property = fc.asyncProperty(fc.array(rounds, { maxLength: 8 }), fc.nat(1), async (plan, resolutionSelector) => {
    const app = await createSyncFixture();
    const expectedTitles = new Set();
    const actions = createUserActions(app, expectedTitles);
    const faultFreeRound = { edits: [], requestPlans: [], resolutionSelector };

    for (const round of [...plan, faultFreeRound, faultFreeRound]) await runRound(app, actions, round);

    const events = app.listEvents();
    const syncedEvents = events.filter(({ syncEnabled }) => syncEnabled);
    const remoteEvents = app.calendar.listActiveEvents();
    expect(app.getEvents().listUnsyncedEvents()).toEqual([]);
    expect(syncedEvents.map(describeLocalEvent).sort()).toEqual(remoteEvents.map(describeRemoteEvent).sort());
    expect(events.map(({ title }) => title)).toEqual(expect.arrayContaining([...expectedTitles]));
    expect(new Set(events.map(({ notes }) => notes)).size).toBe(events.length);
  });
  await fc.assert(property, { seed: 2027, numRuns: 200 });
});
