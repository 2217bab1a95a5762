import { getItem } from '@/domain/arrays';

import { type City, type CityTable, getCity } from './city-table';
import {
  buildLocationId,
  computeDistanceKm,
  type Coordinates,
  KM_PER_LATITUDE_DEGREE,
  roundCoordinates,
} from './coordinates';
import { toCurrentZoneName } from './time-zones';

/** A city counts as nearby when it is at most this much farther from a fix than the nearest city. */
const NEARBY_MARGIN_KM = 100;

/** About 1 km, so that the noise of a fix neither changes the place nor invalidates the almanac cache. */
const FIX_DECIMAL_COUNT = 2;

type Neighbor = { cityIndex: number; distanceKm: number };

/** Returns the nearest eligible city. `distanceKm` is `Infinity` when no city is eligible. */
function findNeighbor(
  { cities }: CityTable,
  coordinates: Coordinates,
  isEligible: (cityIndex: number) => boolean = () => true,
): Neighbor {
  let nearest: Neighbor = { cityIndex: -1, distanceKm: Infinity };
  cities.latitudes.forEach((lat, cityIndex) => {
    const minDistanceKm = Math.abs(lat - coordinates.lat) * KM_PER_LATITUDE_DEGREE;
    if (minDistanceKm >= nearest.distanceKm || !isEligible(cityIndex)) return;
    const distanceKm = computeDistanceKm(coordinates, { lat, lon: getItem(cities.longitudes, cityIndex) });
    if (distanceKm < nearest.distanceKm) nearest = { cityIndex, distanceKm };
  });
  return nearest;
}

export function findNearestCity(table: CityTable, coordinates: Coordinates): { city: City; distanceKm: number } {
  const { cityIndex, distanceKm } = findNeighbor(table, coordinates);
  return { city: getCity(table, cityIndex), distanceKm };
}

/**
 * Gives a GPS fix the name and zone of the nearest city. Near a border that city can be in another zone than the fix,
 * so `deviceTimeZone` wins when a nearby city has it.
 */
export function resolveLocationFix(table: CityTable, position: Coordinates, deviceTimeZone: string): City {
  const fix = roundCoordinates(position, FIX_DECIMAL_COUNT);
  const { city, distanceKm } = findNearestCity(table, fix);
  const deviceZone = toCurrentZoneName(deviceTimeZone);
  const deviceZoneIndex = table.timeZones.indexOf(deviceZone);
  const deviceZoneCity = findNeighbor(table, fix, (index) => table.cities.timeZoneIndices[index] === deviceZoneIndex);
  const isDeviceZoneNearby = deviceZoneCity.distanceKm <= distanceKm + NEARBY_MARGIN_KM;
  return { ...city, ...fix, id: buildLocationId(fix), timeZone: isDeviceZoneNearby ? deviceZone : city.timeZone };
}
