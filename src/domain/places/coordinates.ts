import { normalizeDigits } from '@/domain/text';

/** Degrees north and degrees east. */
export type Coordinates = { lat: number; lon: number };

export type Axis = keyof Coordinates;

const AXES = {
  lat: { maxDegrees: 90, positiveHemisphere: 'N', negativeHemisphere: 'S' },
  lon: { maxDegrees: 180, positiveHemisphere: 'E', negativeHemisphere: 'W' },
};

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Degrees, then optional minutes and seconds. Only the last number can have a fraction. */
const ANGLE = /^(\d+ ){0,2}\d+(\.\d+)?$/;

/** The latitude ends in a fraction or a hemisphere, so that `13,08` and `13 05` are not pairs. */
const COORDINATE_PAIR = /^(.+?(?:\.\d+|[NS]))[\s,]+([^\s,NS].*)$/i;

/** Returns the id of a location. Coordinates that agree to about 10 m have the same id. */
export function buildLocationId({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(4)},${lon.toFixed(4)}`;
}

export function roundCoordinates({ lat, lon }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount)) };
}

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceKm(first: Coordinates, second: Coordinates): number {
  const latitudeTerm = Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm)));
}

function parseUnsignedAngle(text: string): number | null {
  const angleText = text
    .replace(/[\s°º:'’′"”″]+/g, ' ')
    .replace(',', '.')
    .trim();
  if (!ANGLE.test(angleText)) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = angleText.split(' ').map(Number);
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

/**
 * Parses a typed latitude or longitude, such as `-33.87`, `13,08 N` or `80° 16′ 12″ E`, into signed degrees. Returns
 * `null` when `text` is malformed, is out of range or names a hemisphere of the other axis.
 */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const { maxDegrees, positiveHemisphere, negativeHemisphere } = AXES[axis];
  const normalizedText = normalizeDigits(text).trim().toUpperCase().replace(/[−–]/, '-');
  const [signText = ''] = /^[-+NSEW]|[NSEW]$/.exec(normalizedText) ?? [];
  const degrees = parseUnsignedAngle(normalizedText.replace(signText, ''));
  if (degrees === null || degrees > maxDegrees) return null;
  if (['-', negativeHemisphere].includes(signText)) return 0 - degrees;
  return ['', '+', positiveHemisphere].includes(signText) ? degrees : null;
}

/** Splits a pair as a maps app copies it, such as `13.08, 80.27` or `13°05'N 80°16'E`. Returns `null` for other text. */
export function splitCoordinatePair(text: string): Record<Axis, string> | null {
  const [, lat = '', lon = ''] = COORDINATE_PAIR.exec(text.replace(/[()]/g, '').trim()) ?? [];
  return parseCoordinate(lat, 'lat') === null || parseCoordinate(lon, 'lon') === null ? null : { lat, lon };
}

function formatCoordinate(degrees: number, axis: Axis): string {
  const { positiveHemisphere, negativeHemisphere } = AXES[axis];
  return `${Math.abs(degrees).toFixed(2)}° ${degrees < 0 ? negativeHemisphere : positiveHemisphere}`;
}

/** Returns text such as `13.08° N, 80.27° E`. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatCoordinate(lat, 'lat')}, ${formatCoordinate(lon, 'lon')}`;
}
