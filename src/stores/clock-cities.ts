import { type ClockCity, clockCitySchema } from '@/domain/world-clock';
import type { Services } from '@/platform';

import { loadRecordStore, type RecordStore } from './persistence';

export function loadClockCitiesStore({ storage }: Pick<Services, 'storage'>): Promise<RecordStore<ClockCity>> {
  return loadRecordStore(storage, {
    name: 'clock-cities',
    version: 1,
    schema: clockCitySchema,
    getId: (city) => city.id,
  });
}
