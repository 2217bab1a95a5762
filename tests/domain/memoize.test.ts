import { listIntegers } from '@/domain/arrays';
import { memoize } from '@/domain/memoize';

test('computes once for each key', () => {
  const compute = jest.fn((value: number) => value * 2);
  const computeOnce = memoize(compute, (value) => value);

  expect([1, 2, 1].map((value) => computeOnce(value))).toEqual([2, 4, 2]);
  expect(compute).toHaveBeenCalledTimes(2);
});

test('evicts the least recently used results', () => {
  const compute = jest.fn((value: number) => value);
  const computeOnce = memoize(compute, (value) => value, 2);
  listIntegers(1, 10).forEach((value) => computeOnce(value));

  computeOnce(1);

  expect(compute).toHaveBeenCalledTimes(11);
});
