import { expect, test } from 'vitest';

import { stationDirectoryDataSchema } from '@/trains/provider/station-directory';
import { ALPHA } from '@tests/fixtures/rail';

test('drops a station without a name', () => {
  expect(stationDirectoryDataSchema.parse({ ALP: ALPHA.name, BTA: null })).toEqual([ALPHA]);
});

test('rejects an empty directory', () => {
  expect(stationDirectoryDataSchema.safeParse({}).success).toBe(false);
});
