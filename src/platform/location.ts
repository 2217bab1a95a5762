export type LocationResult =
  { status: 'granted'; lat: number; lon: number } | { status: 'denied' | 'blocked' | 'timeout' };

export type LocationService = {
  /** Resolves to whether the location permission is granted, without prompting. */
  hasPermission: () => Promise<boolean>;
  /** Requests the permission where needed, then one position fix. */
  requestPosition: () => Promise<LocationResult>;
};
