import { seedBirthStarProfiles } from './birth-star';
import { seedSampleEvents } from './events';
import { seedSampleFeedback } from './feedback';
import { CHENNAI, seedDefaultPlace } from './places';
import { type Seed, seedSettings } from './seed';
import { seedSampleTrains } from './trains';
import { seedSampleClockCities } from './world-clock';

/** One family's data, for the preview's panel and the screenshots. */
export const SAMPLE_SEEDS: readonly Seed[] = [
  seedSettings({ isFirstLaunchComplete: true, holidayCountry: 'IN', holidaySubdivision: 'TN' }),
  seedDefaultPlace(CHENNAI),
  seedBirthStarProfiles,
  seedSampleEvents,
  seedSampleFeedback,
  seedSampleTrains,
  seedSampleClockCities,
];
