import { listResponseSchema } from '@/api/google-calendar/responses';

const ITEM = { id: 'a1', etag: '"1"', start: { date: '2027-03-05' }, end: { date: '2027-03-06' } };

function parseItems(...items) {
  return listResponseSchema.parse({ items }).events;
}

test('reads an all-day event whose end equals its start as one day', () => {
  const [event] = parseItems({ ...ITEM, end: ITEM.start });
  expect(event.version.content).toMatchObject({ start: '2027-03-05', end: '2027-03-05' });
});

test('keeps the last entry of an id that a page repeats', () => {
  expect(parseItems(ITEM, { id: ITEM.id, status: 'cancelled' })).toEqual([{ id: ITEM.id, version: null }]);
});

test('reports the series of an occurrence as deleted', () => {
  expect(parseItems({ ...ITEM, id: 'a1_20270305', recurringEventId: 'a1' })).toContainEqual({
    id: 'a1',
    version: null,
  });
});
