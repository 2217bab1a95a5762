import { expect, test } from 'vitest';

import { trainSearchDataSchema } from '@/trains/provider/train-search';
import { GAMMA } from '@tests/fixtures/rail';

const TRAIN = { number: '01234', name: 'Night Mail' };

test('requires only the number and the name', () => {
  expect(trainSearchDataSchema.parse([TRAIN])).toEqual([{ ...TRAIN, origin: null, destination: null }]);
});

test.each(['dest', 'destination'])('reads the destination code from %s', (fieldName) => {
  const [train] = trainSearchDataSchema.parse([{ ...TRAIN, [fieldName]: GAMMA.code, destName: GAMMA.name }]);

  expect(train.destination).toEqual(GAMMA);
});

test('names a station by its code when the name is missing', () => {
  const [train] = trainSearchDataSchema.parse([{ ...TRAIN, source: 'ALP' }]);

  expect(train.origin).toEqual({ code: 'ALP', name: 'ALP' });
});

test('drops a malformed row', () => {
  expect(trainSearchDataSchema.parse([{ name: 'No number' }, TRAIN])).toHaveLength(1);
});
