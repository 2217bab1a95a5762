import { getTara } from '@/domain/birth-star';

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
