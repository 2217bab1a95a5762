import { getTara, listDayStars } from '@/domain/birth-star';
import { BIRTH_PLACES } from '@tests/support/birth-star';

describe('getTara', () => {
  test.each([
    [4, 1, 'mixed'],
    [5, 2, 'favourable'],
    [6, 3, 'unfavourable'],
    [7, 4, 'favourable'],
    [8, 5, 'unfavourable'],
    [9, 6, 'favourable'],
    [10, 7, 'unfavourable'],
    [11, 8, 'favourable'],
    [12, 9, 'favourable'],
  ])('counts day star %i from Rohini as tara %i, which is %s', (dayNakshatraIndex, index, quality) => {
    expect(getTara(4, dayNakshatraIndex)).toEqual({ index, quality });
  });

  test('starts again after nine stars', () => {
    expect(getTara(4, 13).index).toBe(1);
  });

  test('counts from Revati on to Ashwini', () => {
    expect(getTara(27, 1).index).toBe(2);
  });
});

test('listDayStars lists the stars from sunrise to the next sunrise', () => {
  expect(listDayStars('2027-01-14', BIRTH_PLACES.chennai).map(({ index }) => index)).toEqual([26, 27]);
});
