import { addRecentPnr, removeExpiredPnrs } from '@/domain/trains';
import { buildRecentPnr } from '@tests/fixtures/trains';

test('replaces the earlier result of a PNR and puts it first', () => {
  const otherPnr = buildRecentPnr({ pnr: '2222222222' });
  const updatedPnr = buildRecentPnr({ fetchedAt: '2027-01-15T00:00:00.000Z' });

  expect(addRecentPnr([otherPnr, buildRecentPnr()], updatedPnr)).toEqual([updatedPnr, otherPnr]);
});

test('restores a PNR behind newer ones', () => {
  const newerPnr = buildRecentPnr({ pnr: '2222222222', fetchedAt: '2027-01-15T00:00:00.000Z' });

  expect(addRecentPnr([newerPnr], buildRecentPnr())).toEqual([newerPnr, buildRecentPnr()]);
});

test.each([
  ['2027-01-22', '2027-01-23', 1],
  ['2027-01-22', '2027-01-24', 0],
  [null, '2027-01-26', 1],
  [null, '2027-01-27', 0],
])('with departure 2027-01-21 and arrival %s, on %s keeps %i PNRs', (arrivalDate, today, expectedCount) => {
  expect(removeExpiredPnrs([buildRecentPnr({ arrivalDate })], today)).toHaveLength(expectedCount);
});
