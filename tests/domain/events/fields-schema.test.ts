import { createEventFieldsSchema } from '@/domain/events';
import { buildEvent, buildEventFields } from '@tests/support/events';

function listErrors(overrides, original = null) {
  const { error } = createEventFieldsSchema(original).safeParse(buildEventFields(overrides));
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

test.each([
  ['an empty title', { title: '' }, 'title: titleRequired'],
  ['a title of spaces', { title: '   ' }, 'title: titleRequired'],
  ['a title of 121 characters', { title: 'a'.repeat(121) }, 'title: titleTooLong'],
  ['notes of 8,001 characters', { notes: 'a'.repeat(8001) }, 'notes: notesTooLong'],
  ['an end before the start', { start: 60_000, end: 0 }, 'end: endBeforeStart'],
  ['a last day before the first', { allDay: true, start: '2027-01-15', end: '2027-01-14' }, 'end: endBeforeStart'],
  ['a date after 2100', { allDay: true, start: '2100-12-31', end: '2101-01-01' }, 'end: dateOutOfRange'],
  ['an instant before 1900', { start: Date.parse('1899-06-01') }, 'start: dateOutOfRange'],
])('rejects %s', (_description, overrides, expectedError) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

test.each([
  ['a title of 120 characters', { title: 'a'.repeat(120) }],
  ['an end equal to the start', { start: 0, end: 0 }],
  ['a single all-day date', { allDay: true, start: '2027-01-15', end: '2027-01-15' }],
  ['a reminder at the start', { reminderMinutes: 0 }],
])('accepts %s', (_description, overrides) => {
  expect(listErrors(overrides)).toEqual([]);
});

test('reports the title and the end together', () => {
  expect(listErrors({ title: '', start: 60_000, end: 0 })).toEqual(['title: titleRequired', 'end: endBeforeStart']);
});

test('trims the title and turns blank notes into null', () => {
  const fields = createEventFieldsSchema(null).parse(buildEventFields({ title: ' Dentist ', notes: ' \n' }));
  expect(fields).toMatchObject({ title: 'Dentist', notes: null });
});

test.each([0, 500])('accepts an unchanged imported title of %i characters', (length) => {
  const title = 'a'.repeat(length);
  expect(listErrors({ title }, buildEvent({ title }))).toEqual([]);
});

test('accepts the unchanged end of an imported event that lasts beyond 2100', () => {
  const fields = buildEventFields({ allDay: true, start: '2027-01-10', end: '9999-12-30' });
  expect(createEventFieldsSchema(fields).parse(fields)).toEqual(fields);
});
