const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
}

export function toDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

/** Reduces `degrees` to [0, 360). */
export function normalizeAngle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Reduces `degrees` to [-180, 180). */
export function normalizeSignedAngle(degrees: number): number {
  return normalizeAngle(degrees + 180) - 180;
}
