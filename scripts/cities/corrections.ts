import { LOCAL_NAME_LANGUAGES, type Translations } from '@/domain/places';

import corrections from './corrections.json';
import type { SourceCity } from './geonames';
import { selectLocalNames } from './local-names';

export type CorrectedCity = SourceCity & { localNames: string[] };

/** `en` replaces the English name, which stays searchable. `aliases` are further names to search by. */
type Correction = Translations & { aliases?: string[]; population?: number };

/** Model-written. The key is `name, state` in India and `name, countryCode` elsewhere; it selects the largest match. */
const CORRECTIONS: Record<string, Correction> = corrections;

/** GeoNames spells the towns of these countries with macrons, which their residents do not use. */
const PLAIN_SPELLING_COUNTRY_CODES = ['IN', 'BD', 'LK', 'NP', 'PK'];

/** Model-written. The current names of districts that GeoNames lists under a former or mistyped one. */
const DISTRICT_NAMES: Record<string, string> = {
  Ahmadabad: 'Ahmedabad',
  Ahmadnagar: 'Ahilyanagar',
  'Bangalore Urban': 'Bengaluru Urban',
  'Bangalore Rural': 'Bengaluru Rural',
  Belgaum: 'Belagavi',
  Ferrukhabad: 'Farrukhabad',
  Gulbarga: 'Kalaburagi',
  Haora: 'Howrah',
  Hugli: 'Hooghly',
  Mysore: 'Mysuru',
  Shajahanpur: 'Shahjahanpur',
  Shimoga: 'Shivamogga',
  Thoothukkudi: 'Thoothukudi',
  'Tirunelveli Kattabo': 'Tirunelveli',
  Tumkur: 'Tumakuru',
};

function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

function simplifyDistrict(district: string): string {
  const name = removeDiacritics(district).replace(/^district | (district|division)$/i, '');
  return DISTRICT_NAMES[name] ?? name;
}

function simplifyNames(city: SourceCity): SourceCity {
  return {
    ...city,
    name: PLAIN_SPELLING_COUNTRY_CODES.includes(city.countryCode) ? removeDiacritics(city.name) : city.name,
    state: city.state.replace(/^Andaman and Nicobar$/, '$& Islands'),
    district: city.countryCode === 'IN' ? simplifyDistrict(city.district) : '',
  };
}

function getCorrectionKey({ name, state, countryCode }: SourceCity): string {
  return `${name}, ${countryCode === 'IN' ? state : countryCode}`;
}

function findCorrectionTarget(cities: SourceCity[], key: string): SourceCity {
  const target = cities.find((city) => getCorrectionKey(city) === key);
  if (target === undefined) throw new Error(`A key of corrections.json must match a city, received ${key}`);
  return target;
}

function correctCity(city: SourceCity, correction: Correction = {}): CorrectedCity {
  const { en: name = city.name, population = city.population, aliases = [] } = correction;
  const sourceNames = selectLocalNames(name, city.alternateNames);
  const localNames = LOCAL_NAME_LANGUAGES.map((language, index) => correction[language] ?? sourceNames[index] ?? '');
  return { ...city, name, population, localNames, alternateNames: [city.name, ...aliases, ...city.alternateNames] };
}

export function applyCorrections(sourceCities: SourceCity[]): CorrectedCity[] {
  const cities = sourceCities.map(simplifyNames).sort((first, second) => second.population - first.population);
  const correctionsByCity = new Map(
    Object.entries(CORRECTIONS).map(([key, correction]) => [findCorrectionTarget(cities, key), correction]),
  );
  return cities.map((city) => correctCity(city, correctionsByCity.get(city)));
}
