import { type Locality, setDefaultPlace } from '@/domain/places';

import type { Seed } from './seed';

export const CHENNAI: Locality = {
  id: 'chennai',
  name: 'Chennai',
  localNames: { hi: 'चेन्नई', ta: 'சென்னை', te: 'చెన్నై', ml: 'ചെന്നൈ', kn: 'ಚೆನ್ನೈ', mr: 'चेन्नई', bn: 'চেন্নাই' },
  area: { countryCode: 'IN', state: 'Tamil Nadu', district: 'Chennai' },
  lat: 13.08,
  lon: 80.27,
  timeZone: 'Asia/Kolkata',
};

export function buildLocality(name: string, lat: number, lon: number, timeZone: string): Locality {
  return { id: name, name, localNames: {}, area: null, lat, lon, timeZone };
}

export const EDISON = buildLocality('Edison', 40.52, -74.41, 'America/New_York');
export const TROMSO = buildLocality('Tromsø', 69.65, 18.96, 'Europe/Oslo');

export function seedDefaultPlace(locality: Locality): Seed {
  return ({ places }) => places.getState().updateValue((selection) => setDefaultPlace(selection, locality));
}
