import fc from 'fast-check';

import {
  computeAlmanacDay,
  computeMoonPhase,
  computeSkyDay,
  findSkyEvent,
  findUpcomingSkyEvent,
  getEventBody,
  isRise,
  listSkyEvents,
  listSkyNotes,
  SKY_BODIES,
} from '@/domain/almanac';
import { HOUR_MS, toInstant, toLocalDateTime, toLocalTime } from '@/domain/time';
import { CHENNAI, DENVER, LOS_ANGELES, NORTH_POLE, REYKJAVIK, TROMSO } from '@tests/fixtures/locations';

import { anyDate, anyPlace } from './arbitraries';

describe('listSkyEvents', () => {
  test('orders a moonset before a later moonrise', () => {
    const events = listSkyEvents('2015-11-03', DENVER).map(({ event }) => event);
    expect(events).toEqual(['sunrise', 'moonset', 'sunset', 'moonrise']);
  });

  test('lists two sunsets in one civil day', () => {
    const sunsets = listSkyEvents('2027-06-29', REYKJAVIK).filter(({ event }) => event === 'sunset');
    expect(sunsets.map(({ instant }) => toLocalTime(instant, REYKJAVIK.timeZone))).toEqual(['00:00', '23:59']);
  });

  test('finds times that do not depend on the start of the search', () => {
    const property = fc.property(anyDate, anyPlace, (date, place) => {
      for (const { event, instant } of listSkyEvents(date, place)) {
        expect(findSkyEvent(event, { start: instant - HOUR_MS, end: instant + HOUR_MS }, place)).toBe(instant);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('listSkyNotes', () => {
  test('is empty on an ordinary day', () => {
    expect(listSkyNotes('2027-01-14', CHENNAI)).toEqual([]);
  });

  test.each([
    ['noMoonrise', '2027-01-29', CHENNAI, '2027-01-30T00:32'],
    ['noMoonrise', '2015-11-04', DENVER, '2015-11-05T00:51'],
    ['noMoonset', '2027-01-15', CHENNAI, '2027-01-16T00:04'],
    ['moonAlwaysUp', '2027-01-19', TROMSO, '2027-01-23T10:17'],
    ['moonAlwaysDown', '2027-01-06', TROMSO, '2027-01-09T12:20'],
    ['noSunset', '2027-06-16', REYKJAVIK, '2027-06-17T00:00'],
    ['sunsetAfterMidnight', '2027-06-21', REYKJAVIK, '2027-06-22T00:03'],
    ['polarDay', '2027-06-21', TROMSO, '2027-07-27T00:17'],
    ['polarDay', '2027-06-21', NORTH_POLE, '2027-09-25T09:10'],
    ['polarNight', '2027-12-21', TROMSO, '2028-01-15T11:42'],
  ])('reports %s on %s with the next event', (kind, date, place, expectedTime) => {
    const notes = listSkyNotes(date, place).map((note) => [note.kind, toLocalDateTime(note.instant, place.timeZone)]);
    expect(notes).toContainEqual([kind, expectedTime]);
  });
});

describe('findUpcomingSkyEvent', () => {
  test.each([
    ['15:50', 'sunset', '2027-01-14T18:00'],
    ['23:30', 'sunrise', '2027-01-15T06:35'],
  ])('at %s returns the next %s', (time, expectedEvent, expectedTime) => {
    const { event, instant } = findUpcomingSkyEvent(toInstant(`2027-01-14T${time}`, CHENNAI.timeZone), CHENNAI);
    expect([event, toLocalDateTime(instant, CHENNAI.timeZone)]).toEqual([expectedEvent, expectedTime]);
  });

  test('returns null when neither body crosses the horizon', () => {
    expect(findUpcomingSkyEvent(Date.parse('2027-01-06T12:00Z'), TROMSO)).toBeNull();
  });
});

describe('computeSkyDay', () => {
  test.each([
    ['2019-03-10', 23],
    ['2019-11-03', 25],
  ])('samples the whole of %s, which has %i hours', (date, hourCount) => {
    const curve = computeSkyDay(date, LOS_ANGELES).altitudeCurves.sun;
    expect(curve.at(-1).instant - curve[0].instant).toBe(hourCount * HOUR_MS);
  });

  test("has the Sun's curve on the horizon at sunrise and sunset", () => {
    const { sunrise, sunset } = computeAlmanacDay('2027-01-14', CHENNAI);
    const crossings = computeSkyDay('2027-01-14', CHENNAI).altitudeCurves.sun.filter(({ altitude }) => altitude === 0);
    expect(crossings.map(({ instant }) => instant)).toEqual([sunrise, sunset]);
  });

  test.each(SKY_BODIES)('has the %s above the horizon only between a rise and a set', (body) => {
    const property = fc.property(anyDate, anyPlace, (date, place) => {
      const { events, altitudeCurves } = computeSkyDay(date, place);
      for (const sample of altitudeCurves[body].filter(({ altitude }) => altitude !== 0)) {
        const previous = events.findLast(
          ({ event, instant }) => getEventBody(event) === body && instant < sample.instant,
        );
        if (previous) expect(sample.altitude > 0).toBe(isRise(previous.event));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test.each([
    ['2027-01-14', 0.33, true],
    ['2027-01-22', 1, true],
    ['2027-01-29', 0.52, false],
  ])('has the Moon of %s illuminated by %d', (date, illuminatedFraction, isWaxing) => {
    expect(computeMoonPhase(date, CHENNAI)).toEqual({
      illuminatedFraction: expect.closeTo(illuminatedFraction, 1),
      isWaxing,
    });
  });
});
