import { searchEvents } from '@/domain/events';
import { buildEvent } from '@tests/support/events';

const EVENTS = [
  buildEvent({ id: 'dentist', title: 'Dentist', notes: 'Dr. Rao, room 12' }),
  buildEvent({ id: 'cafe', title: 'Café with Rao', start: 0, end: 0 }),
  buildEvent({ id: 'puja', title: 'सत्यनारायण पूजा' }),
];

test.each([
  ['part of a title, in any case', ' DENT ', ['dentist']],
  ['words from the title and the notes, in any order', 'room dentist', ['dentist']],
  ['text without its diacritics', 'cafe', ['cafe']],
  ['Devanagari digits', '१२', ['dentist']],
  ['Devanagari text', 'पूजा', ['puja']],
  ['several events, in order of start', 'rao', ['cafe', 'dentist']],
  ['nothing for a regular expression', '.*', []],
  ['nothing for a blank query', '  ', []],
])('searchEvents matches %s', (_description, query, expectedIds) => {
  expect(searchEvents(EVENTS, query, 'Asia/Kolkata').map((event) => event.id)).toEqual(expectedIds);
});
