import { birthInputSchema, toBirthInput } from '@/domain/birth-star';
import { BIRTH_PLACES, buildTimedBirth, buildUntimedBirth, parseBirthInput } from '@tests/support/birth-star';

const { apia, newYork } = BIRTH_PLACES;
const REPEATED_TIME = { birthDate: '2021-11-07', birthTime: '01:30', place: newYork };

function getErrors(input) {
  return Object.fromEntries(parseBirthInput(input).error.issues.map(({ path, message }) => [path[0], message]));
}

describe('birthInputSchema', () => {
  test.each([
    ['UTC+5:30', '1990-08-15', '1990-08-15T06:30:00.000Z'],
    ['the wartime UTC+6:30', '1943-06-01', '1943-06-01T05:30:00.000Z'],
    ['Madras time, UTC+5:21:10', '1904-06-01', '1904-06-01T06:38:50.000Z'],
  ])('reads noon in India at %s on %s', (_, birthDate, expectedBirthAt) => {
    expect(parseBirthInput({ birthDate, birthTime: '12:00' }).data.birthAt).toBe(expectedBirthAt);
  });

  test('reports every empty field at once', () => {
    expect(getErrors({ place: null })).toEqual({
      birthDate: 'dateRequired',
      birthTime: 'timeRequired',
      place: 'placeRequired',
    });
  });

  test.each([
    ['1900-01-01', '00:00'],
    ['2100-12-31', '23:59'],
  ])('accepts %s at %s, an end of the supported range', (birthDate, birthTime) => {
    expect(parseBirthInput({ birthDate, birthTime }).data).toMatchObject({ birthDate, birthTime });
  });

  test.each(['1899-12-31', '2101-01-01', '1990-02-30'])('rejects the date %s', (birthDate) => {
    expect(getErrors({ birthDate, birthTime: '12:00' })).toEqual({ birthDate: 'dateUnsupported' });
  });

  test('rejects a malformed time', () => {
    expect(getErrors({ birthDate: '1990-08-15', birthTime: '25:00' })).toEqual({ birthTime: 'timeRequired' });
  });

  test('rejects a time in the New York DST gap', () => {
    expect(getErrors({ birthDate: '2021-03-14', birthTime: '02:30', place: newYork })).toEqual({
      birthTime: 'timeSkipped',
    });
  });

  test('requires an occurrence for a time in the New York DST overlap', () => {
    expect(getErrors(REPEATED_TIME)).toEqual({ occurrence: 'occurrenceRequired' });
  });

  test.each(['2021-11-07T05:30:00.000Z', '2021-11-07T06:30:00.000Z'])('uses the selected occurrence %s', (birthAt) => {
    expect(parseBirthInput({ ...REPEATED_TIME, occurrence: Date.parse(birthAt) }).data.birthAt).toBe(birthAt);
  });

  test('ignores an occurrence that belongs to another time', () => {
    const occurrence = Date.parse('2021-11-07T06:45:00Z');
    expect(getErrors({ ...REPEATED_TIME, occurrence })).toEqual({ occurrence: 'occurrenceRequired' });
  });

  test.each([false, true])('rejects the date that Samoa skipped when isTimeUnknown is %s', (isTimeUnknown) => {
    const input = { birthDate: '2011-12-30', birthTime: '12:00', place: apia, isTimeUnknown };
    expect(getErrors(input)).toEqual({ birthDate: 'dateSkipped' });
  });

  test.each([null, 20])('requires a star of the date for an unknown time, given %s', (nakshatraIndex) => {
    const input = { birthDate: '1990-08-15', isTimeUnknown: true, nakshatraIndex };
    expect(getErrors(input)).toEqual({ nakshatraIndex: 'starRequired' });
  });

  test('stores no time, instant or pada for an unknown time, even when a time was entered before', () => {
    const input = { birthDate: '1990-08-15', birthTime: '05:30', isTimeUnknown: true, nakshatraIndex: 5 };
    expect(parseBirthInput(input).data).toMatchObject({
      nakshatraIndex: 5,
      birthTime: null,
      birthAt: null,
      pada: null,
    });
  });
});

describe('toBirthInput', () => {
  test.each([
    ['a known time', buildTimedBirth()],
    ['a repeated time', parseBirthInput({ ...REPEATED_TIME, occurrence: Date.parse('2021-11-07T06:30Z') }).data],
    ['an unknown time', buildUntimedBirth('1990-08-14', 3)],
    ['an unknown time with a selected sign', buildUntimedBirth('1990-08-14', 3, 1)],
  ])('round-trips a birth with %s', (_, birth) => {
    expect(birthInputSchema.parse(toBirthInput(birth))).toEqual(birth);
  });
});
